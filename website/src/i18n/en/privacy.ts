const untilDeletion = "Kept until you delete your account.";

export const privacy = {
  title: "Privacy",
  about:
    "Scenelamp stores what it needs to keep your devices in sync. There are no ads, no analytics and no trackers, and you can control OBS without an account.",
  storedTitle: "What the server stores",
  stored: {
    account: {
      name: "Account",
      what: "Your email address, your plan and the dates of your trial.",
      kept: untilDeletion,
    },
    settings: {
      name: "Settings",
      what: "Your Twitch channel, player ID, quick messages, links, deck layout, the titles and file paths of your sounds, and the names of your scenes and lights, with the lights’ IDs.",
      kept: "Kept until you delete them or your account. A deleted entry leaves only its ID.",
    },
    code: {
      name: "Sign-in code",
      what: "Your email address and a keyed hash of the code.",
      kept: "Kept until it is used, or at most an hour after it expires.",
    },
    signIn: {
      name: "Sign-ins",
      what: "A hash of each device’s or browser’s token.",
      kept: "Kept until you sign out, or for 90 days after its last use.",
    },
    twitch: {
      name: "Twitch connection",
      what: "If you connect Twitch: your user ID, your login and encrypted access tokens.",
      kept: "Kept until you disconnect Twitch or delete your account. Both also revoke the tokens.",
    },
    events: {
      name: "Stream events",
      what: "Your channel’s latest 30 follows, subs, raids and bits, with the viewers’ names.",
      kept: untilDeletion,
    },
    track: {
      name: "Last track",
      what: "The title, artist and album that your PC last played, and when.",
      kept: untilDeletion,
    },
    rank: {
      name: "Rank",
      what: "The public ladder standing of a player ID. It is not tied to your account.",
      kept: "Kept for 90 days after it was last asked for.",
    },
    limits: {
      name: "Rate limits",
      what: "Keyed hashes of email and IP addresses, to slow down abuse.",
      kept: "Kept for about a day.",
    },
    logs: {
      name: "Request log",
      what: "The time, method, path and IP address of each request, without its content.",
      kept: "Whoever runs this server decides how long logs and backups are kept.",
    },
  },
  topics: {
    home: {
      title: "What stays at home",
      text: "The app talks to OBS, the companion and your Hue bridge directly on your network. Your video, scene pictures, audio, sound files, OBS passwords and pairing keys never reach this server. Chat messages pass through it and are never stored.",
    },
    others: {
      title: "Who else is involved",
      text: "A mail server delivers your sign-in codes. If you set a channel, this server reads its chat from Twitch and posts your messages there, and the app loads emotes and badges from Twitch. If you set a player ID, this server asks the game’s leaderboard about it. This website loads nothing from anyone else.",
    },
    browser: {
      title: "What this browser keeps",
      text: "One cookie keeps you signed in. Scripts cannot read it, and other sites cannot use it. Local storage holds your choice of appearance and language, and your account’s ID while you are signed in. While a change is not saved yet, it also holds that change and a copy of your settings.",
    },
    deletion: {
      title: "Deleting your data",
      text: "Choose “Delete account” under Account, here or in the app. It removes the account with everything that belongs to it at once, and signs out every device. That also works after your trial has ended.",
    },
  },
};

export const en = {
  problems: {
    required: "Fill this in.",
    tooLong: "That is too long.",
    emailInvalid: "Enter an email address, such as you@example.com.",
    codeInvalid: "The code has six digits.",
    channelInvalid: "Enter a channel name or its twitch.tv link. Names have only letters, digits and _.",
    urlInvalid: "Enter a web address, such as example.com/page.",
    urlNotWeb: "Only http and https addresses can be opened.",
    pathNotAbsolute: "Enter the file’s whole path, such as C:\\Users\\You\\Music\\Air horn.mp3.",
    pathOnNetwork: "Files on a network share are not played. Copy it to the PC first.",
    playerIdInvalid: "Enter the number of your profile, or a link to it.",
    playerIdIsSteam: "That is a Steam ID. Use the shorter number of your Age of Empires profile.",
  },
  failures: {
    unreachable: "The server could not be reached. Check your internet connection and try again.",
    server: "The server could not do that just now. Try again in a moment.",
    codeWrong: "That code is not right. Check the newest mail and try again.",
    codeExpired: "That code no longer works. Ask for a new one.",
    mailFailed: "The mail could not be sent. Check the address and try again.",
    unauthorized: "Your sign-in has ended. Sign in again first.",
    wait_one: "Too many tries. Try again in a minute.",
    wait_other: "Too many tries. Try again in {{count}} minutes.",
  },
  account: {
    daysLeft_one: "1 day left in your trial",
    daysLeft_other: "{{count}} days left in your trial",
    standing: { active: "Your plan is active", expired: "Your trial has ended" },
    signOut: {
      title: "Sign out",
      question: "Sign out?",
      unsent_one: "1 change has not reached your account yet. If you sign out now, it is lost.",
      unsent_other:
        "{{count}} changes have not reached your account yet. If you sign out now, they are lost.",
      anyway: "Sign out and discard",
      done: "You are signed out.",
    },
    deletion: {
      title: "Delete account",
      question: "Delete your account?",
      detail:
        "This removes {{email}} with its quick messages, links, sounds, deck layout and Twitch connection, and signs out every device. It cannot be undone.",
      confirm: "Delete for good",
      done: "Your account has been deleted.",
    },
  },
};

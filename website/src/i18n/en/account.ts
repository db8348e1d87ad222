export const signIn = {
  signIn: {
    action: "Sign in",
    heading: "Sign in to Scenelamp",
    detail: "We mail you a code. There is no password.",
  },
  create: {
    action: "Create account",
    heading: "Try everything for {{days}} days",
    detail: "All it takes is your email. No password, no card.",
  },
  withAccount: "With an account",
  perks: {
    deck: { title: "Your own deck", detail: "Arrange it here, and your phone follows." },
    sync: { title: "The same on every device", detail: "Messages, links and sounds stay in sync." },
    chat: { title: "Twitch chat and events", detail: "Read along, and post with one tap." },
  },
  waiting: {
    title: "Some changes are not saved yet",
    detail: "They are kept in this browser, and are sent when you sign in to the same account.",
  },
  email: "Email",
  emailPlaceholder: "you@example.com",
  sendCode: "Send code",
  code: {
    detail: "Enter the six-digit code that we sent to {{email}}. It works for {{minutes}} minutes.",
    label: "Code",
    resend: "Resend code",
    resendIn: "Resend code in {{seconds}} s",
    resent: "A new code is on its way.",
    otherEmail: "Change email",
  },
};

export const account = {
  daysLeft_one: "1 day left in your trial",
  daysLeft_other: "{{count}} days left in your trial",
  standing: { active: "Your plan is active", expired: "Your trial has ended" },
  outlook: {
    trial: "It ends on {{date}}. After that, your settings are read-only and OBS control keeps working.",
    active: "Your settings sync between your devices and this website.",
    expired: "It ended on {{date}}. Nothing has been deleted.",
  },
  chatAndRank: "Chat and rank",
  thisBrowser: "This browser",
  yourData: "Your data",
  notSet: "Not set",
  twitchChannel: {
    title: "Twitch channel",
    label: "Channel name or link",
    hint: "The app shows this channel’s chat and events. Leave it empty for none.",
  },
  aoePlayerId: {
    title: "Age of Empires IV player",
    label: "Player ID or profile link",
    hint: "Paste the link to your profile on aoe4world.com or ageofempires.com. Leave it empty to hide the rank card.",
  },
  signOut: {
    title: "Sign out",
    question: "Sign out?",
    detail: "This signs out this browser only. Your settings stay in your account.",
    unsent_one: "1 change has not reached your account yet. If you sign out now, it is lost.",
    unsent_other: "{{count}} changes have not reached your account yet. If you sign out now, they are lost.",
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
};

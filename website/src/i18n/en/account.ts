import { sharedEnglish } from "@scenelamp/contract/wording";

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
  ...sharedEnglish.account,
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
    ...sharedEnglish.account.signOut,
    detail: "This signs out this browser only. Your settings stay in your account.",
  },
};

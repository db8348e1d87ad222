import { sharedEnglish } from "@scenelamp/contract/wording";

export const account = {
  ...sharedEnglish.account,
  title: "Account",
  signInTitle: "Sign in",
  invite: {
    title: "Sign in or create an account",
    detail: "For Twitch chat, your own deck layout and the same settings on every device.",
  },
  unavailable: {
    title: "Accounts are not set up",
    detail: "This build has no HTTPS server address. OBS control and your lists work without one.",
  },
  lapsed: {
    title: "Sign in again",
    detail: "Your sign-in has ended. Your settings and changes are kept on this device.",
  },
  intent: "Sign in or create an account",
  signIn: {
    tab: "Sign in",
    heading: "Welcome back",
    detail: "We mail you a code. There is no password.",
  },
  create: {
    tab: "Create account",
    heading: "Try everything for {{days}} days",
    detail: "All it takes is your email. No password, no card.",
  },
  perks: {
    sync: { title: "The same on every device", detail: "Quick messages, links and sounds stay in sync." },
    chat: { title: "Twitch chat and events", detail: "Read along, and post with one tap." },
    deck: { title: "Your own deck", detail: "Arrange its tiles on the website." },
  },
  email: "Email",
  emailPlaceholder: "you@example.com",
  sendCode: "Send code",
  code: {
    heading: "Check your inbox",
    detail: "Enter the six-digit code that we sent to {{email}}. It works for {{minutes}} minutes.",
    label: "Code",
    paste: "Paste code",
    notInClipboard: "There is no code to paste. Copy it from the mail first.",
    submit: "Sign in",
    resend: "Resend code",
    resendIn: "Resend code in {{seconds}} s",
    resent: "A new code is on its way.",
    otherEmail: "Change email",
  },
  signedIn: "You are signed in.",
  failures: {
    ...sharedEnglish.failures,
    demo: "The demo has no real accounts. Leave the demo to sign in.",
  },
  plan: { trial: "Trial", active: "Active", expired: "Trial ended" },
  outlook: {
    trial: "It ends on {{date}}. After that, sync is read-only and OBS control keeps working.",
    active: "Your settings sync between your devices and the website.",
    expired:
      "It ended on {{date}}. OBS control keeps working. Whoever runs your server can activate your plan.",
  },
  website: "Open the website",
  signOut: {
    ...sharedEnglish.account.signOut,
    detail:
      "Your settings stay in your account and are removed from this device. Saved OBS connections stay.",
  },
};

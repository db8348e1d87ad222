/** The API owns /me, /settings, /chat, /health, /music, /rank and /twitch. */
export const PATHS = {
  front: "/",
  privacy: "/privacy",
  signIn: "/sign-in",
  create: "/sign-up",
  deck: "/deck",
  sounds: "/sounds",
  links: "/links",
  quickMessages: "/messages",
  account: "/account",
} as const;

export const EDITOR_PAGES = ["deck", "sounds", "links", "quickMessages", "account"] as const;

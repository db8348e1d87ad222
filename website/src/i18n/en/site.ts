export const common = {
  cancel: "Cancel",
  close: "Close",
  loading: "Loading…",
  retry: "Try again",
  save: "Save",
};

export const site = {
  name: "Scenelamp",
  independent: "Scenelamp is independent of, and not affiliated with, OBS or Twitch.",
  yourDeck: "Your deck",
  sections: "On this page",
  pages: "Your settings",
  tabs: { deck: "Deck", sounds: "Sounds", links: "Links", quickMessages: "Messages", account: "Account" },
  theme: "Appearance",
  themes: { system: "System", light: "Light", dark: "Dark" },
  language: "Language",
  unreachable: "No answer from the server",
  notFound: {
    title: "This page is off air",
    detail: "There is nothing at this address. Check it, or start from the front page.",
    home: "Go to the front page",
  },
  crashed: {
    title: "This page could not be shown",
    detail: "Check that you are online and that this site may store data, then reload.",
    reload: "Reload",
  },
};

import type * as english from "../en";

export const common: typeof english.common = {
  cancel: "Abbrechen",
  close: "Schließen",
  loading: "Lädt …",
  retry: "Erneut versuchen",
  save: "Speichern",
};

export const site: typeof english.site = {
  name: "Scenelamp",
  independent: "Scenelamp ist unabhängig und steht in keiner Verbindung zu OBS oder Twitch.",
  yourDeck: "Dein Deck",
  sections: "Auf dieser Seite",
  pages: "Deine Einstellungen",
  tabs: { deck: "Deck", sounds: "Sounds", links: "Links", quickMessages: "Nachrichten", account: "Konto" },
  theme: "Darstellung",
  themes: { system: "System", light: "Hell", dark: "Dunkel" },
  language: "Sprache",
  unreachable: "Der Server antwortet nicht",
  notFound: {
    title: "Diese Seite ist nicht auf Sendung",
    detail: "Unter dieser Adresse gibt es nichts. Prüfe sie oder geh zur Startseite.",
    home: "Zur Startseite",
  },
  crashed: {
    title: "Diese Seite lässt sich nicht anzeigen",
    detail: "Prüfe, ob du online bist und diese Website Daten speichern darf, und lade neu.",
    reload: "Neu laden",
  },
};

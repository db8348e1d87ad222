import type { preferences as english } from "../en/preferences";

export const preferences: typeof english = {
  appearance: "Darstellung",
  language: "Sprache",
  system: "System",
  light: "Hell",
  dark: "Dunkel",
  en: "English",
  de: "Deutsch",
  machineTranslated: "Der deutsche Text ist maschinell übersetzt.",
};

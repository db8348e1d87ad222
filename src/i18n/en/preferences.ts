export const preferences = {
  appearance: "Appearance",
  language: "Language",
  system: "System",
  light: "Light",
  dark: "Dark",
  en: "English",
  de: "Deutsch",
  machineTranslated: "The German text is machine-translated.",
};

import { createInstance, type TFunction } from "i18next";
import { de } from "./de";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words that logic hands to a screen, which knows the language. */
export type Phrase = (t: TFunction) => string;

export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: en }, de: { translation: de } },
    // React draws text as text, so escaping would show the entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}

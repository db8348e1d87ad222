import { sharedEnglish, sharedGerman } from "@scenelamp/contract/wording";
import { createInstance } from "i18next";
import * as german from "./de";
import * as english from "./en";

const en = { ...sharedEnglish, ...english };
const de: typeof en = { ...sharedGerman, ...german };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createInstance();

void translator.init({
  lng: "en",
  initAsync: false,
  resources: { en: { translation: en }, de: { translation: de } },
  // React does the escaping.
  interpolation: { escapeValue: false },
});

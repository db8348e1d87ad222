import "./zodWithoutEval";
import "./base.css";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { I18nextProvider } from "react-i18next";
import { translator } from "./i18n";
import { usePreferences, type Preferences } from "./preferences";
import { Site } from "./Site";

function apply({ theme, language }: Preferences) {
  document.documentElement.dataset.theme = theme;
  document.documentElement.lang = language;
  void translator.changeLanguage(language);
}

apply(usePreferences.getState());
usePreferences.subscribe(apply);

createRoot(document.getElementById("site") as HTMLElement).render(
  <StrictMode>
    <I18nextProvider i18n={translator}>
      <Site />
    </I18nextProvider>
  </StrictMode>,
);

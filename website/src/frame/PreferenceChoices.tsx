import { useTranslation } from "react-i18next";
import { Segmented } from "../components/Segmented";
import { LANGUAGES, THEMES, usePreferences } from "../preferences";
import css from "./frame.module.css";

const LANGUAGE_NAMES = { en: "English", de: "Deutsch" };

export function PreferenceChoices() {
  const { t } = useTranslation();
  const chosen = usePreferences();
  return (
    <div className={css.choices}>
      <Segmented
        label={t("site.theme")}
        options={THEMES}
        value={chosen.theme}
        nameOf={(theme) => t(`site.themes.${theme}`)}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
      <Segmented
        label={t("site.language")}
        options={LANGUAGES}
        value={chosen.language}
        nameOf={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => usePreferences.setState({ language })}
      />
    </div>
  );
}

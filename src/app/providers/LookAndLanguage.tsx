import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Appearance, Platform, useColorScheme } from "react-native";
import type { Preferences } from "../../features/preferences";
import { createTranslator, LANGUAGES } from "../../i18n/translator";
import { SchemeContext } from "../theme";

export function LookAndLanguage({ appearance, language, children }: Preferences & { children: ReactNode }) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const [systemLanguage = "en"] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  const spoken = language === "system" ? systemLanguage : language;
  const translator = useMemo(() => createTranslator(spoken), [spoken]);

  useEffect(() => {
    // The system's own parts, such as menus and the navigation bar, follow the choice too.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </SchemeContext>
  );
}

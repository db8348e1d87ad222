import { palettes, type Palette, type Scheme } from "@scenelamp/contract/palette";
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { tag: 8, control: 12, panel: 16, hero: 20, round: 999 } as const;
export const TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
/** Forms and lists stay this narrow on a tablet, where full-width rows are hard to read. */
export const READING_WIDTH = 680;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  row: { fontSize: 16, lineHeight: 21 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  display: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
} as const;

export const SchemeContext = createContext<Scheme>("dark");
export const useScheme = () => useContext(SchemeContext);
export const useColors = () => palettes[useScheme()];

/** Makes a hook for a style sheet that follows the theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}

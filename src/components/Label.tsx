import type { ColorRole } from "@scenelamp/contract/palette";
import { StyleSheet, Text, type TextProps } from "react-native";
import { typeScale, useColors } from "../app/theme";

export const MAX_FONT_SCALE = 1.6;
export const DENSE_FONT_SCALE = 1.2;

interface LabelProps extends TextProps {
  size?: keyof typeof typeScale;
  color?: ColorRole;
  strong?: boolean;
  centered?: boolean;
  /** For numbers that change, so that their neighbours hold still. */
  tabular?: boolean;
  /** For a place that cannot grow, where the largest text would only be cut off. */
  dense?: boolean;
}

export function Label({
  size = "body",
  color = "ink",
  strong,
  centered,
  tabular,
  dense,
  style,
  ...rest
}: LabelProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={dense ? DENSE_FONT_SCALE : MAX_FONT_SCALE}
      {...rest}
      style={[
        typeScale[size],
        { color: colors[color] },
        strong && styles.strong,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
        rest.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: "600" },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
  // A fixed line never fits a box that rounding made a hair lower, and iOS then shrinks the text to 4 pt.
  fitted: { lineHeight: undefined },
});

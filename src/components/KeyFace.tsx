import type { ColorRole } from "@scenelamp/contract/palette";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useColors } from "../app/theme";
import { useSize } from "../shared/useSize";
import { Label } from "./Label";

const LOW_KEY_HEIGHT = 80;
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };

interface KeyFaceProps {
  /** Draws the symbol at the size that the key has room for. */
  symbol: (size: number) => ReactNode;
  title: string;
  caption: string;
  /** A lit key is filled with this colour and written on in `ink`. */
  lit?: { fill: ColorRole; ink: ColorRole };
  /** Outlines the key, for a state that needs attention. */
  alert?: boolean;
}

/** The face of a large button whose state reads at arm's length. It fills its parent. */
export function KeyFace({ symbol, title, caption, lit, alert }: KeyFaceProps) {
  const colors = useColors();
  const [{ height }, onLayout] = useSize();
  const isLow = height > 0 && height < LOW_KEY_HEIGHT;
  return (
    <View onLayout={onLayout} style={[styles.face, { backgroundColor: colors[lit?.fill ?? "panel"] }]}>
      {alert && <View style={[styles.face, styles.outline, { borderColor: colors.danger }]} />}
      <View style={[styles.symbol, isLow && styles.lowSymbol]}>{symbol(isLow ? 20 : 30)}</View>
      <Label
        {...ONE_LINE}
        strong
        size={isLow ? "body" : "row"}
        color={lit?.ink}
        style={isLow && styles.lowTitle}
      >
        {title}
      </Label>
      <Label
        {...ONE_LINE}
        tabular
        size="caption"
        color={lit?.ink ?? (alert ? "danger" : "quiet")}
        style={styles.caption}
      >
        {caption}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radius.panel,
  },
  outline: { borderWidth: 2 },
  symbol: { height: 36, justifyContent: "center" },
  lowSymbol: { height: 21 },
  lowTitle: { lineHeight: 17 },
  caption: { lineHeight: 15, letterSpacing: -0.3 },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, useColors } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";

export const TONES = {
  program: { fill: "program", ink: "onProgram" },
  healthy: { fill: "healthy", ink: "onHealthy" },
  accent: { fill: "accent", ink: "onAccent" },
  neutral: { fill: "well", ink: "ink" },
  screen: { fill: "screen", ink: "onScreen" },
} as const;

export type Tone = keyof typeof TONES;

interface TagProps {
  text?: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ text, tone = "neutral", icon, style }: TagProps) {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[fill] }, style]}>
      {icon && <Icon name={icon} color={ink} size={13} />}
      {text !== undefined && (
        <Label size="caption" color={ink} numberOfLines={1} dense style={styles.text}>
          {text}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  text: { flexShrink: 1, fontWeight: "700" },
});

import type { ColorRole } from "@scenelamp/contract/palette";
import { ActivityIndicator, StyleSheet } from "react-native";
import { radius, space, useColors } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { Tappable, type TappableProps } from "./Tappable";

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "well", ink: "ink" },
  danger: { fill: "program", ink: "onProgram" },
  plain: { fill: null, ink: "accent" },
} as const;

interface ButtonProps extends TappableProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ kind = "primary", icon, busy, disabled, style, ...rest }: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Label size="row" strong centered color={ink} style={styles.text}>
        {rest.label}
      </Label>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: IconName;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconButton({ icon, color = "quiet", fill, style, ...rest }: IconButtonProps) {
  const colors = useColors();
  return (
    <Tappable {...rest} style={[styles.iconButton, fill && { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={color} size={21} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
  iconButton: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
});

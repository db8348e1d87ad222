import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, TOUCH_SIZE } from "../app/theme";
import { useCore } from "../shared/core";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The name that screen readers speak. */
  label: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The one pressable: named, thumb-sized, and answering a press at once. */
export function Tappable({ label, onPress, disabled, style, ...rest }: TappableProps) {
  const { haptic } = useCore();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        onPress?.();
        haptic("tap");
      }}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, userSelect: "none" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});

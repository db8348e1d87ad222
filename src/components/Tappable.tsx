import { useRef } from "react";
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
export function Tappable({ label, onPress, onLongPress, disabled, style, ...rest }: TappableProps) {
  const { haptic } = useCore();
  const wasHeld = useRef(false);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        onPress?.();
        haptic("tap");
      }}
      {...(onLongPress && {
        onLongPress(event) {
          wasHeld.current = true;
          onLongPress(event);
        },
        // A browser would turn the lift into a click on whatever the long press has opened.
        onTouchEnd(event) {
          if (wasHeld.current && event.cancelable) event.preventDefault();
          wasHeld.current = false;
        },
      })}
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

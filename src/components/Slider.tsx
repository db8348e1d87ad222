import { useState } from "react";
import { View, type NativeSyntheticEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { createStore, useStore } from "zustand";
import { DISABLED_OPACITY, radius, themedStyles, TOUCH_SIZE } from "../app/theme";
import { useCore } from "../shared/core";
import { useSize } from "../shared/useSize";

export const TRACK_HEIGHT = 8;
export const THUMB_WIDTH = 12;
/** How far a finger travels before it counts as a drag or as a scroll, whichever comes first. */
const SLOP = 8;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  PageUp: 5,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageDown: -5,
};
const LIFTED = { isTouched: false, origin: 0, dragged: null as number | null };

interface SliderProps {
  label: string;
  value: number;
  /** The value as it is spoken, with its unit. */
  valueText: string;
  min: number;
  max: number;
  /** How far one arrow key or screen-reader swipe moves it. */
  step?: number;
  /** Gets whole numbers from `min` to `max`, all through a drag. */
  onChange: (value: number) => unknown;
  disabled?: boolean;
  /** Leaves the track to the caller, who draws it behind. */
  trackless?: boolean;
}

/** Moves only by a sideways drag of its thumb, so neither a scroll nor a stray tap can change it. */
export function Slider(props: SliderProps) {
  const { label, value, valueText, min, max, step = 1, onChange, disabled, trackless } = props;
  const styles = useStyles();
  const { haptic } = useCore();
  const [{ width }, onLayout] = useSize();
  // A store, because several moves of a finger can arrive between two renders.
  const [finger] = useState(() => createStore(() => LIFTED));
  const { isTouched, dragged } = useStore(finger);

  const shown = dragged ?? clamp(value, min, max);
  const pointsPerUnit = Math.max(width - THUMB_WIDTH, 1) / (max - min);
  const offset = (shown - min) * pointsPerUnit;

  function moveTo(wanted: number) {
    const next = clamp(Math.round(wanted), min, max);
    if (next !== (finger.getState().dragged ?? shown) && !disabled) onChange(next);
    return next;
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onBegin(() => finger.setState({ isTouched: true }))
    .onStart(({ translationX }) => {
      finger.setState({ origin: shown - translationX / pointsPerUnit });
      haptic("tap");
    })
    .onUpdate(({ translationX }) =>
      finger.setState({ dragged: moveTo(finger.getState().origin + translationX / pointsPerUnit) }),
    )
    .onFinalize(() => finger.setState(LIFTED));

  // Spread in, because React Native's types do not list this prop of View yet.
  const keyboard = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const steps = STEPS_BY_KEY[event.nativeEvent.key];
      if (!steps) return;
      event.preventDefault();
      moveTo(shown + steps * step);
    },
  };

  return (
    <View onLayout={onLayout} style={[styles.slider, disabled && styles.disabled]}>
      {!trackless && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: offset + THUMB_WIDTH / 2 }]} />
        </View>
      )}
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={Math.round(shown)}
          aria-valuetext={valueText}
          aria-disabled={disabled}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(shown + (nativeEvent.actionName === "increment" ? step : -step))
          }
          tabIndex={disabled ? -1 : 0}
          {...keyboard}
          style={[styles.grip, { left: offset }, width === 0 && styles.unplaced]}
        >
          <View style={[styles.thumb, isTouched && styles.touched]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { height: TOUCH_SIZE, justifyContent: "center" },
  disabled: { opacity: DISABLED_OPACITY },
  track: { overflow: "hidden", borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.accent },
  grip: {
    position: "absolute",
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    marginLeft: (THUMB_WIDTH - TOUCH_SIZE) / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  unplaced: { opacity: 0 },
  thumb: {
    width: THUMB_WIDTH + 2,
    height: 22,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: 6,
    backgroundColor: colors.ink,
  },
  touched: { backgroundColor: colors.accent, transform: [{ scale: 1.25 }] },
}));

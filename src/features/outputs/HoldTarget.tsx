import { useEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { DISABLED_OPACITY, TOUCH_SIZE } from "../../app/theme";
import { Confirmation } from "../../components/Confirmation";
import { useCore } from "../../shared/core";
import { useObs, useObsReady } from "../obs";
import { createHoldRule, HOLD_MS } from "./holdRule";
import { useOutputs, usePhase } from "./hooks";
import { canStop, isChanging, type GuardedKind, type Phase } from "./output";

/** A finger may roll this far. Any further is a swipe, or sliding off. */
const WOBBLE = 24;
const LONGEST_TAP_MS = 60_000;

/** A phone lists the touches of a press, and a browser counts its clicks. A key has neither. */
const isByPointer = ({ nativeEvent }: GestureResponderEvent) =>
  Boolean(nativeEvent.changedTouches ?? ("detail" in nativeEvent && nativeEvent.detail));

/** The platform times the hold, so a busy JavaScript thread cannot take a short press for a long one. */
function gestureFor(rule: ReturnType<typeof createHoldRule>) {
  return Gesture.Simultaneous(
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(LONGEST_TAP_MS)
      .maxDistance(WOBBLE)
      .shouldCancelWhenOutside(true)
      .onBegin(rule.fingerDown)
      .onFinalize((_event, wasLifted) => (wasLifted ? rule.fingerUp() : rule.cancel())),
    Gesture.LongPress()
      .runOnJS(true)
      .minDuration(HOLD_MS)
      .maxDistance(WOBBLE)
      .shouldCancelWhenOutside(true)
      .onStart(rule.fingerHeld),
  );
}

export interface HoldState {
  kind: GuardedKind;
  phase: Phase;
  isHeld: boolean;
}

interface HoldTargetProps {
  kind: GuardedKind;
  style: StyleProp<ViewStyle>;
  children: (state: HoldState) => ReactNode;
}

/** Puts the hold rule behind a face, for fingers, keys and screen readers. */
export function HoldTarget({ kind, style, children }: HoldTargetProps) {
  const { t } = useTranslation();
  const core = useCore();
  const obs = useObs();
  const outputs = useOutputs();
  const isReady = useObsReady();
  const phase = usePhase(kind);
  const rule = useMemo(() => createHoldRule({ ...core, obs, outputs }, kind), [core, obs, outputs, kind]);
  const gesture = useMemo(() => gestureFor(rule), [rule]);
  const press = useStore(rule.store);
  useEffect(() => rule.watch(), [rule]);
  const label = t(`outputs.${kind}.${isChanging(phase) ? phase : canStop(phase) ? "hold" : "start"}`);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint={t(`outputs.phase.${phase}`)}
          disabled={!isReady}
          aria-busy={isChanging(phase)}
          // Without these, VoiceOver and TalkBack send a plain tap.
          onAccessibilityTap={rule.activate}
          accessibilityActions={[{ name: "activate", label }]}
          onAccessibilityAction={rule.activate}
          onPress={(event) => isByPointer(event) || rule.activate()}
          style={[styles.target, style, press === "tapping" && styles.pressed, !isReady && styles.disabled]}
        >
          {children({ kind, phase, isHeld: press === "holding" })}
        </Pressable>
      </GestureDetector>
      {press === "asking" && (
        <Confirmation
          danger
          title={t(`outputs.${kind}.confirmTitle`)}
          detail={t(`outputs.${kind}.confirmDetail`)}
          confirmLabel={t(`outputs.${kind}.stop`)}
          cancelLabel={t(`outputs.${kind}.keep`)}
          onConfirm={rule.confirm}
          onCancel={rule.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, pointerEvents: "box-only" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});

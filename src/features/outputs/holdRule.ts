import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import type { ObsLink } from "../obs";
import { canStart, canStop, type GuardedKind } from "./output";
import type { Outputs } from "./outputs";

export const HOLD_MS = 1500;

/** `tapping` can only start the output; `holding` and `asking` can only stop it. */
type Press = "none" | "tapping" | "holding" | "asking";

type Needs = Pick<Core, "foreground" | "haptic" | "toasts"> & { obs: ObsLink; outputs: Outputs };

/**
 * One tap starts, and only an unbroken hold stops. What a press may do is settled when the finger
 * lands, and is withdrawn for good as soon as the button would offer anything else.
 */
export function createHoldRule({ obs, outputs, foreground, haptic, toasts }: Needs, kind: GuardedKind) {
  const store = createStore<Press>(() => "none");
  const cancel = () => store.setState("none");

  function offer() {
    if (obs.store.getState().status !== "ready" || !foreground.getState()) return null;
    const phase = outputs.phaseOf(kind);
    return canStart(phase) ? "start" : canStop(phase) ? "stop" : null;
  }

  function finish(press: Press, act: () => void) {
    if (store.getState() !== press) return;
    cancel();
    act();
  }

  function start() {
    void outputs.start(kind);
    haptic("tap");
  }

  function stop() {
    void outputs.stop(kind);
    haptic("strong");
  }

  const explain = () =>
    toasts.show({ tone: "info", topic: kind, text: (t) => t(`outputs.${kind}.holdHint`) });

  return {
    store: store as Readable<Press>,
    /** Follows what can break a press, until the returned function is called. */
    watch() {
      const review = () => {
        if (offer() !== (store.getState() === "tapping" ? "start" : "stop")) cancel();
      };
      const ends = [
        obs.store.subscribe(review),
        foreground.subscribe(review),
        outputs.onPhaseChange(review),
        cancel,
      ];
      return () => ends.forEach((end) => end());
    },
    fingerDown() {
      const offered = offer();
      if (offered) store.setState(offered === "start" ? "tapping" : "holding");
      if (offered === "stop") haptic("tap");
    },
    /** The finger has stayed for `HOLD_MS`. */
    fingerHeld: () => finish("holding", stop),
    fingerUp() {
      finish("tapping", start);
      finish("holding", explain);
    },
    /** A screen reader or keyboard cannot hold, so it is asked to confirm instead. */
    activate() {
      if (offer() === "start") start();
      else if (offer() === "stop") store.setState("asking");
    },
    confirm: () => finish("asking", stop),
    cancel,
  };
}

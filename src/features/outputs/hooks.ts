import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { useObsReady } from "../obs";
import { elapsedMs, formatElapsed, isBusy, isClockRunning, type OutputKind } from "./output";
import type { Outputs } from "./outputs";

export const [OutputsContext, useOutputs] = featureContext<Outputs>("outputs");

export function usePhase(kind: OutputKind) {
  const { onPhaseChange, phaseOf } = useOutputs();
  return useSyncExternalStore(onPhaseChange, () => phaseOf(kind));
}

/** Whether viewers get the stream. They still do while it is stopping. */
export const useOnAir = () =>
  useStore(useOutputs().store, ({ stream }) => stream.phase === "running" || stream.phase === "stopping");

/** Whether a stream or a recording is under way, from its start to its very end. */
export const useOutputsBusy = () => [usePhase("stream"), usePhase("record")].some(isBusy);

/** The output's running time. Empty while it does not run, and without a link, when nobody knows. */
export function useElapsed(kind: OutputKind) {
  const output = useStore(useOutputs().store, (states) => states[kind]);
  const isTicking = useObsReady() && isClockRunning(output.phase);
  const onEachSecond = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        timer = setTimeout(tick, 1001 - (elapsedMs(output, performance.now()) % 1000));
        notify();
      }
      if (isTicking) tick();
      return () => clearTimeout(timer);
    },
    [output, isTicking],
  );
  return useSyncExternalStore(onEachSecond, () =>
    isTicking ? formatElapsed(elapsedMs(output, performance.now())) : "",
  );
}

/** The stream's running time as bare text, to go inside a `Label`. */
export function LiveClock() {
  return useElapsed("stream");
}

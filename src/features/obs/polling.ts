import type { Readable } from "../../shared/device";
import { ignoreObsFailure } from "./errors";
import type { LinkState } from "./linkState";

interface Conditions {
  store: Readable<LinkState>;
  foreground: Readable<boolean>;
}

export function startPolling(
  { store, foreground }: Conditions,
  intervalMs: number,
  task: () => Promise<unknown>,
) {
  let timer: ReturnType<typeof setInterval> | undefined;
  let isRunning = false;

  function tick() {
    if (isRunning) return;
    isRunning = true;
    void task()
      .catch(ignoreObsFailure)
      .finally(() => (isRunning = false));
  }

  function stop() {
    clearInterval(timer);
    timer = undefined;
  }

  function follow() {
    if (store.getState().status !== "ready" || !foreground.getState()) return stop();
    if (timer !== undefined) return;
    timer = setInterval(tick, intervalMs);
    tick();
  }

  const cleanups = [store.subscribe(follow), foreground.subscribe(follow), stop];
  follow();
  return () => cleanups.forEach((cleanup) => cleanup());
}

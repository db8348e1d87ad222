import type { DeviceServices, Readable } from "../../shared/device";
import type { LinkState } from "./linkState";

/** Long enough to restart a PC. After that the show is over, and the screen must not burn all night. */
const AWAKE_WITHOUT_OBS_MS = 5 * 60_000;

export function keepScreenAwake(store: Readable<LinkState>, keepAwake: DeviceServices["keepAwake"]) {
  let release: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function allowSleep() {
    release?.();
    release = null;
  }

  store.subscribe(({ status, loaded }, before) => {
    if (status === before.status) return;
    clearTimeout(timer);
    if (status === "ready") release ??= keepAwake();
    else if (!loaded || status === "stopped") allowSleep();
    else timer = setTimeout(allowSleep, AWAKE_WITHOUT_OBS_MS);
  });
}

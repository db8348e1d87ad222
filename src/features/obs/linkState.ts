import type { ConnectFailure } from "./errors";
import type { ObsEndpoint } from "./protocol";

/** An endpoint, and the id of the saved connection that it belongs to. */
export type ObsTarget = ObsEndpoint & { id: string };

export interface LinkState {
  /**
   * Controls work only when `ready`. `connecting` is the first try, `switching` means that OBS is
   * loading a scene collection, and `stopped` that retrying is pointless.
   */
  status: "idle" | "connecting" | "ready" | "switching" | "reconnecting" | "stopped";
  targetId: string | null;
  /** Whether the features hold this target's state, current or last known. */
  loaded: boolean;
  failure: ConnectFailure | null;
  obsVersion: string | null;
  roundTripMs: number | null;
}

export const IDLE_LINK: LinkState = {
  status: "idle",
  targetId: null,
  loaded: false,
  failure: null,
  obsVersion: null,
  roundTripMs: null,
};

import type { Queued, SyncData } from "./queue";

/** `offline` is any failure that is retried. `readOnly` follows a 403, and `signedOut` a 401. */
export type SyncPhase = "off" | "syncing" | "synced" | "offline" | "readOnly" | "signedOut";

export interface SyncState {
  phase: SyncPhase;
  /** Whether the account's settings have ever reached this device. */
  isLoaded: boolean;
  /** How many rows and general fields have changes of the user's that the server does not have. */
  unsent: number;
  /** By id, the rows that the server would not take. They stay on the device. */
  refused: ReadonlyMap<string, NonNullable<Queued["refused"]>>;
}

const PUBLISHED_BY_THE_APP = ["sceneNames", "lights"];

function subjectsOf({ edit }: Queued) {
  if (edit.collection !== "general") return edit.id;
  return Object.keys(edit.set).filter((name) => !PUBLISHED_BY_THE_APP.includes(name));
}

export function backlogOf({ queue, deleting, clockOffset }: SyncData): Omit<SyncState, "phase"> {
  return {
    isLoaded: clockOffset !== null,
    unsent: new Set([...queue.flatMap(subjectsOf), ...deleting.map(({ id }) => id)]).size,
    refused: new Map(queue.flatMap(({ edit, refused }) => (refused ? [[edit.id, refused]] : []))),
  };
}

import { NO_SYNC_DATA, syncDataSchema, type SyncData } from "@scenelamp/contract/client";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

const PREFIX = "scenelamp.unsent.";
const storedSchema = z.object({ version: z.literal(1), data: syncDataSchema });

const keysUnder = (storage: Storage, prefix: string) =>
  Array.from({ length: storage.length }, (_, index) => storage.key(index) ?? "").filter((key) =>
    key.startsWith(prefix),
  );

/** A record that cannot be read stays where it is. */
const readUnder = (storage: Storage, prefix: string) =>
  keysUnder(storage, prefix).flatMap((key) => {
    try {
      return { key, ...storedSchema.parse(JSON.parse(storage.getItem(key) ?? "")) };
    } catch {
      return [];
    }
  });

export const hasUnsent = (storage: Storage) => readUnder(storage, PREFIX).length > 0;

/**
 * Keeps a tab's unsent edits in the browser, under a key of its own, and takes over what other tabs have
 * left. If one of those is still open, both send the edit, which changes nothing.
 */
export function openOutbox(storage: Storage, accountId: string, tabId: string) {
  const accountPrefix = `${PREFIX}${accountId}.`;
  const ownKey = accountPrefix + tabId;
  const left = readUnder(storage, accountPrefix).sort((a, b) => a.data.revision - b.data.revision);
  const data = createStore<SyncData>(() => ({
    ...(left.at(-1)?.data ?? NO_SYNC_DATA),
    accountId,
    queue: left.flatMap((record) => record.data.queue),
  }));
  const state = createStore(() => ({ isStorageFull: false }));

  function keep(kept: SyncData) {
    try {
      if (kept.queue.length === 0) storage.removeItem(ownKey);
      else storage.setItem(ownKey, JSON.stringify({ version: 1, data: kept }));
      state.setState({ isStorageFull: false });
    } catch {
      state.setState({ isStorageFull: true });
    }
  }

  function takeOver(kept: SyncData) {
    keep(kept);
    if (!state.getState().isStorageFull) left.splice(0).forEach(({ key }) => storage.removeItem(key));
  }

  takeOver(data.getState());
  // A step may make hundreds of edits, and only the state after its last is written.
  data.subscribe((changed) => queueMicrotask(() => changed === data.getState() && takeOver(changed)));

  return {
    data,
    state,
    discard() {
      data.setState({ queue: [] });
      takeOver(data.getState());
    },
    discardEveryTab: () => keysUnder(storage, accountPrefix).forEach((key) => storage.removeItem(key)),
  };
}

export type Outbox = ReturnType<typeof openOutbox>;

import { createStore, type StoreApi } from "zustand/vanilla";
import {
  applyEdits,
  EMPTY_DOCUMENT,
  mergeRecords,
  readSettings,
  recordsOf,
  type Change,
  type Edit,
  type Refusal,
  type Settings,
  type SettingsAnswer,
} from "../settings";
import {
  checkStamps,
  enqueue,
  NO_SYNC_DATA,
  placeAfter,
  type Queued,
  type RowAddress,
  type SyncData,
} from "./queue";
import type { Readable } from "./readable";

/** The row is out of sight, and nothing is sent until `confirm`. Only the first of the two calls counts. */
export interface Deletion {
  undo(): void;
  confirm(): void;
}

/** One device's copy of the settings: what the server confirmed, with the device's own edits laid over it. */
export function createReplica(data: StoreApi<SyncData>, now: () => number, onEdit: () => void) {
  let confirmed = mergeRecords(EMPTY_DOCUMENT, data.getState().records);

  function shown() {
    const { queue, deleting } = data.getState();
    const hidden = deleting.map((row): Edit => ({ ...row, deleted: true, updatedAt: 0 }));
    return readSettings(applyEdits(confirmed, [...queue.map(({ edit }) => edit), ...hidden]));
  }

  const settings = createStore(shown);

  function write(changed: Partial<SyncData>) {
    data.setState(changed);
    settings.setState(shown(), true);
  }

  function change(changes: Change[], deleting = data.getState().deleting) {
    if (changes.length === 0) return;
    const state = data.getState();
    const queue = changes.reduce(
      (queued, next) => enqueue({ ...state, queue: queued }, confirmed, next, now()),
      state.queue,
    );
    write({ queue, deleting });
    onEdit();
  }

  const othersThan = (row: RowAddress) => data.getState().deleting.filter((other) => other !== row);

  function confirmDeletion(row: RowAddress) {
    if (data.getState().deleting.includes(row)) change([{ ...row, deleted: true }], othersThan(row));
  }

  return {
    settings: settings as Readable<Settings>,
    change: (changes: Change[]) => change(changes),

    remove(row: RowAddress): Deletion {
      write({ deleting: [...data.getState().deleting, row] });
      return { undo: () => write({ deleting: othersThan(row) }), confirm: () => confirmDeletion(row) };
    },

    confirmDeletions: () => data.getState().deleting.forEach(confirmDeletion),

    /** Fixes the stamps, so that sending an edit twice changes nothing. Deletions go first, to make room. */
    outgoing(): Queued[] {
      const state = data.getState();
      if (state.queue.some(({ unchecked }) => unchecked))
        data.setState({ queue: checkStamps(state, state.clockOffset ?? 0, now()) });
      const { queue } = data.getState();
      return [...queue.filter(({ edit }) => "deleted" in edit), ...queue.filter(({ edit }) => "set" in edit)];
    },

    accept(answer: SettingsAnswer & { refused?: Refusal[] }, sent: Queued[]) {
      const state = data.getState();
      const verdicts = new Map<Queued | undefined, Refusal["code"] | "stored">(
        sent.map((queued) => [queued, "stored"]),
      );
      answer.refused?.forEach(({ index, code }) => verdicts.set(sent[index], code));
      const left = state.queue.flatMap((queued) => {
        const verdict = verdicts.get(queued);
        // If the unknown row is one that waits here, the edit that makes it already has the newer values.
        if (verdict === "stored" || verdict === "unknownRow") return [];
        return verdict ? { ...queued, refused: verdict } : queued;
      });

      const deviceNow = now();
      const clockOffset = answer.serverTime - deviceNow;
      confirmed = mergeRecords(answer.complete ? EMPTY_DOCUMENT : confirmed, answer.records);
      const isFirstAnswer = state.clockOffset === null;
      const queue = isFirstAnswer ? placeAfter(readSettings(confirmed), left) : left;
      write({
        clockOffset,
        revision: answer.revision,
        records: recordsOf(confirmed),
        queue: checkStamps({ ...state, queue }, clockOffset, deviceNow),
      });
    },

    clear() {
      confirmed = EMPTY_DOCUMENT;
      write(NO_SYNC_DATA);
    },
  };
}

export type Replica = ReturnType<typeof createReplica>;

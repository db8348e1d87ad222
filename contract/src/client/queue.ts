import * as z from "zod";
import {
  LISTS,
  MAX_LIST_LENGTH,
  nextOrder,
  recordSchema,
  winningStamp,
  type Change,
  type Edit,
  type Settings,
  type SettingsDocument,
} from "../settings";

// Values are the server's to judge. A stricter rule in a later release must not make the queue unreadable.
const target = z.object({ collection: z.enum(["general", ...LISTS]), id: z.string(), updatedAt: z.number() });
const storedEditSchema = z.union([
  target.extend({ deleted: z.literal(true) }),
  target.extend({ set: z.record(z.string(), z.unknown()) }),
]) as z.ZodType<Edit>;

const queuedSchema = z.object({
  edit: storedEditSchema,
  /** There until the stamp has been checked against the server's clock, which happens before it is sent. */
  unchecked: z.object({ deviceTime: z.number(), notBefore: z.number() }).optional(),
  /** Why the server would not take it. It stays on the device, and is offered again. */
  refused: z.enum(["invalid", "listFull"]).optional(),
});

export const syncDataSchema = z.object({
  /** Whose settings these are. Null for those made without an account, which join the next one. */
  accountId: z.string().nullable(),
  revision: z.int(),
  /** The server's clock minus the device's, at the last answer. */
  clockOffset: z.number().nullable(),
  /** What the server has confirmed. */
  records: z.array(recordSchema),
  queue: z.array(queuedSchema),
  /** Rows whose deletion can still be undone. */
  deleting: z.array(z.object({ collection: z.enum(LISTS), id: z.string() })),
});

export type SyncData = z.infer<typeof syncDataSchema>;
export type Queued = z.infer<typeof queuedSchema>;
export type RowAddress = SyncData["deleting"][number];

export const NO_SYNC_DATA: SyncData = {
  accountId: null,
  revision: 0,
  clockOffset: null,
  records: [],
  queue: [],
  deleting: [],
};

/** An earlier edit takes on the newer values, so it cannot undo them whatever becomes of the stamps. */
function supersede(earlier: Queued, change: Change): Queued[] {
  if ("deleted" in change) return [];
  if ("deleted" in earlier.edit) return [earlier];
  const { set } = earlier.edit;
  const newer = Object.entries<unknown>(change.set).filter(([name]) => name in set);
  if (newer.length === 0) return [earlier];
  if (newer.length === Object.keys(set).length) return [];
  const edit = { ...earlier.edit, set: { ...set, ...Object.fromEntries(newer) } } as Edit;
  return [{ edit, unchecked: earlier.unchecked }];
}

export function enqueue(
  { queue, accountId, clockOffset }: SyncData,
  confirmed: SettingsDocument,
  change: Change,
  deviceTime: number,
): Queued[] {
  const isSameRow = ({ edit }: Queued) => edit.id === change.id && edit.collection === change.collection;
  const rest = queue.flatMap((queued) => (isSameRow(queued) ? supersede(queued, change) : queued));
  // Without an account, no other device has heard of the row.
  if ("deleted" in change && accountId === null) return rest;

  const notBefore = Math.max(
    winningStamp(confirmed, change, 0),
    ...queue.filter(isSameRow).map(({ edit, unchecked }) => unchecked?.notBefore ?? edit.updatedAt + 1),
  );
  const updatedAt = Math.max(notBefore, deviceTime + (clockOffset ?? 0));
  return [...rest, { edit: { ...change, updatedAt }, unchecked: { deviceTime, notBefore } }];
}

/**
 * Moves stamps onto the server's clock. If the device's clock was set since the last answer, an edit was
 * made under either the old offset or the new, and the later reading that is not in the future is taken.
 */
export function checkStamps({ queue, clockOffset }: SyncData, offset: number, deviceNow: number): Queued[] {
  return queue.map((queued) => {
    if (!queued.unchecked) return queued;
    const { deviceTime, notBefore } = queued.unchecked;
    const serverNow = deviceNow + offset;
    const readings = [deviceTime + (clockOffset ?? offset), deviceTime + offset];
    const possible = readings.filter((reading) => reading <= serverNow);
    const madeAt = possible.length > 0 ? Math.max(...possible) : serverNow;
    return { edit: { ...queued.edit, updatedAt: Math.max(notBefore, madeAt) } };
  });
}

/** Puts the rows that were made before the account's lists were known after those, not among them. */
export function placeAfter(known: Settings, queue: Queued[]): Queued[] {
  return queue.map((queued) => {
    const { edit } = queued;
    if ("deleted" in edit || edit.collection === "general" || edit.set.order === undefined) return queued;
    // The gap leaves room for rows that were dragged to the top, whose order is below zero.
    const order = nextOrder(known[edit.collection]) + MAX_LIST_LENGTH + edit.set.order;
    return { ...queued, edit: { ...edit, set: { ...edit.set, order } } };
  });
}

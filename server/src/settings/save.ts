import {
  acceptEdits,
  type Edit,
  EMPTY_DOCUMENT,
  mergeRecords,
  type SettingsRecord,
} from "@scenelamp/contract/settings";
import { and, desc, eq, inArray, lte, not, or, sql } from "drizzle-orm";
import * as z from "zod";
import type { Queries } from "../database";
import { publish } from "../notices";
import { selectRecords } from "./read";
import { settingsHeads, settingsRecords } from "./tables";

export const MAX_KEPT_DELETIONS = 10_000;

export const settingsChanged = {
  name: "settingsChanged",
  schema: z.object({ accountId: z.string(), revision: z.number() }),
};

/** The records that the edits name or point at, and the rows of the lists that they can change. */
function concernedBy(edits: Edit[]) {
  const ids = edits.flatMap((edit) => {
    const refId = edit.collection === "tiles" && "set" in edit && edit.set.refId;
    return refId && /^[\w-]+$/.test(refId) ? [edit.id, refId] : [edit.id];
  });
  const lists = edits.flatMap((edit) =>
    "deleted" in edit ? [edit.collection, "tiles" as const] : [edit.collection],
  );
  const { id, collection, deleted } = settingsRecords;
  return or(inArray(id, ids), and(inArray(collection, [...new Set(lists)]), not(deleted)));
}

async function lockHead(transaction: Queries, accountId: string) {
  const [head] = await transaction
    .insert(settingsHeads)
    .values({ accountId })
    .onConflictDoUpdate({ target: settingsHeads.accountId, set: { accountId } })
    .returning();
  return head?.revision ?? 0;
}

/** Gives the revision up to which deletions were dropped, if any were. */
async function pruneDeletions(transaction: Queries, accountId: string) {
  const { revision } = settingsRecords;
  const deletions = and(eq(settingsRecords.accountId, accountId), eq(settingsRecords.deleted, true));
  const [surplus] = await transaction
    .select({ revision })
    .from(settingsRecords)
    .where(deletions)
    .orderBy(desc(revision))
    .offset(MAX_KEPT_DELETIONS)
    .limit(1);
  if (surplus)
    await transaction.delete(settingsRecords).where(and(deletions, lte(revision, surplus.revision)));
  return surplus?.revision;
}

async function store(transaction: Queries, accountId: string, records: SettingsRecord[], revision: number) {
  await transaction
    .insert(settingsRecords)
    .values(records.map((record) => ({ ...record, accountId, revision })))
    .onConflictDoUpdate({
      target: [settingsRecords.accountId, settingsRecords.collection, settingsRecords.id],
      set: { revision, deleted: sql`excluded.deleted`, fields: sql`excluded.fields` },
    });
  const hasDeletion = records.some(({ deleted }) => deleted);
  const prunedRevision = hasDeletion ? await pruneDeletions(transaction, accountId) : undefined;
  await transaction
    .update(settingsHeads)
    .set({ revision, prunedRevision })
    .where(eq(settingsHeads.accountId, accountId));
  await publish(transaction, settingsChanged, { accountId, revision });
}

/** Gives the refusals. The account's settings stay locked until the transaction ends. */
export async function saveEdits(
  transaction: Queries,
  accountId: string,
  edits: (Edit | undefined)[],
  now: Date,
) {
  const revision = await lockHead(transaction, accountId);
  const known = await selectRecords(
    transaction,
    accountId,
    concernedBy(edits.filter((edit) => edit !== undefined)),
  );
  const { changed, refused } = acceptEdits(mergeRecords(EMPTY_DOCUMENT, known), edits, now.getTime());
  if (changed.length > 0) await store(transaction, accountId, changed, revision + 1);
  return refused;
}

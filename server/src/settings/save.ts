import {
  acceptEdits,
  type Edit,
  EMPTY_DOCUMENT,
  mergeRecords,
  type ParsedEdit,
  type SettingsRecord,
} from "@scenelamp/contract/settings";
import { and, desc, eq, inArray, lte, not, or, sql } from "drizzle-orm";
import * as z from "zod";
import { lockAccount } from "../accounts/lifecycle";
import type { Queries } from "../database";
import { refusal } from "../http/errors";
import { publish } from "../notices";
import { readHead, selectRecords } from "./read";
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
    .insert(settingsHeads)
    .values({ accountId, revision })
    .onConflictDoUpdate({ target: settingsHeads.accountId, set: { revision, prunedRevision } });
  await publish(transaction, settingsChanged, { accountId, revision });
}

/** Gives the refusals. An account's saves take turns, so its revisions commit in order. */
export async function saveEdits(transaction: Queries, accountId: string, edits: ParsedEdit[], now: Date) {
  if (!(await lockAccount(transaction, accountId))) throw refusal("signedOut", "The account was deleted.");
  const { revision } = await readHead(transaction, accountId);
  const known = await selectRecords(
    transaction,
    accountId,
    concernedBy(edits.filter((edit) => typeof edit !== "string")),
  );
  const { changed, refused } = acceptEdits(mergeRecords(EMPTY_DOCUMENT, known), edits, now.getTime());
  if (changed.length > 0) await store(transaction, accountId, changed, revision + 1);
  return refused;
}

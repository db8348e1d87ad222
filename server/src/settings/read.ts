import { EMPTY_DOCUMENT, type General, mergeRecords, readSettings } from "@scenelamp/contract/settings";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../database";
import { recordColumns, settingsHeads, settingsRecords } from "./tables";

export const selectRecords = (db: Queries, accountId: string, which: SQL | undefined) =>
  db
    .select(recordColumns)
    .from(settingsRecords)
    .where(and(eq(settingsRecords.accountId, accountId), which));

export async function readHead(db: Queries, accountId: string) {
  const [head] = await db.select().from(settingsHeads).where(eq(settingsHeads.accountId, accountId));
  return head ?? { revision: 0, prunedRevision: 0 };
}

/** Needs a transaction in which the account's settings hold still. */
export async function changesSince(transaction: Queries, accountId: string, since: number) {
  const { revision, prunedRevision } = await readHead(transaction, accountId);
  // A device is ahead of us after the database was restored from a backup.
  const complete = since === 0 || since < prunedRevision || since > revision;
  const records = await selectRecords(
    transaction,
    accountId,
    gt(settingsRecords.revision, complete ? 0 : since),
  );
  return { revision, complete, records };
}

export async function readGeneral(db: Queries, accountId: string): Promise<General> {
  const records = await selectRecords(db, accountId, eq(settingsRecords.collection, "general"));
  return readSettings(mergeRecords(EMPTY_DOCUMENT, records));
}

export const readRevisions = (db: Queries, accountIds: string[]) =>
  db
    .select({ accountId: settingsHeads.accountId, revision: settingsHeads.revision })
    .from(settingsHeads)
    .where(sql`${settingsHeads.accountId} = any(${sql.param(accountIds)})`);

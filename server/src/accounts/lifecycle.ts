import { TRIAL_DAYS } from "@scenelamp/contract/account";
import { eq } from "drizzle-orm";
import { type Database, inTransaction, type Queries } from "../database";
import { publish } from "../notices";
import { DAY_MS, later } from "../time";
import { endSessions } from "./sessions";
import { accounts, sessions, signInCodes } from "./tables";
import { accountChanged } from "./topics";

/** Gives the account's id. The first sign-in creates the account and starts its trial. */
export async function openAccount(db: Queries, email: string, now: Date) {
  const [account] = await db
    .insert(accounts)
    .values({ email, trialStartedAt: now, trialEndsAt: later(now, TRIAL_DAYS * DAY_MS) })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning();
  if (!account) throw new Error("The account was not stored");
  return account.id;
}

/** Taken before any of the account's rows, so that a deletion and a save cannot wait for each other. */
export async function lockAccount(transaction: Queries, accountId: string) {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for("update");
  return account;
}

export const deleteAccount = (db: Database, accountId: string) =>
  inTransaction(db, async (transaction) => {
    // The lock keeps out a new sign-in, whose end nobody would announce.
    const account = await lockAccount(transaction, accountId);
    if (!account) return;
    await endSessions(transaction, eq(sessions.accountId, accountId));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, account.email));
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
    await publish(transaction, accountChanged, { accountId });
  });

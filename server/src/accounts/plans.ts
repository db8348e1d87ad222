import type { Account } from "@scenelamp/contract/account";
import { eq } from "drizzle-orm";
import { type Database, inTransaction } from "../database";
import { publish } from "../notices";
import { accounts } from "./tables";
import { accountChanged } from "./topics";

type StoredAccount = typeof accounts.$inferSelect;

export const accountAt = (stored: StoredAccount, now: Date): Account => ({
  id: stored.id,
  email: stored.email,
  plan: stored.plan === "trial" && stored.trialEndsAt <= now ? "expired" : stored.plan,
  trialStartedAt: stored.trialStartedAt.toISOString(),
  trialEndsAt: stored.trialEndsAt.toISOString(),
});

export const setPlan = (db: Database, email: string, plan: StoredAccount["plan"], now: Date) =>
  inTransaction(db, async (transaction) => {
    const [stored] = await transaction
      .update(accounts)
      .set({ plan })
      .where(eq(accounts.email, email))
      .returning();
    if (!stored) return undefined;
    await publish(transaction, accountChanged, { accountId: stored.id });
    return accountAt(stored, now);
  });

import { createHash, randomBytes } from "node:crypto";
import type { Account } from "@scenelamp/contract/account";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../database";
import { publish } from "../notices";
import { DAY_MS, later } from "../time";
import { accountAt } from "./plans";
import { accounts, sessions } from "./tables";
import { sessionEnded } from "./topics";

/** Counted from the last use, so that nobody is signed out in the middle of a stream. */
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export const sessionIdOf = (token: string) => createHash("sha256").update(token).digest("base64url");

export async function startSession(db: Queries, accountId: string, now: Date) {
  const token = randomBytes(32).toString("base64url");
  await db
    .insert(sessions)
    .values({ id: sessionIdOf(token), accountId, expiresAt: later(now, SESSION_LIFETIME_MS) });
  return token;
}

/** Gives the account of a live session, and extends the session at most once a day. */
export async function resumeSession(db: Queries, sessionId: string, now: Date): Promise<Account | undefined> {
  const [found] = await db
    .select({ account: accounts, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now)));
  if (!found) return undefined;

  const expiresAt = later(now, SESSION_LIFETIME_MS);
  if (later(found.expiresAt, DAY_MS) < expiresAt) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
  }
  return accountAt(found.account, now);
}

export async function liveSessionsAmong(db: Queries, sessionIds: string[], now: Date) {
  const live = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sql`${sessions.id} = any(${sql.param(sessionIds)})`, gt(sessions.expiresAt, now)));
  return new Set(live.map(({ id }) => id));
}

export async function endSessions(db: Queries, which: SQL) {
  const ended = await db.delete(sessions).where(which).returning();
  for (const { id } of ended) await publish(db, sessionEnded, { sessionId: id });
}

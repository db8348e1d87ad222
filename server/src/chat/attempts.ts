import { randomBytes } from "node:crypto";
import { and, eq, gt, isNull, not } from "drizzle-orm";
import type { Basics } from "../context";
import { keyedHash } from "../keys";
import { later, MINUTE_MS } from "../time";
import { seal, unseal } from "./sealing";
import { twitchAttempts as attempts } from "./tables";

const ATTEMPT_LIFE_MS = 10 * MINUTE_MS;

const newSecret = () => randomBytes(32).toString("base64url");

/**
 * The state travels to Twitch and back, and buys the browser a ticket. Finishing takes both that ticket and
 * the sign-in that began the attempt, so a consent link passed to someone else connects nobody.
 */
export function createAttempts({ db, clock, keyFor }: Basics) {
  const codeKey = keyFor("twitch codes");
  const hashKey = keyFor("twitch attempts");
  const hash = (secret: string) => keyedHash(hashKey, secret);
  const isLive = () => gt(attempts.expiresAt, clock.now());

  return {
    /** Gives the state. */
    async begin(accountId: string, returnUrl: string) {
      const state = newSecret();
      const expiresAt = later(clock.now(), ATTEMPT_LIFE_MS);
      const attempt = {
        accountId,
        returnUrl,
        expiresAt,
        stateHash: hash(state),
        ticketHash: null,
        sealedCode: null,
      };
      await db
        .insert(attempts)
        .values(attempt)
        .onConflictDoUpdate({ target: attempts.accountId, set: attempt });
      return state;
    },

    /** Takes Twitch's answer, which has no code if the user declined. Gives where the browser goes next. */
    async answer(state: string, code: string | undefined) {
      const isUnanswered = and(eq(attempts.stateHash, hash(state)), isNull(attempts.ticketHash), isLive());
      const [attempt] = await db.select().from(attempts).where(isUnanswered);
      if (!attempt) return null;
      const ticket = newSecret();
      const sealedCode = code && seal(codeKey, attempt.accountId, code);
      const { rowCount } = await db
        .update(attempts)
        .set({ ticketHash: hash(ticket), sealedCode })
        .where(isUnanswered);
      if (!rowCount) return null;
      return code ? `${attempt.returnUrl}#ticket=${ticket}` : attempt.returnUrl;
    },

    /** Gives Twitch's code, once. */
    async finish(accountId: string, ticket: string) {
      const [attempt] = await db
        .delete(attempts)
        .where(and(eq(attempts.accountId, accountId), eq(attempts.ticketHash, hash(ticket)), isLive()))
        .returning();
      return attempt?.sealedCode ? unseal(codeKey, accountId, attempt.sealedCode) : null;
    },

    forgetExpired: () => db.delete(attempts).where(not(isLive())),
  };
}

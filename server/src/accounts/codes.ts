import { randomInt } from "node:crypto";
import { CODE_LIFETIME_MINUTES, CODE_TRIES } from "@scenelamp/contract/account";
import { CODE_LENGTH } from "@scenelamp/contract/input";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Basics } from "../context";
import { refusal } from "../http/errors";
import { keyedHash } from "../keys";
import { later, MINUTE_MS } from "../time";
import { signInCodes } from "./tables";

export function createCodes({ db, clock, keyFor }: Basics) {
  const key = keyFor("sign-in codes");
  const hashOf = (email: string, code: string) => keyedHash(key, `${email} ${code}`);

  /** One statement, so that guesses sent side by side cannot share a try. */
  async function countTry(email: string) {
    const { tries, expiresAt } = signInCodes;
    const [counted] = await db
      .update(signInCodes)
      .set({ tries: sql`${tries} + 1` })
      .where(and(eq(signInCodes.email, email), lt(tries, CODE_TRIES), gt(expiresAt, clock.now())))
      .returning();
    return counted;
  }

  async function useUp(email: string, code: string) {
    const { rowCount } = await db
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashOf(email, code))));
    return rowCount === 1;
  }

  return {
    /** Replaces the address's earlier code. */
    async issue(email: string) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
      const expiresAt = later(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
      const row = { email, codeHash: hashOf(email, code), tries: 0, expiresAt };
      await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });
      return code;
    },

    async redeem(email: string, code: string) {
      const counted = await countTry(email);
      if (counted && (await useUp(email, code))) return;
      throw counted && counted.tries < CODE_TRIES
        ? refusal("codeWrong", "That is not the code in the latest mail.")
        : refusal("codeExpired", "This code no longer works. Ask for a new one.");
    },
  };
}

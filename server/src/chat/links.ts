import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import * as z from "zod";
import type { Basics } from "../context";
import { publish } from "../notices";
import { seal, unseal } from "./sealing";
import type { Tokens } from "./source";
import { twitchLinks } from "./tables";

export const linkChanged = { name: "twitchLinkChanged", schema: z.object({ accountId: z.string() }) };

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

/** `tokens` is null once the consent has ended, or if the server's key has changed since. */
export type Link = typeof twitchLinks.$inferSelect & { tokens: Tokens | null };

/** Each account's consent from Twitch. Every process hears of every change. */
export function createLinks({ db, keyFor }: Basics) {
  const key = keyFor("twitch tokens");
  const sealTokens = (accountId: string, tokens: Tokens) => seal(key, accountId, JSON.stringify(tokens));
  const ofAccount = (accountId: string) => eq(twitchLinks.accountId, accountId);

  /** Gives whether the write met a row. */
  async function announce(accountId: string, write: Promise<{ rowCount: number | null }>) {
    const { rowCount } = await write;
    if (rowCount) await publish(db, linkChanged, { accountId });
    return Boolean(rowCount);
  }

  return {
    async read(accountId: string): Promise<Link | null> {
      const [row] = await db.select().from(twitchLinks).where(ofAccount(accountId));
      if (!row) return null;
      const opened = row.sealedTokens && unseal(key, accountId, row.sealedTokens);
      return { ...row, tokens: opened ? tokensSchema.parse(JSON.parse(opened)) : null };
    },

    replace(accountId: string, { tokens, ...user }: { userId: string; login: string; tokens: Tokens }) {
      const link = {
        ...user,
        accountId,
        consentId: randomUUID(),
        sealedTokens: sealTokens(accountId, tokens),
      };
      return announce(
        accountId,
        db.insert(twitchLinks).values(link).onConflictDoUpdate({ target: twitchLinks.accountId, set: link }),
      );
    },

    /** Gives false if the link has been removed or replaced meanwhile. */
    keepTokens: ({ accountId, consentId }: Link, tokens: Tokens) =>
      announce(
        accountId,
        db
          .update(twitchLinks)
          .set({ sealedTokens: sealTokens(accountId, tokens) })
          .where(and(ofAccount(accountId), eq(twitchLinks.consentId, consentId))),
      ),

    /** Gives false, and changes nothing, if newer tokens have been stored meanwhile. */
    expire: ({ accountId, sealedTokens }: Link) =>
      announce(
        accountId,
        db
          .update(twitchLinks)
          .set({ sealedTokens: null })
          .where(and(ofAccount(accountId), eq(twitchLinks.sealedTokens, sealedTokens ?? ""))),
      ),

    remove: (accountId: string) => announce(accountId, db.delete(twitchLinks).where(ofAccount(accountId))),
  };
}

export type Links = ReturnType<typeof createLinks>;

import { setTimeout as sleep } from "node:timers/promises";
import { RANK_REFRESH_MS, rankReadingSchema, type RankReport } from "@scenelamp/contract/rank";
import { eq, lte } from "drizzle-orm";
import { z } from "zod";
import type { Basics } from "../context";
import { DAY_MS } from "../time";
import { withChanges } from "./changes";
import { LOOKUP_TIMEOUT_MS, type RankSource } from "./source";
import { ranks } from "./tables";

const CHECK_EVERY_MS = 200;
const KEPT_UNASKED_MS = 90 * DAY_MS;

type RankRow = typeof ranks.$inferSelect;

const storedSchema = z.object({ version: z.literal(1), reading: rankReadingSchema });
const readingOf = (row: RankRow) => storedSchema.safeParse(row.last).data?.reading ?? null;

export async function forgetUnaskedRanks({ db, clock }: Basics) {
  await db.delete(ranks).where(lte(ranks.askedAt, new Date(clock.now().getTime() - KEPT_UNASKED_MS)));
}

/** Keeps each player's last rank. All server processes together ask for it once in 10 minutes at most. */
export function createRankKeeper({ db, clock, log }: Basics, source: RankSource) {
  const now = () => clock.now().getTime();
  const ageOf = (row: RankRow) => now() - row.askedAt.getTime();

  async function claimTurn(playerId: string) {
    const turn = { askedAt: new Date(now()), outcome: "waiting" as const };
    const [row] = await db
      .insert(ranks)
      .values({ playerId, ...turn })
      .onConflictDoUpdate({
        target: ranks.playerId,
        set: turn,
        setWhere: lte(ranks.askedAt, new Date(now() - RANK_REFRESH_MS)),
      })
      .returning();
    return row;
  }

  async function askLeaderboard(row: RankRow): Promise<RankRow> {
    const result = await source.lookUp(row.playerId).then(
      (listed) => {
        const player = listed && withChanges(listed, readingOf(row)?.player ?? null);
        const last = { version: 1, reading: { player, at: new Date(now()).toISOString() } };
        return { outcome: "answered" as const, last };
      },
      (err: unknown) => {
        log.warn({ err }, "The leaderboard gave no rank");
        return { outcome: "failed" as const };
      },
    );
    await db.update(ranks).set(result).where(eq(ranks.playerId, row.playerId));
    return { ...row, ...result };
  }

  /** Polls rather than locks, so that a slow leaderboard ties up no database connection. */
  async function awaitOthers(playerId: string, patienceMs = LOOKUP_TIMEOUT_MS): Promise<RankRow> {
    const [row] = await db.select().from(ranks).where(eq(ranks.playerId, playerId));
    if (!row) throw new Error("A rank that was just asked for has gone.");
    if (row.outcome !== "waiting" || patienceMs <= 0 || ageOf(row) > LOOKUP_TIMEOUT_MS) return row;
    await sleep(CHECK_EVERY_MS);
    return awaitOthers(playerId, patienceMs - CHECK_EVERY_MS);
  }

  return async function reportOn(playerId: string): Promise<RankReport> {
    const turn = await claimTurn(playerId);
    const row = await (turn ? askLeaderboard(turn) : awaitOthers(playerId));
    return {
      status: row.outcome === "answered" ? "fresh" : "leaderboardDown",
      last: readingOf(row),
      refreshInMs: Math.max(0, RANK_REFRESH_MS - ageOf(row)),
    };
  };
}

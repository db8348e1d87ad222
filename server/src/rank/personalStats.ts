import { z } from "zod";
import type { ListedPlayer } from "./source";

const FIRST_LADDER_IDS = [
  { queue: "ranked", firstId: 1 },
  { queue: "quick", firstId: 17 },
] as const;

const LADDERS = FIRST_LADDER_IDS.flatMap(({ queue, firstId }) =>
  [1, 2, 3, 4].map((teamSize) => ({ queue, teamSize, id: firstId + teamSize - 1 })),
);

const NO_SUCH_PLAYER = ["UNKNOWN_PROFILE_IDS", "UNREGISTERED_PROFILE_NAME"];

const resultSchema = z.object({ result: z.object({ code: z.number(), message: z.string() }) });

const statsSchema = z.object({
  statGroups: z.array(
    z.object({
      members: z.array(z.object({ profile_id: z.int(), alias: z.string(), personal_statgroup_id: z.int() })),
    }),
  ),
  leaderboardStats: z
    .array(
      z.object({
        statgroup_id: z.int(),
        leaderboard_id: z.int(),
        wins: z.int(),
        losses: z.int(),
        rank: z.int(),
        rating: z.int(),
        streak: z.int().default(0),
        ranktotal: z.int().default(-1),
        lastmatchdate: z.int().default(0),
      }),
    )
    .default([]),
});

const positive = (value: number) => (value > 0 ? value : null);

/** Reads an answer to `getPersonalStat`, which also lists the teams that the player has been in. */
export function readPersonalStats(body: unknown, playerId: string): ListedPlayer | null {
  const { code, message } = resultSchema.parse(body).result;
  if (NO_SUCH_PLAYER.includes(message)) return null;
  if (code !== 0) throw new Error(`The leaderboard refused: ${code} ${message}`);

  const { statGroups, leaderboardStats } = statsSchema.parse(body);
  const player = statGroups
    .flatMap((group) => group.members)
    .find((member) => String(member.profile_id) === playerId);
  if (!player) return null;

  const own = leaderboardStats.filter((stats) => stats.statgroup_id === player.personal_statgroup_id);
  const standings = LADDERS.flatMap(({ id, ...ladder }) => {
    const stats = own.find((candidate) => candidate.leaderboard_id === id);
    if (!stats || stats.wins + stats.losses === 0) return [];
    const { rating, wins, losses, streak, lastmatchdate } = stats;
    return {
      ...ladder,
      position: positive(stats.rank),
      ladderSize: positive(stats.ranktotal),
      rating,
      wins,
      losses,
      streak,
      lastMatchAt: lastmatchdate > 0 ? new Date(lastmatchdate * 1000).toISOString() : null,
    };
  });
  // PostgreSQL stores neither a NUL nor half of an emoji.
  return { name: player.alias.replace(/[\p{Cc}\p{Cs}]/gu, "").trim(), standings };
}

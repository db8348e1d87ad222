import { z } from "zod";

export const RANK_REFRESH_MS = 10 * 60_000;

export const rankPath = (playerId: string) => `/rank/${playerId}`;

/** Where a player stands on one ladder. */
const standingSchema = z.object({
  queue: z.enum(["ranked", "quick"]),
  teamSize: z.int(),
  /** Null until the placement games are played, and again after a long break. */
  position: z.int().nullable(),
  ladderSize: z.int().nullable(),
  rating: z.int(),
  /** How the rating moved when games were last seen to have been played. Null before that. */
  change: z.int().nullable(),
  wins: z.int(),
  losses: z.int(),
  /** Wins in a row, or losses in a row when negative. */
  streak: z.int(),
  lastMatchAt: z.iso.datetime().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const playerSchema = z.object({ name: z.string(), standings: z.array(standingSchema) });
export type Player = z.infer<typeof playerSchema>;

/** What the leaderboard said, and when. `player` is null if it knows no such player. */
export const rankReadingSchema = z.object({ player: playerSchema.nullable(), at: z.iso.datetime() });
export type RankReading = z.infer<typeof rankReadingSchema>;

/** The answer to `GET /rank/:playerId`. */
export const rankReportSchema = z.object({
  status: z.enum(["fresh", "leaderboardDown", "notSetUp"]),
  last: rankReadingSchema.nullable(),
  /** Asking sooner gives the same answer. */
  refreshInMs: z.int().nonnegative(),
});
export type RankReport = z.infer<typeof rankReportSchema>;

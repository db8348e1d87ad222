import type { Standing } from "@scenelamp/contract/rank";

export const LOOKUP_TIMEOUT_MS = 5000;

export interface ListedPlayer {
  name: string;
  standings: Omit<Standing, "change">[];
}

export interface RankSource {
  /** Null if there is no such player. Rejects if the leaderboard cannot say. */
  lookUp(playerId: string): Promise<ListedPlayer | null>;
}

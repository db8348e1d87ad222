import type { RankSource } from "../../server/src/rank";
import { samplePlayer } from "../../src/features/demo/samplePlayer";

const POINTS_A_WIN = 18;

/** Player 404 is unknown, 204 has not played, 503 cannot be fetched, and any other keeps winning 1v1. */
export function sampleRankSource(): RankSource {
  const lookups = new Map<string, number>();
  return {
    lookUp(playerId) {
      if (playerId === "404") return Promise.resolve(null);
      if (playerId === "503")
        return Promise.reject(new Error("The sample leaderboard is down for this player."));
      const { name, standings } = samplePlayer();
      const won = lookups.get(playerId) ?? 0;
      lookups.set(playerId, won + 1);
      const played = standings.map(({ change, ...standing }) =>
        standing.teamSize === 1
          ? { ...standing, wins: standing.wins + won, rating: standing.rating + won * POINTS_A_WIN }
          : standing,
      );
      return Promise.resolve({ name, standings: playerId === "204" ? [] : played });
    },
  };
}

import { readPersonalStats } from "./personalStats";
import { LOOKUP_TIMEOUT_MS, type RankSource } from "./source";

const USUAL_PAUSE_SECONDS = 60;
const LONGEST_PAUSE_SECONDS = 3600;

/** The game's own leaderboard service, below `baseUrl`. */
export function createLeaderboard(baseUrl: string, timeoutMs = LOOKUP_TIMEOUT_MS): RankSource {
  let pausedUntil = 0;

  return {
    async lookUp(playerId) {
      if (Date.now() < pausedUntil) throw new Error("The leaderboard has asked for a pause.");
      const query = new URLSearchParams({ title: "age4", profile_ids: `[${playerId}]` }).toString();
      const response = await fetch(`${baseUrl.replace(/\/+$/, "")}/getPersonalStat?${query}`, {
        headers: { accept: "application/json", "user-agent": "Scenelamp/1 (rank card)" },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      if (response.status === 429) {
        const seconds = Number(response.headers.get("retry-after")) || USUAL_PAUSE_SECONDS;
        pausedUntil = Date.now() + Math.min(seconds, LONGEST_PAUSE_SECONDS) * 1000;
      }
      // A 400 carries a result code, which may be "no such player".
      if (!response.ok && response.status !== 400)
        throw new Error(`The leaderboard answered ${response.status}.`);
      return readPersonalStats(JSON.parse(text), playerId);
    },
  };
}

import type { Player } from "@scenelamp/contract/rank";
import type { ListedPlayer } from "./source";

/** The leaderboard gives only totals. A change is kept until the next game, not just the next fetch. */
export function withChanges({ name, standings }: ListedPlayer, before: Player | null): Player {
  return {
    name,
    standings: standings.map((now) => {
      const then = before?.standings.find(
        ({ queue, teamSize }) => queue === now.queue && teamSize === now.teamSize,
      );
      if (!then) return { ...now, change: null };
      const hasMoved = now.rating !== then.rating || now.wins + now.losses !== then.wins + then.losses;
      return { ...now, change: hasMoved ? now.rating - then.rating : then.change };
    }),
  };
}

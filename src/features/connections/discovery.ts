import type { Search } from "../../shared/lan/sweep";
import { attempt } from "../../shared/lan/attempt";
import type { ObsHit, ObsSearch } from "./obsSearch";
import { savedAt, type SavedConnection } from "./savedConnections";

/** A firewall keeps silent where no companion runs, and a hit must not wait long for that. */
const NAMING_MS = 400;

export type NameOf = (host: string) => Promise<string | null>;
export type FoundObs = ObsHit & { pcName?: string | null };

export function withPcNames(search: ObsSearch, nameOf: NameOf): Search<FoundObs> {
  return {
    ...search,
    async confirm(found, signal) {
      const [hit, naming] = await Promise.all([
        search.confirm(found, signal),
        attempt(NAMING_MS, () => nameOf(found.address.host), signal),
      ]);
      return hit && { ...hit, pcName: naming.answer };
    },
  };
}

export interface Move {
  connection: SavedConnection;
  to: FoundObs;
}

const isLeased = ({ address }: SavedConnection) =>
  /^[\d.]+$/.test(address.host) && !address.secure && !address.path;

/**
 * A saved PC that is missing from its address, with an unknown OBS that is likely the same one:
 * by the PC's name, or else as the only stranger, for the connection used last.
 */
export function suggestMove(
  saved: SavedConnection[],
  hits: FoundObs[],
  connectedId: string | null,
): Move | null {
  const present = new Set([connectedId, ...hits.map(({ address }) => savedAt(saved, address)?.id)]);
  const strangers = hits.filter(({ address }) => !savedAt(saved, address));
  const moves = saved
    .filter((connection) => isLeased(connection) && !present.has(connection.id))
    .sort((a, b) => b.lastUsedAt.localeCompare(a.lastUsedAt))
    .flatMap((connection) => strangers.map((to) => ({ connection, to })))
    .filter(({ connection, to }) => connection.address.port === to.address.port);
  const byName = moves.find(({ connection, to }) => connection.name === to.pcName);
  return byName ?? (strangers.length === 1 ? moves[0] : null) ?? null;
}

import { rankReadingSchema } from "@scenelamp/contract/rank";
import { queryOptions } from "@tanstack/react-query";
import { z } from "zod";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { openRecord, type RecordFormat } from "../../shared/storedRecord";
import type { Account } from "../account";
import type { Settings } from "../settings";
import type { RankServices } from "./services";

const RETRY_MS = 60_000;
/** Asking just before the server is due would bring the old value once more. */
const MARGIN_MS = 1000;

const keptSchema = z.object({ playerId: z.string().nullable(), last: rankReadingSchema.nullable() });
type KeptRank = z.infer<typeof keptSchema>;

const KEPT_RANK: RecordFormat<KeptRank> = {
  key: "rank",
  version: 1,
  schema: keptSchema,
  initial: { playerId: null, last: null },
};

export async function createRank(needs: Core & RankServices & { account: Account; settings: Settings }) {
  const { account, settings, queries, fetchRank } = needs;
  const kept = await openRecord(needs, KEPT_RANK);

  const queryFor = (playerId: string) =>
    queryOptions({
      queryKey: ["rank", playerId],
      queryFn: () => fetchRank(account, playerId),
      staleTime: ({ state }) => state.data?.refreshInMs ?? 0,
      refetchInterval: ({ state: { data, dataUpdatedAt, status } }) =>
        data && status === "success"
          ? Math.max(0, dataUpdatedAt + data.refreshInMs - Date.now()) + MARGIN_MS
          : RETRY_MS,
    });

  /** The device keeps the chosen player's last rank, for a start without the server. */
  function keep() {
    const playerId = settings.store.getState().aoePlayerId;
    const before = kept.getState();
    const fetched = playerId ? queries.getQueryData(queryFor(playerId).queryKey)?.last : null;
    if (playerId !== before.playerId || (fetched && fetched !== before.last))
      kept.setState({ playerId, last: fetched ?? null });
  }
  needs.onDispose(settings.store.subscribe(keep));
  needs.onDispose(queries.getQueryCache().subscribe(({ type }) => type === "updated" && keep()));
  account.onWake(() => void queries.refetchQueries({ queryKey: ["rank"], type: "active", stale: true }));

  return { kept: kept as Readable<KeptRank>, queryFor };
}

export type Rank = Awaited<ReturnType<typeof createRank>>;

import { playerIdRule } from "@scenelamp/contract/input";
import { RANK_REFRESH_MS, rankPath, rankReportSchema, type RankReport } from "@scenelamp/contract/rank";
import { z } from "zod";
import { repeat } from "../chores";
import type { App, ServerContext } from "../context";
import { HOUR_MS } from "../time";
import { createRankKeeper, forgetUnaskedRanks } from "./keeper";
import type { RankSource } from "./source";

const NOT_SET_UP: RankReport = { status: "notSetUp", last: null, refreshInMs: RANK_REFRESH_MS };

const params = z.object({ playerId: playerIdRule.pipe(z.string()) });

export function registerRank(app: App, context: ServerContext, source: RankSource | null) {
  const reportOn = source && createRankKeeper(context, source);
  const lookups = context.limiter({ name: "rank", count: 100, perSeconds: 600 });

  app.get(
    rankPath(":playerId"),
    { onRequest: context.accounts.requireSignIn, schema: { params, response: { 200: rankReportSchema } } },
    async (request) => {
      await lookups.take(request.account.id);
      return reportOn ? reportOn(request.params.playerId) : NOT_SET_UP;
    },
  );
  repeat(app, HOUR_MS, () => forgetUnaskedRanks(context));
}

import { rankPath, rankReportSchema, type RankReport } from "@scenelamp/contract/rank";
import type { Account } from "../account";

export interface RankServices {
  fetchRank(account: Account, playerId: string): Promise<RankReport>;
}

export const rankServices = (): RankServices => ({
  fetchRank: ({ api }, playerId) => api.request({ path: rankPath(playerId), schema: rankReportSchema }),
});

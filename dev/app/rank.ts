import type { RankServices } from "../../src/features/rank";

export const rankStandIns = (): RankServices => ({});

import type { Player, RankReading, RankReport } from "@scenelamp/contract/rank";
import type { AccountState } from "../account";

export type RankTrouble = "signedOut" | "notSetUp" | "serverDown" | "leaderboardDown";

/** With neither a reading nor trouble, the rank is loading. With both, the reading is an old one. */
export interface RankView {
  reading: RankReading | null;
  trouble: RankTrouble | null;
}

interface RankFacts {
  accountStatus: AccountState["status"];
  report: RankReport | undefined;
  hasFailed: boolean;
  kept: RankReading | null;
}

function troubleOf({ accountStatus, report, hasFailed }: RankFacts): RankTrouble | null {
  if (accountStatus === "unavailable") return "notSetUp";
  if (accountStatus !== "signedIn") return "signedOut";
  if (hasFailed) return "serverDown";
  return report && report.status !== "fresh" ? report.status : null;
}

export const rankViewOf = (facts: RankFacts): RankView => ({
  reading: facts.report?.last ?? facts.kept,
  trouble: troubleOf(facts),
});

/** The ladder played last comes first: it is the one that viewers are asking about. */
export const latestFirst = ({ standings }: Player) =>
  [...standings].sort((a, b) => (b.lastMatchAt ?? "").localeCompare(a.lastMatchAt ?? ""));

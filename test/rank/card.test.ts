import { QueryObserver } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { samplePlayer } from "../../src/features/demo/samplePlayer";
import { createRank } from "../../src/features/rank/rank";
import { rankViewOf } from "../../src/features/rank/view";
import { describeRank } from "../../src/features/rank/words";
import { createTranslator } from "../../src/i18n/translator";
import { createTestCore } from "../support/app/core";

const { t } = createTranslator("en");
const formats = { number: (value) => value.toLocaleString("en"), stamp: (at) => at.slice(11, 16) };
const player = samplePlayer();
const readingOf = (found) => ({ player: found, at: "2027-01-08T20:15:00.000Z" });
const reportOf = (found, status = "fresh") => ({ status, last: readingOf(found), refreshInMs: 120_000 });
const withStandings = (standings) => reportOf({ ...player, standings });
const HEADLINE = "#2,140 · 1,312 Elo";

test.each([
  ["loading", {}, "Age of Empires IV", "Fetching your rank…"],
  [
    "the ladder played last",
    { report: withStandings(player.standings.toReversed()) },
    HEADLINE,
    "1v1 · 142 W · 121 L",
  ],
  [
    "unplaced",
    { report: withStandings(player.standings.slice(2)) },
    "Unranked · 1,024 Elo",
    "4v4 · 2 W · 1 L",
  ],
  ["no games", { report: withStandings([]) }, "Unranked", "lanternkeep"],
  [
    "unknown",
    { report: reportOf(null), kept: readingOf(player) },
    "Player not found",
    "Check your player ID",
  ],
  ["leaderboard down", { report: reportOf(player, "leaderboardDown") }, HEADLINE, "As of 20:15"],
  ["server down", { report: reportOf(player), hasFailed: true }, HEADLINE, "As of 20:15"],
  ["started offline", { hasFailed: true, kept: readingOf(player) }, HEADLINE, "As of 20:15"],
  ["never fetched", { hasFailed: true }, "Age of Empires IV", "The server does not answer"],
  ["signed out", { accountStatus: "signedOut" }, "Age of Empires IV", "Sign in to see your rank"],
  ["not set up", { report: { status: "notSetUp", last: null } }, "Age of Empires IV", "Rank is not set up"],
])("the card: %s", (_, facts, title, detail) => {
  const view = rankViewOf({ accountStatus: "signedIn", hasFailed: false, kept: null, ...facts });
  expect(describeRank(t, formats, view)).toMatchObject({ title, detail });
});

async function startRank(device) {
  const core = createTestCore(device);
  const store = createStore(() => ({ aoePlayerId: "1" }));
  const fetchRank = vi.fn(async (_, id) => reportOf({ ...player, name: `player ${id}` }));
  const rank = await createRank({ ...core, fetchRank, settings: { store }, account: { onWake() {} } });
  const observe = (id) => new QueryObserver(core.queries, rank.queryFor(id));
  return { core, store, rank, fetchRank, observe, keptName: () => rank.kept.getState().last?.player.name };
}

test("the device keeps the chosen player's rank over a restart, and nobody else's", async () => {
  const { core, store, observe, keptName } = await startRank();
  await observe("1").refetch();
  await observe("2").refetch();
  expect((await startRank({ storage: core.storage })).keptName()).toBe("player 1");

  store.setState({ aoePlayerId: "2" });
  expect(keptName()).toBe("player 2");
  store.setState({ aoePlayerId: null });
  expect(keptName()).toBeUndefined();
});

test("asks again just after the server is due, and after a minute if it failed", async () => {
  const { rank, fetchRank, observe } = await startRank();
  const observer = observe("1");
  const nextInMs = () => rank.queryFor("1").refetchInterval(observer.getCurrentQuery());
  const { dataUpdatedAt } = await observer.refetch();
  vi.spyOn(Date, "now").mockReturnValueOnce(dataUpdatedAt + 20_000);
  expect(nextInMs()).toBe(101_000);

  fetchRank.mockRejectedValue(new Error("timeout"));
  await observer.refetch();
  expect(nextInMs()).toBe(60_000);
});

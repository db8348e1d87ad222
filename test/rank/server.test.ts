import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { createLeaderboard } from "../../server/src/rank";
import { ladderStats, startFakeLeaderboard } from "../support/leaderboard";
import { startServer } from "../support/server";

const MINUTE = 60_000;
let leaderboard, server, token;

beforeAll(async () => {
  leaderboard = await startFakeLeaderboard();
  server = await startServer({ rankSource: createLeaderboard(leaderboard.url) });
  token = await server.signIn("streamer@example.com");
});

beforeEach(async () => {
  Object.assign(leaderboard, { fault: null, requests: [] });
  leaderboard.players[123].stats = [ladderStats()];
  await server.query("delete from ranks");
  await server.forgetLimits();
});

afterAll(async () => {
  await server.stop();
  leaderboard.stop();
});

const ask = (id, from = server) => from.request("GET", `/rank/${id}`, { token });
const rankOf = async (id, from) => (await ask(id, from)).body;

async function tenMinutesLater(stats) {
  leaderboard.players[123].stats = [ladderStats(stats)];
  server.clock.advance(10 * MINUTE);
  return rankOf(123);
}

test("two processes under many requests ask the leaderboard once in 10 minutes", async () => {
  const twin = await server.startTwin();
  const reports = await Promise.all(
    Array.from({ length: 12 }, (_, index) => rankOf(123, index % 2 ? twin : server)),
  );
  for (const report of reports)
    expect(report).toMatchObject({ status: "fresh", last: { player: { name: "mossy_keep" } } });

  server.clock.advance(9 * MINUTE);
  expect((await rankOf(123)).refreshInMs).toBeLessThanOrEqual(MINUTE);
  expect(leaderboard.requests).toHaveLength(1);
  server.clock.advance(MINUTE);
  await rankOf(123);
  expect(leaderboard.requests).toHaveLength(2);
});

test("a rating change stays until the next game", async () => {
  const changeIn = (report) => report.last.player.standings[0].change;
  expect(changeIn(await rankOf(123))).toBeNull();
  expect(changeIn(await tenMinutesLater({ wins: 41, rating: 1330 }))).toBe(18);
  expect(changeIn(await tenMinutesLater({ wins: 41, rating: 1330, rank: 2000 }))).toBe(18);
  expect(changeIn(await tenMinutesLater({ wins: 41, losses: 32, rating: 1315 }))).toBe(-15);
});

test("a failing leaderboard leaves the last rank with its time, and is not pestered", async () => {
  const { last } = await rankOf(123);
  leaderboard.fault = { status: 503 };
  expect(await tenMinutesLater()).toMatchObject({ status: "leaderboardDown", last });
  expect(await rankOf(123)).toMatchObject({ status: "leaderboardDown", last });
  expect(leaderboard.requests).toHaveLength(2);
  expect(await rankOf(456)).toMatchObject({ status: "leaderboardDown", last: null });

  leaderboard.fault = null;
  expect(await tenMinutesLater()).toMatchObject({ status: "fresh" });
});

test("a process that died while asking blocks nobody for good", async () => {
  const { last } = await rankOf(123);
  await server.query("update ranks set outcome = 'waiting'");
  server.clock.advance(MINUTE);
  expect(await rankOf(123)).toMatchObject({ status: "leaderboardDown", last });
  expect(await tenMinutesLater()).toMatchObject({ status: "fresh" });
});

test("unknown players and players without games are answers, not failures", async () => {
  expect(await rankOf(999)).toMatchObject({ status: "fresh", last: { player: null } });
  expect(await rankOf(456)).toMatchObject({ status: "fresh", last: { player: { standings: [] } } });
});

test("a name that PostgreSQL could not store is tidied", async () => {
  leaderboard.players[77] = { alias: "騎士\u0000 \ud83d", stats: [] };
  expect((await rankOf(77)).last.player.name).toBe("騎士");
});

test("strangers and bad ids never reach the leaderboard", async () => {
  expect((await server.request("GET", "/rank/123")).status).toBe(401);
  for (const id of ["abc", "1,2", "%20", "-1"]) expect((await ask(id)).status).toBe(400);
  expect(leaderboard.requests).toEqual([]);
});

test("an account gets 100 look-ups in 10 minutes", async () => {
  await ask(123);
  const answers = await Promise.all(Array.from({ length: 100 }, () => ask(123)));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
});

test("without a leaderboard address the server says that rank is not set up", async () => {
  const bare = await startServer();
  onTestFinished(bare.stop);
  const { body } = await bare.request("GET", "/rank/123", { token: await bare.signIn("a@example.com") });
  expect(body).toMatchObject({ status: "notSetUp", last: null });
});

import { expect, onTestFinished, test, vi } from "vitest";
import { createLeaderboard } from "../../server/src/rank/leaderboard";
import { ladderStats, startFakeLeaderboard } from "../support/leaderboard";

async function setUp(timeoutMs) {
  const fake = await startFakeLeaderboard();
  onTestFinished(fake.stop);
  return { fake, lookUp: createLeaderboard(`${fake.url}/`, timeoutMs).lookUp };
}

test("reads the player's own ladders, not their team's or the custom games", async () => {
  const { fake, lookUp } = await setUp();
  fake.players[123].stats.unshift(
    ladderStats({ leaderboard_id: 0 }),
    ladderStats({ leaderboard_id: 19, rank: -1, ranktotal: -1, rating: 980 }),
  );
  expect(await lookUp("123")).toMatchObject({
    name: "mossy_keep",
    standings: [
      {
        queue: "ranked",
        teamSize: 1,
        position: 2140,
        ladderSize: 39_000,
        rating: 1312,
        wins: 40,
        losses: 31,
      },
      {
        queue: "quick",
        teamSize: 3,
        position: null,
        ladderSize: null,
        lastMatchAt: "2026-12-23T04:26:40.000Z",
      },
    ],
  });
  expect(fake.requests[0].headers["user-agent"]).toContain("Scenelamp");
});

test("tells a player without games from an unknown one", async () => {
  const { lookUp } = await setUp();
  expect(await lookUp("456")).toEqual({ name: "newcomer", standings: [] });
  expect(await lookUp("999")).toBeNull();
});

test.each([
  { status: 200, text: JSON.stringify({ result: { code: 5, message: "INTERNAL_ERROR" } }) },
  { status: 200, text: JSON.stringify({ result: { code: 0, message: "SUCCESS" } }) },
  { status: 200, text: "<html>Maintenance</html>" },
  { status: 404, text: "" },
  { status: 503, text: "" },
])("%j is a failure, not an unknown player", async (fault) => {
  const { fake, lookUp } = await setUp();
  fake.fault = fault;
  await expect(lookUp("123")).rejects.toThrow();
});

test("gives up on a leaderboard that hangs", async () => {
  const { fake, lookUp } = await setUp(50);
  fake.fault = "hang";
  await expect(lookUp("123")).rejects.toMatchObject({ name: "TimeoutError" });
});

test("after a 429 it asks for nobody until the pause is over", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => vi.useRealTimers());
  const { fake, lookUp } = await setUp();
  fake.fault = { status: 429, headers: { "retry-after": "120" } };
  await expect(lookUp("123")).rejects.toThrow("429");
  fake.fault = null;
  vi.advanceTimersByTime(119_000);
  await expect(lookUp("456")).rejects.toThrow("pause");
  expect(fake.requests).toHaveLength(1);
  vi.advanceTimersByTime(1000);
  expect(await lookUp("456")).toMatchObject({ name: "newcomer" });
});

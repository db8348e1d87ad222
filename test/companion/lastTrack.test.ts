import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { CompanionFailure } from "../../src/features/companion/failure";
import { followLastTrack } from "../../src/features/companion/lastTrack";
import { createPcLink } from "../../src/features/companion/pcLink";
import { createTestCore } from "../support/app/core";
import { TRACK } from "../support/companion";
import { pass } from "../support/waiting";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const playing = (title) => ({ musicReadable: true, track: { ...TRACK, title } });
const kept = (title, secondsAgo) => ({
  last: { track: { ...TRACK, title }, at: new Date(Date.now() - secondsAgo * 1000).toISOString() },
});

async function start(core = createTestCore()) {
  const pc = { status: vi.fn(async () => playing("Heard here")) };
  const server = { read: vi.fn().mockResolvedValue({ last: null }), report: vi.fn().mockResolvedValue({}) };
  const account = { store: createStore(() => ({ status: "signedIn", profile: { id: "a" } })) };
  const link = createPcLink(core);
  const store = await followLastTrack({ ...core, account, musicArchiveOf: () => server }, link);
  return {
    core,
    pc,
    server,
    account,
    pair: () => link.attach({ name: "Studio PC" }, pc),
    shown: () => store.getState().last,
    reported: () => server.report.mock.calls.map(([track]) => track.title),
  };
}

test("each change is reported once, and again only if the server missed it", async () => {
  const { pc, server, pair, reported } = await start();
  pair();
  await pass(180_000);
  server.report.mockRejectedValueOnce(new Error("timeout"));
  pc.status.mockResolvedValue(playing("Second"));
  await pass(180_000);
  expect(reported()).toEqual(["Heard here", "Second", "Second"]);
});

test("without the PC, the newer of the device's and the server's track shows", async () => {
  const { pc, server, pair, shown } = await start();
  pair();
  await pass(300_000);
  server.read.mockResolvedValue(kept("Older", 200));
  pc.status.mockRejectedValue(new CompanionFailure("unreachable"));
  await pass(30_000);
  expect(shown().track.title).toBe("Heard here");

  const newer = kept("Heard elsewhere", 5);
  server.read.mockResolvedValueOnce(newer).mockRejectedValue(new Error("refused"));
  await pass(60_000);
  expect(shown()).toEqual(newer.last);
});

test("an unpaired device shows the server's track, keeps it over a restart, and drops it on sign-out", async () => {
  const first = await start();
  first.server.read.mockResolvedValue(kept("Heard elsewhere", 5));
  await pass(15_000);
  first.core.dispose();

  const { account, pair, shown, reported } = await start(createTestCore({ storage: first.core.storage }));
  expect(shown().track.title).toBe("Heard elsewhere");
  account.store.setState({ status: "signedOut", profile: null });
  expect(shown()).toBeNull();

  pair();
  await pass(2000);
  expect([shown().track.title, reported()]).toEqual(["Heard here", []]);
});

test("however readings overtake each other, the newest stays and one poll follows", async () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(orders, async (order) => {
      const core = createTestCore();
      const link = createPcLink(core);
      const answers = [];
      link.attach({}, { status: () => new Promise((resolve) => answers.push(resolve)) });
      while (answers.length < order.length) void link.refresh();
      for (const turn of order) answers[turn](playing(`Reading ${turn}`));
      await pass(10_000);
      expect([link.readings.getState().latest.track.title, answers.length]).toEqual(["Reading 3", 5]);
      core.dispose();
    }),
    { seed: 4466, numRuns: 30 },
  );
});

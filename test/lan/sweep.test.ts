import { setMaxListeners } from "node:events";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createSweeper } from "../../src/shared/lan/sweeper";
import { sleep } from "../../src/shared/waiting";
import { pass } from "../support/waiting";

const HOSTS = Array.from({ length: 254 }, (_, index) => `pc${index + 1}`);
const silence = () => new Promise(() => {});
const refusal = () => Promise.reject(new Error("refused"));

// Every probe under way listens for the end of its sweep.
setMaxListeners(64);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Sweeps a network in memory, on which the given hosts answer after so many milliseconds. */
function startSweep(delays, { hosts = HOSTS, others = silence, confirm } = {}) {
  const signals = [];
  const probe = ({ host }, signal) => {
    signals.push(signal);
    return host in delays ? sleep(delays[host]).then(() => host) : others();
  };
  const sweeper = createSweeper(async () => hosts, { ports: [4455], probe, confirm });
  void sweeper.start();
  const underWay = () => signals.filter(({ aborted }) => !aborted).length;
  return { ...sweeper, signals, underWay, state: sweeper.store.getState };
}

test("hits are listed as they come, the last host within 3 s, and a dozing PC on the second pass", async () => {
  const { state } = startSweep({ pc1: 5, pc100: 700, pc254: 5 });
  await pass(10);
  expect(state()).toEqual({ status: "searching", hits: ["pc1"] });
  await pass(2990);
  expect(state().hits).toEqual(["pc1", "pc254"]);
  await pass(7000);
  expect(state()).toEqual({ status: "done", hits: ["pc1", "pc254", "pc100"] });
});

test.each([254, 5000])("%i silent hosts end within 10 s, with every probe cancelled", async (count) => {
  const { state, underWay } = startSweep(
    {},
    { hosts: Array.from({ length: count }, (_, index) => `pc${index}`) },
  );
  await pass(100);
  expect(underWay()).toBeLessThan(64);
  await pass(9900);
  expect([state().status, underWay(), vi.getTimerCount()]).toEqual(["done", 0, 0]);
});

test("stopping cancels what is under way, asks nobody else and reports nothing more", async () => {
  const { state, stop, signals, underWay } = startSweep({ pc1: 200 });
  await pass(100);
  const asked = signals.length;
  stop();
  await pass(10_000);
  expect([state().hits, signals.length, underWay()]).toEqual([[], asked, 0]);
});

test("a confirmation may take longer than a probe, and one that fails or hangs lists nothing", async () => {
  const answers = { pc1: () => sleep(2000).then(() => "confirmed"), pc2: refusal, pc3: silence };
  const { state } = startSweep({ pc1: 1, pc2: 1, pc3: 1 }, { confirm: (hit) => answers[hit]() });
  await pass(10_000);
  expect(state()).toEqual({ status: "done", hits: ["confirmed"] });
});

test.each([
  ["noNetwork", {}, []],
  ["blocked", {}, HOSTS],
  ["done", { pc9: 5 }, HOSTS],
  ["done", {}, ["pc1"]],
])("among hosts that fail at once, the sweep can end as %s", async (status, delays, hosts) => {
  const { state } = startSweep(delays, { hosts, others: refusal });
  await pass(100);
  expect(state().status).toBe(status);
});

test("searching again keeps the rows in place, and drops a PC only once it has been missed", async () => {
  const delays = { pc1: 5, pc2: 50, pc3: 100 };
  const { state, start } = startSweep(delays);
  await pass(10_000);
  delete delays.pc1;
  delays.pc3 = 1;
  void start();
  await pass(1000);
  expect(state()).toEqual({ status: "searching", hits: ["pc1", "pc2", "pc3"] });
  await pass(9000);
  expect(state()).toEqual({ status: "done", hits: ["pc2", "pc3"] });
});

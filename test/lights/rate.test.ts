import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { BridgeError } from "../../src/features/lights/bridges";
import { lightingOf } from "../../src/features/lights/hue/answers";
import { applyChange } from "../../src/features/lights/lighting";
import { sleep } from "../../src/shared/waiting";
import { hueHome } from "../support/hue/home";
import { patiently, startLights } from "./rig";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A bridge without sockets, so that the clock can be ours. */
async function onTheClock() {
  const { lights, groups } = hueHome();
  const bridge = { lighting: lightingOf("bridge", lights, groups), commands: [], readMs: 0, isHung: false };
  const session = {
    async read() {
      const { lighting, readMs } = bridge;
      if (readMs) await sleep(readMs);
      return lighting;
    },
    async change({ id, kind }, change) {
      bridge.commands.push({ kind, change, at: Date.now() });
      await sleep(bridge.isHung ? 4000 : 5);
      if (bridge.isHung) throw new BridgeError("unreachable");
      bridge.lighting = applyChange(bridge.lighting, id, change);
    },
  };
  const app = await startLights({ bridges: { requestKey: async () => "key", open: () => session } });
  await app.lights.pair({ id: "bridge" }, patiently);
  const lamp = (name) => bridge.lighting.lamps.find((candidate) => candidate.name === name);
  return { ...app, bridge, lamp };
}

const shortestGap = (commands) =>
  Math.min(...commands.slice(1).map(({ at }, index) => at - commands[index].at));

test.each([
  ["Key light", 100],
  ["Studio", 1000],
])("a drag on %s sends at most one command in %d ms, and ends on the last value", async (name, gap) => {
  const { bridge, lights, named, lamp } = await onTheClock();
  for (let level = 1; level <= 180; level++) {
    void lights.setBrightness(named(name).id, level);
    expect(named(name).brightness).toBe(level);
    await vi.advanceTimersByTimeAsync(16);
  }
  await vi.advanceTimersByTimeAsync(gap + 10);
  expect(lamp("Key light").brightness).toBe(180);
  await vi.runAllTimersAsync();
  expect(bridge.commands.filter(({ change }) => change.brightness === 180)).toHaveLength(1);
  expect(bridge.commands.length).toBeGreaterThan(2);
  expect(shortestGap(bridge.commands)).toBeGreaterThanOrEqual(gap);
});

test("any run of taps and drags stays within the rate, never flickers, and ends on what was shown", async () => {
  const step = fc.record({
    name: fc.constantFrom("Key light", "Shelf", "Studio", "Backdrop"),
    value: fc.oneof(fc.boolean(), fc.integer({ min: 1, max: 254 })),
    pauseMs: fc.constantFrom(0, 3, 16, 120, 700),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25, size: "max" }), async (steps) => {
    const { bridge, lights, named, state } = await onTheClock();
    let shown = state().lighting;
    const outcomes = [];
    for (const { name, value, pauseMs } of steps) {
      const isSwitch = typeof value === "boolean";
      outcomes.push((isSwitch ? lights.setOn : lights.setBrightness)(named(name).id, value));
      expect(named(name)).toMatchObject(isSwitch ? { on: value } : { on: true, brightness: value });
      shown = state().lighting;
      await vi.advanceTimersByTimeAsync(pauseMs);
      expect(state().lighting).toEqual(shown);
    }
    await vi.runAllTimersAsync();
    expect(await Promise.all(outcomes)).not.toContain(false);
    expect(bridge.lighting).toEqual(shown);
    expect(state().lighting).toEqual(bridge.lighting);
    expect(shortestGap(bridge.commands)).toBeGreaterThanOrEqual(100);
    expect(shortestGap(bridge.commands.filter(({ kind }) => kind === "room"))).toBeGreaterThanOrEqual(1000);
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});

test("a slow reading does not flip back a switch that overtook it", async () => {
  const { bridge, lights, named } = await onTheClock();
  bridge.readMs = 500;
  void lights.refresh();
  void lights.setOn(named("Shelf").id, true);
  await vi.runAllTimersAsync();
  expect(named("Shelf").on).toBe(true);
});

test("commands that waited behind a hung one are dropped, not sent late", async () => {
  const { bridge, lights, named } = await onTheClock();
  bridge.isHung = true;
  const outcomes = ["Key light", "Neon sign", "Studio"].map((name) => lights.setOn(named(name).id, false));
  await vi.runAllTimersAsync();
  expect(await Promise.all(outcomes)).toEqual([false, false, false]);
  expect(bridge.commands).toHaveLength(1);
  expect(named("Key light").on).toBe(true);
});

import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { METER_EVENTS } from "../../src/features/obs";
import { pass } from "../support/waiting";
import { connectedRig, createRig, LAPTOP, STUDIO } from "./rig";

afterEach(() => vi.useRealTimers());

function switchOff(pc) {
  pc.refusal = "unreachable";
  pc.close(1006);
}

test("a lost link keeps the last state and retries at 1, 2, 4 and then every 8 s", async () => {
  const { pc, link, seen } = await connectedRig();
  switchOff(pc);
  await pass(31_000);
  const gaps = pc.dials.slice(1).map(({ at }, index) => at - pc.dials[index].at);
  expect(gaps).toEqual([1000, 2000, 4000, 8000, 8000, 8000]);
  expect(link.store.getState()).toMatchObject({ status: "reconnecting", loaded: true, roundTripMs: null });
  expect(seen.scene).toBe("Gameplay");
});

test.each([1, 500, 999])(
  "a PC that freezes %i ms after a heartbeat is noticed within 6 s",
  async (offset) => {
    const { pc, status } = await connectedRig();
    await pass(offset);
    pc.isFrozen = true;
    await pass(6000);
    expect(status()).toBe("reconnecting");
    expect(pc.sessions.size).toBe(0);
  },
);

test("a 3 s stall drops neither the link nor a tap", async () => {
  const { pc, tap, status } = await connectedRig();
  pc.isFrozen = true;
  await pass(2500);
  const outcome = tap();
  await pass(500);
  pc.thaw();
  await pass(10_000);
  expect([await outcome, status(), pc.dials.length]).toEqual(["done", "ready", 1]);
});

test("a tap on a silent or lost link never leaves the device, so it cannot fire later", async () => {
  const { pc, tap, status } = await connectedRig();
  pc.isFrozen = true;
  await pass(2100);
  const whileSilent = tap();
  await pass(5000);
  const whileLost = tap();
  pc.thaw();
  await pass(20_000);
  expect(status()).toBe("ready");
  expect([await whileSilent, await whileLost]).toEqual(["LinkInterrupted", "LinkInterrupted"]);
  expect(pc.sent).not.toContain("SetCurrentProgramScene");
});

test("a tap does not wait behind one slow request while OBS answers others", async () => {
  const { pc, link, tap } = await connectedRig();
  pc.ignored.add("GetSourceScreenshot");
  link.request("GetSourceScreenshot").catch(() => {});
  await pass(3500);
  expect(await tap()).toBe("done");
});

test.each(["foreground", "online"])(
  "coming back %s retries at once, past a dial that hangs",
  async (signal) => {
    const { pc, core, status } = await connectedRig();
    core[signal].setState(false);
    pc.isFrozen = true;
    pc.close(1006);
    await pass(1500);
    pc.thaw();
    core[signal].setState(true);
    await pass(0);
    expect(status()).toBe("ready");
    await pass(20_000);
    expect([status(), pc.sessions.size, pc.dials.length]).toEqual(["ready", 1, 3]);
  },
);

test("nothing is asked in the background, and waking checks at once", async () => {
  const { pc, core } = await connectedRig();
  core.foreground.setState(false);
  pc.sent.length = 0;
  await pass(60_000);
  expect(pc.sent).toEqual([]);
  core.foreground.setState(true);
  expect(pc.sent).toHaveLength(1);
});

test("after a night offline there is one socket, fresh state, events and meters", async () => {
  const { pc, link, seen, status } = await connectedRig();
  link.wantMeters();
  switchOff(pc);
  await pass(8 * 3600_000);
  Object.assign(pc, { refusal: null, scene: "Starting Soon" });
  await pass(8000);
  expect([status(), seen.scene]).toEqual(["ready", "Starting Soon"]);
  expect([...pc.sessions].map(({ mask }) => mask & METER_EVENTS)).toEqual([METER_EVENTS]);
  pc.emit("CurrentProgramSceneChanged", { sceneName: "Ending" });
  expect(seen.scene).toBe("Ending");
});

test("the screen stays awake through a short outage, but not all night", async () => {
  const { pc, link, screen } = await connectedRig();
  switchOff(pc);
  await pass(4 * 60_000);
  expect(screen.locks).toBe(1);
  await pass(2 * 60_000);
  expect(screen.locks).toBe(0);
  pc.refusal = null;
  await pass(8000);
  expect(screen.locks).toBe(1);
  link.disconnect();
  expect(screen.locks).toBe(0);
});

test.each([
  ["kicked", 4011, null, 1],
  ["authentication", 1006, "authentication", 2],
])("retries stop for good with the reason %s", async (failure, code, refusal, dials) => {
  const { pc, core, link } = await connectedRig();
  pc.refusal = refusal;
  pc.close(code);
  await pass(60_000);
  core.foreground.setState(false);
  core.foreground.setState(true);
  await pass(60_000);
  expect(link.store.getState()).toMatchObject({ status: "stopped", failure, loaded: true });
  expect(pc.dials).toHaveLength(dials);
});

test.each(["connect", "resume"])(
  "%s gets through an OBS that is starting and swallows a request",
  async (way) => {
    const { pc, link, seen, status } = createRig();
    const states = [];
    link.store.subscribe((state) => states.push(state));
    pc.isLoading = true;
    pc.ignored.add("GetCurrentProgramScene");
    const connecting = link[way](STUDIO);
    await pass(5000);
    expect(states.some(({ loaded }) => loaded)).toBe(false);
    pc.isLoading = false;
    await pass(7000);
    await connecting;
    expect([status(), seen.scene]).toEqual(["ready", "Gameplay"]);
    expect(states.map(({ failure }) => failure)).not.toContain("outdated");
  },
);

test("whatever happens in whatever order, the link ends on one socket to the last PC, or none", async () => {
  const steps = {
    connect: ({ link }) => link.connect(LAPTOP).catch(() => {}),
    resume: ({ link }) => link.resume(STUDIO),
    disconnect: ({ link }) => link.disconnect(),
    retry: ({ link }) => link.retryNow(),
    tap: ({ tap }) => tap(),
    drop: ({ pc }) => pc.close(1006),
    freeze: ({ pc }) => (pc.isFrozen = true),
    thaw: ({ pc }) => pc.thaw(),
    load: ({ pc }) => (pc.isLoading = !pc.isLoading),
    remove: ({ pc }) => pc.emit("SceneRemoved"),
    exit: ({ pc }) => pc.emit("ExitStarted"),
    changing: ({ pc }) => pc.emit("CurrentSceneCollectionChanging"),
    changed: ({ pc }) => pc.emit("CurrentSceneCollectionChanged"),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.constantFrom(null, 0, 300, 1200, 5000));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 16, size: "max" }), async (story) => {
      const rig = await connectedRig();
      const { pc, link, seen } = rig;
      const started = [];
      for (const [name, pause] of story) {
        started.push(steps[name](rig));
        if (pause !== null) await pass(pause);
      }
      pc.isLoading = false;
      pc.thaw();
      await pass(60_000);
      await Promise.all(started);

      const { status, targetId } = link.store.getState();
      expect([status, seen.scene]).toEqual(targetId ? ["ready", "Gameplay"] : ["idle", null]);
      expect([...pc.sessions].map(({ url }) => url)).toEqual(targetId ? [`ws://${targetId}`] : []);
      rig.core.dispose();
      expect([pc.sessions.size, vi.getTimerCount()]).toEqual([0, 0]);
    }),
    { seed: 4455, numRuns: 300 },
  );
});

import { afterEach, expect, test, vi } from "vitest";
import { createRereader, METER_EVENTS } from "../../src/features/obs";
import { pass } from "../support/waiting";
import { connectedRig } from "./rig";

afterEach(() => vi.useRealTimers());

test("nothing is sent during a collection switch, no watchdog fires, and state loads afterwards", async () => {
  const { pc, link, seen, tap, status } = await connectedRig();
  pc.ignored.add("GetSourceScreenshot");
  const picture = link.request("GetSourceScreenshot").catch(() => "dropped");
  pc.sent.length = 0;
  pc.emit("CurrentSceneCollectionChanging");
  pc.emit("SceneRemoved");
  await pass(10_000);
  expect([status(), await picture, await tap()]).toEqual(["switching", "dropped", "LinkInterrupted"]);
  expect(pc.sent).toEqual([]);

  pc.scene = "Intro";
  pc.emit("CurrentSceneCollectionChanged");
  await pass(1000);
  expect([status(), seen, pc.dials.length]).toEqual(["ready", { scene: "Intro", removals: 0 }, 1]);
});

test("a quit, which first removes every scene, is asked nothing and wipes nothing", async () => {
  const { pc, seen, status } = await connectedRig();
  await pass(900);
  pc.sent.length = 0;
  for (let scene = 0; scene < 20; scene++) {
    pc.emit("SceneRemoved");
    await pass(200);
  }
  pc.emit("ExitStarted");
  await pass(900);
  expect([status(), pc.sent, seen]).toEqual(["reconnecting", [], { scene: "Gameplay", removals: 0 }]);
});

test("nothing is sent during a profile switch, and a tap made meanwhile goes through after it", async () => {
  const { pc, tap, status } = await connectedRig();
  pc.sent.length = 0;
  pc.emit("CurrentProfileChanging");
  const outcome = tap();
  await pass(3000);
  expect(pc.sent).toEqual([]);
  pc.emit("CurrentProfileChanged");
  await pass(0);
  expect([await outcome, status()]).toEqual(["done", "ready"]);
});

test("a profile switch whose end is not announced does not lock the remote out", async () => {
  const { pc, tap } = await connectedRig();
  pc.emit("CurrentProfileChanging");
  const outcome = tap();
  await pass(4000);
  expect(await outcome).toBe("done");
});

test("a real removal, and a tap made just after it, go through once OBS is quiet", async () => {
  const { pc, seen, tap } = await connectedRig();
  pc.emit("SceneRemoved");
  const outcome = tap();
  await pass(499);
  expect(seen.removals).toBe(0);
  await pass(1);
  expect([seen.removals, await outcome]).toEqual([1, "done"]);
});

test("of the taps that a long run of removals holds back, only a recent one is sent", async () => {
  const { pc, tap, status } = await connectedRig();
  async function removeScenesFor(seconds) {
    for (let scene = 0; scene < seconds * 5; scene++) {
      pc.emit("SceneRemoved");
      await pass(200);
    }
  }
  await removeScenesFor(1);
  const early = tap();
  await removeScenesFor(1);
  const late = tap();
  await removeScenesFor(4);
  await pass(500);
  expect([await early, await late, status()]).toEqual(["LinkInterrupted", "done", "ready"]);
  expect(pc.sent.filter((type) => type === "SetCurrentProgramScene")).toHaveLength(1);
});

test("a script that keeps removing items does not lock the remote out", async () => {
  const { pc, tap } = await connectedRig();
  pc.emit("SceneItemRemoved");
  void tap();
  for (let removal = 0; removal < 20; removal++) {
    pc.emit("SceneItemRemoved");
    await pass(100);
  }
  expect(pc.sent).toContain("SetCurrentProgramScene");
});

test("an unannounced 207 greys the controls until OBS has loaded", async () => {
  const { pc, seen, status } = await connectedRig();
  Object.assign(pc, { isLoading: true, scene: "Intro" });
  await pass(3000);
  expect(status()).toBe("switching");
  pc.isLoading = false;
  await pass(500);
  expect([status(), seen.scene]).toEqual(["ready", "Intro"]);
});

test("meters are subscribed to until their last watcher leaves", async () => {
  const { pc, link } = await connectedRig();
  const [session] = pc.sessions;
  const [first, second] = [link.wantMeters(), link.wantMeters()];
  first();
  expect(session.mask & METER_EVENTS).toBe(METER_EVENTS);
  second();
  expect(session.mask & METER_EVENTS).toBe(0);
});

test("a reread that was overtaken is thrown away for a fresh one", async () => {
  const answers = ["stale", "fresh"];
  const applied = [];
  const reread = createRereader(
    () => Promise.resolve(answers.shift()),
    (answer) => applied.push(answer),
  );
  await Promise.all([reread(), reread(), reread()]);
  expect(applied).toEqual(["fresh"]);
});

import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openSession } from "../../src/features/demo/studio/session";
import { createStudio } from "../../src/features/demo/studio/studio";
import { ObsRefusal, ObsStatus } from "../../src/features/obs";
import { sleep } from "../../src/shared/waiting";
import { createTestCore } from "../support/app/core";
import { connectRemote } from "../support/app/remote";
import { TEST_CANVAS, testCollections } from "../support/obs/collections";
import { pass } from "../support/waiting";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const monitor = (source) => ({ source, width: 960, intervalMs: 1000 });
const thumbnail = (source) => ({ source, width: 320, intervalMs: 2000 });

/** An OBS whose picture of a source is that source's name, after the time that `takes` gives. */
async function start(takes = () => 10) {
  const session = openSession(
    createStudio({ collections: testCollections({ scenes: 60 }), canvas: TEST_CANVAS, fps: 30, kbps: 0 }),
  );
  const log = { shots: [], inFlight: 0, mostInFlight: 0 };
  const refused = new Set();
  async function call(type, data) {
    if (type !== "GetSourceScreenshot") return session.call(type, data);
    log.shots.push(data);
    log.mostInFlight = Math.max(log.mostInFlight, ++log.inFlight);
    await sleep(takes(data.sourceName));
    log.inFlight--;
    if (refused.has(data.sourceName)) throw new ObsRefusal(ObsStatus.notFound);
    await session.call(type, data);
    return { imageData: `${data.sourceName} at ${data.imageWidth}` };
  }
  const remote = await connectRemote(createTestCore(), {}, async () => ({ ...session, call }));
  const uriOf = (source) => remote.pictures.frames.getState().get(source)?.uri;
  return {
    ...remote,
    log,
    refused,
    uriOf,
    countOf: (source) => log.shots.filter(({ sourceName }) => sourceName === source).length,
  };
}

test("takes the program every second and thumbnails every two, with one shot for both of a scene", async () => {
  const { pictures, countOf, log } = await start();
  [monitor("Gameplay"), thumbnail("Gameplay"), thumbnail("Empty")].forEach(pictures.watch);
  await pass(9900);
  expect([countOf("Gameplay"), countOf("Empty"), log.shots.length]).toEqual([10, 5, 15]);
  expect(log.shots[0]).toEqual({
    sourceName: "Gameplay",
    imageFormat: "jpeg",
    imageWidth: 960,
    imageCompressionQuality: expect.any(Number),
  });
});

test("pictures that take different times each land on their own scene", async () => {
  const times = { Gameplay: 300, Empty: 10, Alerts: 100 };
  const { pictures, uriOf, log } = await start((source) => times[source]);
  Object.keys(times).map(thumbnail).forEach(pictures.watch);
  await pass(1000);
  expect(Object.keys(times).map(uriOf)).toEqual(["Gameplay at 320", "Empty at 320", "Alerts at 320"]);
  expect(log.mostInFlight).toBe(1);
});

test.each([150, 1200])(
  "at %d ms a screenshot, every card gets its turn and a tap does not queue",
  async (takes) => {
    const { pictures, scenes, stage, uriOf, log } = await start(() => takes);
    const inView = stage()
      .scenes.slice(8, 28)
      .map(({ name }) => name);
    [monitor("Starting Soon"), ...inView.map(thumbnail)].forEach(pictures.watch);
    void scenes.pick("Gameplay");
    await pass(100);
    expect(stage().program).toBe("Gameplay");
    await pass(takes * 45);
    expect(inView.filter((name) => !uriOf(name))).toEqual([]);
    expect(log.mostInFlight).toBe(1);
  },
);

test("a scene that moves to the monitor shows its thumbnail, and is retaken sharp at once", async () => {
  const { pictures, uriOf } = await start();
  pictures.watch(thumbnail("Gameplay"));
  await pass(50);
  pictures.watch(monitor("Gameplay"));
  expect(uriOf("Gameplay")).toBe("Gameplay at 320");
  await pass(50);
  expect(uriOf("Gameplay")).toBe("Gameplay at 960");
});

test("takes nothing in the background or out of view", async () => {
  const { pictures, core, log } = await start();
  core.foreground.setState(false);
  const stop = pictures.watch(monitor("Gameplay"));
  await pass(5000);
  expect(log.shots).toHaveLength(0);
  core.foreground.setState(true);
  await pass(50);
  stop();
  await pass(5000);
  expect(log.shots).toHaveLength(1);
});

test("a source without a picture is marked so, and asked no more often than any other", async () => {
  const { pictures, uriOf, countOf } = await start();
  pictures.watch(thumbnail("Music"));
  await pass(3000);
  expect([uriOf("Music"), countOf("Music")]).toEqual([null, 2]);
});

test("a picture outlasts one refusal, as from an OBS that is quitting, and not two in a row", async () => {
  const { pictures, uriOf, refused } = await start();
  pictures.watch(thumbnail("Gameplay"));
  await pass(100);
  refused.add("Gameplay");
  await pass(2000);
  expect(uriOf("Gameplay")).toBe("Gameplay at 320");
  await pass(2000);
  expect(uriOf("Gameplay")).toBeNull();
});

test.each([
  [10, "Gameplay at 960"],
  [200, "Gameplay at 320"],
])("at %d ms a screenshot, a finger on a card leaves its picture as %s", async (takes, uri) => {
  const { pictures, uriOf } = await start(() => takes);
  [monitor("Empty"), thumbnail("Gameplay")].forEach(pictures.watch);
  await pass(500);
  pictures.expectTap("Gameplay");
  await pass(240);
  expect(uriOf("Gameplay")).toBe(uri);
});

test("on a slow link the sharp picture is asked for as soon as OBS has answered the tap", async () => {
  const { pictures, scenes, countOf } = await start(() => 200);
  pictures.watch(monitor("Starting Soon"));
  await pass(500);
  pictures.expectTap("Gameplay");
  void scenes.pick("Gameplay");
  await pass(50);
  pictures.watch(monitor("Gameplay"));
  expect(countOf("Gameplay")).toBe(1);
});

test("a source that a script toggles without pause still leaves OBS a rest between screenshots", async () => {
  const { pictures, log } = await start();
  pictures.watch(monitor("Gameplay"));
  for (let toggles = 0; toggles < 200; toggles++) {
    pictures.refresh(["Gameplay"]);
    await pass(5);
  }
  expect(log.shots.length).toBeLessThanOrEqual(21);
});

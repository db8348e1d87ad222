import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startDemoObs } from "../../src/features/demo/services/obs";
import { createObsLink } from "../../src/features/obs";
import { createTestCore } from "../support/app/core";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openDemo() {
  const core = createTestCore();
  const demo = startDemoObs();
  const link = createObsLink({ ...core, dialObs: demo.dialObs });
  await link.connect({ id: "demo", url: "", password: "" });
  return { link, leave: () => [core.dispose, demo.stop].forEach((end) => end()) };
}

test("the demo opens on Gameplay, well into a healthy stream", async () => {
  const { link } = await openDemo();
  expect(await link.request("GetCurrentProgramScene")).toMatchObject({ sceneName: "Gameplay" });
  let before = await link.request("GetStreamStatus");
  expect(before).toMatchObject({ outputActive: true, outputTimecode: expect.stringMatching(/^01:24:/) });
  expect(before.outputSkippedFrames / before.outputTotalFrames).toBeCloseTo(0.001, 4);

  const rates = new Set();
  for (let poll = 0; poll < 20; poll++) {
    await vi.advanceTimersByTimeAsync(2000);
    const now = await link.request("GetStreamStatus");
    const kbps = ((now.outputBytes - before.outputBytes) * 8) / 2000;
    expect(Math.abs(kbps - 6000)).toBeLessThan(200);
    rates.add(Math.round(kbps));
    before = now;
  }
  expect(rates.size).toBeGreaterThan(10);
});

test("Mic, Desktop and Music have meters that move and never clip", async () => {
  const { link } = await openDemo();
  const peaks = {};
  link.on("InputVolumeMeters", ({ inputs }) =>
    inputs.forEach(({ inputName, inputLevelsMul }) => (peaks[inputName] ??= []).push(inputLevelsMul[0][1])),
  );
  link.wantMeters();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(Object.keys(peaks).sort()).toEqual(["Desktop", "Mic", "Music"]);
  for (const levels of Object.values(peaks)) {
    expect(Math.max(...levels)).toBeLessThan(1);
    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThan(2);
  }
});

test("leaving the demo in mid-transition leaves nothing running", async () => {
  const { link, leave } = await openDemo();
  link.wantMeters();
  await link.request("SetCurrentProgramScene", { sceneName: "Ending" });
  await link.request("StartRecord");
  leave();
  expect(vi.getTimerCount()).toBe(0);
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { openLiveShow, openShow } from "../support/app/simulatedShow";
import { pass } from "../support/waiting";

function recordStates(health) {
  const states = [];
  health.subscribe((state) => states.push(state));
  return states;
}

describe("figures", () => {
  it("works out bitrate and dropped frames from OBS's counters, read every 2 s", async () => {
    const { health, pc } = await openLiveShow();
    let outputBytes = 100_000_000;
    pc.amend("GetStreamStatus", () => ({
      outputBytes: (outputBytes += 1_503_000),
      outputSkippedFrames: 9,
      outputTotalFrames: 3600,
    }));
    const pollsBefore = pc.received("GetStats").length;
    await pass(10_000);
    expect(health.getState().figures).toMatchObject({ kbps: 6012, droppedPercent: 0.25, fps: 60 });
    expect(health.getState().verdict).toBe("healthy");
    expect(pc.received("GetStats").length - pollsBefore).toBe(5);
  });

  it("is not green before it has seen data flow", async () => {
    const { health } = await openLiveShow();
    expect(health.getState()).toMatchObject({ verdict: "measuring", figures: { kbps: null } });
  });

  it("blanks the stream's figures before a stream and after one, and keeps the PC's", async () => {
    const { health, pc } = await openShow();
    const idle = { verdict: "idle", history: [], figures: { kbps: null, droppedPercent: null, fps: 60 } };
    expect(health.getState()).toMatchObject(idle);
    await pc.call("StartStream");
    pc.service.congest(0.9);
    await pass(10_000);
    await pc.call("StopStream");
    await pass(500);
    expect(health.getState()).toMatchObject(idle);
    await pass(10_000);
    expect(health.getState()).toMatchObject(idle);
  });

  it("shows no figure while the link is down", async () => {
    const { health, pc } = await openLiveShow();
    await pass(4000);
    pc.drop();
    expect(health.getState().verdict).toBe("unlinked");
    expect(new Set(Object.values(health.getState().figures))).toEqual(new Set([null]));
    await pass(4000);
    expect(health.getState().verdict).toBe("healthy");
  });

  it("does not average over time spent in the background", async () => {
    const { health, pc, foreground } = await openLiveShow();
    await pass(4000);
    foreground.setState(false);
    await pass(600_000);
    pc.service.stall();
    const states = recordStates(health);
    foreground.setState(true);
    await pass(2000);
    expect(states.filter(({ figures }) => figures.kbps > 0)).toEqual([]);
    expect(health.getState().verdict).toBe("noData");
  });

  it("does not take a late reply for a dip, and keeps measuring on a link that always jitters", async () => {
    const { health, pc } = await openLiveShow();
    pc.delayReply("GetStreamStatus", 800, { times: 1 });
    await pass(8000);
    expect(health.getState().history.map((kbps) => Math.round(kbps / 1000))).toEqual([6, 6, 6]);
    let replies = 0;
    pc.delayReply("GetStreamStatus", () => (++replies % 3) * 300);
    pc.service.stall();
    await pass(9000);
    expect(health.getState().verdict).toBe("noData");
  });

  it("keeps two minutes of bitrates", async () => {
    const { health } = await openLiveShow();
    await pass(300_000);
    expect(health.getState().history).toHaveLength(60);
  });

  it("never gives NaN, infinity or a negative number, whatever OBS reports", async () => {
    const number = fc.oneof(fc.nat(), fc.constantFrom(0, -1, null, undefined));
    const fields = [
      "outputBytes",
      "outputSkippedFrames",
      "outputTotalFrames",
      "outputCongestion",
      "cpuUsage",
      "activeFps",
    ];
    const replies = fc.array(fc.record(Object.fromEntries(fields.map((field) => [field, number]))));
    const { health, pc } = await openLiveShow();
    const property = fc.asyncProperty(replies, async (polls) => {
      for (const reply of polls) {
        const undo = ["GetStreamStatus", "GetStats"].map((type) => pc.amend(type, reply));
        await pass(2000);
        undo.forEach((end) => end());
        const { figures, history } = health.getState();
        const values = [...Object.values(figures), ...history].filter((value) => value !== null);
        expect(values.filter((value) => !(Number.isFinite(value) && value >= 0))).toEqual([]);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});

describe("trouble", () => {
  it("names a stalled service, of which OBS sends no event", async () => {
    const { health, pc } = await openLiveShow();
    pc.service.stall();
    await pass(4000);
    expect(health.getState()).toMatchObject({ troubles: ["noData"], figures: { kbps: 0 } });
    await pc.service.restore();
    await pass(8000);
    expect(health.getState().verdict).toBe("healthy");
  });

  it("is never green while OBS reconnects, and survives the counters' restart", async () => {
    const { health, pc } = await openLiveShow();
    await pass(4000);
    const states = recordStates(health);
    await pc.service.kill();
    await pass(6500);
    expect(new Set(states.map(({ verdict }) => verdict))).toEqual(new Set(["reconnecting"]));
    await pc.service.restore();
    await pass(6000);
    expect(health.getState().verdict).toBe("healthy");
    expect(health.getState().history.map((kbps) => Math.round(kbps / 1000))).toEqual([6, 6, 0, 0, 0, 6, 6]);
  });

  it("names frames that the network drops now, and forgets those of earlier", async () => {
    const { health, pc } = await openLiveShow();
    pc.service.congest(0.2);
    await pass(20_000);
    expect(health.getState().troubles).toEqual(["network"]);
    await pc.service.restore();
    await pass(8000);
    expect(health.getState().verdict).toBe("healthy");
    expect(health.getState().figures.droppedPercent).toBeGreaterThan(4);
  });

  it.each([
    ["a busy CPU", () => ({ cpuUsage: 95 })],
    ["render lag", ({ renderTotalFrames }) => ({ renderSkippedFrames: renderTotalFrames / 5 })],
    ["encoder lag", ({ outputTotalFrames }) => ({ outputSkippedFrames: outputTotalFrames / 5 })],
  ])("blames the PC, not the network, for %s", async (_name, stats) => {
    const { health, pc } = await openLiveShow();
    pc.amend("GetStats", stats);
    await pass(10_000);
    expect(health.getState().troubles).toEqual(["overload"]);
  });

  it("warns of a nearly full disk only while OBS writes to it, and after worse trouble", async () => {
    const { health, pc } = await openLiveShow();
    pc.amend("GetStats", { availableDiskSpace: 900 });
    await pass(4000);
    expect(health.getState().troubles).toEqual([]);
    await pc.call("StartRecord");
    pc.service.stall();
    await pass(4000);
    expect(health.getState()).toMatchObject({ verdict: "noData", troubles: ["noData", "disk"] });
  });
});

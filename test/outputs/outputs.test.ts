import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { elapsedMs, formatElapsed } from "../../src/features/outputs/output";
import { openLiveShow, openShow } from "../support/app/simulatedShow";
import { pass } from "../support/waiting";

function recordPhases(outputs, kind) {
  const phases = [outputs.phaseOf(kind)];
  outputs.onPhaseChange(() => phases.at(-1) === outputs.phaseOf(kind) || phases.push(outputs.phaseOf(kind)));
  return phases;
}

const clockOf = (outputs, kind) =>
  formatElapsed(elapsedMs(outputs.store.getState()[kind], performance.now()));
const saying = (state) => ({ when: ({ outputState }) => outputState.includes(state) });

describe("starting and stopping", () => {
  it.each(["stream", "record", "replay", "camera"])(
    "takes the %s through each phase, without a toast",
    async (kind) => {
      const { outputs, toastTexts } = await openShow();
      const phases = recordPhases(outputs, kind);
      void outputs.start(kind);
      expect(outputs.phaseOf(kind)).toBe("starting");
      await pass(3000);
      void outputs.stop(kind);
      await pass(3000);
      expect(phases).toEqual(["off", "starting", "running", "stopping", "off"]);
      expect(toastTexts()).toEqual([]);
    },
  );

  it("sends one start for a double tap, and stays on starting while OBS's status reads inactive", async () => {
    const { outputs, pc } = await openShow();
    pc.world.pace.outputStartMs = 20_000;
    const phases = recordPhases(outputs, "stream");
    void outputs.start("stream");
    void outputs.start("stream");
    await pass(21_000);
    expect(phases).toEqual(["off", "starting", "running"]);
    expect(pc.received("StartStream")).toHaveLength(1);
  });

  it("reports a stream that OBS accepts and then gives up, each time, and can try again", async () => {
    const { outputs, pc, toastTexts } = await openShow();
    await pc.service.kill();
    for (let attempt = 0; attempt < 2; attempt++) {
      void outputs.start("stream");
      await pass(4000);
      expect(outputs.phaseOf("stream")).toBe("failed");
      expect(toastTexts()).toEqual([expect.stringContaining("The stream did not start")]);
      await pass(10_000);
    }
    await pc.service.restore();
    void outputs.start("stream");
    await pass(1000);
    expect(outputs.phaseOf("stream")).toBe("running");
  });

  it("reports a failed start whose two events arrive the wrong way round", async () => {
    const { outputs, pc } = await openShow();
    await pc.service.kill();
    pc.delayEvents("StreamStateChanged", pc.world.pace.outputStartMs + 5, saying("STARTING"));
    void outputs.start("stream");
    await pass(1000);
    expect(outputs.phaseOf("stream")).toBe("failed");
  });

  it.each([
    ["no event", []],
    ["STARTING alone", ["OBS_WEBSOCKET_OUTPUT_STARTING"]],
  ])("reports a recording that fails with %s", async (_name, states) => {
    const { outputs, pc } = await openShow();
    pc.pretend("StartRecord");
    const phases = recordPhases(outputs, "record");
    void outputs.start("record");
    states.forEach((outputState) => pc.world.emit("RecordStateChanged", { outputState }));
    await pass(90_000);
    expect(phases).toEqual(["off", "starting", "failed", "off"]);
  });

  it.each(["refuse", "pretend"])("stays live and says so when OBS does not stop (%s)", async (fault) => {
    const { outputs, pc, toastTexts } = await openLiveShow();
    pc[fault]("StopStream");
    void outputs.stop("stream");
    await pass(6000);
    expect(outputs.phaseOf("stream")).toBe("running");
    expect(toastTexts()).toEqual([expect.stringContaining("OBS did not stop the stream")]);
  });

  it("shows a stop that hangs for 30 s as stopping, never as off", async () => {
    const { outputs, pc } = await openLiveShow();
    pc.world.pace.outputStopMs = 30_000;
    const phases = recordPhases(outputs, "stream");
    void outputs.stop("stream");
    await pass(29_000);
    expect(phases).toEqual(["running", "stopping"]);
    await pass(1000);
    expect(outputs.phaseOf("stream")).toBe("off");
  });

  it("does not repeat a start after a reconnect", async () => {
    const { outputs, pc, toastTexts } = await openShow();
    pc.ignore("StartStream", { times: 1 });
    void outputs.start("stream");
    pc.drop();
    await pass(6000);
    expect(outputs.phaseOf("stream")).toBe("off");
    expect(pc.received("StartStream")).toHaveLength(1);
    expect(toastTexts()).toEqual([expect.stringContaining("OBS did not answer")]);
  });
});

describe("while running", () => {
  it.each(["events", "the poll alone"])(
    "follows a lost service by %s, and its clock runs on",
    async (source) => {
      const { outputs, pc } = await openLiveShow();
      if (source !== "events") pc.dropEvents("StreamStateChanged", saying("RECONNECT"));
      const phases = recordPhases(outputs, "stream");
      await pc.service.kill();
      await pass(10_000);
      await pc.service.restore();
      await pass(10_000);
      expect(phases).toEqual(["running", "reconnecting", "running"]);
      expect(clockOf(outputs, "stream")).toBe("1:20");
    },
  );

  it("says when the stream ends by itself, but not when it is stopped on the PC", async () => {
    const { pc, toastTexts } = await openLiveShow();
    await pc.call("StopStream");
    await pass(1000);
    await pc.call("StartStream");
    await pass(1000);
    expect(toastTexts()).toEqual([]);
    pc.outputs.stream.enter("STOPPED");
    await pass(0);
    expect(toastTexts()).toEqual([expect.stringContaining("The stream has ended")]);
  });

  it("holds a paused recording's clock, and can stop it meanwhile", async () => {
    const { outputs } = await openShow();
    void outputs.start("record");
    await pass(10_500);
    const phases = recordPhases(outputs, "record");
    await outputs.setPaused(true);
    await pass(30_000);
    await outputs.setPaused(false);
    await pass(5000);
    expect(clockOf(outputs, "record")).toBe("0:15");
    await outputs.setPaused(true);
    void outputs.stop("record");
    await pass(1000);
    expect(phases).toEqual(["running", "paused", "running", "paused", "stopping", "off"]);
  });

  it("explains a pause that OBS accepts and does not perform", async () => {
    const { outputs, pc, toastTexts } = await openShow();
    void outputs.start("record");
    await pass(1000);
    pc.pretend("PauseRecord");
    void outputs.setPaused(true);
    await pass(3000);
    expect(outputs.phaseOf("record")).toBe("running");
    expect(toastTexts()).toEqual([expect.stringContaining("OBS is still recording")]);
  });

  it("names a saved replay, and says when there was nothing to save", async () => {
    const { outputs, toastTexts } = await openShow();
    await outputs.saveReplay();
    expect(toastTexts()).toEqual([expect.stringContaining("not saved")]);
    void outputs.start("replay");
    await pass(10_000);
    void outputs.saveReplay();
    await pass(1000);
    expect(toastTexts()).toEqual(["Replay saved on the PC: Replay.mkv"]);
  });

  it("says when OBS accepts a replay and never saves it", async () => {
    const { outputs, pc, toastTexts } = await openShow();
    pc.pretend("SaveReplayBuffer");
    void outputs.saveReplay();
    await pass(21_000);
    expect(toastTexts()).toEqual([expect.stringContaining("has not confirmed")]);
  });

  it("connects to an OBS without a replay buffer, and offers it once it is set up", async () => {
    const { outputs, pc } = await openShow({
      before: (pc) => (pc.outputs.replayBuffer.setUp.isAvailable = false),
    });
    await pass(10_000);
    expect(outputs.phaseOf("replay")).toBe("absent");
    pc.outputs.replayBuffer.setUp.isAvailable = true;
    outputs.recheck();
    await pass(0);
    expect(outputs.phaseOf("replay")).toBe("off");
  });
});

it("asks nothing about outputs while all are idle, and still follows a start on the PC", async () => {
  const { outputs, pc } = await openLiveShow();
  await pc.call("StopStream");
  await pass(10_000);
  const reads = pc.received("GetStreamStatus").length;
  await pass(60_000);
  expect(pc.received("GetStreamStatus")).toHaveLength(reads);
  await pc.call("StartStream");
  await pass(10_000);
  expect(outputs.phaseOf("stream")).toBe("running");
  expect(pc.received("GetStreamStatus")).toHaveLength(reads + 5);
});

it("ends up agreeing with OBS however its events are delayed", async () => {
  const step = fc.tuple(fc.constantFrom("StartStream", "StopStream", "kill", "restore"), fc.nat(2500));
  const delays = fc.array(fc.nat(600), { minLength: 1 });
  const property = fc.asyncProperty(fc.array(step), delays, async (steps, eventDelays) => {
    const { outputs, pc, dispose } = await openShow();
    let events = 0;
    pc.delayEvents("StreamStateChanged", () => eventDelays[events++ % eventDelays.length]);
    for (const [action, pause] of steps) {
      await (pc.service[action]?.() ?? pc.call(action).catch(() => {}));
      await pass(pause);
    }
    await pass(50_000);
    const truth = await pc.call("GetStreamStatus");
    const expected = truth.outputReconnecting
      ? /reconnecting/
      : truth.outputActive
        ? /running/
        : /off|failed/;
    expect(outputs.phaseOf("stream")).toMatch(expected);
    dispose();
    pc.world.cancelTimers();
  });
  await fc.assert(property, { seed: 29, numRuns: 60 });
});

it.each([
  [0, "0:00"],
  [59_999, "0:59"],
  [247_000, "4:07"],
  [3_607_000, "1:00:07"],
  [90_000_000, "25:00:00"],
])("writes %i ms as %s", (milliseconds, text) => expect(formatElapsed(milliseconds)).toBe(text));

import { expect, test } from "vitest";
import { waitFor } from "../../support/waiting";
import { connect } from "./client";

const state = (name, outputActive = false) => ({ outputState: `OBS_WEBSOCKET_OUTPUT_${name}`, outputActive });

export function outputCases(lab) {
  test("a stream that cannot reach its service is accepted, starts, and stops with no reason", async () => {
    const client = await connect(lab.obs);
    expect(await client.call("GetStreamStatus")).toMatchObject({ outputActive: false, outputDuration: 0 });
    expect(await client.refusal("StopStream")).toBe(501);
    await lab.obs.service.kill();
    await client.call("StartStream");
    await client.hears("StreamStateChanged", state("STARTING"));
    await client.hears("StreamStateChanged", state("STOPPED"));
    expect(client.heard("StreamStateChanged")).toHaveLength(2);
    await lab.obs.service.restore();
  });

  test("a stream counts what it sends, stays active while it reconnects, and keeps its bytes when stopped", async () => {
    const client = await connect(lab.obs);
    const status = () => client.call("GetStreamStatus");
    const framesFlow = () =>
      waitFor(async () => expect((await status()).outputTotalFrames).toBeGreaterThan(2));
    await client.call("StartStream");
    await client.hears("StreamStateChanged", state("STARTED", true));
    await framesFlow();
    expect(lab.obs.service.bytes()).toBeGreaterThan(0);
    expect(await client.refusal("StartStream")).toBe(500);

    await lab.obs.service.kill();
    await client.hears("StreamStateChanged", state("RECONNECTING"));
    expect(await status()).toMatchObject({ outputActive: true, outputReconnecting: true });
    client.forget();
    await lab.obs.service.restore();
    await client.hears("StreamStateChanged", state("RECONNECTED", true));
    await framesFlow();

    await client.call("StopStream");
    await client.hears("StreamStateChanged", state("STOPPING"));
    await client.hears("StreamStateChanged", state("STOPPED"));
    expect(client.heard("StreamStateChanged")).not.toContainEqual(state("STARTED", true));
    await waitFor(async () =>
      expect(await status()).toMatchObject({ outputActive: false, outputTimecode: "00:00:00.000" }),
    );
    expect((await status()).outputBytes).toBeGreaterThan(0);
  });

  test("a paused recording is inactive in its event and active in its status", async () => {
    const client = await connect(lab.obs);
    const status = () => client.call("GetRecordStatus");
    await client.call("StartRecord");
    await client.hears("RecordStateChanged", state("STARTED", true));
    await waitFor(async () => expect((await status()).outputDuration).toBeGreaterThan(0));
    expect(await client.refusal("ResumeRecord")).toBe(503);
    await client.call("PauseRecord");
    await client.hears("RecordStateChanged", state("PAUSED"));
    expect(await status()).toMatchObject({ outputActive: true, outputPaused: true });
    await client.settle();
    await client.call("ResumeRecord");
    await client.hears("RecordStateChanged", state("RESUMED", true));
    await client.settle();
    const { outputPath } = await client.call("StopRecord");
    await client.hears("RecordStateChanged", { ...state("STOPPED"), outputPath });
  });

  test("the replay buffer saves only while it runs", async () => {
    const client = await connect(lab.obs);
    expect(await client.refusal("SaveReplayBuffer")).toBe(501);
    await client.call("StartReplayBuffer");
    await client.hears("ReplayBufferStateChanged", state("STARTED", true));
    await client.settle();
    await client.call("SaveReplayBuffer");
    await client.hears("ReplayBufferSaved", { savedReplayPath: expect.stringMatching(/\.mkv$/) });
    await client.call("StopReplayBuffer");
    await client.hears("ReplayBufferStateChanged", state("STOPPED"));
  });

  test("the canvas and the PC's figures are given as numbers", async () => {
    const client = await connect(lab.obs);
    expect(await client.call("GetVideoSettings")).toMatchObject({
      baseWidth: 640,
      baseHeight: 360,
      fpsNumerator: 30,
      fpsDenominator: 1,
    });
    const stats = await client.call("GetStats");
    for (const figure of [
      "cpuUsage",
      "activeFps",
      "availableDiskSpace",
      "renderSkippedFrames",
      "outputSkippedFrames",
    ]) {
      expect(stats[figure], figure).toBeGreaterThanOrEqual(0);
    }
  });
}

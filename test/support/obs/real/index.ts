import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { dialObs, ObsStatus, type ObsRefusal, type ObsSession } from "../../../../src/features/obs";
import { reservePort } from "../../loopback";
import { TEST_CANVAS } from "../collections";
import type { ObsHandle, ObsOptions } from "../handle";
import { writeConfiguration } from "./configuration";
import { filmOutput } from "./filming";
import { launchObs, startDisplay } from "./processes";
import { createSink } from "./sink";

/** OBS gives no warning of a quit, so reads that its last change set off must be over, as with a person. */
const REACH_FOR_QUIT_MS = 600;

/**
 * A headless OBS Studio on the test collections. It needs Linux with obs, Xvfb, Mesa and ffmpeg.
 * `quit`, `restart` and `stop` reject if OBS crashed, which fails the test.
 */
export async function startRealObs(options: ObsOptions = {}) {
  // OBS cannot be bound to loopback, so it gets a password unless a test asks for none.
  const { password = randomUUID(), port = await reservePort(), canvas = TEST_CANVAS } = options;
  const endpoint = { url: `ws://127.0.0.1:${port}`, host: "127.0.0.1", port, password };
  const display = await startDisplay();
  const home = await mkdtemp(join(tmpdir(), "scenelamp-obs-"));
  const service = await createSink();
  let running: Awaited<ReturnType<typeof launchObs>> | undefined;
  let session: ObsSession;

  async function open() {
    running = await launchObs({ home, display: display.name, port, password });
    session = await dialObs(endpoint);
    // From version 30 it listens before it has loaded.
    const refusal = () =>
      session.call("GetVersion").then(
        () => null,
        ({ code }: ObsRefusal) => code,
      );
    while ((await refusal()) === ObsStatus.notReady) await sleep(50);
  }

  async function quit() {
    const closing = running;
    running = undefined;
    if (closing) await sleep(REACH_FOR_QUIT_MS).then(closing.quit);
  }

  const stop = () =>
    quit().finally(() =>
      Promise.all([service.kill(), display.stop(), rm(home, { recursive: true, force: true })]),
    );

  try {
    await service.restore();
    await writeConfiguration(home, service.url, options);
    await open();
  } catch (error) {
    await stop();
    throw error;
  }

  const obs: ObsHandle = {
    ...endpoint,
    service,
    quit,
    stop,
    call: (type, data) => session.call(type, data),
    restart: () => quit().then(open),
    freeze: () => running?.freeze(),
    thaw: () => running?.thaw(),
  };
  return {
    ...obs,
    film: () => filmOutput(session, canvas),
    /** Studio mode's button. A second press fades back. */
    pressFadeToBlack: () => session.call("TriggerHotkeyByName", { hotkeyName: "OBSBasic.QuickTransition.1" }),
  };
}

import { onTestFinished } from "vitest";
import { startFakeObs } from "../obs";
import { eventually } from "../waiting";
import { createTestCore } from "./core";
import { connectRemote } from "./remote";

/** An OBS with a remote connected, both ended with the test. */
export async function startShow(options = {}, startObs = startFakeObs) {
  const obs = await startObs(options);
  onTestFinished(obs.stop);
  const remote = await connectRemote(createTestCore(), obs);
  const { storage } = remote.core;
  return {
    obs,
    ...remote,
    /** Closes the app, lets something happen, and opens it again on the same device. */
    async relaunch(meanwhile = async () => {}, endpoint = obs) {
      remote.core.dispose();
      await meanwhile();
      return connectRemote(createTestCore({ storage }), endpoint);
    },
  };
}

/** In studio mode, with Gameplay freshly cut to and Starting Soon in preview. */
export async function startWithGameplayAired() {
  const show = await startShow();
  await show.scenes.chooseTransition("Cut");
  await show.scenes.setStudioMode(true);
  void show.scenes.pick("Gameplay");
  await show.scenes.transition();
  await eventually(show.stage).toMatchObject({ program: "Gameplay", preview: "Starting Soon" });
  return { ...show, camera: [show.row("Gameplay", "Webcam")] };
}

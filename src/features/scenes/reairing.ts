import { sleep } from "../../shared/waiting";
import { ObsRefusal, type ObsLink } from "../obs";
import type { ScenesMirror } from "./mirror";
import { readStage } from "./reads";
import type { Turns } from "./turns";
import { nextEvent, whileLinked } from "./waits";

/** OBS starts a transition before it answers, so one that is not announced by then was never begun. */
const ANNOUNCEMENT_MS = 500;

/**
 * In studio mode viewers get a copy of the program scene, made when it went on air. Only airing it
 * again brings them a change.
 */
export function createReairing(obs: ObsLink, mirror: ScenesMirror, turns: Turns) {
  /** The scene's own transition is a cut for this one switch, so the chosen transition is never touched. */
  async function cutTo(sceneName: string, cut: string) {
    const { transitionName } = await obs.request("GetSceneSceneTransitionOverride", { sceneName });
    const started = nextEvent(obs, "SceneTransitionStarted").then(() => true);
    const ended = Promise.all([
      nextEvent(obs, "CurrentProgramSceneChanged"),
      nextEvent(obs, "SceneTransitionEnded"),
    ]);
    // One batch, which OBS finishes even if the link drops.
    const results = await obs.batch([
      { requestType: "SetSceneSceneTransitionOverride", requestData: { sceneName, transitionName: cut } },
      { requestType: "SetCurrentProgramScene", requestData: { sceneName } },
      { requestType: "SetSceneSceneTransitionOverride", requestData: { sceneName, transitionName } },
    ]);
    const refused = results.find(({ requestStatus }) => !requestStatus.result);
    if (refused) throw new ObsRefusal(refused.requestStatus.code);
    // With Duplicate Scene off, viewers get the scene itself and OBS ignores a switch to it.
    if (await whileLinked(obs, Promise.race([started, sleep(ANNOUNCEMENT_MS)])))
      await whileLinked(obs, ended);
  }

  async function restorePreview(sceneName: string) {
    const { studioMode, preview, program } = await readStage(obs);
    // Anything but OBS's own swap is somebody's choice, and stays.
    if (!studioMode || preview === sceneName || preview !== program) return;
    const restored = nextEvent(obs, "CurrentPreviewSceneChanged");
    await obs.request("SetCurrentPreviewScene", { sceneName });
    await whileLinked(obs, restored);
  }

  async function reair(scene: string) {
    const { studioMode, program, preview, transitions } = mirror.store.getState();
    if (!studioMode || program !== scene) return;
    const cut = transitions.find(({ isCut }) => isCut);
    if (!cut) throw new Error("OBS has no Cut transition");

    mirror.learn({ isReairing: true });
    try {
      await cutTo(scene, cut.name);
      if (preview !== null) await restorePreview(preview);
      // Overtakes any read that still saw the displaced preview.
      await mirror.rereadStage();
    } finally {
      mirror.learn({ isReairing: false });
      await mirror.rereadStage();
    }
  }

  /** Airs the scene again with a cut, if it is still on program, and leaves the preview as it was. */
  return async (scene: string) => {
    await mirror.rereadStage();
    await turns.atRest(() => reair(scene));
  };
}

import { z } from "zod";
import type { BatchResult, ObsLink } from "../obs";
import type { Identity } from "../../shared/identity";
import type { Stage, TransitionSetup } from "./state";

const sceneList = z.array(z.object({ sceneName: z.string(), sceneUuid: z.string().optional() }));
const transitionList = z.array(
  z.object({ transitionName: z.string(), transitionKind: z.string(), transitionFixed: z.boolean() }),
);
const name = z.string().nullish();
const namedScene = z.object({
  sceneName: name,
  currentProgramSceneName: name,
  currentPreviewSceneName: name,
});

function sceneIn(result: BatchResult | undefined) {
  if (!result?.requestStatus.result) return null;
  const scene = namedScene.parse(result.responseData);
  return scene.sceneName ?? scene.currentProgramSceneName ?? scene.currentPreviewSceneName ?? null;
}

export async function readStage(obs: ObsLink): Promise<Stage> {
  const [program, preview] = await obs.batch([
    { requestType: "GetCurrentProgramScene" },
    { requestType: "GetCurrentPreviewScene" },
  ]);
  // OBS refuses to name a preview outside studio mode.
  return {
    program: sceneIn(program),
    preview: sceneIn(preview),
    studioMode: preview?.requestStatus.result ?? false,
  };
}

export async function readScenes(obs: ObsLink): Promise<{ scenes: Identity[] }> {
  const bottomFirst = sceneList.parse((await obs.request("GetSceneList")).scenes);
  return {
    scenes: bottomFirst.reverse().map(({ sceneName, sceneUuid }) => ({ name: sceneName, uuid: sceneUuid })),
  };
}

export async function readTransitions(obs: ObsLink): Promise<TransitionSetup> {
  const list = await obs.request("GetSceneTransitionList");
  const transitions = transitionList.parse(list.transitions);
  const chosen = transitions.find(({ transitionName }) => transitionName === list.currentSceneTransitionName);
  return {
    transitions: transitions.map((entry) => ({
      name: entry.transitionName,
      isCut: entry.transitionKind === "cut_transition",
    })),
    transition: chosen?.transitionName ?? null,
    durationMs:
      chosen && !chosen.transitionFixed
        ? (await obs.request("GetCurrentSceneTransition")).transitionDuration
        : null,
  };
}

export async function readCanvas(obs: ObsLink) {
  const { baseWidth, baseHeight } = await obs.request("GetVideoSettings");
  return { aspect: baseWidth / baseHeight };
}

/** The scenes unticked under "Show in Multiview", which are most often building blocks. */
export async function readHelperScenes(obs: ObsLink, names: string[]) {
  const answers = await obs.requestEach(
    "GetSourcePrivateSettings",
    names.map((sourceName) => ({ sourceName })),
  );
  return names.filter((_name, index) => answers[index]?.sourceSettings.show_in_multiview === false);
}

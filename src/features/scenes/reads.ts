import { z } from "zod";
import type { ObsLink } from "../obs";
import type { Identity } from "../../shared/identity";
import type { Stage, TransitionSetup } from "./state";

const sceneList = z.array(z.object({ sceneName: z.string(), sceneUuid: z.string().optional() }));
const transitionList = z.array(
  z.object({ transitionName: z.string(), transitionKind: z.string(), transitionFixed: z.boolean() }),
);
const stageNames = z.object({
  currentProgramSceneName: z.string().nullable(),
  currentPreviewSceneName: z.string().nullable(),
});

/**
 * Never by GetCurrentProgramScene, which crashes OBS when there is none: once that scene is deleted in
 * studio mode, and as a quit or a collection switch begins. An OBS without scenes tells us nothing.
 */
export async function readStage(obs: ObsLink): Promise<Partial<Stage>> {
  const list = await obs.request("GetSceneList");
  const { currentProgramSceneName: program, currentPreviewSceneName: preview } = stageNames.parse(list);
  if (list.scenes.length === 0 || (program ?? preview) === null) return {};
  const studioMode = preview !== null;
  const isDeleted = studioMode && !list.scenes.some(({ sceneName }) => sceneName === program);
  return { program: isDeleted ? null : program, preview, studioMode };
}

export async function readScenes(obs: ObsLink): Promise<{ scenes?: Identity[] }> {
  const bottomFirst = sceneList.parse((await obs.request("GetSceneList")).scenes);
  const scenes = bottomFirst
    .reverse()
    .map(({ sceneName, sceneUuid }) => ({ name: sceneName, uuid: sceneUuid }));
  return scenes.length > 0 ? { scenes } : {};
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

import { createStore } from "zustand/vanilla";
import type { Toasts } from "../../shared/toasts";
import { createRereader, ignoreObsFailure, type ObsEventType, type ObsLink } from "../obs";
import { readCanvas, readScenes, readStage, readTransitions } from "./reads";
import { NO_SCENES, reduceScenes, type ScenesChange } from "./state";
import { followTransitions } from "./transitions";

/** Reordering scenes sends no event, and frequent reads could meet a quitting OBS. */
const SILENT_CHANGES_MS = 20_000;

type Facts = Extract<ScenesChange, { type: "learned" }>["facts"];

/**
 * Keeps the scene state equal to OBS's. Events only prompt a read: they come late, overtake each
 * other, and on leaving studio mode even name the wrong scene.
 */
export function mirrorScenes(obs: ObsLink, toasts: Toasts) {
  const store = createStore(() => NO_SCENES);
  const dispatch = (action: ScenesChange) => store.setState((state) => reduceScenes(state, action), true);
  const learn = (facts: Facts) => dispatch({ type: "learned", facts });

  const rereadStage = createRereader(
    () => readStage(obs),
    (stage) => dispatch({ type: "staged", stage }),
  );
  const rereadScenes = createRereader(() => readScenes(obs), learn);
  const rereadTransitions = createRereader(() => readTransitions(obs), learn);
  const rereadCanvas = createRereader(() => readCanvas(obs), learn);
  const inBackground = (read: () => Promise<unknown>) => () => void read().catch(ignoreObsFailure);
  const rereadOn = (types: ObsEventType[], read: () => Promise<unknown>) =>
    types.forEach((type) => obs.on(type, inBackground(read)));

  async function load() {
    const [{ currentSceneCollectionName: collection, sceneCollections }, scenes, transitions, canvas, stage] =
      await Promise.all([
        obs.request("GetSceneCollectionList"),
        readScenes(obs),
        readTransitions(obs),
        readCanvas(obs),
        readStage(obs),
      ]);
    const home = { connectionId: obs.store.getState().targetId ?? "", collection };
    dispatch({
      type: "loaded",
      loaded: { home, collections: sceneCollections, ...scenes, ...transitions, ...canvas, ...stage },
    });
    // A switch during the load may have been overwritten by it.
    await rereadStage();
  }

  let loading = Promise.resolve();
  obs.onLoad(() => (loading = load()));
  obs.onReset(() => dispatch({ type: "reset" }));
  obs.poll(SILENT_CHANGES_MS, () => Promise.all([rereadScenes(), rereadTransitions(), rereadCanvas()]));

  const { isAtRest } = followTransitions({ obs, toasts, store, rereadStage, learn });

  obs.on("SceneNameChanged", ({ oldSceneName: from, sceneName: to, sceneUuid }) => {
    const isOurs = store.getState().scenes.some(({ name, uuid }) => name === from && uuid === sceneUuid);
    if (isOurs) dispatch({ type: "renamed", from, to });
  });
  obs.on("SceneCollectionListChanged", ({ sceneCollections }) => learn({ collections: sceneCollections }));
  rereadOn(
    ["SceneTransitionStarted", "CurrentPreviewSceneChanged", "SceneNameChanged", "SceneRemoved"],
    rereadStage,
  );
  rereadOn(["SceneCreated", "SceneRemoved", "SceneNameChanged", "SceneListChanged"], rereadScenes);
  rereadOn(["CurrentSceneTransitionChanged", "CurrentSceneTransitionDurationChanged"], rereadTransitions);
  rereadOn(["CurrentProfileChanged"], rereadCanvas);

  return { store, dispatch, learn, rereadStage, isAtRest, whenLoaded: () => loading };
}

export type ScenesMirror = ReturnType<typeof mirrorScenes>;

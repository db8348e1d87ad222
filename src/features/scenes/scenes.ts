import { z } from "zod";
import type { Core } from "../../shared/core";
import { openRecord } from "../../shared/storedRecord";
import type { ObsLink } from "../obs";
import type { Pictures } from "../pictures";
import { openCollectionList, type CollectionListFormat } from "./collectionList";
import { identitySchema, matching, renamed, type Identity } from "../../shared/identity";
import { mirrorScenes } from "./mirror";
import { readHelperScenes } from "./reads";
import { createReairing } from "./reairing";
import { CARD_SIZES } from "./sceneList";
import { createSetup } from "./setup";
import { createSwitching } from "./switching";
import { createTurns } from "./turns";

export const HIDDEN_SCENES: CollectionListFormat<Identity> = {
  key: "hidden-scenes",
  entry: identitySchema,
  sceneOf: (scene) => scene,
};

export async function createScenes({ obs, pictures, ...core }: Core & { obs: ObsLink; pictures: Pictures }) {
  const mirror = mirrorScenes(obs, core.toasts);
  const { store } = mirror;
  const turns = createTurns(obs, mirror);
  const openList = <Entry>(format: CollectionListFormat<Entry>) => openCollectionList(core, store, format);

  const view = await openRecord(core, {
    key: "scene-view",
    version: 1,
    schema: z.object({ cardSize: z.enum(CARD_SIZES) }),
    initial: { cardSize: "medium" },
  });
  const hidden = await openList(HIDDEN_SCENES);

  obs.on("SceneNameChanged", ({ oldSceneName, sceneName }) =>
    hidden.update((all) => all.map((scene) => renamed(scene, oldSceneName, sceneName))),
  );
  // Another collection may use the same names for other scenes.
  store.subscribe((state, before) => state.home !== before.home && pictures.forgetAll());
  // Some sources run only while they are shown, so a picture taken off air may lack them.
  store.subscribe(
    ({ program }, before) => program !== null && program !== before.program && pictures.refresh([program]),
  );

  function setHidden(names: string[], isHidden: boolean) {
    const { scenes } = store.getState();
    const chosen = scenes.filter(({ name }) => names.includes(name));
    hidden.update((all) => [
      ...all.filter((entry) => !matching(scenes, entry).some((scene) => chosen.includes(scene))),
      ...(isHidden ? chosen : []),
    ]);
  }

  return {
    ...createSwitching(obs, mirror, turns, core.toasts),
    ...createSetup(obs, mirror, turns, core.toasts),
    edit: turns.between,
    reair: createReairing(obs, mirror, turns),
    store,
    view,
    hidden: hidden.store,
    setHidden,
    findHelpers: (names: string[]) => readHelperScenes(obs, names),
    /** Resolves once the scenes of the present connection and collection are known. */
    whenLoaded: mirror.whenLoaded,
    openList,
  };
}

export type Scenes = Awaited<ReturnType<typeof createScenes>>;

import { createObsLink, dialObs } from "../../../src/features/obs";
import { createPictures } from "../../../src/features/pictures/pictures";
import { createScenes } from "../../../src/features/scenes/scenes";
import { allPinRows, sceneRows } from "../../../src/features/sources/rows";
import { createSources } from "../../../src/features/sources/sources";
import { viewFrom } from "../../../src/features/sources/view";
import { until } from "../../../src/shared/waiting";

const PATIENCE_MS = 20_000;
/** Between two renames a scene can seem to hold itself, so there is a deepest level. */
const DEEPEST = 8;
const EVERYTHING = { has: (rowKey) => rowKey.split("/").length <= DEEPEST };

/** The control room's features without its screens, connected to an OBS. */
export async function connectRemote(core, endpoint, dial = dialObs) {
  const link = createObsLink({ ...core, dialObs: dial });
  const pictures = createPictures({ ...core, obs: link });
  const scenes = await createScenes({ ...core, obs: link, pictures });
  const sources = await createSources({ ...core, obs: link, scenes, pictures });
  await link.connect({ id: "studio-pc", ...endpoint });
  const stage = scenes.store.getState;

  async function reach(store, check) {
    if (!(await until(store, check, PATIENCE_MS))) throw new Error(`Never reached: ${check}`);
  }

  /** The rows that a scene's list shows with everything expanded, or without a scene those of all pins. */
  function rows(scene, side = "program") {
    const view = viewFrom({
      ...stage(),
      side,
      containers: sources.store.getState(),
      aired: sources.aired.getState().containers,
      isSceneItselfOnAir: sources.aired.getState().isSceneItselfOnAir,
      wishes: sources.wishes.getState(),
    });
    const options = {
      view,
      scenes: stage().scenes,
      pins: sources.pins.store.getState(),
      expanded: EVERYTHING,
    };
    const { pinned, rest } = scene === undefined ? allPinRows(options) : sceneRows(scene, options);
    return [...pinned, ...rest];
  }

  const isRead = (containers) => (name) =>
    containers.get(name)?.every((item) => item.kind !== "group" || containers.has(item.name));
  const allRead = () =>
    reach(sources.store, (containers) =>
      stage()
        .scenes.map(({ name }) => name)
        .every(isRead(containers)),
    );
  await allRead();

  return {
    core,
    link,
    pictures,
    scenes,
    sources,
    stage,
    rows,
    row: (scene, name, side) => rows(scene, side).find((row) => row.name === name),
    atRest: () => reach(scenes.store, (state) => !state.isTransitioning),
    linkIs: (wanted) => reach(link.store, ({ status }) => status === wanted),
    async inCollection(name) {
      await reach(link.store, ({ status }) => status === "ready" && stage().home?.collection === name);
      await allRead();
    },
  };
}

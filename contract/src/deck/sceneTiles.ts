import { MAX_FORMER_NAMES, type Tile } from "../settings";

type SceneNames = Pick<Tile, "refId" | "formerNames">;

const namesOf = ({ refId, formerNames = [] }: SceneNames) => [refId, ...formerNames];

/**
 * One deck serves every collection, and a rename happens in only one of them. So a tile stands for the
 * newest of its names that the open collection has. Undefined if it has none of them.
 */
export const sceneOfTile = <Scene extends { name: string }>(tile: SceneNames, scenes: Scene[]) =>
  namesOf(tile)
    .map((name) => scenes.find((scene) => scene.name === name))
    .find(Boolean);

/** A tile's names once its scene is called `name`. The oldest, which other collections are likeliest to share, stays. */
export function namesAfterRename(tile: SceneNames, name: string): SceneNames {
  const formerNames = namesOf(tile)
    .filter((former) => former !== name)
    .filter((_, index, all) => index < MAX_FORMER_NAMES - 1 || index === all.length - 1);
  return { refId: name, formerNames };
}

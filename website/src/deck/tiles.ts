import { sceneOfTile, starterTiles } from "@scenelamp/contract/deck";
import type { Settings, Tile } from "@scenelamp/contract/settings";

export interface NamedTile extends Tile {
  name: string;
  /** Its scene or light is not among those that a device last reported. */
  isMissing: boolean;
}

/** For each kind of tile, the names of what one can stand for, by `refId`. */
export const offersOf = (settings: Settings): Record<Tile["kind"], Map<string, string>> => ({
  scene: new Map(settings.sceneNames.map((name) => [name, name])),
  sound: new Map(settings.sounds.map(({ id, title }) => [id, title])),
  quickMessage: new Map(settings.quickMessages.map(({ id, text }) => [id, text])),
  link: new Map(settings.links.map(({ id, title }) => [id, title])),
  light: new Map(settings.lights.map(({ id, name }) => [id, name])),
});

/** What the phone shows. */
export function shownTiles(settings: Settings, unknownLight: string): NamedTile[] {
  const offers = offersOf(settings);
  const scenes = settings.sceneNames.map((name) => ({ name }));
  return (settings.tiles.length > 0 ? settings.tiles : starterTiles(settings)).map((tile) => {
    const known = offers[tile.kind];
    const refId = sceneOfTile(tile, scenes)?.name ?? tile.refId;
    const name = known.get(refId) ?? (tile.kind === "scene" ? refId : unknownLight);
    return { ...tile, refId, name, isMissing: known.size > 0 && !known.has(refId) };
  });
}

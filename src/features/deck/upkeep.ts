import { namesAfterRename, sceneOfTile } from "@scenelamp/contract/deck";
import { MAX_LIST_LENGTH, type Tile } from "@scenelamp/contract/settings";
import { z } from "zod";
import { identitySchema, renamed } from "../../shared/identity";
import type { Lights } from "../lights";
import type { ObsLink } from "../obs";
import type { Scenes } from "../scenes";
import type { Settings } from "../settings";

interface DeckNeeds {
  obs: ObsLink;
  scenes: Scenes;
  settings: Settings;
  lights: Pick<Lights, "store">;
}

/** Tiles name their scene, so they follow a rename: as it happens, or later by the UUID that this device noted. */
async function followRenames({ obs, scenes, settings }: DeckNeeds) {
  const noted = await scenes.openList({
    key: "tile-scenes",
    entry: identitySchema.extend({ tileId: z.string() }),
    sceneOf: (scene) => scene,
  });
  const sceneTiles = () => settings.store.getState().tiles.filter(({ kind }) => kind === "scene");
  const point = (tile: Tile, name: string) =>
    settings.edit.update("tiles", tile.id, namesAfterRename(tile, name));
  const note = () =>
    noted.update(() =>
      sceneTiles().flatMap((tile) => {
        const scene = sceneOfTile(tile, scenes.store.getState().scenes);
        return scene ? [{ ...scene, tileId: tile.id }] : [];
      }),
    );

  obs.on("SceneNameChanged", ({ oldSceneName, sceneName, sceneUuid }) => {
    if (sceneUuid) return;
    const before = scenes.store.getState().scenes.map((scene) => renamed(scene, sceneName, oldSceneName));
    for (const tile of sceneTiles())
      if (sceneOfTile(tile, before)?.name === oldSceneName) point(tile, sceneName);
  });
  scenes.store.subscribe((state, before) => {
    if (state.scenes === before.scenes && state.home === before.home) return;
    const uuids = new Map(noted.store.getState().map(({ tileId, uuid }) => [tileId, uuid]));
    for (const tile of sceneTiles()) {
      const today = state.scenes.find(({ uuid }) => uuid && uuid === uuids.get(tile.id));
      if (today && today !== sceneOfTile(tile, state.scenes)) point(tile, today.name);
    }
    note();
  });
  settings.store.subscribe((state, before) => state.tiles !== before.tiles && note());
}

/** The website cannot see the LAN, so it offers the names that a signed-in device last saw. */
function publishNames({ scenes, settings, lights }: DeckNeeds) {
  const published = new Map<string, string>();

  // Only what changed here is sent, so two devices at different PCs do not overwrite each other for ever.
  const publish: Settings["edit"]["setField"] = (field, value) => {
    const text = JSON.stringify(value);
    if (published.get(field) === text) return;
    published.set(field, text);
    settings.edit.setField(field, value);
  };

  function publishAll() {
    const { phase } = settings.state.getState();
    if (phase === "off") published.clear();
    if (phase !== "synced") return;
    const { home, scenes: all } = scenes.store.getState();
    const { readAt, targets } = lights.store.getState();
    if (home)
      publish(
        "sceneNames",
        all.slice(0, MAX_LIST_LENGTH).map(({ name }) => name),
      );
    if (readAt !== null)
      publish(
        "lights",
        targets.slice(0, MAX_LIST_LENGTH).map(({ id, name }) => ({ id, name })),
      );
  }

  settings.state.subscribe(publishAll);
  scenes.store.subscribe((state, before) => state.scenes !== before.scenes && publishAll());
  lights.store.subscribe(publishAll);
}

export async function startDeckUpkeep(needs: DeckNeeds) {
  await followRenames(needs);
  publishNames(needs);
}

import { MAX_LIST_LENGTH } from "@scenelamp/contract/settings";
import { z } from "zod";
import { identitySchema } from "../../shared/identity";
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
  const tilesOf = (name: string) =>
    settings.store.getState().tiles.filter(({ kind, refId }) => kind === "scene" && refId === name);
  const point = (tileId: string, refId: string) => settings.edit.update("tiles", tileId, { refId });
  const note = () =>
    noted.update(() =>
      scenes.store
        .getState()
        .scenes.flatMap((scene) => tilesOf(scene.name).map(({ id }) => ({ ...scene, tileId: id }))),
    );

  obs.on("SceneNameChanged", ({ oldSceneName, sceneName }) => {
    // A scene of that name on another canvas leaves ours in the list.
    if (!scenes.store.getState().scenes.some(({ name }) => name === oldSceneName))
      tilesOf(oldSceneName).forEach(({ id }) => point(id, sceneName));
  });
  scenes.store.subscribe((state, before) => {
    if (state.scenes === before.scenes) return;
    for (const { tileId, name, uuid } of noted.store.getState()) {
      const today = uuid && state.scenes.find((scene) => scene.uuid === uuid);
      const isUnedited = tilesOf(name).some(({ id }) => id === tileId);
      if (today && today.name !== name && isUnedited) point(tileId, today.name);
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

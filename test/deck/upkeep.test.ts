import { namesAfterRename, sceneOfTile } from "@scenelamp/contract/deck";
import { expect, onTestFinished, test } from "vitest";
import { createStore } from "zustand/vanilla";
import { startDeckUpkeep } from "../../src/features/deck/upkeep";
import { openAccountDevice } from "../support/app/account";
import { connectRemote } from "../support/app/remote";
import { startFakeObs } from "../support/obs";
import { startMemoryServer } from "../support/server";
import { eventually } from "../support/waiting";

async function start(version) {
  const [obs, server] = await Promise.all([startFakeObs({ version }), startMemoryServer()]);
  onTestFinished(() => Promise.all([obs.stop(), server.stop()]));
  const device = await openAccountDevice(server);
  const { link, scenes, stage } = await connectRemote(device, obs);
  const lights = { store: createStore(() => ({ readAt: null, targets: [] })) };
  await startDeckUpkeep({ obs: link, scenes, settings: device.settings, lights });
  device.settings.edit.add("tiles", { kind: "scene", refId: "Gameplay", size: "1x1" });
  const values = device.settings.store.getState;
  return { obs, server, device, link, lights, stage, values, tileScene: () => values().tiles[0].refId };
}

test("a tile follows its scene's new name, and outlasts the scene", async () => {
  const { obs, tileScene, stage } = await start(28);
  await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
  await eventually(tileScene).toBe("Match");
  await obs.call("RemoveScene", { sceneName: "Match" });
  await eventually(() => stage().scenes).toHaveLength(7);
  expect(tileScene()).toBe("Match");
});

test("with UUIDs it also follows a rename that the device did not see", async () => {
  const { obs, link, tileScene } = await start("current");
  link.disconnect();
  await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
  await link.connect({ ...obs, id: "studio-pc" });
  expect(tileScene()).toBe("Match");
});

test("it keeps to its scene when another has taken that name meanwhile", async () => {
  const { obs, link, device, values } = await start("current");
  device.settings.edit.add("tiles", { kind: "scene", refId: "Empty", size: "1x1" });
  link.disconnect();
  await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
  await obs.call("SetSceneName", { sceneName: "Empty", newSceneName: "Gameplay" });
  await link.connect({ ...obs, id: "studio-pc" });
  expect(values().tiles.map(({ refId }) => refId)).toEqual(["Match", "Gameplay"]);
});

test.each([28, "current"])(
  "on OBS %s a rename leaves the tile as it was in other collections",
  async (version) => {
    const { obs, server, device, stage, values } = await start(version);
    const shown = () => sceneOfTile(values().tiles[0], stage().scenes)?.name;
    async function open(sceneCollectionName) {
      await obs.call("SetCurrentSceneCollection", { sceneCollectionName });
      await eventually(() => stage().home.collection).toBe(sceneCollectionName);
    }

    await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
    await eventually(shown).toBe("Match");
    await open("Podcast");
    expect(shown()).toBe("Gameplay");
    await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Talk" });
    await eventually(shown).toBe("Talk");
    await open("Main");
    expect(shown()).toBe("Match");

    const other = await openAccountDevice(server);
    await device.signIn("deck@example.com");
    await other.signIn("deck@example.com");
    await eventually(() => other.settings.store.getState().tiles).toMatchObject([
      { refId: "Talk", formerNames: ["Match", "Gameplay"] },
    ]);
  },
);

test("a tile keeps its first name through any number of renames", () => {
  const tile = [..."BCDEFGE"].reduce(namesAfterRename, { refId: "A" });
  expect(tile).toEqual({ refId: "E", formerNames: ["G", "F", "D", "A"] });
});

test("only a signed-in device publishes its scenes and lights, and only their names", async () => {
  const { server, device, lights, values } = await start("current");
  lights.store.setState({ readAt: 1, targets: [{ id: "light:1", name: "Key light", on: true }] });
  expect(values()).toMatchObject({ sceneNames: [], lights: [] });

  const website = await openAccountDevice(server);
  await website.signIn("deck@example.com");
  await device.signIn("deck@example.com");
  await eventually(() => website.settings.store.getState().lights).toEqual([
    { id: "light:1", name: "Key light" },
  ]);
  await eventually(() => website.settings.store.getState().sceneNames.slice(0, 2)).toEqual([
    "Starting Soon",
    "Gameplay",
  ]);
});

import { expect, onTestFinished, test } from "vitest";
import { dialObs } from "../../src/features/obs";
import { startFakeObs } from "../support/obs";
import { waitFor } from "../support/waiting";
import { connect } from "./protocol/client";

// Other tests prove that the app survives these faults, which proves nothing unless the faults occur.

async function start(options) {
  const obs = await startFakeObs(options);
  onTestFinished(obs.stop);
  return { obs, client: await connect(obs) };
}

test("a held request is overtaken, and a refusal applies only as far as it was asked for", async () => {
  const { obs, client } = await start();
  const release = obs.hold("SetCurrentProgramScene", { when: ({ sceneName }) => sceneName === "Gameplay" });
  const first = client.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  await client.call("SetCurrentProgramScene", { sceneName: "Empty" });
  release();
  await first;
  expect(obs.viewers().scene).toBe("Gameplay");

  obs.refuse("GetStats", { code: 604, times: 1 });
  expect([await client.refusal("GetStats"), await client.refusal("GetStats")]).toEqual([604, null]);
});

test("a transition triggered right after choosing the preview airs the old preview", async () => {
  const { obs, client } = await start();
  await client.call("SetStudioModeEnabled", { studioModeEnabled: true });
  await client.batch(["SetCurrentPreviewScene", { sceneName: "Gameplay" }], ["TriggerStudioModeTransition"]);
  expect(obs.viewers().scene).toBe("Starting Soon");
});

test.each([
  [28, null],
  ["current", 207],
])("on version %s a request during a collection switch is recorded as a hazard", async (version, code) => {
  const { obs, client } = await start({ version });
  obs.pace.collectionMs = 60_000;
  await client.call("GetStats");
  void obs.call("SetCurrentSceneCollection", { sceneCollectionName: "Podcast" });
  expect(await client.refusal("GetSceneList")).toBe(code);
  expect(obs.hazards).toMatchObject([{ type: "GetSceneList" }]);
});

test("only the current version has UUIDs, which outlive a rename, a move and a restart", async () => {
  const old = await start({ version: 28 });
  expect(JSON.stringify(await old.client.call("GetSceneItemList", { sceneName: "Gameplay" }))).not.toContain(
    "Uuid",
  );

  const { obs, client } = await start();
  const { sourceUuid } = (await client.call("GetSceneItemList", { sceneName: "Gameplay" })).sceneItems[1];
  await obs.call("SetInputName", { inputName: "Webcam", newInputName: "Face" });
  obs.moveIntoGroup("Gameplay", "Face", "Lower Third");
  await obs.restart();
  const { sceneItems } = await obs.call("GetGroupSceneItemList", { sceneName: "Lower Third" });
  expect(sourceUuid).toHaveLength(36);
  expect(sceneItems.at(-1)).toMatchObject({ sourceName: "Face", sourceUuid, sceneItemId: 3 });
});

test("a drop, a kick, a new password and a slow start each look as they do on real OBS", async () => {
  const { obs, client } = await start({ password: "old" });
  obs.drop();
  expect(await client.closed).toBe(1006);

  const kicked = await connect(obs);
  await obs.kick();
  expect(await kicked.closed).toBe(4011);

  obs.setPassword("new");
  await obs.restart({ loadingMs: 60_000 });
  await expect(dialObs({ url: obs.url, password: "old" })).rejects.toMatchObject({
    reason: "authentication",
  });
  expect(await (await connect(obs)).refusal("GetVersion")).toBe(207);
  await waitFor(() => expect(obs.clients()).toBe(1));
});

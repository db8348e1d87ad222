import { expect, test } from "vitest";
import { startShow, startWithGameplayAired } from "../support/app/show";
import { eventually } from "../support/waiting";

test("with OBS's Duplicate Scene off, a source shown under Program reads as shown", async () => {
  const { obs, sources, row } = await startWithGameplayAired();
  // OBS then airs the scene itself, and ignores a switch to it.
  obs.pretend("SetCurrentProgramScene");
  await sources.setShown([row("Gameplay", "Sponsor")], { isShown: true, side: "program" });
  expect(row("Gameplay", "Sponsor").isShown).toBe(true);
});

test("with Duplicate Scene off, Preview does not promise that a change to the program scene waits", async () => {
  const { obs, scenes, sources, row } = await startShow();
  obs.amend("GetSourceActive", { videoActive: true });
  obs.pretend("GetSourceActive");
  await scenes.pick("Gameplay");
  await scenes.setStudioMode(true);
  const sponsor = (side) => row("Gameplay", "Sponsor", side);
  await eventually(() => sponsor("preview").timing).toBe("atOnce");
  await sources.setShown([sponsor("preview")], { isShown: true, side: "preview" });
  expect([sponsor("preview").timing, sponsor("program").isShown]).toEqual(["atOnce", true]);
});

test("a source that went on air while the link was down reads as shown", async () => {
  const { obs, row, linkIs } = await startWithGameplayAired();
  const sponsor = { sceneName: "Gameplay", sceneItemId: row("Gameplay", "Sponsor").id };
  const letIn = obs.hold("GetVersion");
  obs.drop();
  await linkIs("reconnecting");
  await obs.call("SetSceneItemEnabled", { ...sponsor, sceneItemEnabled: true });
  await obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  letIn();
  await linkIs("ready");
  expect(obs.viewers().sources).toContain("Sponsor");
  expect(row("Gameplay", "Sponsor").isShown).toBe(true);
});

test("a waiting edit still waits after the link was down", async () => {
  const { obs, sources, row, camera, linkIs } = await startWithGameplayAired();
  await sources.setShown(camera, { isShown: false, side: "preview" });
  obs.drop();
  await linkIs("reconnecting");
  await obs.call("CreateSceneItem", { sceneName: "Gameplay", sourceName: "Backdrop" });
  await linkIs("ready");
  expect(row("Gameplay", "Webcam", "preview").timing).toBe("stillOnAir");
});

test("renaming a scene of the same name on another canvas leaves the Program list alone", async () => {
  const { obs, link, row } = await startWithGameplayAired();
  obs.emit("SceneNameChanged", { oldSceneName: "Gameplay", sceneName: "Tall", sceneUuid: "vertical" });
  await link.request("GetStudioModeEnabled");
  expect(row("Gameplay", "Webcam").isShown).toBe(true);
});

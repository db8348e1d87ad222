import { expect, test } from "vitest";
import { startShow, startWithGameplayAired } from "../support/app/show";
import { eventually } from "../support/waiting";

const SLOW_MS = 100;

test("a transition chosen just after a tap on a scene does not strand viewers", async () => {
  const { obs, scenes } = await startShow();
  await Promise.all([scenes.pick("Gameplay"), scenes.chooseTransition("Cut")]);
  expect(obs.viewers().scene).toBe("Gameplay");
});

test("a transition chosen just before Transition does not strand viewers", async () => {
  const { obs, scenes } = await startShow();
  await scenes.setStudioMode(true);
  await scenes.pick("Gameplay");
  obs.delay("SetCurrentSceneTransition", SLOW_MS);
  await Promise.all([scenes.chooseTransition("Cut"), scenes.transition()]);
  expect(obs.viewers().scene).toBe("Gameplay");
});

test("a toggle under Program just after Transition does not keep the old scene on air", async () => {
  const { obs, scenes, sources, camera } = await startWithGameplayAired();
  obs.delay("TriggerStudioModeTransition", SLOW_MS);
  await Promise.all([scenes.transition(), sources.setShown(camera, { isShown: false, side: "program" })]);
  expect([obs.viewers().scene, obs.received("SetCurrentProgramScene")]).toEqual(["Starting Soon", []]);
});

test("a pick outlasts a toggle under Program made right after it", async () => {
  const { obs, scenes, sources, camera, stage, core } = await startWithGameplayAired();
  obs.pace.previewMs = 25;
  await Promise.all([scenes.pick("Empty"), sources.setShown(camera, { isShown: false, side: "program" })]);
  expect([stage().preview, core.toastTexts()]).toEqual(["Empty", []]);
});

test("Transition waits for a camera that is being hidden in preview", async () => {
  const { obs, scenes, sources, row } = await startShow();
  await scenes.setStudioMode(true);
  await scenes.pick("Gameplay");
  obs.delay("SetSceneItemEnabled", SLOW_MS);
  const hidden = sources.setShown([row("Gameplay", "Webcam")], { isShown: false, side: "preview" });
  await Promise.all([hidden, scenes.transition()]);
  expect(obs.viewers().sources).toContain("Game Capture");
  expect(obs.viewers().sources).not.toContain("Webcam");
});

test("studio mode is left only once a pick has reached preview, since OBS would air a late one", async () => {
  const { obs, scenes, core } = await startWithGameplayAired();
  obs.pace.previewMs = SLOW_MS;
  const picked = scenes.pick("Empty");
  await eventually(() => obs.received("SetCurrentPreviewScene")).toContainEqual({ sceneName: "Empty" });
  expect(await Promise.all([picked, scenes.setStudioMode(false)])).toEqual([true, true]);
  expect([obs.viewers().scene, core.toastTexts()]).toEqual(["Gameplay", []]);
});

test("a transition that began before the app connected is waited for too", async () => {
  const { obs, scenes, relaunch } = await startShow();
  await scenes.chooseDuration(20_000);
  await scenes.setStudioMode(true);
  const later = await relaunch(() => obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" }));
  void later.scenes.transition();
  await eventually(() => later.stage().isTransitioning).toBe(true);
  expect(obs.received("TriggerStudioModeTransition")).toEqual([]);
});

test("two picks, Transition and leaving studio mode in one breath all take effect", async () => {
  const { obs, scenes, stage } = await startWithGameplayAired();
  await Promise.all([
    scenes.pick("Empty"),
    scenes.pick("Just Chatting"),
    scenes.transition(),
    scenes.setStudioMode(false),
  ]);
  expect([obs.viewers().scene, stage().studioMode]).toEqual(["Just Chatting", false]);
});

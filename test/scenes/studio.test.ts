import { expect, test } from "vitest";
import { startShow, startWithGameplayAired } from "../support/app/show";
import { startFakeObs } from "../support/obs";
import { eventually } from "../support/waiting";
import { studioSuite } from "./studioSuite";

studioSuite(startFakeObs, (obs) => ({
  lowerThird: obs.viewers().sources.includes("Name Bar"),
  camera: obs.viewers().sources.includes("Webcam"),
}));

test("a tap right after turning studio mode on goes to preview, never on air", async () => {
  const { obs, scenes, stage } = await startShow();
  void scenes.setStudioMode(true);
  await scenes.pick("Gameplay");
  expect([stage().preview, obs.viewers().scene]).toEqual(["Gameplay", "Starting Soon"]);
});

test("a double tap on Transition does not bring the old scene back, and a later pick is kept", async () => {
  const { obs, scenes, stage } = await startShow();
  await scenes.setStudioMode(true);
  void scenes.pick("Gameplay");
  expect(await Promise.all([scenes.transition(), scenes.transition(), scenes.pick("Empty")])).toEqual([
    true,
    false,
    true,
  ]);
  expect([obs.viewers().scene, stage().preview]).toEqual(["Gameplay", "Empty"]);
});

test("when the pick is refused, Transition airs nothing", async () => {
  const { obs, scenes } = await startWithGameplayAired();
  obs.refuse("SetCurrentPreviewScene");
  void scenes.pick("Empty");
  expect(await scenes.transition()).toBe(false);
  expect(obs.viewers().scene).toBe("Gameplay");
});

test("a pick and a Transition that wait for a fade are dropped with the link", async () => {
  const { obs, scenes, linkIs } = await startShow();
  await scenes.chooseDuration(20_000);
  await scenes.setStudioMode(true);
  void scenes.pick("Gameplay");
  await scenes.transition();
  const waiting = Promise.all([scenes.pick("Empty"), scenes.transition()]);
  obs.drop();
  expect(await waiting).toEqual([false, false]);
  await linkIs("ready");
  expect(obs.received("SetCurrentPreviewScene")).toEqual([{ sceneName: "Gameplay" }]);
  expect(obs.received("TriggerStudioModeTransition")).toHaveLength(1);
});

test("leaving studio mode never shows the preview scene as program", async () => {
  const { scenes } = await startWithGameplayAired();
  const seen = new Set();
  scenes.store.subscribe(({ program }) => seen.add(program));
  await scenes.setStudioMode(false);
  expect([...seen]).toEqual(["Gameplay"]);
});

test.each([
  ["has been in preview", async ({ scenes }) => (await scenes.pick("Gameplay")) && scenes.pick("Empty")],
  [
    "was edited in OBS",
    ({ obs }) => obs.call("CreateSceneItem", { sceneName: "Gameplay", sourceName: "Backdrop" }),
  ],
  ["was out of our sight", ({ obs }) => obs.drop()],
])("re-airing a scene that %s needs consent", async (_name, happen) => {
  const show = await startWithGameplayAired();
  expect(show.sources.needsConsent(show.camera, "program")).toBe(false);
  await happen(show);
  await eventually(() => show.sources.needsConsent(show.camera, "program")).toBe(true);
  expect(show.sources.needsConsent([show.row("Gameplay", "Name Bar")], "program")).toBe(false);
});

test("quick toggles under Program all reach viewers without a question", async () => {
  const { obs, sources, row, camera, stage } = await startWithGameplayAired();
  const first = sources.setShown(camera, { isShown: false, side: "program" });
  await eventually(() => obs.received("SetSceneItemEnabled")).toHaveLength(1);
  expect(sources.needsConsent(camera, "program")).toBe(false);
  await Promise.all([
    first,
    sources.setShown([row("Gameplay", "Sponsor")], { isShown: true, side: "program" }),
  ]);
  expect(obs.viewers().sources).toContain("Sponsor");
  expect(obs.viewers().sources).not.toContain("Webcam");
  expect([stage().preview, sources.needsConsent(camera, "program")]).toEqual(["Starting Soon", false]);
});

test("when re-airing is refused, the row goes on showing what viewers see", async () => {
  const { obs, sources, row, camera, core } = await startWithGameplayAired();
  obs.refuse("SetCurrentProgramScene");
  await sources.setShown(camera, { isShown: false, side: "program" });
  expect(obs.viewers().sources).toContain("Webcam");
  expect(row("Gameplay", "Webcam").isShown).toBe(true);
  expect(core.toastTexts()).toEqual(["OBS did not hide “Webcam”. Viewers may still see it."]);
  expect(await obs.call("GetSceneSceneTransitionOverride", { sceneName: "Gameplay" })).toMatchObject({
    transitionName: null,
  });
});

test("renaming the program scene does not make its waiting edits look aired", async () => {
  const { obs, sources, row, camera, stage } = await startWithGameplayAired();
  await sources.setShown(camera, { isShown: false, side: "preview" });
  await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
  await eventually(() => stage().program).toBe("Match");
  expect(row("Match", "Webcam").isShown).toBe(true);
  expect(row("Match", "Webcam", "preview").timing).toBe("stillOnAir");
});

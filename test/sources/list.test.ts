import { expect, test } from "vitest";
import { startShow } from "../support/app/show";
import { eventually } from "../support/waiting";

const HIDE = { isShown: false, side: "program" };
const SHOW = { isShown: true, side: "program" };
const outline = (rows) => rows.map(({ name, depth }) => `${"  ".repeat(depth)}${name}`);

test("lists an off-air scene's sources in OBS's order, with groups and nested scenes in place", async () => {
  const { obs, rows } = await startShow();
  expect(outline(rows("Gameplay"))).toEqual([
    "Sponsor",
    "Alerts",
    "  Follower Alert",
    "Lower Third",
    "  Name Text",
    "  Name Bar",
    "Webcam",
    "Game Capture",
  ]);
  expect(obs.received("GetGroupList")).toEqual([]);
});

test("toggles a group's child, and not the scene's item with the same id", async () => {
  const { obs, scenes, sources, row } = await startShow();
  await scenes.pick("Gameplay");
  expect(row("Gameplay", "Name Bar").id).toBe(row("Gameplay", "Game Capture").id);
  await sources.setShown([row("Gameplay", "Name Bar")], HIDE);
  expect(obs.viewers().sources).toEqual(["Follower Alert", "Name Text", "Webcam", "Game Capture"]);
});

test("children of a hidden parent are marked as off air, at any depth", async () => {
  const { obs, sources, row } = await startShow();
  await obs.call("CreateSceneItem", { sceneName: "Empty", sourceName: "Gameplay" });
  await eventually(() => row("Empty", "Name Bar")).toMatchObject({ depth: 2, isUnderHiddenParent: false });
  await sources.setShown([row("Empty", "Gameplay")], HIDE);
  expect(row("Empty", "Name Bar")).toMatchObject({ isShown: true, isUnderHiddenParent: true });
});

test("a toggle shows at once, ends on the last tap, and rolls back if refused", async () => {
  const { obs, sources, row, core } = await startShow();
  const camera = () => row("Gameplay", "Webcam");
  const taps = [HIDE, SHOW, HIDE].map((wish) => sources.setShown([camera()], wish));
  expect(camera().isShown).toBe(false);
  await Promise.all(taps);
  obs.refuse("SetSceneItemEnabled");
  await sources.setShown([camera()], SHOW);
  expect(camera().isShown).toBe(false);
  expect(core.toastTexts()).toEqual(["OBS did not show “Webcam”."]);
});

test("a toggle in a nested scene retakes the picture of every scene round it at once", async () => {
  const { obs, sources, pictures, row } = await startShow();
  for (const source of ["Gameplay", "Just Chatting", "Empty"])
    pictures.watch({ source, width: 320, intervalMs: 60_000 });
  await eventually(() => pictures.frames.getState().size).toBe(3);
  await sources.setShown([row("Gameplay", "Follower Alert")], HIDE);
  await eventually(() =>
    obs
      .received("GetSourceScreenshot")
      .slice(3)
      .map(({ sourceName }) => sourceName),
  ).toEqual(["Gameplay", "Just Chatting"]);
});

test("an event from a scene of the same name on another canvas changes nothing", async () => {
  const { obs, sources, row, link } = await startShow();
  const before = sources.store.getState();
  obs.emit("SceneItemEnableStateChanged", {
    sceneName: "Gameplay",
    sceneUuid: "vertical",
    sceneItemId: row("Gameplay", "Webcam").id,
    sceneItemEnabled: false,
  });
  await link.request("GetStudioModeEnabled");
  expect(sources.store.getState()).toBe(before);
});

test("a removed input leaves the lists, though OBS still lists it in off-air scenes", async () => {
  const { obs, rows } = await startShow();
  await obs.call("RemoveInput", { inputName: "Webcam" });
  await eventually(() => outline(rows("Just Chatting"))).toEqual(["Alerts", "  Follower Alert", "Backdrop"]);
});

test("undoing “hide in every scene” restores exactly what was shown", async () => {
  const { sources, rows } = await startShow();
  const cameras = () =>
    ["Gameplay", "Just Chatting", "Café ☕ 休憩"].flatMap((scene) =>
      rows(scene).filter(({ name }) => name === "Webcam"),
    );
  await sources.setShown([cameras()[2]], HIDE);
  await sources.hideEverywhere("Webcam");
  expect(cameras().map(({ isShown }) => isShown)).toEqual([false, false, false, false]);
  await sources.undoHideEverywhere("Webcam");
  expect(cameras().map(({ isShown }) => isShown)).toEqual([true, true, false, true]);
});

test("preparing a scene warns of an overlay that the program scene shares", async () => {
  const { scenes, row } = await startShow();
  await scenes.pick("Gameplay");
  expect(["Follower Alert", "Backdrop"].map((name) => row("Just Chatting", name, "preview").timing)).toEqual([
    "atOnce",
    null,
  ]);
});

test("the undo of “hide in every scene” outlasts renames", async () => {
  const { obs, sources, row } = await startShow();
  await sources.hideEverywhere("Webcam");
  await obs.call("SetInputName", { inputName: "Webcam", newInputName: "Face" });
  await obs.call("SetSceneName", { sceneName: "Gameplay", newSceneName: "Match" });
  await eventually(() => row("Match", "Face")?.isShown).toBe(false);
  await sources.undoHideEverywhere("Face");
  expect(row("Match", "Face").isShown).toBe(true);
});

test("a new source stays listed when the removal of its namesake is reported late", async () => {
  const { obs, row } = await startShow();
  obs.emit("InputRemoved", { inputName: "Webcam", inputUuid: "an earlier one" });
  await obs.call("CreateSceneItem", { sceneName: "Gameplay", sourceName: "Backdrop" });
  await eventually(() => row("Gameplay", "Backdrop")).toBeDefined();
  expect(row("Gameplay", "Webcam")).toBeDefined();
});

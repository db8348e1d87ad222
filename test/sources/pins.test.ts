import { describe, expect, onTestFinished, test } from "vitest";
import { startShow } from "../support/app/show";
import { startFakeObs } from "../support/obs";
import { eventually } from "../support/waiting";

const renameCameraAndScene = async (obs, [inputName, newInputName], [sceneName, newSceneName]) => {
  await obs.call("SetInputName", { inputName, newInputName });
  await obs.call("SetSceneName", { sceneName, newSceneName });
};

test("pins come first, lifted out with their place, in the order that the user gives", async () => {
  const { obs, sources, row, rows } = await startShow();
  for (const name of ["Follower Alert", "Webcam", "Name Bar"]) sources.pins.pin(row("Gameplay", name));
  sources.pins.move(row("Gameplay", "Name Bar").pinId, row("Gameplay", "Follower Alert").pinId);

  expect(rows("Gameplay").map(({ name, place }) => [name, place].filter(Boolean).join(" in "))).toEqual([
    "Name Bar in Lower Third",
    "Follower Alert in Alerts",
    "Webcam",
    "Sponsor",
    "Alerts",
    "Lower Third",
    "Name Text",
    "Game Capture",
  ]);
  expect(rows().map(({ place }) => place)).toEqual(["Gameplay › Lower Third", "Alerts", "Gameplay"]);
  expect(rows("Just Chatting")[0].name).toBe("Follower Alert");

  await sources.setShown([rows()[1]], { isShown: false, side: "program" });
  expect(obs.received("SetSceneItemEnabled")).toMatchObject([
    { sceneName: "Alerts", sceneItemEnabled: false },
  ]);
});

describe.each([28, "current"])("on OBS %s a pin", (version) => {
  test("keeps to one of two copies, and never jumps to the other", async () => {
    const show = await startShow({ version });
    const [top, bottom] = show.rows("Just Chatting").filter(({ name }) => name === "Webcam");
    expect([top.copy, bottom.copy, top.copies]).toEqual([1, 2, 2]);
    show.sources.pins.pin(top);
    const { rows } = await show.relaunch(show.obs.restart);
    expect(rows()).toMatchObject([{ id: top.id }]);

    await show.obs.call("RemoveSceneItem", { sceneName: "Just Chatting", sceneItemId: top.id });
    await eventually(rows).toMatchObject([{ name: "Webcam", isGone: true, place: "Just Chatting" }]);
    const { sceneItemId } = await show.obs.call("CreateSceneItem", {
      sceneName: "Just Chatting",
      sourceName: "Webcam",
    });
    await eventually(rows).toMatchObject([{ id: sceneItemId, isGone: false }]);
  });

  test("follows renames and a move into a group, also after a relaunch", async () => {
    const { obs, sources, row, rows, relaunch } = await startShow({ version });
    sources.pins.pin(row("Gameplay", "Webcam"));
    obs.moveIntoGroup("Gameplay", "Webcam", "Lower Third");
    await eventually(rows).toMatchObject([{ container: "Lower Third" }]);
    obs.renameGroup("Lower Third", "Corner");
    await renameCameraAndScene(obs, ["Webcam", "Face"], ["Gameplay", "Match"]);
    const followed = [{ name: "Face", place: "Match › Corner", isGone: false }];
    await eventually(rows).toMatchObject(followed);
    expect((await relaunch()).rows()).toMatchObject(followed);
  });
});

test.each([
  ["current", { name: "Face", isGone: false }],
  [28, { name: "Webcam", isGone: true }],
])("after renames with the app closed, a pin on OBS %s is %j", async (version, expected) => {
  const { obs, sources, row, relaunch } = await startShow({ version });
  sources.pins.pin(row("Gameplay", "Webcam"));
  const later = await relaunch(() => renameCameraAndScene(obs, ["Webcam", "Face"], ["Gameplay", "Match"]));
  expect(later.rows()).toMatchObject([expected]);
  later.sources.pins.unpin(later.rows()[0].pinId);
  expect(later.rows()).toEqual([]);
});

test("pins belong to the saved connection, whatever its address", async () => {
  const { sources, row, rows, link } = await startShow();
  sources.pins.pin(row("Gameplay", "Webcam"));
  const moved = await startFakeObs();
  onTestFinished(moved.stop);
  await link.connect({ ...moved, id: "laptop" });
  expect(sources.pins.store.getState()).toEqual([]);
  await link.connect({ ...moved, id: "studio-pc" });
  await eventually(rows).toMatchObject([{ name: "Webcam", isGone: false }]);
});

test("pins stay with a collection that is renamed", async () => {
  const { obs, sources, row, relaunch } = await startShow();
  sources.pins.pin(row("Gameplay", "Webcam"));
  obs.amend("GetSceneCollectionList", {
    currentSceneCollectionName: "Season 2",
    sceneCollections: ["Season 2", "Podcast"],
  });
  expect((await relaunch()).rows()).toMatchObject([{ name: "Webcam", isGone: false }]);
});

test("a collection does not inherit the pins of a deleted one whose scenes had the same names", async () => {
  const { obs, scenes, sources, row, rows, inCollection } = await startShow();
  sources.pins.pin(row("Gameplay", "Webcam"));
  obs.amend("GetSceneCollectionList", { sceneCollections: ["Podcast"] });
  await scenes.openCollection("Podcast");
  await inCollection("Podcast");
  expect(rows()).toEqual([]);
});

import { expect, test } from "vitest";
import { waitFor } from "../../support/waiting";
import { connect, connectAt } from "./client";

const itemsOf = async (client, sceneName) =>
  (await client.call("GetSceneItemList", { sceneName })).sceneItems.map(({ sourceName }) => sourceName);

const shot = (sourceName, imageWidth = 64) => ({ sourceName, imageWidth, imageFormat: "jpeg" });

export function sourceCases(lab) {
  test("scenes are listed from the bottom, whatever their names hold", async () => {
    const client = await connect(lab.obs);
    const topFirst = [
      "Starting Soon",
      "Gameplay",
      "Just Chatting",
      "Be Right Back",
      "Café ☕ 休憩",
      'Q&A / "Guests" <b>1</b>',
      "Alerts",
      "Empty",
    ];
    expect((await client.call("GetSceneList")).scenes).toMatchObject(
      topFirst.toReversed().map((sceneName, sceneIndex) => ({ sceneName, sceneIndex })),
    );
    expect(await client.call("GetSourcePrivateSettings", { sourceName: "Alerts" })).toEqual({
      sourceSettings: { show_in_multiview: false },
    });
    expect(await client.call("GetSourcePrivateSettings", { sourceName: "Empty" })).toEqual({
      sourceSettings: {},
    });
  });

  test("items are listed from the bottom, and a group needs a request of its own", async () => {
    const client = await connect(lab.obs);
    expect((await client.call("GetSceneItemList", { sceneName: "Gameplay" })).sceneItems).toMatchObject([
      { sceneItemId: 1, sourceName: "Game Capture", isGroup: null, sceneItemLocked: true },
      {
        sceneItemId: 2,
        sourceName: "Webcam",
        inputKind: "ffmpeg_source",
        sourceType: "OBS_SOURCE_TYPE_INPUT",
      },
      { sceneItemId: 3, sourceName: "Lower Third", isGroup: true, inputKind: null },
      { sceneItemId: 4, sourceName: "Alerts", isGroup: false, sourceType: "OBS_SOURCE_TYPE_SCENE" },
      { sceneItemId: 5, sourceName: "Sponsor", sceneItemEnabled: false, sceneItemIndex: 4 },
    ]);
    expect(
      (await client.call("GetGroupSceneItemList", { sceneName: "Lower Third" })).sceneItems,
    ).toMatchObject([
      { sceneItemId: 1, sourceName: "Name Bar", sceneItemTransform: { sourceWidth: 520, sourceHeight: 80 } },
      { sceneItemId: 2, sourceName: "Name Text", sceneItemTransform: { positionX: 24, positionY: 14 } },
    ]);
    expect(await client.refusal("GetSceneItemList", { sceneName: "Lower Third" })).toBe(602);
    expect(await client.refusal("GetGroupSceneItemList", { sceneName: "Alerts" })).toBe(602);
    expect(await client.call("GetSceneItemId", { sceneName: "Just Chatting", sourceName: "Webcam" })).toEqual(
      { sceneItemId: 2 },
    );
  });

  test("a group's child is toggled through the group, and only a change is announced", async () => {
    const client = await connect(lab.obs);
    const child = { sceneName: "Lower Third", sceneItemId: 1 };
    await client.call("SetSceneItemEnabled", { ...child, sceneItemEnabled: true });
    await client.call("SetSceneItemEnabled", { ...child, sceneItemEnabled: false });
    await client.hears("SceneItemEnableStateChanged");
    expect(client.heard("SceneItemEnableStateChanged")).toMatchObject([
      { ...child, sceneItemEnabled: false },
    ]);
    expect(await client.call("GetSceneItemEnabled", { ...child, sceneName: "Gameplay" })).toEqual({
      sceneItemEnabled: true,
    });
    expect(await client.refusal("GetSceneItemEnabled", { ...child, sceneItemId: 9 })).toBe(600);
    await client.call("SetSceneItemEnabled", { ...child, sceneItemEnabled: true });
  });

  test("filters are listed and switched by name", async () => {
    const client = await connect(lab.obs);
    const change = { sourceName: "Webcam", filterName: "Black and White", filterEnabled: true };
    await client.call("SetSourceFilterEnabled", change);
    await client.hears("SourceFilterEnableStateChanged", change);
    expect((await client.call("GetSourceFilterList", { sourceName: "Webcam" })).filters).toMatchObject([
      { filterName: "Black and White", filterKind: "color_filter_v2", filterEnabled: true, filterIndex: 0 },
    ]);
    expect(await client.refusal("SetSourceFilterEnabled", { ...change, filterName: "Blur" })).toBe(600);
  });

  test("a still scene gives the same picture twice, a camera does not, and some give none", async () => {
    const client = await connectAt(lab.obs, { program: "Gameplay" });
    const picture = async (name) => (await client.call("GetSourceScreenshot", shot(name))).imageData;
    const moving = await picture("Webcam");
    expect(await picture("Be Right Back")).toBe(await picture("Be Right Back"));
    await waitFor(async () => expect(await picture("Webcam")).not.toBe(moving));
    expect(await picture("Empty")).toMatch(/^data:image\/[\w+]+;base64,/);
    expect(await picture("Lower Third")).toMatch(/^data:image/);
    expect(await client.refusal("GetSourceScreenshot", shot("Music"))).toBe(702);
    expect(await client.refusal("GetSourceScreenshot", shot("Gone"))).toBe(600);
    expect(await client.refusal("GetSourceScreenshot", shot("Empty", 7))).toBe(402);
  });

  test("new, renamed, reordered and removed things are each announced", async () => {
    const client = await connect(lab.obs);
    await client.call("CreateScene", { sceneName: "Draft" });
    await client.hears("SceneCreated", { sceneName: "Draft", isGroup: false });
    await client.hears("SceneListChanged");
    expect(client.heard("SceneListChanged")[0].scenes.map(({ sceneName }) => sceneName)).toContain("Draft");
    expect(await client.refusal("CreateScene", { sceneName: "Webcam" })).toBe(601);

    const sceneName = "Final";
    await client.call("SetSceneName", { sceneName: "Draft", newSceneName: sceneName });
    await client.hears("SceneNameChanged", { oldSceneName: "Draft", sceneName });
    await client.call("CreateInput", { sceneName, inputName: "Box", inputKind: "color_source_v3" });
    await client.hears("InputCreated", { inputName: "Box", unversionedInputKind: "color_source" });
    await client.call("SetInputName", { inputName: "Box", newInputName: "Crate" });
    await client.hears("InputNameChanged", { oldInputName: "Box", inputName: "Crate" });
    await client.call("CreateSceneItem", { sceneName, sourceName: "Webcam" });
    await client.hears("SceneItemCreated", {
      sceneName,
      sourceName: "Webcam",
      sceneItemId: 2,
      sceneItemIndex: 1,
    });
    await client.call("SetSceneItemIndex", { sceneName, sceneItemId: 2, sceneItemIndex: 0 });
    await client.hears("SceneItemListReindexed", { sceneName });
    expect(await itemsOf(client, sceneName)).toEqual(["Webcam", "Crate"]);

    await client.call("RemoveSceneItem", { sceneName, sceneItemId: 2 });
    await client.hears("SceneItemRemoved", { sceneName, sourceName: "Webcam", sceneItemId: 2 });
    expect(await client.call("CreateSceneItem", { sceneName, sourceName: "Webcam" })).toEqual({
      sceneItemId: 3,
    });
    await client.settle();
    await client.call("RemoveScene", { sceneName });
    await client.hears("SceneRemoved", { sceneName, isGroup: false });
    await client.hears("InputRemoved", { inputName: "Crate" });
    await client.settle();
  });

  test("a removed input stays listed in an off-air scene until that scene is drawn", async () => {
    const client = await connectAt(lab.obs, { program: "Gameplay" });
    await client.call("CreateInput", {
      sceneName: "Empty",
      inputName: "Leftover",
      inputKind: "color_source_v3",
    });
    await client.call("RemoveInput", { inputName: "Leftover" });
    await client.hears("InputRemoved", { inputName: "Leftover" });
    expect(await itemsOf(client, "Empty")).toEqual(["Leftover"]);
    await client.call("GetSourceScreenshot", shot("Empty"));
    await client.hears("SceneItemRemoved", { sceneName: "Empty", sourceName: "Leftover" });
    expect(await itemsOf(client, "Empty")).toEqual([]);
  });
}

import { expect, test } from "vitest";
import { connectAt } from "./client";

const ENDLESS_MS = 20_000;

const scenesOf = async (client) => {
  const { currentProgramSceneName: program, currentPreviewSceneName: preview } =
    await client.call("GetSceneList");
  return { program, preview };
};

export function switchingCases(lab) {
  test("a switch starts at once, is named by the getter meanwhile, and is announced only at its end", async () => {
    const client = await connectAt(lab.obs, { program: "Starting Soon", fadeMs: ENDLESS_MS });
    await client.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
    await client.hears("SceneTransitionStarted", { transitionName: "Fade" });
    await client.settle();
    expect(await scenesOf(client)).toEqual({ program: "Gameplay", preview: null });
    expect((await client.call("GetCurrentSceneTransitionCursor")).transitionCursor).toBeLessThan(1);
    expect(client.heard("SceneTransitionStarted")[0]).not.toHaveProperty("sceneName");
    expect(client.heard("CurrentProgramSceneChanged")).toEqual([]);
  });

  test("a second switch in mid-fade starts twice and ends once, and a switch to the program is silent", async () => {
    const client = await connectAt(lab.obs, { program: "Starting Soon", fadeMs: ENDLESS_MS });
    await client.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
    await client.call("SetCurrentSceneTransitionDuration", { transitionDuration: 100 });
    await client.hears("CurrentSceneTransitionDurationChanged", { transitionDuration: 100 });
    await client.call("SetCurrentProgramScene", { sceneName: "Empty" });
    await client.hears("CurrentProgramSceneChanged");
    await client.hears("SceneTransitionEnded");
    await client.call("SetCurrentProgramScene", { sceneName: "Empty" });
    await client.settle();
    expect(await client.call("GetCurrentSceneTransitionCursor")).toEqual({ transitionCursor: 1 });
    expect(client.heard("SceneTransitionStarted")).toHaveLength(2);
    expect(client.heard("SceneTransitionEnded")).toHaveLength(1);
    expect(client.heard("CurrentProgramSceneChanged")).toMatchObject([{ sceneName: "Empty" }]);
  });

  test("choosing another transition in mid-fade strands viewers on the old scene", async () => {
    const client = await connectAt(lab.obs, { program: "Starting Soon", fadeMs: ENDLESS_MS });
    await client.call("SetCurrentProgramScene", { sceneName: "Empty" });
    await client.call("SetCurrentSceneTransition", { transitionName: "Cut" });
    await client.hears("CurrentSceneTransitionChanged", { transitionName: "Cut" });
    expect(await scenesOf(client)).toMatchObject({ program: "Empty" });
    expect(await lab.viewersSeeBlack()).toBe(false);
    expect([...client.heard("SceneTransitionEnded"), ...client.heard("CurrentProgramSceneChanged")]).toEqual(
      [],
    );
    expect(await client.call("GetCurrentSceneTransition")).toMatchObject({
      transitionFixed: true,
      transitionDuration: null,
    });
  });

  test("entering studio mode in mid-fade completes the switch without a word", async () => {
    const client = await connectAt(lab.obs, { program: "Starting Soon", fadeMs: ENDLESS_MS });
    await client.call("SetCurrentProgramScene", { sceneName: "Empty" });
    await client.call("SetStudioModeEnabled", { studioModeEnabled: true });
    expect(await lab.viewersSeeBlack()).toBe(true);
    expect([...client.heard("SceneTransitionEnded"), ...client.heard("CurrentProgramSceneChanged")]).toEqual(
      [],
    );
  });

  test("studio mode opens with the program in preview, and names the preview as program when it closes", async () => {
    const client = await connectAt(lab.obs, { program: "Gameplay" });
    expect(await client.refusal("GetCurrentPreviewScene")).toBe(506);
    expect(await client.refusal("TriggerStudioModeTransition")).toBe(506);
    await client.call("SetStudioModeEnabled", { studioModeEnabled: true });
    await client.hears("StudioModeStateChanged", { studioModeEnabled: true });
    expect(await scenesOf(client)).toEqual({ program: "Gameplay", preview: "Gameplay" });
    expect(client.heard("CurrentPreviewSceneChanged")).toEqual([]);

    await client.call("SetCurrentPreviewScene", { sceneName: "Empty" });
    await client.hears("CurrentPreviewSceneChanged", { sceneName: "Empty" });
    await client.call("SetStudioModeEnabled", { studioModeEnabled: false });
    await client.hears("CurrentProgramSceneChanged", { sceneName: "Empty" });
    await client.hears("CurrentProgramSceneChanged", { sceneName: "Gameplay" });
    expect(await scenesOf(client)).toEqual({ program: "Gameplay", preview: null });
  });

  test("the transition airs the preview, and swaps the old program in", async () => {
    const client = await connectAt(lab.obs, { program: "Gameplay", preview: "Empty" });
    await client.call("TriggerStudioModeTransition");
    await client.hears("CurrentProgramSceneChanged", { sceneName: "Empty" });
    await client.hears("CurrentPreviewSceneChanged", { sceneName: "Gameplay" });
    expect(await scenesOf(client)).toEqual({ program: "Empty", preview: "Gameplay" });
  });

  test("in studio mode a switch in mid-transition is reported, and viewers never get it", async () => {
    const client = await connectAt(lab.obs, {
      program: "Starting Soon",
      preview: "Be Right Back",
      fadeMs: lab.roomyFadeMs,
    });
    await client.batch(
      ["TriggerStudioModeTransition"],
      ["Sleep", { sleepMillis: lab.roomyFadeMs / 2 }],
      ["SetCurrentProgramScene", { sceneName: "Empty" }],
    );
    await client.hears("CurrentProgramSceneChanged", { sceneName: "Empty" });
    expect(await scenesOf(client)).toMatchObject({ program: "Empty" });
    expect(client.heard("SceneTransitionStarted")).toHaveLength(1);
    expect(await lab.viewersSeeBlack()).toBe(false);
  });

  test("in studio mode viewers keep a hidden source until the scene airs again, which costs the preview", async () => {
    const sceneName = "Starting Soon";
    const fill = { sceneName, sceneItemId: 1 };
    const client = await connectAt(lab.obs, { program: sceneName, preview: "Gameplay", fadeMs: ENDLESS_MS });
    await client.call("SetSceneItemEnabled", { ...fill, sceneItemEnabled: false });
    expect(await lab.viewersSeeBlack()).toBe(false);

    await client.call("SetSceneSceneTransitionOverride", { sceneName, transitionName: "Cut" });
    await client.call("SetCurrentProgramScene", { sceneName });
    await client.hears("SceneTransitionEnded", { transitionName: "Cut" });
    await client.hears("CurrentPreviewSceneChanged", { sceneName });
    expect(await lab.viewersSeeBlack()).toBe(true);
    expect(await client.call("GetCurrentSceneTransition")).toMatchObject({ transitionName: "Fade" });

    await client.call("SetSceneItemEnabled", { ...fill, sceneItemEnabled: true });
    await client.call("SetSceneSceneTransitionOverride", { sceneName, transitionName: null });
    expect(await client.call("GetSceneSceneTransitionOverride", { sceneName })).toEqual({
      transitionName: null,
      transitionDuration: null,
    });
  });
}

import { expect, test } from "vitest";
import { startShow } from "../support/app/show";
import { eventually } from "../support/waiting";

/** What must hold on any OBS. `seen` tells what viewers get: Gameplay's lower third, and the corner camera. */
export function studioSuite(startObs, seen) {
  async function startInStudio() {
    const show = await startShow({}, startObs);
    await show.scenes.setStudioMode(true);
    async function air(scene) {
      void show.scenes.pick(scene);
      expect(await show.scenes.transition()).toBe(true);
    }
    return { ...show, air };
  }

  test("quick pairs of pick and Transition air the picked scene, also in the middle of a fade", async () => {
    const { obs, air, stage, atRest } = await startInStudio();
    for (const scene of ["Gameplay", "Empty", "Just Chatting", "Be Right Back", "Empty", "Gameplay"]) {
      await air(scene);
      expect((await obs.call("GetCurrentProgramScene")).currentProgramSceneName).toBe(scene);
    }
    await atRest();
    expect(stage()).toMatchObject({ program: "Gameplay", preview: "Empty" });
    expect(await seen(obs)).toEqual({ lowerThird: true, camera: true });
  });

  test("hiding a camera under Program hides it from viewers, and changes nothing else", async () => {
    const { obs, air, atRest, sources, row, link, stage } = await startInStudio();
    const override = { transitionName: "Fade", transitionDuration: 400 };
    await obs.call("SetSceneSceneTransitionOverride", { sceneName: "Gameplay", ...override });
    await air("Gameplay");
    await atRest();
    const played = [];
    link.on("SceneTransitionStarted", ({ transitionName }) => played.push(transitionName));
    const camera = [row("Gameplay", "Webcam")];

    expect(sources.needsConsent(camera, "program")).toBe(false);
    await sources.setShown(camera, { isShown: false, side: "program" });

    expect(await seen(obs)).toEqual({ lowerThird: true, camera: false });
    expect(played).toEqual(["Cut"]);
    expect(row("Gameplay", "Webcam").isShown).toBe(false);
    expect(sources.needsConsent(camera, "program")).toBe(false);
    expect(stage().preview).toBe("Starting Soon");
    expect(await obs.call("GetCurrentPreviewScene")).toMatchObject({
      currentPreviewSceneName: "Starting Soon",
    });
    expect(await obs.call("GetCurrentSceneTransition")).toMatchObject({
      transitionName: "Fade",
      transitionDuration: 300,
    });
    expect(await obs.call("GetSceneSceneTransitionOverride", { sceneName: "Gameplay" })).toEqual(override);
  });

  test("a camera hidden under Preview is still on air, and both tabs say so until the transition", async () => {
    const { obs, air, atRest, scenes, sources, row } = await startInStudio();
    await air("Gameplay");
    await scenes.pick("Gameplay");
    await sources.setShown([row("Gameplay", "Webcam")], { isShown: false, side: "preview" });

    expect((await seen(obs)).camera).toBe(true);
    expect(row("Gameplay", "Webcam", "preview")).toMatchObject({ isShown: false, timing: "stillOnAir" });
    expect(row("Gameplay", "Webcam", "program").isShown).toBe(true);

    await scenes.transition();
    await atRest();
    expect((await seen(obs)).camera).toBe(false);
    expect(row("Gameplay", "Webcam", "preview").timing).toBeNull();
    expect(row("Gameplay", "Webcam", "program").isShown).toBe(false);
  });

  test("a change inside a group is on air at once, as its row says", async () => {
    const { obs, air, scenes, sources, row } = await startInStudio();
    await air("Gameplay");
    await scenes.pick("Gameplay");
    const bar = row("Gameplay", "Name Bar", "preview");
    expect(bar.timing).toBe("atOnce");
    await sources.setShown([bar], { isShown: false, side: "preview" });
    expect((await seen(obs)).lowerThird).toBe(false);
  });

  test("deleting the program scene in OBS crashes nothing, and the show goes on", async () => {
    const { obs, air, atRest, scenes, stage } = await startInStudio();
    async function airAndDelete(sceneName) {
      await air(sceneName);
      await atRest();
      await obs.call("RemoveScene", { sceneName });
      await eventually(stage).toMatchObject({ program: null, studioMode: true });
    }
    await airAndDelete("Be Right Back");
    await air("Gameplay");
    await airAndDelete("Empty");
    await scenes.setStudioMode(false);
    await eventually(stage).toMatchObject({ program: "Gameplay", preview: null });
  });

  test("collection switches and a restart, with pictures running, crash nothing and lose no pin", async () => {
    const { obs, scenes, sources, pictures, row, rows, inCollection, linkIs, core } = await startShow(
      {},
      startObs,
    );
    pictures.watch({ source: "Gameplay", width: 320, intervalMs: 1000 });
    sources.pins.pin(row("Gameplay", "Name Bar"));
    for (let round = 0; round < 2; round++) {
      await scenes.openCollection("Podcast");
      await inCollection("Podcast");
      expect([rows(), rows("Gameplay").map(({ name }) => name)]).toEqual([[], ["Host", "Cover"]]);
      await scenes.openCollection("Main");
      await inCollection("Main");
    }
    await obs.quit();
    await linkIs("reconnecting");
    await obs.restart();
    await inCollection("Main");
    await eventually(rows).toMatchObject([{ name: "Name Bar", isGone: false }]);
    expect(core.toastTexts()).toEqual([]);
  });
}

import { expect, onTestFinished, test } from "vitest";
import { dialObs } from "../../../src/features/obs";
import { connect, connectAt } from "./client";

/** From 5.3, obs-websocket keeps quiet while OBS tears a collection down. */
async function reportsTeardown(client) {
  const { obsWebSocketVersion } = await client.call("GetVersion");
  return Number(obsWebSocketVersion.split(".")[1]) < 3;
}

export function lifetimeCases(lab) {
  test("plain HTTP is told to upgrade, and a wrong or missing password is turned away", async () => {
    const { host, port, url } = lab.obs;
    const response = await fetch(`http://${host}:${port}`);
    expect([response.status, await response.text()]).toEqual([426, ""]);
    expect(response.headers.has("access-control-allow-origin")).toBe(false);
    for (const password of ["wrong", ""]) {
      await expect(dialObs({ url, password })).rejects.toMatchObject({ reason: "authentication" });
    }
  });

  test("a batch runs in order and past a failure, and only a batch can sleep", async () => {
    const client = await connect(lab.obs);
    const nap = ["Sleep", { sleepMillis: 1 }];
    const results = await client.batch(
      ["MakeCoffee"],
      nap,
      ["GetSceneItemList", { sceneName: "Gone" }],
      ["GetVersion"],
    );
    expect(results.map(({ requestStatus }) => requestStatus.code)).toEqual([204, 100, 600, 100]);
    expect(results[3].responseData.availableRequests).toContain("GetSourcePrivateSettings");
    expect(await client.refusal(...nap)).toBe(206);
  });

  test("a command sent to a frozen OBS runs when it wakes", async () => {
    const client = await connect(lab.obs);
    const change = { inputName: "Music", inputMuted: true };
    lab.obs.freeze();
    onTestFinished(lab.obs.thaw);
    const reply = client.call("SetInputMute", change);
    await expect(
      fetch(lab.obs.url.replace("ws", "http"), { signal: AbortSignal.timeout(100) }),
    ).rejects.toThrow();
    expect(client.heard("InputMuteStateChanged")).toEqual([]);
    lab.obs.thaw();
    await reply;
    await client.hears("InputMuteStateChanged", change);
  });

  test("a collection switch opens with the old name, closes with the new, and keeps each one's program", async () => {
    const client = await connectAt(lab.obs, { program: "Be Right Back" });
    const floods = await reportsTeardown(client);
    await client.call("SetCurrentSceneCollection", { sceneCollectionName: "Podcast" });
    await client.hears("CurrentSceneCollectionChanged", { sceneCollectionName: "Podcast" });
    expect(client.heard("CurrentSceneCollectionChanging")).toEqual([{ sceneCollectionName: "Main" }]);
    for (const type of [
      "SceneRemoved",
      "InputRemoved",
      "SceneCreated",
      "SceneItemCreated",
      "InputVolumeChanged",
    ]) {
      expect(client.heard(type).length > 0, type).toBe(floods);
    }
    expect(client.heard("SceneListChanged")).toEqual([]);
    expect(await client.call("GetSceneList")).toMatchObject({
      currentProgramSceneName: "Intro",
      scenes: { length: 2 },
    });
    expect(await client.call("GetSceneCollectionList")).toEqual({
      currentSceneCollectionName: "Podcast",
      sceneCollections: ["Main", "Podcast"],
    });

    await client.call("SetCurrentSceneCollection", { sceneCollectionName: "Main" });
    expect(await client.call("GetSceneList")).toMatchObject({ currentProgramSceneName: "Be Right Back" });
  });

  test("a quit looks like removals until its end, and all of it is back after a restart", async () => {
    const client = await connectAt(lab.obs, { program: "Just Chatting" });
    const floods = await reportsTeardown(client);
    const secondCamera = { sceneName: "Just Chatting", sceneItemId: 3 };
    await client.call("SetSceneItemEnabled", { ...secondCamera, sceneItemEnabled: false });
    await lab.obs.quit();
    expect(await client.closed).toBe(1001);
    expect(client.heard("ExitStarted")).toHaveLength(1);
    expect(client.heard("SceneRemoved").some(({ sceneName }) => sceneName === "Gameplay")).toBe(floods);
    await expect(dialObs(lab.obs)).rejects.toMatchObject({ reason: "unreachable" });

    await lab.obs.restart();
    expect(await lab.obs.call("GetSceneList")).toMatchObject({
      currentProgramSceneName: "Just Chatting",
      scenes: { length: 8 },
    });
    expect(await lab.obs.call("GetSceneItemEnabled", secondCamera)).toEqual({ sceneItemEnabled: false });
  });
}

import { expect, test } from "vitest";
import { startShow } from "../support/app/show";
import { eventually } from "../support/waiting";

const names = (stage) => stage().scenes.map(({ name }) => name);

test.each([28, "current"])("lists scenes top first, as OBS %s shows them", async (version) => {
  const { stage } = await startShow({ version });
  expect(names(stage).slice(0, 3)).toEqual(["Starting Soon", "Gameplay", "Just Chatting"]);
  expect(stage()).toMatchObject({
    program: "Starting Soon",
    preview: null,
    transition: "Fade",
    durationMs: 300,
  });
});

test("a tap is a wish until OBS confirms it, and program long before the transition ends", async () => {
  const { obs, scenes, stage } = await startShow();
  await scenes.chooseDuration(20_000);
  const answer = obs.hold("SetCurrentProgramScene");
  const tap = scenes.pick("Gameplay");
  expect([scenes.sceneWishes.getState().get("program"), stage().program]).toEqual([
    "Gameplay",
    "Starting Soon",
  ]);
  answer();
  expect(await tap).toBe(true);
  expect(stage()).toMatchObject({ program: "Gameplay", previous: "Starting Soon", isTransitioning: true });
});

test("a refused switch rolls back with a toast", async () => {
  const { obs, scenes, stage, core } = await startShow();
  obs.refuse("SetCurrentProgramScene");
  expect(await scenes.pick("Gameplay")).toBe(false);
  expect([scenes.sceneWishes.getState().size, stage().program]).toEqual([0, "Starting Soon"]);
  expect(core.toastTexts()).toEqual(["OBS did not switch to “Gameplay”."]);
});

test("fast taps end on the last one, though OBS is slow with the first", async () => {
  const { obs, scenes, stage } = await startShow();
  obs.delay("SetCurrentProgramScene", 100, { times: 1 });
  await Promise.all(["Gameplay", "Empty", "Just Chatting"].map(scenes.pick));
  expect(obs.received("SetCurrentProgramScene")).toEqual([
    { sceneName: "Gameplay" },
    { sceneName: "Just Chatting" },
  ]);
  expect([stage().program, obs.viewers().scene]).toEqual(["Just Chatting", "Just Chatting"]);
});

test("a switch made in OBS shows as its transition starts, and a late reply does not undo the next", async () => {
  const { obs, scenes, stage } = await startShow();
  await scenes.chooseDuration(20_000);
  const seen = new Set();
  scenes.store.subscribe(({ program }) => seen.add(program));
  const reads = obs.received("GetSceneList").length;
  const answer = obs.holdReply("GetSceneList");
  await obs.call("SetCurrentProgramScene", { sceneName: "Gameplay" });
  await eventually(() => obs.received("GetSceneList").length).toBeGreaterThan(reads);
  await scenes.pick("Empty");
  answer();
  await obs.call("SetCurrentProgramScene", { sceneName: "Just Chatting" });
  await eventually(() => stage().program).toBe("Just Chatting");
  expect(seen).not.toContain("Gameplay");
});

test("follows scenes that are added, renamed and removed in OBS", async () => {
  const { obs, stage } = await startShow();
  await obs.call("CreateScene", { sceneName: "Outro" });
  await obs.call("SetSceneName", { sceneName: "Starting Soon", newSceneName: "Intro" });
  await eventually(() => [stage().program, names(stage)[0], names(stage).at(-1)]).toEqual([
    "Intro",
    "Intro",
    "Outro",
  ]);
  await obs.call("RemoveScene", { sceneName: "Intro" });
  await eventually(() => [stage().program, names(stage)[0]]).toEqual(["Gameplay", "Gameplay"]);
});

test("catches up with a reordering, which OBS does not announce", async () => {
  const { obs, stage, core } = await startShow();
  core.foreground.setState(false);
  obs.moveScene("Empty", 0);
  await eventually(() => {
    core.foreground.setState((isOn) => !isOn);
    return names(stage)[0];
  }).toBe("Empty");
});

test("chooses the transition and its duration", async () => {
  const { obs, scenes, stage } = await startShow();
  await scenes.chooseDuration(750);
  await eventually(() => obs.call("GetCurrentSceneTransition")).toMatchObject({ transitionDuration: 750 });
  await scenes.chooseTransition("Cut");
  await eventually(stage).toMatchObject({ transition: "Cut", durationMs: null });
});

test("keeps the last state through a quit", async () => {
  const { obs, stage, rows, linkIs } = await startShow({ version: 28 });
  const before = [names(stage), rows("Gameplay")];
  await obs.quit();
  await linkIs("reconnecting");
  expect([names(stage), rows("Gameplay")]).toEqual(before);
  expect(stage().program).toBe("Starting Soon");
});

test("keeps the last state when a read meets the first moment of a quit", async () => {
  const { obs, stage, link } = await startShow({ version: 28 });
  const before = stage();
  const reads = obs.received("GetSceneList").length;
  obs.amend("GetSceneList", { currentProgramSceneName: null, scenes: [] });
  obs.emit("SceneListChanged", { scenes: [] });
  obs.emit("CurrentProgramSceneChanged", { sceneName: "Starting Soon" });
  await eventually(() => obs.received("GetSceneList").length).toBeGreaterThanOrEqual(reads + 2);
  await link.request("GetSceneList");
  expect(stage()).toEqual(before);
});

test("never changes the transition while it runs, and warns when that is done in OBS", async () => {
  const { obs, scenes, stage, core } = await startShow();
  await scenes.pick("Gameplay");
  await scenes.chooseTransition("Cut");
  expect([obs.viewers().scene, core.toastTexts()]).toEqual(["Gameplay", []]);

  await scenes.chooseTransition("Fade");
  await scenes.chooseDuration(20_000);
  await scenes.pick("Empty");
  await obs.call("SetCurrentSceneTransition", { transitionName: "Cut" });
  await eventually(core.toastTexts).toEqual([
    expect.stringContaining("viewers may still see the scene before"),
  ]);
  await eventually(() => stage().isTransitioning).toBe(false);
});

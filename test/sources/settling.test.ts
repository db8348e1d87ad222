import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startJitteryShow } from "./jitter";

/** Shorter than the slow re-read, which would hide a missed change. */
const SETTLING_MS = 12_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const itemOf = (row) => ({ sceneName: row?.container, sceneItemId: row?.id });

const TAPS = {
  tapScene: ({ remote, scene }) => remote.scenes.pick(scene),
  tapTransition: ({ remote }) => remote.scenes.transition(),
  tapStudioMode: ({ remote, flag }) => remote.scenes.setStudioMode(flag),
  tapEye: ({ remote, row, flag }) =>
    row && remote.sources.setShown([row], { isShown: !row.isShown, side: flag ? "program" : "preview" }),
  chooseTransition: ({ remote, flag }) => remote.scenes.chooseTransition(flag ? "Cut" : "Fade"),
};

const STEPS = {
  ...TAPS,
  switchInObs: ({ call, scene, flag }) =>
    call(flag ? "SetCurrentProgramScene" : "SetCurrentPreviewScene", { sceneName: scene }),
  studioModeInObs: ({ call, flag }) => call("SetStudioModeEnabled", { studioModeEnabled: flag }),
  toggleInObs: ({ call, row, flag }) =>
    call("SetSceneItemEnabled", { ...itemOf(row), sceneItemEnabled: flag }),
  createScene: ({ call, scene }) => call("CreateScene", { sceneName: scene }),
  removeScene: ({ call, scene }) => call("RemoveScene", { sceneName: scene }),
  renameScene: ({ call, scene, otherScene }) =>
    call("SetSceneName", { sceneName: scene, newSceneName: otherScene }),
  createInput: ({ call, scene, input }) =>
    call("CreateInput", { sceneName: scene, inputName: input, inputKind: "color_source_v3" }),
  removeInput: ({ call, input }) => call("RemoveInput", { inputName: input }),
  renameInput: ({ call, row, input }) => call("SetInputName", { inputName: row?.name, newInputName: input }),
  createItem: ({ call, scene, otherScene, input, flag }) =>
    call("CreateSceneItem", { sceneName: scene, sourceName: flag ? input : otherScene }),
  removeItem: ({ call, row }) => call("RemoveSceneItem", itemOf(row)),
  moveItem: ({ call, row }) => call("SetSceneItemIndex", { ...itemOf(row), sceneItemIndex: 0 }),
};

// Few names, so that they are often given up and taken again.
const sceneName = fc.constantFrom("Gameplay", "Just Chatting", "Alerts", "Outro");
const delays = fc.array(fc.constantFrom(0, 1, 10, 60, 150), { minLength: 7, maxLength: 23 });

/** Plays many mixes of these steps, and checks each once it has settled. */
function afterAnyMix(kinds, version, check) {
  const step = fc.record({
    kind: fc.constantFrom(...Object.keys(kinds)),
    scene: sceneName,
    otherScene: sceneName,
    input: fc.constantFrom("Webcam", "Sponsor", "Logo"),
    place: fc.nat(4),
    flag: fc.boolean(),
    pauseMs: fc.constantFrom(0, 0, 5, 40, 200),
  });
  async function play(steps, delayCycle) {
    const show = await startJitteryShow(version, delayCycle);
    const { remote, call, world } = show;
    try {
      for (const { kind, place, pauseMs, ...choices } of steps) {
        void STEPS[kind]({ ...choices, remote, call, row: remote.rows(choices.scene)[place] });
        await vi.advanceTimersByTimeAsync(pauseMs);
      }
      for (const { name } of world.collection.scenes) await call("GetSourceScreenshot", { sourceName: name });
      await vi.advanceTimersByTimeAsync(SETTLING_MS);
      const { sceneWishes, modeWishes } = remote.scenes;
      expect(
        [sceneWishes, modeWishes, remote.sources.wishes].flatMap((wishes) => [...wishes.getState()]),
      ).toEqual([]);
      await check(show);
    } finally {
      remote.core.dispose();
      vi.clearAllTimers();
    }
  }
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: "max" }), delays, play);
  return fc.assert(property, { seed: 4455, numRuns: 80 });
}

const picture = ({ stage, sources }) => ({
  ...stage(),
  previous: null,
  containers: sources.store.getState(),
});

test.each([28, "current"])(
  "after any mix of taps, edits in OBS %s, delays and reordered events, the app settles to its state",
  (version) =>
    afterAnyMix(STEPS, version, async ({ remote, connectAnother }) => {
      const newcomer = await connectAnother();
      const truth = picture(newcomer);
      newcomer.core.dispose();
      expect(picture(remote)).toEqual(truth);
    }),
);

test("after any mix of taps, delays and reordered events, viewers see what Program shows", () =>
  afterAnyMix(TAPS, "current", ({ remote, world }) => {
    const { scene, copy } = world.aired;
    const rows = remote.rows(remote.stage().program).filter(({ depth }) => depth === 0);
    expect(remote.stage().program).toBe(scene.name);
    expect(rows.map(({ isShown }) => isShown).reverse()).toEqual(
      (copy ?? scene.items).map(({ enabled }) => enabled),
    );
  }));

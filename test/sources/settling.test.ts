import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openSession } from "../../src/features/demo/studio/session";
import { createStudio } from "../../src/features/demo/studio/studio";
import { createTestCore } from "../support/core";
import { TEST_CANVAS, testCollections } from "../support/obs/collections";
import { connectRemote } from "../support/remote";

/** Shorter than the slow re-read, which would hide a missed change. */
const SETTLING_MS = 12_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Every request, reply and event takes its own time, so they overtake each other. */
function jittery(session, nextDelay) {
  const wait = async () => {
    const delay = nextDelay();
    if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
  };
  const slowly =
    (send) =>
    (...request) =>
      wait().then(() => send(...request).finally(wait));
  return {
    ...session,
    call: slowly(session.call),
    callBatch: slowly(session.callBatch),
    on: (type, listener) => session.on(type, (event) => wait().then(() => listener(event))),
  };
}

const STEPS = {
  tapScene: ({ remote, scene }) => remote.scenes.pick(scene),
  tapTransition: ({ remote }) => remote.scenes.transition(),
  tapStudioMode: ({ remote, flag }) => remote.scenes.setStudioMode(flag),
  tapEye: ({ remote, row, flag }) =>
    row && remote.sources.setShown([row], { isShown: !row.isShown, side: flag ? "program" : "preview" }),
  switchInObs: ({ call, scene, flag }) =>
    call(flag ? "SetCurrentProgramScene" : "SetCurrentPreviewScene", { sceneName: scene }),
  studioModeInObs: ({ call, flag }) => call("SetStudioModeEnabled", { studioModeEnabled: flag }),
  toggleInObs: ({ call, row, flag }) =>
    row &&
    call("SetSceneItemEnabled", { sceneName: row.container, sceneItemId: row.id, sceneItemEnabled: flag }),
};

const step = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS)),
  scene: fc.constantFrom("Gameplay", "Just Chatting", "Empty"),
  place: fc.nat(4),
  flag: fc.boolean(),
  pauseMs: fc.constantFrom(0, 0, 5, 40, 200),
});

const picture = ({ stage, sources }) => {
  const { program, preview, studioMode, isTransitioning, isReairing } = stage();
  return { program, preview, studioMode, isTransitioning, isReairing, containers: sources.store.getState() };
};

test("after any mix of taps, edits in OBS, delays and reordered events, the app settles to OBS's state", async () => {
  const delays = fc.array(fc.constantFrom(0, 1, 10, 60, 150), { minLength: 7, maxLength: 23 });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: "max" }), delays, async (steps, delayCycle) => {
      const studio = createStudio({
        collections: testCollections({}),
        canvas: TEST_CANVAS,
        fps: 30,
        kbps: 0,
      });
      let turn = null;
      const nextDelay = () => (turn === null ? 0 : delayCycle[turn++ % delayCycle.length]);
      const remote = await connectRemote(createTestCore(), {}, async () =>
        jittery(openSession(studio), nextDelay),
      );
      const call = (requestType, requestData) => studio.answer({ requestType, requestData }).catch(() => {});

      turn = 0;
      for (const { kind, scene, place, flag, pauseMs } of steps) {
        void STEPS[kind]({ remote, call, scene, flag, row: remote.rows(scene)[place] });
        await vi.advanceTimersByTimeAsync(pauseMs);
      }
      await vi.advanceTimersByTimeAsync(SETTLING_MS);

      const newcomer = await connectRemote(createTestCore(), {}, async () => openSession(studio));
      const [settled, truth] = [picture(remote), picture(newcomer)];
      for (const { core } of [remote, newcomer]) core.dispose();
      vi.clearAllTimers();
      expect(settled).toEqual(truth);
      expect(
        [remote.scenes.sceneWishes, remote.sources.wishes].map((wishes) => wishes.getState().size),
      ).toEqual([0, 0]);
    }),
    { seed: 4455, numRuns: 150 },
  );
});

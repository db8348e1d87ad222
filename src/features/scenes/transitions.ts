import type { Readable } from "../../shared/device";
import type { Toasts } from "../../shared/toasts";
import { ignoreObsFailure, type ObsLink } from "../obs";
import type { ScenesState } from "./state";

/** OBS announces a transition a moment before it names the new scene. */
const SECOND_LOOK_MS = 150;
const PROGRESS_CHECK_MS = 1000;
/** OBS's longest transition, in case its end is never announced. */
export const LONGEST_TRANSITION_MS = 21_000;

interface TransitionNeeds {
  obs: ObsLink;
  toasts: Toasts;
  store: Readable<ScenesState>;
  rereadStage(): Promise<void>;
  learn(facts: Pick<ScenesState, "isTransitioning">): void;
}

/** Keeps `isTransitioning` true for as long as OBS runs one. */
export function followTransitions({ obs, toasts, store, rereadStage, learn }: TransitionNeeds) {
  let running: { name: string; since: number } | null = null;

  function setRunning(next: typeof running) {
    running = next;
    learn({ isTransitioning: next !== null });
  }

  async function noteEnd(ended = running) {
    // In studio mode the end of a transition swaps the preview, which those who wait for it must see.
    await rereadStage();
    if (running === ended) setRunning(null);
  }

  const onEnd = () => void noteEnd().catch(ignoreObsFailure);

  obs.on("SceneTransitionStarted", ({ transitionName }) => {
    setTimeout(() => void rereadStage().catch(ignoreObsFailure), SECOND_LOOK_MS);
    // A cut's start is often announced after its end.
    if (store.getState().transitions.some(({ name, isCut }) => isCut && name === transitionName)) return;
    setRunning({ name: transitionName, since: Date.now() });
  });
  obs.on("CurrentProgramSceneChanged", onEnd);
  obs.on("StudioModeStateChanged", onEnd);
  obs.store.subscribe(({ status }) => status !== "ready" && setRunning(null));

  // Choosing another transition stops a running one for good, though OBS names the new scene.
  obs.on("CurrentSceneTransitionChanged", ({ transitionName }) => {
    if (!running || transitionName === running.name || transitionName === store.getState().transition) return;
    toasts.show({ tone: "error", text: (t) => t("scenes.abandoned") });
    onEnd();
  });

  /** OBS reports the progress of the chosen transition alone. */
  const readProgress = async () => (await obs.request("GetCurrentSceneTransitionCursor")).transitionCursor;

  // For an end that overtook its start.
  obs.poll(PROGRESS_CHECK_MS, async () => {
    const checked = running;
    const age = checked ? Date.now() - checked.since : 0;
    if (age > LONGEST_TRANSITION_MS) return noteEnd();
    if (age < PROGRESS_CHECK_MS || checked?.name !== store.getState().transition) return;
    if ((await readProgress()) >= 1) await noteEnd(checked);
  });

  /** Asks OBS too, since a start is announced late, or not at all if it came before the link. */
  async function isAtRest() {
    if (running) return false;
    const progress = await readProgress();
    const name = store.getState().transition;
    if (name !== null && progress > 0 && progress < 1) setRunning({ name, since: Date.now() });
    return !store.getState().isTransitioning;
  }

  return { isAtRest };
}

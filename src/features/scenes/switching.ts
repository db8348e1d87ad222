import { createStore } from "zustand/vanilla";
import type { Toasts } from "../../shared/toasts";
import { until } from "../../shared/waiting";
import { createWishes } from "../../shared/wishes";
import { failureToast, ignoreObsFailure, type ObsLink } from "../obs";
import type { ScenesMirror } from "./mirror";
import type { Stage } from "./state";
import type { Turns } from "./turns";
import { FOLLOW_THROUGH_MS, nextEvent, whileLinked } from "./waits";

export type Side = "program" | "preview";
export const STUDIO_MODE = "studioMode";

/** The commands that decide what is on program and in preview. */
export function createSwitching(obs: ObsLink, mirror: ScenesMirror, turns: Turns, toasts: Toasts) {
  const { store } = mirror;
  /** Set from a tap on Transition until OBS has begun it. */
  const triggering = createStore<Promise<boolean> | null>(() => null);
  let modeSettled = Promise.resolve(true);
  let previewSettled = Promise.resolve(true);

  /** For requests that OBS answers before it acts. */
  async function seeThrough<Field extends keyof Stage>(field: Field, value: Stage[Field]) {
    const check = () => store.getState()[field] === value;
    if (await whileLinked(obs, until(store, check, FOLLOW_THROUGH_MS))) return;
    await mirror.rereadStage();
    if (!check()) throw new Error(`OBS did not change its ${field}`);
  }

  async function air(sceneName: string) {
    if (modeWishes.store.getState().size > 0 && !(await modeSettled)) throw new Error("Still in studio mode");
    const takeTurn = store.getState().studioMode ? turns.atRest : turns.next;
    await takeTurn(async () => {
      await obs.request("SetCurrentProgramScene", { sceneName });
      mirror.dispatch({ type: "staged", stage: { program: sceneName } });
      void mirror.rereadStage().catch(ignoreObsFailure);
    });
  }

  async function preview(sceneName: string) {
    // A change of mode waits for a tapped Transition, which in turn waits for this pick.
    if (!triggering.getState()) await modeSettled;
    await turns.atRest(async () => {
      await obs.request("SetCurrentPreviewScene", { sceneName });
      await seeThrough("preview", sceneName);
    });
  }

  const sceneWishes = createWishes<string>({
    send: (side, name) => (side === "program" ? air(name) : preview(name)),
    onRefused: (side, name, error) =>
      toasts.show(
        failureToast(error, (t) =>
          t(side === "program" ? "scenes.switchRefused" : "scenes.previewRefused", { name }),
        ),
      ),
  });

  const modeWishes = createWishes<boolean>({
    async send(_key, studioModeEnabled) {
      await triggering.getState();
      await turns.atRest(async () => {
        await obs.request("SetStudioModeEnabled", { studioModeEnabled });
        await seeThrough(STUDIO_MODE, studioModeEnabled);
      });
    },
    onRefused: (_key, _isOn, error) => toasts.show(failureToast(error, (t) => t("scenes.studioModeRefused"))),
  });

  async function trigger(intended: string | null) {
    // A refused pick has had its toast, and what is in preview instead must not go out.
    if (sceneWishes.store.getState().has("preview") && !(await previewSettled)) return false;
    await turns.atRest(async () => {
      if (store.getState().preview !== intended) throw new Error("The preview changed after the tap");
      const ended = nextEvent(obs, "CurrentProgramSceneChanged");
      await obs.request("TriggerStudioModeTransition");
      await whileLinked(
        obs,
        Promise.race([ended, until(store, (state) => state.isTransitioning, FOLLOW_THROUGH_MS)]),
      );
      await mirror.rereadStage();
    });
    return true;
  }

  /** A tap on a scene: it goes on program, or in studio mode into preview. */
  async function pick(name: string): Promise<boolean> {
    if (!(modeWishes.store.getState().get(STUDIO_MODE) ?? store.getState().studioMode))
      return sceneWishes.wish("program", name);
    // A pick made after the tap on Transition is for the next one.
    if (triggering.getState()) await triggering.getState();
    return (previewSettled = sceneWishes.wish("preview", name));
  }

  /** A second tap during a transition would bring the old scene straight back, so it needs a new pick. */
  function canTransition() {
    const { studioMode, isTransitioning } = store.getState();
    const isChangingMode = modeWishes.store.getState().size > 0;
    return (
      studioMode &&
      !isChangingMode &&
      !triggering.getState() &&
      (!isTransitioning || sceneWishes.store.getState().has("preview"))
    );
  }

  function transition() {
    if (!canTransition()) return Promise.resolve(false);
    const outcome = trigger(sceneWishes.store.getState().get("preview") ?? store.getState().preview)
      .catch((error: unknown) => {
        toasts.show(failureToast(error, (t) => t("scenes.transitionRefused")));
        return false;
      })
      .finally(() => triggering.setState(null, true));
    triggering.setState(outcome, true);
    return outcome;
  }

  return {
    sceneWishes: sceneWishes.store,
    modeWishes: modeWishes.store,
    triggering,
    pick,
    canTransition,
    transition,
    setStudioMode: (isOn: boolean) => (modeSettled = modeWishes.wish(STUDIO_MODE, isOn)),
  };
}

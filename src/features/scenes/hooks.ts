import { useMemo, useSyncExternalStore, useCallback } from "react";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { hiddenNames } from "./sceneList";
import type { Scenes } from "./scenes";
import { CHOICE } from "./setup";
import type { ScenesState } from "./state";
import { STUDIO_MODE, type Side } from "./switching";

export const [ScenesContext, useScenes] = featureContext<Scenes>("scenes");

export function useScenesState<Slice>(select: (state: ScenesState) => Slice): Slice {
  return useStore(useScenes().store, select);
}

export type SceneMark = Side | "switching";

/** Program and preview are only ever what OBS has confirmed; a tap not yet confirmed is "switching". */
export function useSceneMark(name: string): SceneMark | null {
  const isWished = useStore(useScenes().sceneWishes, (wishes) => [...wishes.values()].includes(name));
  const side = useScenesState(({ program, preview }) =>
    name === program ? "program" : name === preview ? "preview" : null,
  );
  return side ?? (isWished ? "switching" : null);
}

/** Every scene's name in OBS's order, and the same without those that the user hid. */
export function useSceneNames() {
  const scenes = useScenesState((state) => state.scenes);
  const hiddenScenes = useStore(useScenes().hidden);
  return useMemo(() => {
    const all = scenes.map(({ name }) => name);
    const hidden = hiddenNames(scenes, hiddenScenes);
    return { all, hidden, listed: all.filter((name) => !hidden.has(name)) };
  }, [scenes, hiddenScenes]);
}

export function useWishedStudioMode() {
  const isOn = useScenesState((state) => state.studioMode);
  return useStore(useScenes().modeWishes, (wishes) => wishes.get(STUDIO_MODE)) ?? isOn;
}

export function useCanTransition() {
  const { store, sceneWishes, modeWishes, triggering, canTransition } = useScenes();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [store, sceneWishes, modeWishes, triggering].map((part) => part.subscribe(notify));
      return () => stops.forEach((stop) => stop());
    },
    [store, sceneWishes, modeWishes, triggering],
  );
  return useSyncExternalStore(subscribe, canTransition);
}

export function useChosenTransition() {
  const { transitionWishes, durationWishes } = useScenes();
  const name = useScenesState((state) => state.transition);
  const durationMs = useScenesState((state) => state.durationMs);
  return {
    name: useStore(transitionWishes).get(CHOICE) ?? name,
    durationMs: useStore(durationWishes).get(CHOICE) ?? durationMs,
  };
}

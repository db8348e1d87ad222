import type { Toasts } from "../../shared/toasts";
import { createWishes } from "../../shared/wishes";
import { failureToast, type ObsLink } from "../obs";
import type { ScenesMirror } from "./mirror";
import type { Turns } from "./turns";

/** What OBS accepts. */
export const DURATION_MS = { least: 50, most: 20_000 };
export const CHOICE = "choice";

/** The commands that choose the transition, its duration and the scene collection. */
export function createSetup(obs: ObsLink, mirror: ScenesMirror, turns: Turns, toasts: Toasts) {
  const onRefused = (_key: string, _value: unknown, error: unknown) =>
    toasts.show(failureToast(error, (t) => t("scenes.setupRefused")));

  const transitionWishes = createWishes<string>({
    // Changing it in mid-transition would leave viewers on the old scene.
    send: (_key, transitionName) =>
      turns.atRest(async () => {
        await obs.request("SetCurrentSceneTransition", { transitionName });
        mirror.learn({ transition: transitionName });
      }),
    onRefused,
  });

  const durationWishes = createWishes<number>({
    async send(_key, transitionDuration) {
      await obs.request("SetCurrentSceneTransitionDuration", { transitionDuration });
      mirror.learn({ durationMs: transitionDuration });
    },
    onRefused,
  });

  return {
    transitionWishes: transitionWishes.store,
    durationWishes: durationWishes.store,
    chooseTransition: (name: string) => transitionWishes.wish(CHOICE, name),
    chooseDuration: (milliseconds: number) =>
      durationWishes.wish(CHOICE, Math.min(DURATION_MS.most, Math.max(DURATION_MS.least, milliseconds))),
    async openCollection(name: string) {
      try {
        await obs.request("SetCurrentSceneCollection", { sceneCollectionName: name });
      } catch (error) {
        // The switch shuts the gate before OBS answers, which is how it succeeds.
        if (obs.store.getState().status === "switching") return;
        toasts.show(failureToast(error, (t) => t("scenes.collectionRefused", { name })));
      }
    },
  };
}

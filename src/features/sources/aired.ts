import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { withEntry } from "../../shared/maps";
import type { ObsLink } from "../obs";
import type { Scenes } from "../scenes";
import { reduceSources, type Containers, type Item } from "./state";

/** What we know of the copy of the program scene that studio mode gives viewers. */
export interface Aired {
  /** All items as they were when that copy was made. Empty outside studio mode. */
  containers: Containers;
  /**
   * Whether the scene is known to be neither edited nor in preview since, so that airing it again
   * can bring out nothing else. Moves and crops in preview send us no event.
   */
  isUntouched: boolean;
}

/** After a cut, the scene stays in preview for a frame or two before OBS swaps it out. */
const SWAP_MS = 1000;
const NOT_IN_STUDIO: Aired = { containers: new Map(), isUntouched: false };

export function differ(
  aired: readonly Item[] = [],
  current: readonly Item[] = [],
  isExcused: (item: Item) => boolean = () => false,
) {
  return (
    aired.length !== current.length ||
    current.some(
      (item, index) =>
        item.id !== aired[index]?.id || (item.isShown !== aired[index].isShown && !isExcused(item)),
    )
  );
}

interface AiredNeeds {
  obs: ObsLink;
  scenes: Scenes;
  containers: Readable<Containers>;
  /** Whether a change to this item of the program scene is already on its way to viewers. */
  isOnItsWay(scene: string, item: Item): boolean;
}

export function trackAired({ obs, scenes, containers, isOnItsWay }: AiredNeeds): Readable<Aired> {
  const store = createStore(() => NOT_IN_STUDIO);
  const takeCopy = (isUntouched: boolean) =>
    store.setState({ containers: containers.getState(), isUntouched });

  const markTouched = () => store.setState({ isUntouched: false });
  let swapTimer: ReturnType<typeof setTimeout> | undefined;

  function checkEdits() {
    const { program } = scenes.store.getState();
    if (program === null) return;
    const aired = store.getState().containers.get(program);
    if (differ(aired, containers.getState().get(program), (item) => isOnItsWay(program, item))) markTouched();
  }

  obs.on("SceneTransitionStarted", () => {
    const { studioMode, isReairing, program, preview } = scenes.store.getState();
    if (studioMode) takeCopy(isReairing ? preview !== program : store.getState().isUntouched);
  });

  scenes.store.subscribe(({ studioMode, home, program, preview, isTransitioning }, before) => {
    clearTimeout(swapTimer);
    if (!studioMode) return store.setState(NOT_IN_STUDIO, true);
    // A name that was in no list before is a rename, which airs nothing.
    const hasSwitched = program !== before.program && before.scenes.some(({ name }) => name === program);
    if (!before.studioMode || home !== before.home) takeCopy(false);
    else if (hasSwitched) takeCopy(obs.store.getState().status === "ready");

    if (preview !== program) return;
    if (preview !== before.preview) markTouched();
    else if (!isTransitioning) swapTimer = setTimeout(markTouched, SWAP_MS);
  });

  obs.on("SceneNameChanged", ({ oldSceneName: from, sceneName: to }) =>
    store.setState((aired) => {
      const items = aired.containers.get(from);
      return items
        ? { containers: withEntry(reduceSources(aired.containers, { type: "renamed", from, to }), to, items) }
        : aired;
    }),
  );

  containers.subscribe((current) => {
    if (!scenes.store.getState().studioMode) return;
    // What is read for the first time is taken as aired.
    store.setState((aired) => ({ containers: new Map([...current, ...aired.containers]) }));
    checkEdits();
  });

  // Nothing is known of what happens while the link is down.
  obs.store.subscribe(({ status }) => status !== "ready" && store.setState({ isUntouched: false }));

  return store;
}

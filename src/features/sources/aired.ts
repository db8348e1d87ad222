import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { withEntry } from "../../shared/maps";
import { createRereader, ignoreObsFailure, type ObsLink } from "../obs";
import type { Scenes } from "../scenes";
import type { SourcesMirror } from "./mirror";
import { itemAt, reduceSources, type Address, type Containers, type Item, type SourcesChange } from "./state";

/** What we know of the copy of the program scene that studio mode gives viewers. */
interface Aired {
  /** All items as they were when that copy was made. Empty outside studio mode. */
  containers: Containers;
  /**
   * Whether the scene is known to be neither edited nor in preview since, so that airing it again
   * can bring out nothing else. Moves and crops in preview send us no event.
   */
  isUntouched: boolean;
  /**
   * Whether the program scene itself goes out, so that edits reach viewers at once: with OBS's Duplicate
   * Scene off, or beside the copy, on a second canvas.
   */
  isSceneItselfOnAir: boolean;
}

/** After a cut, the scene stays in preview for a frame or two before OBS swaps it out. */
const SWAP_MS = 1000;
const NOT_IN_STUDIO: Aired = { containers: new Map(), isUntouched: false, isSceneItselfOnAir: false };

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
  mirror: SourcesMirror;
  /** Whether a change to this item of the program scene is already on its way to viewers. */
  isOnItsWay(scene: string, item: Item): boolean;
}

export function trackAired({ obs, scenes, mirror, isOnItsWay }: AiredNeeds) {
  const { store: containers, onRenamed } = mirror;
  const store = createStore(() => NOT_IN_STUDIO);
  const takeCopy = (isUntouched: boolean) =>
    store.setState({ containers: containers.getState(), isUntouched });
  const amend = (change: SourcesChange) =>
    store.setState((aired) => ({ containers: reduceSources(aired.containers, change) }));
  const markTouched = () => store.setState({ isUntouched: false });
  let swapTimer: ReturnType<typeof setTimeout> | undefined;

  /** Where we cannot tell whether an edit went out, a source that may be on air counts as on air. */
  function assumeShownAired(scene: string) {
    const aired = store.getState().containers;
    const items = containers
      .getState()
      .get(scene)
      ?.map((item) => ({
        ...item,
        isShown: item.isShown || Boolean(itemAt(aired, { container: scene, id: item.id })?.isShown),
      }));
    if (items) store.setState({ containers: withEntry(aired, scene, items) });
  }

  const rereadAiring = createRereader(
    async () => {
      const { studioMode, program: sourceName } = scenes.store.getState();
      return (
        studioMode &&
        sourceName !== null &&
        (await obs.request("GetSourceActive", { sourceName })).videoActive
      );
    },
    (isSceneItselfOnAir) => store.setState({ isSceneItselfOnAir }),
  );
  const checkAiring = () => void rereadAiring().catch(ignoreObsFailure);
  // Also OBS's only sign that Duplicate Scene was toggled.
  obs.on("CurrentProgramSceneChanged", checkAiring);

  obs.on("SceneTransitionStarted", () => {
    const { studioMode, isReairing, program, preview } = scenes.store.getState();
    if (studioMode) takeCopy(isReairing ? preview !== program : store.getState().isUntouched);
  });

  scenes.store.subscribe(({ studioMode, home, program, preview, isTransitioning }, before) => {
    clearTimeout(swapTimer);
    if (!studioMode) return store.setState(NOT_IN_STUDIO, true);
    if (!before.studioMode || program !== before.program) checkAiring();
    // A name that was in no list before is a rename, which airs nothing.
    const hasSwitched = program !== before.program && before.scenes.some(({ name }) => name === program);
    if (!before.studioMode || home !== before.home) takeCopy(false);
    else if (hasSwitched) takeCopy(obs.store.getState().status === "ready");

    if (preview !== program) return;
    if (preview !== before.preview) markTouched();
    else if (!isTransitioning) swapTimer = setTimeout(markTouched, SWAP_MS);
  });

  onRenamed((from, to) => amend({ type: "renamed", from, to }));

  containers.subscribe((current, before) => {
    const { studioMode, program } = scenes.store.getState();
    if (!studioMode) return;
    // What is read for the first time is taken as aired.
    store.setState((aired) => ({ containers: new Map([...current, ...aired.containers]) }));
    if (program === null || current.get(program) === before.get(program)) return;
    const { containers: aired, isSceneItselfOnAir } = store.getState();
    if (differ(aired.get(program), current.get(program), (item) => isOnItsWay(program, item))) markTouched();
    if (isSceneItselfOnAir || obs.store.getState().status !== "ready") assumeShownAired(program);
  });

  obs.store.subscribe(({ status }, before) => {
    // Nothing is known of what happens while the link is down.
    if (status !== "ready") markTouched();
    else if (before.status !== "ready") checkAiring();
  });

  return {
    store: store as Readable<Aired>,
    noteAired: (address: Address, isShown: boolean) => amend({ type: "shown", address, isShown }),
  };
}

import pMap from "p-map";
import { createStore } from "zustand/vanilla";
import type { Identity } from "../../shared/identity";
import { createRereader, ignoreObsFailure, type ObsLink } from "../obs";
import type { Scenes } from "../scenes";
import { readItems } from "./reads";
import {
  addressOf,
  inObsTerms,
  keyOf,
  reduceSources,
  type Address,
  type Containers,
  type SourcesChange,
} from "./state";
import { groupsOf, routesFrom, usesOf } from "./tree";

/** Ungrouping in OBS sends no event. */
const SILENT_CHANGES_MS = 20_000;
const BACKGROUND_READS = 2;

type RenameListener = (from: string, to: string) => void;

/** Keeps every scene's items equal to OBS's, so that the list is there the moment a scene is. */
export function mirrorSources(obs: ObsLink, scenes: Scenes) {
  const store = createStore<Containers>(() => new Map());
  /** True while all is read and nothing is under way: only then is a missing item really gone. */
  const settled = createStore(() => false);
  const dispatch = (change: SourcesChange) => store.setState((state) => reduceSources(state, change), true);
  /** UUIDs, or else names: OBS goes on listing a removed source until its scene is next rendered. */
  const removed = new Set<string>();
  const reading = new Set<string>();
  const renameListeners = new Set<RenameListener>();
  let sweeps = 0;

  const sceneNames = () => scenes.store.getState().scenes.map(({ name }) => name);
  const isGroup = (name: string) => !sceneNames().includes(name);

  const rereadItems = createRereader(
    (container: string) => {
      reading.add(container);
      return readItems(obs, container, isGroup(container)).finally(() => reading.delete(container));
    },
    (items, container) =>
      items &&
      dispatch({
        type: "listed",
        container,
        items: items.filter(({ name, uuid }) => !removed.has(uuid ?? name)),
      }),
  );

  /** A move into a group is announced for its scene alone, so a scene is always read with its groups. */
  async function sweep(containers: string[]) {
    sweeps++;
    settled.setState(false);
    try {
      await pMap(
        new Set(containers),
        async (container) => {
          await rereadItems(container);
          await Promise.all(groupsOf(store.getState(), container).map(rereadItems));
        },
        { concurrency: BACKGROUND_READS },
      );
    } finally {
      sweeps--;
    }
    if (sweeps > 0) return;
    const names = sceneNames();
    dispatch({
      type: "kept",
      containers: new Set(names.flatMap((name) => [name, ...groupsOf(store.getState(), name)])),
    });
    settled.setState(names.every((name) => store.getState().has(name)));
  }

  const sweepSoon = (containers: string[]) => void sweep(containers).catch(ignoreObsFailure);
  const holdersOf = (source: string) => usesOf(store.getState(), source).map(({ container }) => container);

  function onStage() {
    const { program, preview } = scenes.store.getState();
    return [program, preview].flatMap((scene) =>
      scene === null ? [] : [...routesFrom(store.getState(), scene).keys()],
    );
  }

  obs.onLoad(async () => {
    removed.clear();
    await scenes.whenLoaded();
    const first = onStage();
    const firstRead = sweep(first);
    sweepSoon(sceneNames().filter((name) => !first.includes(name)));
    await firstRead;
  });
  obs.poll(SILENT_CHANGES_MS, () => sweep(onStage()));

  scenes.store.subscribe((state, before) => {
    if (state.home !== before.home) {
      settled.setState(false);
      dispatch({ type: "kept", containers: new Set() });
    } else if (state.scenes !== before.scenes) {
      const known = new Map(before.scenes.map(({ name, uuid }) => [name, uuid]));
      sweepSoon(
        state.scenes
          .filter(({ name, uuid }) => !known.has(name) || known.get(name) !== uuid)
          .map(({ name }) => name),
      );
    }
  });

  /** A scene on another canvas can have the name of one of ours. An OBS without UUIDs has one canvas. */
  function isOurs({ sceneUuid }: { sceneUuid?: string }) {
    const isIt = ({ uuid }: Identity) => uuid === sceneUuid;
    return (
      scenes.store.getState().scenes.some(isIt) ||
      [...store.getState().values()].some((items) => items.some(isIt))
    );
  }

  const rereadShown = createRereader(
    (key: string) => obs.request("GetSceneItemEnabled", inObsTerms(addressOf(key))),
    ({ sceneItemEnabled }, key) =>
      dispatch({ type: "shown", address: addressOf(key), isShown: sceneItemEnabled }),
  );

  /** Takes a reply's or an event's word at once, and reads back, since they overtake each other. */
  function noteShown(address: Address, isShown: boolean) {
    dispatch({ type: "shown", address, isShown });
    void rereadShown(keyOf(address)).catch(ignoreObsFailure);
    if (reading.has(address.container)) sweepSoon([address.container]);
  }

  function rename(from: string, to: string) {
    renameListeners.forEach((listener) => listener(from, to));
    dispatch({ type: "renamed", from, to });
    removed.delete(to);
    // Either name may have passed to another scene since.
    const namesakes = sceneNames().filter((name) => name === from || name === to);
    sweepSoon([...namesakes, ...holdersOf(to), ...reading]);
  }

  obs.on(
    "SceneItemEnableStateChanged",
    (event) =>
      isOurs(event) &&
      noteShown({ container: event.sceneName, id: event.sceneItemId }, event.sceneItemEnabled),
  );
  for (const type of [
    "SceneItemCreated",
    "SceneItemRemoved",
    "SceneItemListReindexed",
    "SceneCreated",
  ] as const) {
    obs.on(type, (event) => isOurs(event) && sweepSoon([event.sceneName]));
  }
  obs.on("InputNameChanged", ({ oldInputName, inputName }) => rename(oldInputName, inputName));
  obs.on("SceneNameChanged", (event) => isOurs(event) && rename(event.oldSceneName, event.sceneName));

  function noteRemoved(name: string, uuid?: string) {
    removed.add(uuid ?? name);
    sweepSoon(holdersOf(name));
  }

  const noteCreated = (name: string, uuid?: string) =>
    removed.delete(uuid ?? name) && sweepSoon(sceneNames());
  obs.on("InputRemoved", ({ inputName, inputUuid }) => noteRemoved(inputName, inputUuid));
  obs.on("SceneRemoved", ({ sceneName, sceneUuid }) => noteRemoved(sceneName, sceneUuid));
  obs.on("InputCreated", ({ inputName, inputUuid }) => noteCreated(inputName, inputUuid));
  obs.on("SceneCreated", ({ sceneName, sceneUuid }) => noteCreated(sceneName, sceneUuid));

  /** Tells of a source, group or scene of ours that is renamed, just before the store does. */
  function onRenamed(listener: RenameListener) {
    renameListeners.add(listener);
    return () => void renameListeners.delete(listener);
  }

  return { store, settled, noteShown, onRenamed };
}

export type SourcesMirror = ReturnType<typeof mirrorSources>;

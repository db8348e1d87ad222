import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import { withEntry, withoutEntry } from "../../shared/maps";
import type { ObsLink } from "../obs";
import type { Pictures } from "../pictures";
import type { Scenes } from "../scenes";
import { watchForBlackout } from "./blackout";
import { createFilters } from "./filters";
import { mirrorSources } from "./mirror";
import { createPins } from "./pins/pins";
import { keyOf, type Address } from "./state";
import { usesOf, withAncestors } from "./tree";
import { createVisibility } from "./visibility";

export async function createSources({
  obs,
  scenes,
  pictures,
  ...core
}: Core & { obs: ObsLink; scenes: Scenes; pictures: Pictures }) {
  const mirror = mirrorSources(obs, scenes);
  const { store, onRenamed } = mirror;
  const visibility = createVisibility(obs, scenes, mirror, core.toasts);
  const refreshPictures = (changed: string) => pictures.refresh(withAncestors(store.getState(), changed));
  /** For each source hidden in every scene, where it was shown before. */
  const undoable = createStore<ReadonlyMap<string, Address[]>>(() => new Map());

  store.subscribe((containers, before) => {
    for (const [name, items] of containers)
      if (before.has(name) && before.get(name) !== items) refreshPictures(name);
  });
  scenes.store.subscribe((state, before) => state.home !== before.home && undoable.setState(new Map(), true));

  onRenamed((from, to) => {
    const follow = (name: string) => (name === from ? to : name);
    const entries = [...undoable.getState()].map(
      ([source, uses]) =>
        [follow(source), uses.map(({ container, id }) => ({ container: follow(container), id }))] as const,
    );
    undoable.setState(new Map(entries), true);
  });

  /** In studio mode that includes where only the aired copy still shows it. */
  function shownUses(source: string): Address[] {
    const { program } = scenes.store.getState();
    const stillOnAir = usesOf(visibility.aired.getState().containers, source)
      .filter((use) => use.container === program && use.isShown)
      .map(keyOf);
    return usesOf(store.getState(), source).filter((use) => use.isShown || stillOnAir.includes(keyOf(use)));
  }

  return {
    ...visibility,
    store,
    onRenamed,
    pins: await createPins(core, scenes, mirror),
    filters: createFilters(core, obs, refreshPictures),
    isBlackedOut: watchForBlackout({ obs, scenes, containers: store, aired: visibility.aired }),
    undoable,
    shownUses,
    async hideEverywhere(source: string) {
      const shown = shownUses(source);
      undoable.setState((all) => withEntry(all, source, shown), true);
      await visibility.setShown(shown, { isShown: false, side: "program" });
    },
    async undoHideEverywhere(source: string) {
      const hidden = undoable.getState().get(source) ?? [];
      const restored = await visibility.setShown(hidden, { isShown: true, side: "program" });
      if (restored.length === hidden.length) undoable.setState((all) => withoutEntry(all, source), true);
    },
  };
}

export type Sources = Awaited<ReturnType<typeof createSources>>;

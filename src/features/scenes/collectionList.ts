import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { KeyValueStore, Readable } from "../../shared/device";
import { openRecord, writeRecord } from "../../shared/storedRecord";
import type { Identity } from "../../shared/identity";
import type { Home, ScenesState } from "./state";

export interface CollectionListFormat<Entry> {
  key: string;
  entry: z.ZodType<Entry>;
  sceneOf(entry: Entry): Identity;
}

const NONE: never[] = [];
const isAt = (home: Home | null) => (list: Home) =>
  list.connectionId === home?.connectionId && list.collection === home.collection;

function recordFormat<Entry>({ key, entry }: CollectionListFormat<Entry>) {
  const schema = z.object({
    lists: z.array(z.object({ connectionId: z.string(), collection: z.string(), entries: z.array(entry) })),
  });
  return { key, version: 1, schema, initial: { lists: [] } };
}

/** Gives a device its first list, before the list is opened. */
export function writeCollectionList<Entry>(
  storage: KeyValueStore,
  format: CollectionListFormat<Entry>,
  home: Home,
  entries: Entry[],
) {
  return writeRecord(storage, recordFormat(format), { lists: [{ ...home, entries }] });
}

/** A list that the device keeps for each connection and collection. `store` holds the open one's. */
export async function openCollectionList<Entry>(
  core: Core,
  scenes: Readable<ScenesState>,
  format: CollectionListFormat<Entry>,
) {
  const record = await openRecord(core, recordFormat(format));
  const store = createStore<Entry[]>(() => NONE);

  /** A renamed collection shows only as one name gone and another new, with the same scenes. */
  function underFormerName({ home, collections, scenes: all }: ScenesState) {
    // Names repeat between collections, so they count only where there is no UUID.
    const isHere = ({ name, uuid }: Identity) =>
      all.some((scene) => (uuid ? scene.uuid === uuid : scene.name === name));
    return record
      .getState()
      .lists.find(
        ({ connectionId, collection, entries }) =>
          connectionId === home?.connectionId &&
          !collections.includes(collection) &&
          entries.some((kept) => isHere(format.sceneOf(kept))),
      );
  }

  function update(change: (entries: Entry[]) => Entry[]) {
    const { home } = scenes.getState();
    const entries = replaceEqualDeep(store.getState(), change(store.getState()));
    if (!home || entries === store.getState()) return;
    record.setState(({ lists }) => ({
      lists: [{ ...home, entries }, ...lists.filter((list) => !isAt(home)(list))],
    }));
    store.setState(entries, true);
  }

  scenes.subscribe((state, before) => {
    if (state.home === before.home) return;
    const list = record.getState().lists.find(isAt(state.home)) ?? underFormerName(state);
    store.setState(list?.entries ?? NONE, true);
  });

  return { store: store as Readable<Entry[]>, update };
}

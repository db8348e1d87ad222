import { replaceEqualDeep } from "@tanstack/react-query";
import { renamed, type Identity } from "../../shared/identity";
import { withEntry, withoutEntry } from "../../shared/maps";

/** One use of a source in a scene or group. */
export interface Item extends Identity {
  id: number;
  /** "group", "scene", or OBS's kind of input. */
  kind: string;
  isShown: boolean;
  /** The source's own width over its height, while it has a picture. */
  aspect: number | null;
}

/** Ids repeat between a scene and its groups, so an item is found by both. */
export interface Address {
  container: string;
  id: number;
}

/** The items of each scene and group, top first. */
export type Containers = ReadonlyMap<string, readonly Item[]>;

export const keyOf = ({ container, id }: Address) => `${id}/${container}`;
export const addressOf = (key: string): Address => ({
  id: parseInt(key, 10),
  container: key.slice(key.indexOf("/") + 1),
});
export const inObsTerms = ({ container, id }: Address) => ({ sceneName: container, sceneItemId: id });
export const opensUp = ({ kind }: Item) => kind === "group" || kind === "scene";
export const itemAt = (containers: Containers, { container, id }: Address) =>
  containers.get(container)?.find((item) => item.id === id);

export type SourcesChange =
  | { type: "listed"; container: string; items: Item[] }
  | { type: "shown"; address: Address; isShown: boolean }
  | { type: "renamed"; from: string; to: string }
  | { type: "kept"; containers: ReadonlySet<string> };

function withItems(state: Containers, container: string, items: readonly Item[]) {
  const shared = replaceEqualDeep(state.get(container), items);
  return shared === state.get(container) ? state : withEntry(state, container, shared);
}

export function reduceSources(state: Containers, change: SourcesChange): Containers {
  switch (change.type) {
    case "listed":
      return withItems(state, change.container, change.items);
    case "shown": {
      const { address, isShown } = change;
      const items = state
        .get(address.container)
        ?.map((item) => (item.id === address.id ? { ...item, isShown } : item));
      return items ? withItems(state, address.container, items) : state;
    }
    case "renamed": {
      const { from, to } = change;
      return new Map(
        // What was known under the new name is of an earlier scene, or of this one read early.
        [...(state.has(from) ? withoutEntry(state, to) : state)].map(([name, items]) => [
          name === from ? to : name,
          replaceEqualDeep(
            items,
            items.map((item) => renamed(item, from, to)),
          ),
        ]),
      );
    }
    case "kept": {
      const kept = [...state].filter(([name]) => change.containers.has(name));
      return kept.length === state.size ? state : new Map(kept);
    }
  }
}

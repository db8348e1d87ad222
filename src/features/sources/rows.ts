import { matching, type Identity } from "../../shared/identity";
import { findPinned, type Pin } from "./pins/pin";
import { keyOf, opensUp } from "./state";
import { placedIn, routesFrom, type PlacedItem } from "./tree";
import type { SideView, Timing } from "./view";

/** One line of a source list. It is flat, so that a row renders again only when one of these changes. */
export interface SourceRowModel extends PlacedItem {
  rowKey: string;
  depth: number;
  pinId: string | null;
  /** Where a pinned source lives, unless that is the listed scene itself. */
  place: string | null;
  /** Its number among the source's copies in one container, from the top. */
  copy: number;
  copies: number;
  /** Null for a source that does not open. */
  childCount: number | null;
  isExpanded: boolean;
  isUnderHiddenParent: boolean;
  /** A pin whose source is no longer there. */
  isGone: boolean;
  timing: Timing | null;
}

interface RowsOptions {
  view: SideView;
  scenes: Identity[];
  pins: Pin[];
  expanded: ReadonlySet<string>;
}

type Spot = Pick<SourceRowModel, "rowKey" | "depth" | "isUnderHiddenParent"> & Partial<SourceRowModel>;

const PATH_MARK = " › ";
const PLAIN_ROW = {
  pinId: null,
  place: null,
  copy: 1,
  copies: 1,
  childCount: null,
  isExpanded: false,
  isGone: false,
  timing: null,
};

function goneRow({ id, source, kind, scene }: Pin): SourceRowModel {
  return {
    ...PLAIN_ROW,
    ...source,
    kind,
    id: 0,
    container: scene.name,
    isShown: false,
    aspect: null,
    rowKey: id,
    pinId: id,
    place: scene.name,
    depth: 0,
    isUnderHiddenParent: false,
    isGone: true,
  };
}

function prepare({ view: { containers, timingOf }, scenes, pins, expanded }: RowsOptions) {
  const pinned = pins.flatMap((pin) => {
    const home = matching(scenes, pin.scene)[0]?.name;
    // A scene that has not been read yet cannot say whether its source is gone.
    const isUnread =
      home !== undefined && [...routesFrom(containers, home).keys()].some((name) => !containers.has(name));
    const item = findPinned({ scenes, containers }, pin);
    return item || !isUnread ? [{ pin, home, item }] : [];
  });
  const lifted = new Set(pinned.map(({ item }) => item && keyOf(item)));

  function withChildren(item: PlacedItem, spot: Spot): SourceRowModel[] {
    const copies = containers.get(item.container)?.filter(({ name }) => name === item.name) ?? [];
    const isExpanded = expanded.has(spot.rowKey);
    const row = {
      ...PLAIN_ROW,
      ...item,
      ...spot,
      isExpanded,
      copy: copies.findIndex(({ id }) => id === item.id) + 1,
      copies: copies.length,
      childCount: opensUp(item) ? (containers.get(item.name)?.length ?? 0) : null,
      timing: timingOf(item),
    };
    const below = {
      rowKey: spot.rowKey,
      depth: spot.depth + 1,
      isUnderHiddenParent: spot.isUnderHiddenParent || !item.isShown,
    };
    return isExpanded ? [row, ...unpinnedIn(item.name, below)] : [row];
  }

  function unpinnedIn(container: string, spot: Spot) {
    return placedIn(containers, container)
      .filter((item) => !lifted.has(keyOf(item)))
      .flatMap((item) => withChildren(item, { ...spot, rowKey: `${item.id}/${spot.rowKey}` }));
  }

  function pinRows({ pin, item }: (typeof pinned)[number], through: string[], isOpen = true) {
    if (!item) return [goneRow(pin)];
    return withChildren(item, {
      rowKey: pin.id,
      pinId: pin.id,
      depth: 0,
      place: through.join(PATH_MARK) || null,
      isUnderHiddenParent: !isOpen,
    });
  }

  return { pinned, pinRows, unpinnedIn };
}

/** A scene's sources: its pins first, lifted out of wherever they sit, then the rest in OBS's order. */
export function sceneRows(scene: string, options: RowsOptions) {
  const { pinned, pinRows, unpinnedIn } = prepare(options);
  const routes = routesFrom(options.view.containers, scene);
  return {
    pinned: pinned.flatMap((entry) => {
      const route = routes.get(entry.item?.container ?? entry.home ?? "");
      return route ? pinRows(entry, route.through, route.isOpen) : [];
    }),
    rest: unpinnedIn(scene, { rowKey: scene, depth: 0, isUnderHiddenParent: false }),
  };
}

/** Every pin of the collection, each with its scene. */
export function allPinRows(options: RowsOptions) {
  const { pinned, pinRows } = prepare(options);
  return {
    pinned: pinned.flatMap((entry) => {
      const { item, home = "" } = entry;
      const route = item && routesFrom(options.view.containers, home).get(item.container);
      return pinRows(entry, [home, ...(route?.through ?? [])], route?.isOpen);
    }),
    rest: [],
  };
}

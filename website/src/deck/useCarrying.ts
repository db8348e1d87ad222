import type { DragMoveEvent } from "@dnd-kit/core";
import { arrayMove } from "@dnd-kit/sortable";
import type { DeckGeometry } from "@scenelamp/contract/deck";
import { useState, type KeyboardEvent, type RefObject } from "react";
import { placeAt, placeInNextRow } from "./landing";
import type { NamedTile } from "./tiles";

export interface Carried {
  tiles: NamedTile[];
  geometry: DeckGeometry;
  /** Screen pixels to a point of the phone. */
  scale: number;
  onMove: (tile: NamedTile, to: number) => void;
}

/** A tile on its way to another place, by pointer or keyboard. Nothing is saved until it is put down. */
export function useCarrying(
  { tiles, geometry, scale, onMove }: Carried,
  grid: RefObject<HTMLElement | null>,
) {
  const [held, setHeld] = useState<{ id: string; to: number; by: "pointer" | "keyboard" } | null>(null);
  const from = tiles.findIndex(({ id }) => id === held?.id);
  const tile = tiles[from];
  // Another device may remove tiles meanwhile, even this one.
  const to = Math.min(held?.to ?? 0, tiles.length - 1);
  const order = tile && to !== from ? arrayMove(tiles, from, to) : tiles;

  const putBack = () => setHeld(null);
  const carryTo = (place: number) => held && place !== to && tiles[place] && setHeld({ ...held, to: place });
  const pickUp = (id: string, by: "pointer" | "keyboard") =>
    setHeld({ id, by, to: tiles.findIndex((other) => other.id === id) });

  function putDown(place: number) {
    if (tile && place !== from) onMove(tile, place);
    putBack();
  }

  function placeUnder({ active }: DragMoveEvent) {
    const [dragged, origin] = [active.rect.current.translated, grid.current?.getBoundingClientRect()];
    if (!tile || !dragged || !origin) return to;
    const corner = { left: (dragged.left - origin.left) / scale, top: (dragged.top - origin.top) / scale };
    return placeAt(tiles, from, corner, geometry);
  }

  const keysWhileHeld: Record<string, () => unknown> = {
    " ": () => putDown(to),
    Enter: () => putDown(to),
    Escape: putBack,
    ArrowLeft: () => carryTo(to - 1),
    ArrowRight: () => carryTo(to + 1),
    ArrowUp: () => carryTo(placeInNextRow(order, to, -1, geometry)),
    ArrowDown: () => carryTo(placeInNextRow(order, to, 1, geometry)),
    Home: () => carryTo(0),
    End: () => carryTo(tiles.length - 1),
  };

  return {
    order,
    held: tile && held && { tile, to, by: held.by },
    byPointer: {
      onDragStart: ({ active }: Pick<DragMoveEvent, "active">) => pickUp(String(active.id), "pointer"),
      onDragMove: (event: DragMoveEvent) => void carryTo(placeUnder(event)),
      onDragEnd: (event: DragMoveEvent) => putDown(placeUnder(event)),
      onDragCancel: putBack,
    },
    onBlur: () => held?.by === "keyboard" && putBack(),
    /** True if the key was for carrying. */
    takeKey(event: KeyboardEvent, id: string) {
      if (held?.by === "pointer") return true;
      const action = tile ? keysWhileHeld[event.key] : event.key === " " && (() => pickUp(id, "keyboard"));
      if (!action) return false;
      event.preventDefault();
      action();
      return true;
    },
  };
}

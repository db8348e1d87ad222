import { arrayMove } from "@dnd-kit/sortable";
import { packTiles, tileBox, type DeckGeometry } from "@scenelamp/contract/deck";
import type { Tile } from "@scenelamp/contract/settings";

type Sized = Pick<Tile, "size">;
export type Box = ReturnType<typeof tileBox>;

/** A tile lands at most this many rows from the one before it, so only nearby places need packing. */
const REACH = 3;

/** Where the tile at `from` would lie at each place in the order that is near this row. */
function landingsNear(tiles: Sized[], from: number, row: number, geometry: DeckGeometry) {
  const others = packTiles(tiles.toSpliced(from, 1), geometry.columns);
  const rowsBefore = [0, ...others.map((placement) => placement.row)];
  const nearRow = Math.min(Math.max(row, 0), rowsBefore.at(-1) ?? 0);
  return rowsBefore.flatMap((rowBefore, to) => {
    if (Math.abs(rowBefore - nearRow) > REACH) return [];
    const landed = packTiles(arrayMove(tiles, from, to).slice(0, to + 1), geometry.columns).slice(to);
    return landed.map((placement) => ({ to, ...tileBox(placement, geometry) }));
  });
}

type Corner = Pick<Box, "left" | "top">;

function nearest(landings: (Corner & { to: number })[], { left, top }: Corner, from: number) {
  const distance = (corner: Corner) => Math.hypot(corner.left - left, corner.top - top);
  // Two places in the order can be the same spot. The nearer one then disturbs the others least.
  return landings.toSorted(
    (a, b) => distance(a) - distance(b) || Math.abs(a.to - from) - Math.abs(b.to - from),
  )[0]?.to;
}

/**
 * The place in the order at which a dragged tile lands nearest to where it is held. It does not depend on
 * how the others have made way, so tiles of different sizes never flicker back and forth.
 */
export function placeAt(tiles: Sized[], from: number, corner: Corner, geometry: DeckGeometry) {
  const heldRow = Math.round(corner.top / (geometry.cellHeight + geometry.gap));
  const isUnderAll = packTiles(tiles, geometry.columns).every(({ row, rows }) => row + rows <= heldRow);
  if (isUnderAll) return tiles.length - 1;
  return nearest(landingsNear(tiles, from, heldRow, geometry), corner, from) ?? from;
}

/** The place in the order that takes a tile up (-1) or down (1) the grid. */
export function placeInNextRow(tiles: Sized[], from: number, direction: number, geometry: DeckGeometry) {
  const placement = packTiles(tiles, geometry.columns)[from];
  if (!placement) return from;
  const box = tileBox(placement, geometry);
  const landings = landingsNear(tiles, from, placement.row + direction, geometry);
  return (
    nearest(
      landings.filter(({ top }) => Math.sign(top - box.top) === direction),
      box,
      from,
    ) ?? from
  );
}

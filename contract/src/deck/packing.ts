import type { Tile } from "../settings";

const SPANS = {
  "1x1": { columns: 1, rows: 1 },
  "2x1": { columns: 2, rows: 1 },
  "2x2": { columns: 2, rows: 2 },
};

export interface Placement<Placed> {
  tile: Placed;
  column: number;
  row: number;
  columns: number;
  rows: number;
}

/** Puts each tile in the first free place after the one before it, so reading order is the user's order. */
export function packTiles<Placed extends Pick<Tile, "size">>(
  tiles: readonly Placed[],
  columnCount: number,
): Placement<Placed>[] {
  const taken = new Set<number>();
  let cell = 0;
  return tiles.map((tile) => {
    const { rows } = SPANS[tile.size];
    const columns = Math.min(SPANS[tile.size].columns, columnCount);
    const covered = () =>
      Array.from(
        { length: columns * rows },
        (_, part) => cell + (part % columns) + Math.floor(part / columns) * columnCount,
      );
    while ((cell % columnCount) + columns > columnCount || covered().some((part) => taken.has(part))) cell++;
    covered().forEach((part) => taken.add(part));
    return { tile, column: cell % columnCount, row: Math.floor(cell / columnCount), columns, rows };
  });
}

import { deckGeometry, packTiles, tileBox } from "@scenelamp/contract/deck";
import { TILE_SIZES } from "@scenelamp/contract/settings";
import fc from "fast-check";
import { expect, test } from "vitest";
import { placeAt, placeInNextRow } from "../../website/src/deck/landing";

const phoneWith = (columns) =>
  deckGeometry({ width: 390, isLandscape: false, isTablet: false }, { columns, sceneColumn: "left" });

function boxAfterMove(tiles, from, to, geometry) {
  const moved = tiles.toSpliced(from, 1).toSpliced(to, 0, tiles[from]);
  return tileBox(packTiles(moved, geometry.columns)[to], geometry);
}

const moves = fc
  .tuple(
    fc.array(fc.record({ size: fc.constantFrom(...TILE_SIZES) }), {
      minLength: 1,
      maxLength: 40,
      size: "max",
    }),
    fc.integer({ min: 2, max: 6 }),
    fc.nat(),
    fc.nat(),
  )
  .map(([tiles, columns, from, to]) => ({
    tiles,
    geometry: phoneWith(columns),
    from: from % tiles.length,
    to: to % tiles.length,
  }));
const forAnyMove = (check) => fc.assert(fc.property(moves, check), { seed: 8, numRuns: 300 });

test("a tile that is dropped near a spot where it can lie lands on that spot", () =>
  forAnyMove(({ tiles, geometry, from, to }) => {
    const wanted = boxAfterMove(tiles, from, to, geometry);
    const place = placeAt(tiles, from, { left: wanted.left + 9, top: wanted.top - 12 }, geometry);
    expect(boxAfterMove(tiles, from, place, geometry)).toEqual(wanted);
  }));

test("a tile that is dropped where it was changes no order", () =>
  forAnyMove(({ tiles, geometry, from }) => {
    expect(placeAt(tiles, from, boxAfterMove(tiles, from, from, geometry), geometry)).toBe(from);
  }));

test("a tile that is dropped in the empty room under the others goes last", () =>
  forAnyMove(({ tiles, geometry, from }) => {
    expect(placeAt(tiles, from, { left: 0, top: 20_000 }, geometry)).toBe(tiles.length - 1);
  }));

test.each([
  [4, -1, 1],
  [4, 1, 7],
  [5, 1, 7],
  [1, -1, 1],
  [7, 1, 7],
])("among eight tiles in three columns, tile %d goes by %d row to place %d", (from, direction, to) => {
  const tiles = Array.from({ length: 8 }, () => ({ size: "1x1" }));
  expect(placeInNextRow(tiles, from, direction, phoneWith(3))).toBe(to);
});

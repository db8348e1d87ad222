import { deckGeometry, packTiles } from "@scenelamp/contract/deck";
import { SCENE_COLUMNS, TILE_SIZES } from "@scenelamp/contract/settings";
import fc from "fast-check";
import { expect, test } from "vitest";

const columnCount = fc.integer({ min: 2, max: 6 });

test("tiles never overlap, leave the columns, get lost or change their order", () => {
  const anyTiles = fc.array(fc.record({ size: fc.constantFrom(...TILE_SIZES) }), {
    maxLength: 60,
    size: "max",
  });
  fc.assert(
    fc.property(anyTiles, columnCount, (tiles, count) => {
      const placements = packTiles(tiles, count);
      const cells = placements.flatMap(({ column, row, columns, rows }) =>
        Array.from(
          { length: columns * rows },
          (_, part) => `${column + (part % columns)},${row + Math.floor(part / columns)}`,
        ),
      );
      expect(new Set(cells).size).toBe(cells.length);
      expect(placements.filter(({ column, columns }) => column < 0 || column + columns > count)).toEqual([]);
      expect(placements.map(({ columns, rows }) => `${columns}x${rows}`)).toEqual(
        tiles.map(({ size }) => size),
      );
      expect(placements.toSorted((a, b) => a.row - b.row || a.column - b.column)).toEqual(placements);
    }),
    { seed: 4455 },
  );
});

test("small tiles fill the room beside a large one", () => {
  const places = packTiles(
    ["2x2", "1x1", "1x1", "2x1"].map((size) => ({ size })),
    3,
  );
  expect(places.map(({ column, row }) => `${column},${row}`)).toEqual(["0,0", "2,0", "2,1", "0,2"]);
});

test("from a 360 pt phone up, every layout fills the width with targets of 44 pt or more", () => {
  const screen = fc.oneof(
    fc.record({
      width: fc.integer({ min: 360, max: 699 }),
      isLandscape: fc.constant(false),
      isTablet: fc.constant(false),
    }),
    fc.record({
      width: fc.integer({ min: 560, max: 960 }),
      isLandscape: fc.constant(true),
      isTablet: fc.constant(false),
    }),
    fc.record({
      width: fc.integer({ min: 700, max: 1400 }),
      isLandscape: fc.boolean(),
      isTablet: fc.constant(true),
    }),
  );
  fc.assert(
    fc.property(screen, columnCount, fc.constantFrom(...SCENE_COLUMNS), (size, columns, sceneColumn) => {
      const { padding, keysWidth, scenesWidth, gridWidth, cellWidth, ...grid } = deckGeometry(size, {
        columns,
        sceneColumn,
      });
      const parts = [keysWidth, scenesWidth, gridWidth].filter(Boolean);
      expect(parts.reduce((sum, part) => sum + part + padding, padding)).toBe(size.width);
      expect(Math.min(cellWidth, grid.cellHeight, ...parts)).toBeGreaterThanOrEqual(44);
      expect(grid.columns).toBeGreaterThanOrEqual(columns);
    }),
    { seed: 4455, numRuns: 500 },
  );
});

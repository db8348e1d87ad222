import { expect, test } from "vitest";
import { fitTitle } from "../../src/features/deck/tileText";

const CELL = [
  { width: 78, height: 86 },
  { width: 65, height: 31 },
];
const LARGE = [
  { width: 164, height: 180 },
  { width: 144, height: 100 },
];

test.each([
  ["Applause", CELL, 1, 12, 1],
  ["Applause now", CELL, 1, 12, 2],
  ["Dankeschön", CELL, 1, 10, 1],
  ["ご視聴ありがとうございます", CELL, 1, 10, 2],
  ["Welcome in, raiders!", LARGE, 1, 16, 4],
  ["Welcome in, raiders! ".repeat(5), LARGE, 1, 14, 5],
  ["Welcome in, raiders! ".repeat(5), LARGE, 2, 14, 4],
])(
  "a tile sets “%s” in the size and lines that fit",
  (title, [tile, room], fontScale, fontSize, numberOfLines) => {
    expect(fitTitle(title, tile, room, fontScale)).toMatchObject({ style: { fontSize }, numberOfLines });
  },
);

import type { General } from "../settings";
import type { Placement } from "./packing";

const THUMB = 44;
const ROOMY_GAP = 8;
const TIGHT_GAP = 4;
const NARROWEST_SCENES = 52;
const SHORTEST_CELL = 64;
const TABLET_CELL = 96;
const TALLEST_CELL = 132;
const SIDE_KEYS_WIDTH = 176;

export interface DeckScreen {
  width: number;
  isLandscape: boolean;
  isTablet: boolean;
}

/** The deck's measures in points. Gaps and the scene column give way before a tile gets too small to hit. */
export function deckGeometry(screen: DeckScreen, layout: Pick<General, "columns" | "sceneColumn">) {
  const { width, isLandscape, isTablet } = screen;
  // A phone on its side has no height for a top row, so its four keys go in a block beside the tiles.
  const keysWidth = isLandscape && !isTablet ? SIDE_KEYS_WIDTH : 0;
  const wantedScenes = layout.sceneColumn === "hidden" ? 0 : isTablet ? 190 : 104;
  const gridNeeds = (gap: number) => layout.columns * (THUMB + gap) - gap;
  const roomAt = (gap: number) =>
    width - 3 * gap - (keysWidth && keysWidth + 1.5 * gap) - (wantedScenes && 1.5 * gap);

  const gap = roomAt(ROOMY_GAP) - wantedScenes >= gridNeeds(ROOMY_GAP) ? ROOMY_GAP : TIGHT_GAP;
  const scenesWidth = Math.min(wantedScenes, Math.max(NARROWEST_SCENES, roomAt(gap) - gridNeeds(gap)));
  const gridWidth = roomAt(gap) - scenesWidth;
  // Sideways there are up to twice the columns, so that tiles keep about their size.
  const narrowest = isTablet ? TABLET_CELL : SHORTEST_CELL;
  const sidewaysColumns = Math.min(2 * layout.columns, Math.floor((gridWidth + gap) / (narrowest + gap)));
  const columns = Math.max(layout.columns, isLandscape ? sidewaysColumns : 0);
  const cellWidth = (gridWidth + gap) / columns - gap;
  const cellHeight = Math.round(Math.min(TALLEST_CELL, Math.max(SHORTEST_CELL, cellWidth * 1.1)));
  return { padding: 1.5 * gap, gap, keysWidth, scenesWidth, gridWidth, columns, cellWidth, cellHeight };
}

export type DeckGeometry = ReturnType<typeof deckGeometry>;

export function tileBox(
  { column, row, columns, rows }: Placement<unknown>,
  { cellWidth, cellHeight, gap }: DeckGeometry,
) {
  return {
    left: column * (cellWidth + gap),
    top: row * (cellHeight + gap),
    width: columns * (cellWidth + gap) - gap,
    height: rows * (cellHeight + gap) - gap,
  };
}

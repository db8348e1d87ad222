import { matching, type Identity } from "../../shared/identity";

export const CARD_SIZES = ["small", "medium", "large"] as const;
export type CardSize = (typeof CARD_SIZES)[number];

/** The least width of a 16:9 card. */
const CARD_WIDTH: Record<CardSize, number> = { small: 84, medium: 124, large: 190 };
export const CARD_GAP = 10;
const NARROWEST_CARD = 64;
const OVERVIEW_CARDS = 12;
const OVERVIEW_CROPS = [1, 4 / 3, 16 / 9];

const plain = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ß/g, "ss");

/** The names that hold every word of the query, whatever the case and accents. */
export function searchNames(names: string[], query: string) {
  const words = plain(query).split(/\s+/);
  return names.filter((name) => words.every((word) => plain(name).includes(word)));
}

export function hiddenNames(scenes: Identity[], hidden: Identity[]) {
  return new Set(hidden.flatMap((identity) => matching(scenes, identity)).map(({ name }) => name));
}

/** A card keeps its area on any canvas, so portrait ones are narrower and ultrawide ones wider. */
export function columnsFor(width: number, size: CardSize, aspect: number) {
  const least = Math.max(NARROWEST_CARD, CARD_WIDTH[size] * Math.sqrt(aspect / (16 / 9)));
  return Math.max(aspect < 1 ? 2 : 1, Math.floor((width + CARD_GAP) / (least + CARD_GAP)));
}

export const cardWidthFor = (width: number, columns: number) => (width - (columns - 1) * CARD_GAP) / columns;

/** Small cards are for overview: in a low panel they get narrower, then cropped, until a dozen are in view. */
export function overviewGrid(
  width: number,
  canvasAspect: number,
  rowsInView: (cardWidth: number, aspect: number) => number,
) {
  const grid = { columns: 1, aspect: canvasAspect };
  const showsDozen = () =>
    grid.columns * rowsInView(cardWidthFor(width, grid.columns), grid.aspect) >= OVERVIEW_CARDS;
  for (const crop of OVERVIEW_CROPS) {
    grid.aspect = Math.max(crop, canvasAspect);
    grid.columns = columnsFor(width, "small", grid.aspect);
    while (!showsDozen() && cardWidthFor(width, grid.columns + 1) >= NARROWEST_CARD) grid.columns++;
    if (showsDozen()) break;
  }
  return grid;
}

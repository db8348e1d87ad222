const LARGE = { fontSize: 16, lineHeight: 21 };
const MEDIUM = { fontSize: 14, lineHeight: 18 };
export const SMALL = { fontSize: 12, lineHeight: 15 };
export const TINY = { fontSize: 10, lineHeight: 13, letterSpacing: -0.3 };

/** A semibold letter's usual width over its font size. */
const LETTER_WIDTH = 0.57;

const MAX_FONT_SCALE = 1.15;

export interface Size {
  width: number;
  height: number;
}

export const isTiny = ({ width }: Size) => width < 66;
export const isLarge = ({ width, height }: Size) => Math.min(width, height) >= 124;

function sizesFor(tile: Size) {
  if (isLarge(tile)) return { usual: LARGE, smaller: MEDIUM };
  if (tile.width >= 100) return { usual: MEDIUM, smaller: SMALL };
  return { usual: isTiny(tile) ? TINY : SMALL, smaller: TINY };
}

/** A title's `Label` props for the `room` that it has: all lines that fit, and a size smaller before it is cut. */
export function fitTitle(title: string, tile: Size, room: Size, fontScale: number) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const words = title.split(/[\s-]+/);
  const longest = Math.max(...words.map(({ length }) => length));
  const { usual, smaller } = sizesFor(tile);
  const linesAt = ({ lineHeight }: typeof usual) =>
    Math.max(1, Math.floor(room.height / (lineHeight * scale)));
  const lettersPerLine = room.width / (LETTER_WIDTH * usual.fontSize * scale);
  const fits = longest <= lettersPerLine && words.join("").length <= lettersPerLine * linesAt(usual);
  const style = fits ? usual : smaller;
  // A lone word reads better cut short than broken in two, unless it is a link or has no spaces by nature.
  const isLoneWord = words.length === 1 && /^[!-\u024f]{1,20}$/.test(title);
  return {
    style,
    numberOfLines: isLoneWord ? 1 : linesAt(style),
    centered: isTiny(tile),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}

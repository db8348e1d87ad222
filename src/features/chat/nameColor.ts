import type { ChatMessage } from "@scenelamp/contract/chat";
import { palettes, type Scheme } from "@scenelamp/contract/palette";
import { colord, extend } from "colord";
import contrast from "colord/plugins/a11y";

extend([contrast]);

const LIGHTNESS_STEP = 0.04;
/** Twitch's stock colours are neon, and would outshine the on-air red. */
const MAX_SATURATION = 72;

/** Keeps the hues of similar names far apart. */
const GOLDEN_ANGLE = 137;

const hueOf = (login: string) =>
  Array.from(login).reduce((hue, letter) => ((hue + letter.charCodeAt(0)) * GOLDEN_ANGLE) % 360, 0);

/** The viewer's own hue, made just light or dark enough to read. */
export function nameColor({ color, login }: Pick<ChatMessage, "color" | "login">, scheme: Scheme): string {
  const chosen = colord(color);
  const { h, s, l } = chosen.isValid() ? chosen.toHsl() : { h: hueOf(login), s: MAX_SATURATION, l: 58 };
  let shade = colord({ h, s: Math.min(s, MAX_SATURATION), l });
  // Of the two grounds that a name stands on, the well gives less contrast.
  while (!shade.isReadable(palettes[scheme].well))
    shade = shade.lighten(scheme === "dark" ? LIGHTNESS_STEP : -LIGHTNESS_STEP);
  return shade.toHex();
}

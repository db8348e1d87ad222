import type { ChatMessage } from "@scenelamp/contract/chat";
import { palettes, type Scheme } from "@scenelamp/contract/palette";
import { colord, extend } from "colord";
import contrast from "colord/plugins/a11y";

extend([contrast]);

const LIGHTNESS_STEP = 0.04;

const hueOf = (login: string) => Array.from(login).reduce((hue, letter) => (hue * 31 + letter.charCodeAt(0)) % 360, 0);

/** The viewer's own hue, made just light or dark enough to read. */
export function nameColor({ color, login }: Pick<ChatMessage, "color" | "login">, scheme: Scheme): string {
  let shade = colord(color);
  shade = shade.isValid() ? shade.alpha(1) : colord({ h: hueOf(login), s: 65, l: 58 });
  // Of the two grounds that a name stands on, the well gives less contrast.
  while (!shade.isReadable(palettes[scheme].well))
    shade = shade.lighten(scheme === "dark" ? LIGHTNESS_STEP : -LIGHTNESS_STEP);
  return shade.toHex();
}

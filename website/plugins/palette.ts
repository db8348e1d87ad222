import type { Plugin } from "vite";
// Node loads a config's packages as they are, and cannot read the contract's TypeScript. A path is bundled.
import { palettes, type ColorRole } from "../../contract/src/palette/index.ts";

const { light, dark } = palettes;
const variables = (Object.keys(light) as ColorRole[])
  .map((role) => `--${role}: light-dark(${light[role]}, ${dark[role]});`)
  .join("");

/** Adds the app's palette to the base style sheet, as a custom property for each role. */
export const palette = (): Plugin => ({
  name: "palette",
  enforce: "pre",
  transform: { filter: { id: /\/src\/base\.css$/ }, handler: (css) => `${css}\n:root {${variables}}` },
});

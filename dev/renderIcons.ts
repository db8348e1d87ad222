import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { palettes } from "@scenelamp/contract/palette";
import { chromiumOptions } from "../test/support/browser";

const { dark, light } = palettes;

const GROUND = `main { background: linear-gradient(200deg, ${dark.well}, ${dark.page} 75%) }`;
const BRASS = ".frame { stroke: url(#brass) }";
const SILHOUETTE = ".screen, .glow { display: none } .frame { stroke: white } .lamp { fill: white }";
const outline = (color: string) => `.screen { display: none } .frame { stroke: ${color} }`;

/** Android's launchers may cut away all but a circle of 66 in 108 parts. */
const SAFE_ON_ANDROID = 0.52;

/** `share` is the mark's part of the picture's width. */
const PICTURES = [
  { path: "assets/icon.png", share: 0.74, css: GROUND + BRASS },
  { path: "assets/adaptive-foreground.png", share: SAFE_ON_ANDROID, css: BRASS },
  { path: "assets/adaptive-monochrome.png", share: SAFE_ON_ANDROID, css: SILHOUETTE },
  { path: "assets/splash-light.png", share: 0.8, css: outline(light.accent) },
  { path: "assets/splash-dark.png", share: 0.8, css: outline(dark.accent) },
  { path: "assets/favicon.png", size: 96, share: 0.84, css: `${GROUND} main { border-radius: 22% }` },
];

const mark = readFileSync("assets/mark.svg", "utf8");
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

for (const { path, size = 1024, share, css } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; display: grid; place-items: center }
      svg { width: ${share * size}px }
      ${css}
    </style>
    <main>${mark}</main>`);
  await page.screenshot({ path, omitBackground: true });
}

await browser.close();

import { chromium } from "@playwright/test";
import { chromiumOptions, PHONE, TABLET } from "../test/support/browser";
import { serveWebApp } from "../test/support/browser/webApp";

/** The README and the website's front page both show these. */
const FOLDER = "website/src/pictures";
const DEMO_BANNER_HEIGHT = 44;
const SETTLING_MS = 6000;

const web = await serveWebApp();
const browser = await chromium.launch(chromiumOptions());

async function photograph(
  name: string,
  size: typeof TABLET,
  colorScheme: "light" | "dark",
  taps: string[] = [],
  folder = FOLDER,
) {
  const viewport = { ...size, height: size.height + DEMO_BANNER_HEIGHT };
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: size === PHONE ? 2 : 1.5,
    hasTouch: true,
    locale: "en-US",
  });
  await page.goto(web.url);
  for (const label of ["Try demo", ...taps]) await page.getByLabel(label, { exact: true }).tap();
  await page.waitForTimeout(SETTLING_MS);
  await page.screenshot({
    path: `${folder}/${name}-${colorScheme}.jpg`,
    quality: 82,
    clip: { x: 0, y: DEMO_BANNER_HEIGHT, ...size },
  });
  await page.close();
}

for (const scheme of ["light", "dark"] as const) {
  await photograph("control-room", TABLET, scheme, ["Expand Lower Third"]);
  await photograph("deck", PHONE, scheme);
}
await photograph(
  "studio-mode",
  TABLET,
  "light",
  ["Just Chatting", "Studio mode", "Gameplay"],
  "docs/pictures",
);

await browser.close();
web.stop();

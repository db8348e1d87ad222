import { expect, test as journey } from "../support/journey";
import { signedIn } from "../support/server/people";
import { startWebsite } from "../support/website";
import { MATERIAL } from "../support/websiteMaterial";

export const test = journey.extend({
  server: async ({ keep }, use) => use(keep(await startWebsite())),
  /** A signed-in device, whose account has something of each kind. */
  device: async ({ server }, use) => {
    const device = await signedIn(server);
    await device.save(...MATERIAL);
    await use(device);
  },
  page: async ({ page }, use) => {
    const blocked = [];
    page.on(
      "console",
      (message) => /Content.Security.Policy/i.test(message.text()) && blocked.push(message.text()),
    );
    await page.emulateMedia({ reducedMotion: "reduce" });
    await use(page);
    expect(blocked).toEqual([]);
  },
});

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

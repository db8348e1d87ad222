import { button, field } from "./journey";

export const topSheet = (page) => page.getByRole("dialog").last();

/** From Settings, or from a card's sheet. */
export async function pairThroughForm(page, code) {
  await button(page, "Pair a PC").last().click();
  await button(topSheet(page), "Studio PC").click();
  await field(page, "Pairing code").fill(code);
  await button(page, "Pair").click();
}

/** From the list of sounds, back to where that was opened. */
export async function addSoundByBrowsing(page, title) {
  await button(page, "Add sound").last().click();
  await button(page, "Browse sounds on the PC").click();
  await field(page, "Search sounds").fill(title);
  await button(page, `Choose ${title}`).click();
  await button(page, "Save").click();
  await page.getByLabel(/back$/i).last().click();
}

import { button, field, topSheet } from "../../support/browser/locators";
import { goBack } from "./navigation";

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
  await goBack(page);
}

import { expect } from "@playwright/test";
import { button, sheets, topSheet } from "../../support/browser/locators";
import { touchDown } from "../../support/browser/touch";

/** The finger stays until the sheet is there: on a slow machine, a timed hold can end as a tap. */
export async function holdOpen(card) {
  await expect(card).toBeEnabled();
  const finger = await touchDown(card);
  await expect(topSheet(card.page())).toBeVisible();
  await finger.lift();
}

/** A tap returns before the page has acted on it, so this waits for the sheet to go. */
export async function closeSheet(page) {
  await expect(topSheet(page)).toBeVisible();
  const open = await sheets(page).count();
  await button(topSheet(page), "Close").tap();
  await expect(sheets(page)).toHaveCount(open - 1);
}

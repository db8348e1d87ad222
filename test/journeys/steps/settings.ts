import { button, field, topSheet } from "../../support/browser/locators";

export const rows = (page) => page.getByTestId("list-row");

export async function addQuickMessage(page, text) {
  await button(page, "Add quick message").tap();
  await field(topSheet(page), "Message").fill(text);
  await button(page, "Save").tap();
}

export async function addLink(page, address, title = "") {
  await button(page, "Add link").tap();
  await page.getByLabel("Web address").fill(address);
  await field(page, "Title").fill(title);
  await button(page, "Save").tap();
}

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const rows = (page) => page.getByTestId("list-row");
export const goBack = (page) =>
  page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .tap();

export async function addQuickMessage(page, text) {
  await button(page, "Add quick message").tap();
  await page.getByLabel("Message", { exact: true }).fill(text);
  await button(page, "Save").tap();
}

export async function addLink(page, address, title = "") {
  await button(page, "Add link").tap();
  await page.getByLabel("Web address").fill(address);
  await page.getByLabel("Title", { exact: true }).fill(title);
  await button(page, "Save").tap();
}

export const openTab = (page, name) => page.getByRole("tab", { name }).tap();

export const goBack = (page) =>
  page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .tap();

export const openTab = (page, name) => page.getByRole("tab", { name }).tap();

export const goBack = (page) => page.getByRole("button", { name: "Go back" }).tap();

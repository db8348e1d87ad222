export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const toggle = (scope, name) => scope.getByRole("switch", { name, exact: true });
export const choice = (scope, name) => scope.getByRole("radio", { name, exact: true });
export const field = (scope, name) => scope.getByLabel(name, { exact: true });
/** Not by role: a sheet gets that only once it has faded in, and until then the one below has it. */
export const sheets = (page) => page.locator("[aria-modal]");
export const topSheet = (page) => sheets(page).last();

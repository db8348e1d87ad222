export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const toggle = (scope, name) => scope.getByRole("switch", { name, exact: true });
export const choice = (scope, name) => scope.getByRole("radio", { name, exact: true });
export const field = (scope, name) => scope.getByLabel(name, { exact: true });
export const topSheet = (page) => page.getByRole("dialog").last();

import { signInByMail } from "./signIn";

export async function signInOnWebsite(page, server, email: string, path = "/deck") {
  await page.goto(server.url + path);
  await signInByMail(page, server, email);
  await saveStatus(page).waitFor();
}

export const saveStatus = (page) => page.getByTestId("save-status");
export const previewTiles = (page) => page.getByTestId("preview-tile");
export const followLink = (page, name: string) => page.getByRole("link", { name, exact: true }).click();

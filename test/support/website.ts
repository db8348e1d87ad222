import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { startServer } from "./server";
import { enterMailedCode } from "./signIn";

const WEBSITE_BUILD = resolve("website/dist");

/** The real server, serving the real website. */
export function startWebsite() {
  if (!existsSync(WEBSITE_BUILD)) throw new Error("The website is not built. Run `npm run build` first.");
  return startServer({ websiteFolder: WEBSITE_BUILD });
}

export async function signInOnWebsite(page, server, email: string, path = "/deck") {
  await page.goto(server.url + path);
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await enterMailedCode(page, server, email);
  await saveStatus(page).waitFor();
}

export const saveStatus = (page) => page.getByTestId("save-status");
export const previewTiles = (page) => page.getByTestId("preview-tile");
export const choice = (page, name: string) => page.getByRole("radio", { name, exact: true });
export const openTab = (page, name: string) => page.getByRole("link", { name, exact: true }).click();

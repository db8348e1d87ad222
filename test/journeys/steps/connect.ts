import type { Page } from "@playwright/test";
import { button, field } from "../../support/browser/locators";

interface ReachableObs {
  url: string;
  password?: string;
}

type DevOptions = Record<string, string>;

/** Sets options of the browser entry, and opens the app if the page is still blank. */
export async function setDevOptions(page: Page, options: DevOptions) {
  const current = new URL(page.url());
  const query = `?${new URLSearchParams({ ...Object.fromEntries(current.searchParams), ...options })}`;
  if (current.protocol === "about:") await page.goto(`/${query}`);
  else await page.evaluate((search) => history.replaceState(history.state, "", search), query);
}

/** Goes to Connect, whose search then covers this OBS alone. */
export async function openConnect(page: Page, obs: ReachableObs, options: DevOptions = {}) {
  const { hostname, port } = new URL(obs.url);
  await setDevOptions(page, { lanHosts: hostname, obsPorts: port, ...options });
  await page.getByRole("button", { name: /^Connect (without account|to OBS)$/ }).click();
}

export async function submitConnectForm(page: Page, { url, password = "" }: ReachableObs) {
  const { hostname, port } = new URL(url);
  await field(page, "Address").fill(hostname);
  await field(page, "Port").fill(port);
  await field(page, "Password").fill(password);
  await button(page, "Connect").click();
}

/** From a blank page, Welcome or a tab without OBS to the connected main screen. */
export async function connectThroughForm(page: Page, obs: ReachableObs, options: DevOptions = {}) {
  await openConnect(page, obs, options);
  await submitConnectForm(page, obs);
  await field(page, "Port").waitFor({ state: "detached" });
}

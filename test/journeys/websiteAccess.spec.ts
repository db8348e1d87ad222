import { expect } from "@playwright/test";
import { violationsOn } from "../support/browser/accessibility";
import { button, choice, field } from "../support/browser/locators";
import { test } from "./fixtures/website";
import { enterMailedCode } from "./steps/signIn";
import { followLink, previewTiles } from "./steps/website";

const PUBLIC_PAGES = ["/", "/privacy", "/nowhere", "/sign-up"];
const EDITOR_PAGES = ["/deck", "/sounds", "/links", "/messages", "/account"];

async function expectNoViolations(page) {
  await page.locator("h1").waitFor();
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await violationsOn(page), `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}

test("every page passes axe in light and dark, logs nothing, and fits a small phone in German", async ({
  page,
  server,
  device,
}) => {
  test.slow();
  const logged = [];
  page.on("console", (message) => logged.push(message.text()));
  for (const path of PUBLIC_PAGES) {
    await page.goto(server.url + path);
    await expectNoViolations(page);
  }
  await followLink(page, "Sign in");
  await field(page, "Email").fill(device.email);
  await button(page, "Send code").click();
  await field(page, "Code").waitFor();
  await expectNoViolations(page);
  await enterMailedCode(page, server, device.email);

  await previewTiles(page).first().click();
  await expectNoViolations(page);
  for (const tab of ["Account", "Sounds", "Messages", "Links"]) {
    await followLink(page, tab);
    await expectNoViolations(page);
  }
  await button(page, "Add link").click();
  await button(page, "Save").click();
  await expectNoViolations(page);

  await page.goto(server.url);
  await choice(page, "Light").check();
  await choice(page, "Deutsch").check();
  await page.setViewportSize({ width: 360, height: 640 });
  for (const path of [...PUBLIC_PAGES, ...EDITOR_PAGES]) {
    await page.goto(server.url + path);
    await page.locator("h1").waitFor();
    expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBeLessThanOrEqual(360);
  }
  await expect(page).toHaveTitle("Konto · Scenelamp");
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(245, 239, 229)");
  expect(logged).toEqual([]);
});

import { expect } from "@playwright/test";
import { button, field } from "../support/browser/locators";
import { startFakeObs } from "../support/obs";
import { test } from "./fixtures/app";
import { connectThroughForm, openConnect, setDevOptions, submitConnectForm } from "./steps/connect";
import { openTab } from "./steps/navigation";
import { connectLoseAndRecover, expectConnected, rowOf } from "./steps/reconnect";

test("finds OBS, connects, outlasts a restart and returns at launch", async ({ page, keep }) => {
  const obs = keep(await startFakeObs({ password: "p#ss 100%" }));
  await connectLoseAndRecover(page, obs);
});

test("each failure has its own words, and a scanned code gets in", async ({ page, keep }) => {
  const obs = keep(await startFakeObs({ password: "p#ss 100%" }));
  const old = keep(await startFakeObs({ version: 27 }));
  await obs.quit();
  await openConnect(page, obs);
  await expect(page.getByText("No OBS found")).toBeVisible();
  await expect(page.getByText(/Enable WebSocket server.*firewall/)).toBeVisible();

  await button(page, "Connect").tap();
  await expect(page.getByRole("alert")).toHaveText("Enter the PC’s IP address or name.");
  await submitConnectForm(page, obs);
  await expect(page.getByRole("alert")).toContainText(`127.0.0.1:${obs.port} is unreachable`);
  await submitConnectForm(page, old);
  await expect(page.getByRole("alert")).toContainText("Update OBS to 28+ and enable the WebSocket server");

  await obs.restart();
  await button(page, "Search again").tap();
  await rowOf(page, obs).tap();
  await expect(field(page, "Port")).toHaveValue(String(obs.port));
  await expect(field(page, "Password")).toBeFocused();

  await setDevOptions(page, { qrCode: "a menu" });
  await button(page, "Scan QR code").tap();
  await button(page, "Show it a code").tap();
  await expect(page.getByText("That code is not from OBS")).toBeVisible();
  await setDevOptions(page, { qrCode: `obsws://127.0.0.1:${obs.port}/p%23ss%20100%25` });
  await button(page, "Show it a code").tap();
  await expectConnected(page);
  expect(obs.logins).toEqual([true]);
});

test("a saved PC survives a kick, a new password and a new address, until it is removed", async ({
  page,
  keep,
}) => {
  const obs = keep(await startFakeObs({ password: "first" }));
  const banner = page.getByTestId("link-banner");
  await connectThroughForm(page, obs);

  await obs.kick();
  await expect(banner).toContainText("Someone at the PC removed this device.");
  obs.setPassword("second");
  await button(banner, "Connect again").tap();
  await expect(banner).toContainText("OBS’s password has changed");
  await button(banner, "Enter password").tap();
  await field(page, "Password").fill("second");
  await button(page, "Save").tap();
  await expectConnected(page);
  expect(obs.logins).toEqual([true, false, true]);

  const elsewhere = keep(await startFakeObs({ password: "second" }));
  await obs.quit();
  await page.reload();
  await expect(page.getByRole("heading", { name: "is not answering" })).toBeVisible();
  await openTab(page, "Settings");
  await page.getByRole("button", { name: /^Edit / }).tap();
  await field(page, "Name").fill("Attic");
  await field(page, "Address").fill(` ${elsewhere.url}/ `);
  await button(page, "Save").tap();
  await expect(button(page, "Edit Attic")).toContainText(`127.0.0.1:${elsewhere.port} · Connected`);

  await button(page, "Disconnect").tap();
  await expect.poll(elsewhere.clients).toBe(0);
  await button(page, "Connect to OBS").tap();
  await rowOf(page, elsewhere).tap();
  await page.getByRole("button", { name: "Attic, Connected" }).tap();
  await button(page, "Edit Attic").tap();
  await button(page, "Remove connection").tap();
  await button(page, "Remove").tap();
  await expect.poll(elsewhere.clients).toBe(0);
  await page.reload();
  await expect(button(page, "Try demo")).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).not.toContain("second");
});

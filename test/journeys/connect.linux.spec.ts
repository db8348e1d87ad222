import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { button, field } from "../support/browser/locators";
import { startFakeObs, startRealObs } from "../support/obs";
import { LOOPBACK_SUBNET, startSilentSubnet } from "../support/obs/silentSubnet";
import { test } from "./fixtures/app";
import { connectThroughForm, openConnect, setDevOptions, submitConnectForm } from "./steps/connect";
import { connectLoseAndRecover, expectConnected, rowOf } from "./steps/reconnect";

test("finds real OBS, connects, outlasts a restart and a freeze, and returns at launch", async ({
  page,
  keep,
}) => {
  test.slow();
  const obs = keep(await startRealObs({ password: `p#ss 100% ${randomUUID()}` }));
  await connectLoseAndRecover(page, obs);
  obs.freeze();
  await expect(page.getByTestId("link-banner")).toContainText("Reconnecting…").finally(obs.thaw);
  await expectConnected(page);
});

test("no Wi-Fi and a blocked network are explained, then OBS is found among silent hosts", async ({
  page,
  keep,
}) => {
  const absent = keep(await startFakeObs());
  await absent.quit();
  await openConnect(page, absent, { lanHosts: "" });
  await expect(page.getByText("Not on Wi-Fi")).toBeVisible();

  await setDevOptions(page, { lanHosts: LOOPBACK_SUBNET.slice(0, 32).join() });
  // On a busy machine a refusal can come late enough to pass for silence.
  await expect(async () => {
    await button(page, "Search again").tap();
    await expect(button(page, "Open Settings")).toBeVisible({ timeout: 3000 });
  }).toPass();
  await submitConnectForm(page, absent);
  await expect(page.getByRole("alert")).toContainText("local network permission is probably denied");

  const { obs } = keep(await startSilentSubnet(254, absent.port));
  await setDevOptions(page, { lanHosts: LOOPBACK_SUBNET.join(), obsPorts: String(obs.port) });
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await rowOf(page, obs).tap();
  await expectConnected(page);
});

test("a PC with a new address gets its password only once the user agrees", async ({ page, keep }) => {
  const [oldHost, newHost] = LOOPBACK_SUBNET;
  const before = keep(await startFakeObs({ host: oldHost, password: "secret" }));
  await connectThroughForm(page, before, { lanHosts: `${oldHost},${newHost}` });
  await before.quit();
  const after = keep(await startFakeObs({ host: newHost, port: before.port, password: "secret" }));

  await page.reload();
  await expect(page.getByText("Has OBS Studio moved?")).toBeVisible();
  expect(after.logins).toEqual([]);
  await button(page, `Move to ${newHost}`).tap();
  await expectConnected(page);
  expect(after.logins).toEqual([true]);

  await after.quit();
  await before.restart();
  await page.getByTestId("connection-title").tap();
  await rowOf(page, before).tap();
  await button(page, "It is another PC").tap();
  await expect(field(page, "Address")).toHaveValue(oldHost);
  await expect(field(page, "Password")).toBeEmpty();
  await rowOf(page, before).tap();
  await button(page, `Move to ${oldHost}`).tap();
  await expectConnected(page);
  expect(before.logins).toEqual([true, true]);

  await test.step("scanning its new address asks too, and the pins come along", async () => {
    await button(page, "Gameplay").tap();
    await button(page, "Pin Webcam").tap();
    await before.quit();
    await after.restart();
    await setDevOptions(page, { qrCode: `obsws://${newHost}:${after.port}/secret` });
    await page.getByTestId("connection-title").tap();
    await expect(rowOf(page, after)).toBeVisible();
    await button(page, "Scan QR code").tap();
    await button(page, "Show it a code").tap();
    await expect(button(page, "It is another PC")).toBeVisible();
    // A tap beside the question is no answer, so it is asked again.
    await page.touchscreen.tap(10, 400);
    await button(page, "Connect").tap();
    await button(page, `Move to ${newHost}`).tap();
    await button(page, "Gameplay").tap();
    await expect(button(page, "Unpin Webcam")).toBeVisible();
  });
});

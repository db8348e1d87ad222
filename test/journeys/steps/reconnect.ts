import { expect } from "@playwright/test";
import { button, field } from "../../support/browser/locators";
import { test } from "../fixtures/app";
import { openConnect, submitConnectForm } from "./connect";

export const rowOf = (page, obs) => page.getByRole("button", { name: `, ${obs.host}:${obs.port}` });
export const expectConnected = (page) =>
  expect(page.getByRole("button", { name: /, Connected$/ })).toBeVisible();

/** The story that holds for the fake and for real OBS alike. */
export async function connectLoseAndRecover(page, obs) {
  await test.step("OBS is listed, and a wrong password is named as such", async () => {
    await openConnect(page, obs);
    await expect(rowOf(page, obs)).toContainText("Needs a password");
    await submitConnectForm(page, { url: obs.url, password: "wrong" });
    await expect(page.getByRole("alert")).toContainText("Authentication failed");
    await expect(field(page, "Password")).toHaveValue("wrong");
  });

  await test.step("the password works as OBS copies it", async () => {
    await submitConnectForm(page, { url: obs.url, password: encodeURIComponent(obs.password) });
    await expect(button(page, "Starting Soon, program")).toBeEnabled();
    await expect(page.getByTestId("connection-title")).toContainText(/OBS \d+\.\d+ · \d+ ms/);
  });

  await test.step("quitting OBS greys the controls and keeps the last state", async () => {
    await obs.quit();
    await expect(page.getByTestId("link-banner")).toContainText("Reconnecting…");
    await expect(button(page, "Starting Soon, program")).toBeDisabled();
    await expect(button(page, "Gameplay")).toBeDisabled();
    await expect(button(page, "Start stream")).toBeDisabled();
  });

  await test.step("they come back unaided when OBS does", async () => {
    await obs.restart();
    await button(page, "Gameplay").tap();
    await expect(page.getByTestId("link-banner")).toBeHidden();
    await expect
      .poll(() => obs.call("GetCurrentProgramScene"))
      .toMatchObject({ currentProgramSceneName: "Gameplay" });
  });

  await test.step("the next launch goes straight back", async () => {
    await page.reload();
    await expect(button(page, "Gameplay, program")).toBeEnabled();
  });
}

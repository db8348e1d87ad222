import { expect } from "@playwright/test";
import { violationsOn, WCAG_AA } from "../support/browser/accessibility";
import { button, field, toggle } from "../support/browser/locators";
import { touchDown } from "../support/browser/touch";
import { startFakeBridge } from "../support/hue";
import { startFakeObs } from "../support/obs";
import { test } from "./fixtures/app";
import { connectThroughForm } from "./steps/connect";
import { openTab } from "./steps/navigation";
import { closeSheet } from "./steps/sheets";

test("pairs a bridge by its button, dims and switches, rides out an outage and unpairs", async ({
  page,
  keep,
}) => {
  const bridge = keep(await startFakeBridge());
  const card = page.getByTestId("lights-card");
  await connectThroughForm(page, keep(await startFakeObs()), { hue: String(bridge.port) });
  await expect(page.getByTestId("scene-card").first()).toBeVisible();
  await expect(card).toHaveCount(0);

  await test.step("pair", async () => {
    await openTab(page, "Settings");
    await button(page, "Pair a Hue bridge").tap();
    await expect(button(page, "Hue Bridge at 127.0.0.1")).toBeVisible();
    await field(page, "Bridge address").fill("127.0.0.999");
    await button(page, "Continue").tap();
    await expect(page.getByText("That is not an address.")).toBeVisible();
    await field(page, "Bridge address").fill(" HTTP://127.0.0.1/debug/clip.html ");
    await button(page, "Continue").tap();
    await expect(page.getByRole("timer")).toHaveText(/^[1-5]\d s left$/);
    bridge.isButtonPressed = true;
    await expect(page.getByText("127.0.0.1 · 4 lights")).toBeVisible();
  });

  await test.step("dim, star and switch", async () => {
    await openTab(page, "Control Room");
    await expect(card).toContainText("2 of 4 on");
    await button(card, "Open lights").tap();
    await expect(toggle(page, "Switch Hallway")).toBeDisabled();
    await button(page, "Put Shelf on the card").tap();
    const finger = await touchDown(page.getByRole("slider", { name: "Shelf brightness" }));
    await finger.slide(480, 0, 24);
    await finger.lift();
    await expect.poll(() => bridge.stateOf("Shelf")).toMatchObject({ on: true, bri: 254 });
    // It has this role once it has faded in, and only then its true contrast.
    await expect(page.getByRole("dialog")).toBeVisible();
    expect(await violationsOn(page, { within: "[role=dialog]", tags: WCAG_AA })).toEqual([]);
    await closeSheet(page);
    await expect(card).toContainText("ShelfLights · 100%");
    await toggle(card, "Switch Shelf").tap();
    await expect.poll(() => bridge.stateOf("Shelf").on).toBe(false);
  });

  await test.step("outage", async () => {
    await openTab(page, "Deck");
    await expect(toggle(page, "Key light")).toBeChecked();
    bridge.fault = "drop";
    await expect(toggle(page, "Key light")).toContainText("Offline");
    await openTab(page, "Control Room");
    await expect(card).toContainText(/Off · as of .*\d:\d\d/);
    await toggle(card, "Switch Shelf").tap();
    await expect(page.getByText("Shelf was not changed. The bridge does not answer.")).toBeVisible();
    await expect(toggle(card, "Switch Shelf")).not.toBeChecked();
    Object.assign(bridge.stateOf("Shelf"), { on: true, bri: 127 });
    bridge.fault = null;
    await expect(card).toContainText("Lights · 50%");
  });

  await openTab(page, "Settings");
  await button(page, "Unpair bridge").tap();
  await button(page, "Unpair").tap();
  await expect(button(page, "Pair a Hue bridge")).toBeVisible();
  await expect(card).toHaveCount(0);
});

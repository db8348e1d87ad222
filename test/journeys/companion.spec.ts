import { rm } from "node:fs/promises";
import { dirname } from "node:path";
import { expect } from "@playwright/test";
import { lanCompanion } from "../../src/features/companion/client";
import { PHONE } from "../support/browser";
import { violationsOn } from "../support/browser/accessibility";
import { button, field, toggle, topSheet } from "../support/browser/locators";
import { startCompanion } from "../support/companion";
import { startCompanionGateway } from "../support/companion/gateway";
import { startFakeObs } from "../support/obs";
import { wrongCode } from "../support/server/people";
import { test } from "./fixtures/app";
import { addSoundByBrowsing, pairThroughForm } from "./steps/companion";
import { connectThroughForm } from "./steps/connect";
import { goBack, openTab } from "./steps/navigation";
import { closeSheet } from "./steps/sheets";

test("pairs with the real companion, controls its music, plays a sound and outlasts its quitting", async ({
  page,
  keep,
}) => {
  const pc = keep(await startCompanion());
  const gateway = keep(await startCompanionGateway(pc));
  await connectThroughForm(page, keep(await startFakeObs()), { companion: String(gateway.port) });
  const card = page.getByTestId("music-card");
  const openSheet = () => card.getByRole("button", { name: /^Music and sounds/ }).click();
  await expect(card).toContainText("Pair a PC first");
  await expect(button(card, "Play music")).toBeDisabled();

  await openSheet();
  await pairThroughForm(page, await pc.shownCode());
  await expect(field(page, "Pairing code")).toBeHidden();
  await button(page, "Add one in Settings").click();
  await addSoundByBrowsing(page, "Air horn");
  await expect(page.getByTestId("links-card")).toContainText("Add one in Settings");

  await button(card, "Pause music").click();
  await expect.poll(() => pc.desktop.actions).toEqual(["pause"]);
  await openSheet();
  await button(topSheet(page), "Next track").click();
  await expect(topSheet(page)).toContainText("The next track");

  await button(page, "Play Air horn").dblclick();
  await expect.poll(() => pc.desktop.playing).toEqual([pc.horn, pc.horn]);
  await button(page, "Stop all sounds").click();
  await expect.poll(() => pc.desktop.playing).toEqual([]);
  await rm(pc.horn);
  await button(page, "Play Air horn").click();
  await expect(page.getByText("“Air horn.mp3” is missing on the PC")).toBeVisible();

  await pc.quit();
  await expect(card).toContainText(/The next track.*As of .*\d:\d\d.*PC not reachable/);
  await expect(button(page, "Play Air horn")).toBeDisabled();
  await pc.restart();
  await expect(button(page, "Play Air horn")).toBeEnabled();
});

test("a phone pairs by typed address, opens favourite and typed links, and unpairs", async ({
  page,
  keep,
}) => {
  await page.setViewportSize(PHONE);
  const pc = keep(await startCompanion());
  const gateway = keep(await startCompanionGateway(pc));
  await connectThroughForm(page, keep(await startFakeObs()), { companion: String(gateway.port) });
  await openTab(page, "Settings");

  await button(page, "Pair a PC").click();
  await field(page, "PC address").fill("127.0.0.300");
  await button(page, "Continue").click();
  await expect(page.getByText("That is not an address")).toBeVisible();
  await field(page, "PC address").fill(" HTTP://127.0.0.1/ ");
  await button(page, "Continue").click();
  const code = await pc.shownCode();
  await field(page, "Pairing code").fill(wrongCode(code));
  await button(page, "Pair").click();
  await expect(page.getByText("That is not the code that the PC shows.")).toBeVisible();
  await field(page, "Pairing code").fill(code);
  await button(page, "Pair").click();
  await expect(page.getByText("Connected · 127.0.0.1", { exact: true })).toBeVisible();

  await button(page, "PC links").click();
  for (const [title, isFavourite] of [
    ["Notes", false],
    ["Bracket", true],
  ]) {
    await button(page, "Add link").last().click();
    await field(page, "Web address").fill(`example.com/${title}`);
    await field(page, "Title").fill(title);
    if (isFavourite) await toggle(page, "Favourite").click();
    await button(page, "Save").click();
  }
  await goBack(page);
  await openTab(page, "Studio");
  await button(page.getByTestId("links-card"), "Open Bracket on the PC").click();
  await expect.poll(() => pc.desktop.opened).toEqual(["https://example.com/Bracket"]);

  await button(page, "Show PC links").click();
  await field(page, "Web address").fill("file:///C:/notes.txt");
  await button(page, "Open on the PC").click();
  await expect(page.getByText("Only http and https addresses can be opened.")).toBeVisible();
  await field(page, "Web address").fill(" example.org/rules ");
  await button(page, "Open on the PC").click();
  await expect.poll(() => pc.desktop.opened.slice(1)).toEqual(["https://example.org/rules"]);
  await expect(button(page, "Open on the PC")).toBeEnabled();
  await closeSheet(page);

  await openTab(page, "Settings");
  await button(page, "Unpair PC").click();
  await button(page, "Unpair").click();
  await expect.poll(pc.page).toContain("No device is paired yet.");
});

test("the companion's own page follows a pairing, revokes it and allows a folder", async ({ page, keep }) => {
  const pc = keep(await startCompanion());
  await page.goto(pc.url);
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    expect(await violationsOn(page)).toEqual([]);
  }

  await field(page, "Add a folder").fill(dirname(await pc.addFile("Stingers", "Swoosh.wav")));
  const code = await page.locator(".code").textContent();
  await lanCompanion(pc.address).pair({ code, deviceName: "Kitchen tablet" });
  await expect(page.getByText("Kitchen tablet")).toBeVisible();
  await button(page, "Allow folder").click();
  await expect(button(page, "Remove: Stingers")).toBeVisible();

  await button(page, "Revoke: Kitchen tablet").click();
  await expect(page.getByText("No device is paired yet.")).toBeVisible();
  await page.waitForLoadState();
  await pc.quit();
  await expect(page.getByText("Not running.")).toBeVisible();
});

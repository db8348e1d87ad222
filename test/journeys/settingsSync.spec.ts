import { expect } from "@playwright/test";
import { PHONE } from "../support/browser";
import { button, field } from "../support/browser/locators";
import { touchDown } from "../support/browser/touch";
import { startServer } from "../support/server";
import { test as journey } from "./fixtures/app";
import { goBack, openTab } from "./steps/navigation";
import { addLink, rows } from "./steps/settings";
import { signInThroughForm } from "./steps/signIn";

const test = journey.extend({
  server: async ({ keep }, use) => use(keep(await startServer())),
  phone: async ({ browser }, use) => {
    const context = await browser.newContext({ viewport: PHONE });
    await use(await context.newPage());
    await context.close();
  },
});

async function openLinks(page) {
  await button(page, "Settings").tap();
  await button(page, "PC links").tap();
}

test("links sync between two devices: added, edited, reordered, deleted and made offline", async ({
  page: tablet,
  phone,
  server,
}) => {
  for (const device of [tablet, phone]) {
    await signInThroughForm(device, server, "ada@example.com");
    await openLinks(device);
  }

  await addLink(tablet, "javascript:alert(1)", "Ladder");
  await expect(tablet.getByRole("alert")).toHaveText("Only http and https addresses can be opened.");
  await tablet.getByLabel("Web address").fill(" example.com/x ");
  await button(tablet, "Save").tap();
  await expect(rows(phone)).toHaveText([/Ladder/]);

  await server.pause();
  await addLink(phone, "www.example.org/bracket");
  await expect(phone.getByRole("status").filter({ hasText: "Offline" })).toContainText("1 change is waiting");
  await button(tablet, "Edit Ladder").tap();
  await expect(tablet.getByLabel("Web address")).toHaveValue("https://example.com/x");
  await field(tablet, "Title").fill("Ranks");
  await button(tablet, "Save").tap();
  await phone.reload();
  await openLinks(phone);
  await expect(rows(phone)).toHaveText([/Ladder/, /example\.org/]);
  await server.resume();
  for (const device of [tablet, phone]) await expect(rows(device)).toHaveText([/Ranks/, /example\.org/]);

  const finger = await touchDown(button(phone, "Reorder Ranks"));
  await expect(button(phone, "Reorder Ranks")).toHaveCSS("opacity", "0.6");
  const topOfOther = async () => (await button(phone, "Edit example.org").boundingBox()).y;
  const before = await topOfOther();
  await finger.slide(0, 90);
  await expect.poll(topOfOther).toBeLessThan(before - 40);
  await finger.lift();
  await expect(rows(tablet)).toHaveText([/example\.org/, /Ranks/]);

  await button(tablet, "Delete Ranks").tap();
  await button(tablet, "Undo").tap();
  await button(tablet, "Delete example.org").tap();
  await tablet.getByTestId("toast").filter({ hasText: "example.org" }).getByLabel("Dismiss").tap();
  await expect(rows(phone)).toHaveText([/Ranks/]);
});

test("in the demo, sounds are picked or pasted, typing is not lost, and the deck is laid out", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Try demo").tap();
  await openTab(page, "Settings");
  await expect(button(page, "Account")).toContainText("11 days left");

  await button(page, "Sounds").tap();
  await button(page, "Add sound").tap();
  await page.getByLabel("File on the PC").fill('"C:\\Users\\Ada\\Music\\Tada.wav"');
  await button(page, "Close").tap();
  await button(page, "Keep editing").tap();
  await button(page, "Save").tap();
  await button(page, "Edit Tada").tap();
  await expect(page.getByLabel("File on the PC")).toHaveValue("C:\\Users\\Ada\\Music\\Tada.wav");
  await button(page, "Browse sounds on the PC").tap();
  await page.getByRole("button", { name: /Jingles/ }).tap();
  await page.getByRole("button", { name: /Outro/ }).first().tap();
  await expect(page.getByLabel("File on the PC")).toHaveValue(/Outro\.mp3$/);
  await button(page, "Save").tap();
  await expect(button(page, "Edit Outro")).toBeVisible();
  await goBack(page);

  await button(page, "Deck layout").tap();
  await page.getByRole("radio", { name: "4" }).tap();
  await page.getByRole("radio", { name: "Right" }).tap();
  await button(page, "Close").tap();
  await expect(button(page, "Deck layout")).toContainText("4 columns, scenes on the right");
});

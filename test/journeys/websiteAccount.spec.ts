import { expect } from "@playwright/test";
import { button, choice, field } from "../support/browser/locators";
import { middleOf } from "../support/browser/touch";
import { change, general, newLink, newTile } from "../support/server/edits";
import { signedIn, wrongCode } from "../support/server/people";
import { test } from "./fixtures/website";
import { followLink, saveStatus, signInOnWebsite } from "./steps/website";

const FIFTEEN_DAYS = 15 * 24 * 60 * 60 * 1000;

async function submit(page, label, text) {
  await field(page, label).fill(text);
  await page.keyboard.press("Enter");
}

test("the lists take what people paste, follow a device at once, and lose no typing", async ({
  page,
  server,
  device,
}) => {
  await device.save(newTile("tile", "link", "ladder"));
  await signInOnWebsite(page, server, device.email, "/sounds");
  const rows = page.getByTestId("list-row");

  await button(page, "Add sound").click();
  await submit(page, "File on the PC", ' "C:\\Users\\Ada\\Tada.wav" ');
  await expect(rows).toContainText(["Air horn", "Applause", "Tada"]);

  await followLink(page, "Messages");
  await button(page, "Add quick message").click();
  await submit(page, "Message", "x".repeat(501));
  await expect(page.getByRole("alert")).toHaveText("That is 501 characters. Shorten it to 500.");
  await page.goBack();
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await expect(field(page, "Message")).toHaveValue("x".repeat(501));
  await submit(page, "Message", "<b>Hi</b> {{name}}");
  await followLink(page, "Messages");
  await expect(button(page, "Edit <b>Hi</b> {{name}}")).toHaveText("<b>Hi</b> {{name}}");

  await followLink(page, "Links");
  await button(page, "Edit Ladder").click();
  await submit(page, "Web address", "javascript:alert(1)");
  await expect(page.getByRole("alert")).toHaveText("Only http and https addresses can be opened.");
  await device.save(
    change("links", "ladder", { title: "Ranks" }, Date.now()),
    newLink("Bracket", { order: 2 }),
  );
  await expect(rows).toContainText(["Ranks", "Bracket"]);
  await submit(page, "Web address", "example.org/ranks");

  await button(page, "Delete Ranks").click();
  await expect.poll(device.settings).toMatchObject({ links: [{ title: "Bracket" }], tiles: [] });
  await button(page.getByRole("banner"), "Undo").click();
  await expect(rows).toContainText(["Ranks", "Bracket"]);

  await followLink(page, "Account");
  await page.getByRole("button", { name: "Twitch channel" }).click();
  await submit(page, "Channel name or link", "https://www.twitch.tv/Ada_Plays");
  await page.getByRole("button", { name: "Age of Empires IV player" }).click();
  await submit(page, "Player ID or profile link", "aoe4world.com/players/1234567-Ada");

  await followLink(page, "Links");
  const below = await middleOf(button(page, "Reorder Bracket"));
  await button(page, "Reorder Ranks").hover();
  await page.mouse.down();
  await page.mouse.move(below.x, below.y, { steps: 5 });
  await expect(page.getByText("Ranks, place 2 of 2")).toBeAttached();
  await page.mouse.up();
  await expect(rows).toContainText(["Bracket", "Ranks"]);

  await expect(saveStatus(page)).toHaveText("Saved");
  const saved = await device.settings();
  expect(saved).toMatchObject({
    twitchChannel: "ada_plays",
    aoePlayerId: "1234567",
    sounds: [{}, {}, { title: "Tada", pcFilePath: "C:\\Users\\Ada\\Tada.wav" }],
    links: [{ title: "Bracket" }, { title: "Ranks", url: "https://example.org/ranks", favourite: true }],
    tiles: [{ refId: saved.links[1].id }],
  });
});

test("a visitor signs up, finds the editors read-only after the trial, and deletes the account", async ({
  page,
  context,
  server,
}) => {
  const email = "ada@example.com";
  await page.goto(server.url);
  await page.getByRole("link", { name: "Create a free account" }).first().click();
  await submit(page, "Email", " Ada@Example.com ");
  await field(page, "Code").waitFor();
  await field(page, "Code").fill(wrongCode(server.codeFor(email)));
  await expect(page.getByRole("alert")).toContainText("That code is not right");
  await field(page, "Code").fill(`Your code is ${server.codeFor(email)}.`);
  await expect(page.getByText("No tiles yet")).toBeVisible();
  expect(await context.cookies()).toMatchObject([{ httpOnly: true, sameSite: "Strict" }]);
  await followLink(page, "Account");
  await expect(page.getByText("14 days left in your trial")).toBeVisible();

  const device = await signedIn(server, email);
  await device.save(general({ columns: 4 }), newLink("Ladder"));
  server.clock.advance(FIFTEEN_DAYS);
  await page.goto(`${server.url}/links`);
  await expect(page.getByRole("alert")).toContainText("Your trial has ended, so your settings are read-only");
  for (const name of ["Add link", "Edit Ladder", "Reorder Ladder", "Delete Ladder"])
    await expect(button(page, name)).toBeDisabled();
  await followLink(page, "Deck");
  await expect(choice(page, "4")).toBeChecked();
  for (const control of [choice(page, "5"), button(page, "Ladder, Link"), button(page, "Add Ladder")])
    await expect(control).toBeDisabled();
  await server.setPlan(email, "active");
  await expect(choice(page, "5")).toBeEnabled();
  await server.setPlan(email, "trial");
  await expect(saveStatus(page)).toHaveText("Read-only");

  await followLink(page, "Account");
  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  expect(await device.call("GET", "/me")).toMatchObject({ status: 401 });
  expect(await server.query("select id from accounts")).toEqual([]);
  expect(await context.storageState()).toEqual({ cookies: [], origins: [] });
});

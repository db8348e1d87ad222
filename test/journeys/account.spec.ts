import { expect } from "@playwright/test";
import { PHONE } from "../support/browser";
import { violationsOn, WCAG_AA } from "../support/browser/accessibility";
import { button, field, topSheet } from "../support/browser/locators";
import { startMemoryServer } from "../support/server";
import { wrongCode } from "../support/server/people";
import { test as journey } from "./fixtures/app";
import { goBack, openTab } from "./steps/navigation";
import { addQuickMessage, rows } from "./steps/settings";
import { enterMailedCode, signInThroughForm } from "./steps/signIn";

const ADA = "ada@example.com";
const DAY_MS = 24 * 3600 * 1000;

const test = journey.extend({
  server: async ({ keep }, use) => use(keep(await startMemoryServer())),
});
test.use({ viewport: PHONE, permissions: ["clipboard-read", "clipboard-write"] });

test("a new user makes an account, brings their list along, and deletes it all", async ({ page, server }) => {
  await page.goto(`/?server=${server.url}`);
  await button(page, "Settings").tap();
  await button(page, "Quick messages").tap();
  await expect(page.getByText("No quick messages yet")).toBeVisible();
  await addQuickMessage(page, "🎉".repeat(501));
  await expect(page.getByRole("alert")).toHaveText("That is 501 characters. Shorten it to 500.");
  await field(page, "Message").fill("🎉".repeat(500));
  await button(page, "Save").tap();
  await goBack(page);

  await button(page, "Sign in or create an account").tap();
  await openTab(page, "Create account");
  await field(page, "Email").fill("ada@example");
  await button(page, "Send code").tap();
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await field(page, "Email").fill(" Ada@Example.com ");
  await button(page, "Send code").tap();

  const code = field(page, "Code");
  await expect(code).toHaveAttribute("autocomplete", "one-time-code");
  await code.fill(wrongCode(server.codeFor(ADA)));
  await expect(page.getByRole("alert")).toContainText("That code is not right");
  expect(await violationsOn(page, { tags: WCAG_AA })).toEqual([]);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await button(page, "Resend code").tap();
  await expect.poll(() => server.mails.length).toBe(2);
  await expect(page.getByRole("alert")).toBeHidden();
  await page.evaluate((mail) => navigator.clipboard.writeText(mail), server.mails[1].text);
  await button(page, "Paste code").tap();

  await button(page, "Account").tap();
  await expect(page.getByText("14 days left in your trial").filter({ visible: true })).toBeVisible();
  await expect(page.getByText("Up to date")).toBeVisible();
  expect(await violationsOn(page, { tags: WCAG_AA })).toEqual([]);
  const token = await server.signIn(ADA);
  expect((await server.request("GET", "/settings", { token })).body.records).toMatchObject([
    { fields: { text: { value: "🎉".repeat(500) } } },
  ]);

  await button(page, "Delete account").tap();
  await button(page, "Delete for good").tap();
  await expect(button(page, "Sign in or create an account")).toBeVisible();
  await expect(button(page, "Quick messages")).toContainText("None yet");
  expect((await server.request("GET", "/me", { token })).status).toBe(401);
});

test("edits wait through an ended sign-in and an ended trial, and sign-out warns", async ({
  page,
  server,
}) => {
  const notice = (text) => page.getByRole("status").filter({ hasText: text });
  await signInThroughForm(page, server, ADA);
  await button(page, "Settings").tap();
  await button(page, "Quick messages").tap();

  server.fail(401, "PUT /settings");
  await addQuickMessage(page, "GG");
  await expect(notice("Sync is paused")).toContainText("1 change is waiting");
  server.fail(null);
  await button(page, "Sign in again").tap();
  await expect(field(page, "Email")).toHaveValue(ADA);
  await button(page, "Send code").tap();
  const saved = page.waitForResponse((answer) => answer.request().method() === "PUT" && answer.ok());
  await enterMailedCode(page, server, ADA);
  await saved;

  server.clock.advance(15 * DAY_MS);
  await addQuickMessage(page, "Back in 5");
  await expect(notice("Sync is read-only")).toContainText("1 change is waiting");
  await goBack(page);
  await expect(button(page, "Account")).toContainText("Your trial has ended");
  await button(page, "Account").tap();
  await button(page, "Sign out").tap();
  await expect(topSheet(page)).toContainText("1 change has not reached your account yet");
  await button(page, "Sign out and discard").tap();
  await expect(button(page, "Quick messages")).toContainText("None yet");

  await signInThroughForm(page, server, ADA);
  await button(page, "Quick messages").tap();
  await expect(rows(page)).toHaveText([/GG/]);
});

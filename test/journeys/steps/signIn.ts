import type { Page } from "@playwright/test";
import { button, field } from "../../support/browser/locators";

interface MailingServer {
  url: string;
  codeFor(email: string): string;
}

/** From a blank page, Welcome or Settings through the sign-in form, and back to where it began. */
export async function signInThroughForm(page: Page, server: MailingServer, email: string, options = {}) {
  if (page.url() === "about:blank")
    await page.goto(`/?${new URLSearchParams({ server: server.url, ...options })}`);
  await page.getByRole("button", { name: /^Sign in (\/ Create|or create an) account$/ }).click();
  await signInByMail(page, server, email);
}

/** From an open sign-in form, the app's or the website's. */
export async function signInByMail(page: Page, server: MailingServer, email: string) {
  await field(page, "Email").fill(email);
  await button(page, "Send code").click();
  await enterMailedCode(page, server, email);
}

export async function enterMailedCode(page: Page, server: MailingServer, email: string) {
  const code = field(page, "Code");
  await code.waitFor();
  await code.fill(server.codeFor(email));
  await code.waitFor({ state: "detached" });
}

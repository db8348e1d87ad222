import type { Page } from "@playwright/test";

interface MailingServer {
  url: string;
  codeFor(email: string): string;
}

/** From a blank page, Welcome or Settings through the sign-in form, and back to where it began. */
export async function signInThroughForm(page: Page, server: MailingServer, email: string, options = {}) {
  if (page.url() === "about:blank")
    await page.goto(`/?${new URLSearchParams({ server: server.url, ...options })}`);
  await page.getByRole("button", { name: /^Sign in (\/ Create|or create an) account$/ }).click();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await enterMailedCode(page, server, email);
}

export async function enterMailedCode(page: Page, server: MailingServer, email: string) {
  const field = page.getByLabel("Code", { exact: true });
  await field.waitFor();
  await field.fill(server.codeFor(email));
  await field.waitFor({ state: "detached" });
}

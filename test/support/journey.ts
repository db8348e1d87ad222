import { test as base, expect } from "@playwright/test";
import { serveWebApp } from "./webApp";

/** Journeys open the web build with `page.goto("/")`, and fail on any uncaught error in it. */
export const test = base.extend({
  webApp: [
    async ({}, use) => {
      const webApp = await serveWebApp();
      await use(webApp);
      webApp.stop();
    },
    { scope: "worker" },
  ],
  baseURL: ({ webApp }, use) => use(webApp.url),
  /** `keep(part)` stops an OBS, server or other part when the journey ends. */
  keep: async ({}, use) => {
    const parts = [];
    await use((part) => parts.unshift(part) && part);
    for (const part of parts) await part.stop();
  },
  page: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const toggle = (scope, name) => scope.getByRole("switch", { name, exact: true });
export const field = (scope, name) => scope.getByLabel(name, { exact: true });

export { expect };

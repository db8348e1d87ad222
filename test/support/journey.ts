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
  page: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

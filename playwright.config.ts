import { defineConfig } from "@playwright/test";
import { chromiumOptions, TABLET } from "./test/support/browser";

const linuxOnly = "**/*.linux.spec.ts";

export default defineConfig({
  testDir: "test/journeys",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    viewport: TABLET,
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
  },
  projects: [
    { name: "journeys", testIgnore: linuxOnly },
    { name: "linux", testMatch: linuxOnly },
  ],
});

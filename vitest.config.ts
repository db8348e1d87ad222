import { defineConfig } from "vitest/config";

const linuxOnly = "test/**/*.linux.test.ts";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["test/**/*.test.ts"],
          exclude: [linuxOnly],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: "linux",
          include: [linuxOnly],
          fileParallelism: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
      { test: { name: "builds", include: ["test/**/*.builds.ts"], testTimeout: 120_000 } },
    ],
  },
});

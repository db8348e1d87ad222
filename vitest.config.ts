import { availableParallelism } from "node:os";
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
          // Many of them wait on sockets, and on two cores the default is a single worker.
          maxWorkers: Math.max(3, availableParallelism() - 1),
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

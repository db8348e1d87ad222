import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { expect, it } from "vitest";

const modules = import.meta.glob("../../server/src/*/tables.ts", { eager: true });
const snapshots = import.meta.glob("../../server/migrations/meta/*_snapshot.json", {
  eager: true,
  import: "default",
});

it("has a committed migration for every change to a table", async () => {
  const declared = generateDrizzleJson(Object.assign({}, ...Object.values(modules)));
  expect(await generateMigration(Object.values(snapshots).at(-1), declared)).toEqual([]);
});

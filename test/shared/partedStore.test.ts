import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { partedStore } from "../../src/shared/partedStore";

const PART_LENGTH = 4;

/** Like a device, it keeps UTF-8. */
function deviceRows() {
  const kept = new Map();
  return {
    kept,
    getItem: async (key) => kept.get(key) ?? null,
    multiSet: vi.fn(async (rows) =>
      rows.forEach(([key, value]) => kept.set(key, String(Buffer.from(value)))),
    ),
    multiRemove: async (keys) => keys.forEach((key) => kept.delete(key)),
  };
}

it("gives each launch the last value whole, from short rows that hold nothing else", async () => {
  const values = fc.array(fc.string({ unit: fc.constantFrom("a", "ü", "🎬"), maxLength: 20 }));
  const holds = fc.asyncProperty(values, async (saves) => {
    const rows = deviceRows();
    let last = null;
    for (const value of [...saves, "end"]) {
      const store = partedStore(rows, PART_LENGTH);
      expect(await store.get("settings")).toBe(last);
      await store.set("settings", (last = value));
      const parts = [...rows.kept.values()];
      expect(parts.join("")).toBe(value);
      expect(parts.filter(({ length }) => length > PART_LENGTH + 1)).toEqual([]);
    }
    expect(rows.multiSet).toHaveBeenCalledTimes(saves.length + 1);
  });
  await fc.assert(holds, { seed: 7 });
});

it("removes every part of one key and none of another", async () => {
  const rows = deviceRows();
  const store = partedStore(rows, PART_LENGTH);
  await store.set("settings", "a long value");
  await store.set("pins", "[]");
  await store.remove("settings");
  expect([...rows.kept]).toEqual([["pins", "[]"]]);
});

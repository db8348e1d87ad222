import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createWishes } from "../../src/shared/wishes";

test("whatever the order of answers, each control ends on its last wish with one command in flight", async () => {
  const taps = fc.array(fc.tuple(fc.constantFrom("mic", "camera"), fc.nat(3)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), taps, async (scheduler, wanted) => {
      const truth = new Map();
      const inFlight = new Set();
      const onRefused = vi.fn();
      const wishes = createWishes({
        async send(key, value) {
          if (inFlight.has(key)) throw new Error("Two commands in flight");
          inFlight.add(key);
          await scheduler.schedule(Promise.resolve());
          truth.set(key, value);
          inFlight.delete(key);
        },
        onRefused,
      });
      scheduler.scheduleSequence(
        wanted.map(
          ([key, value]) =>
            async () =>
              void wishes.wish(key, value),
        ),
      );
      await scheduler.waitIdle();
      expect(onRefused).not.toHaveBeenCalled();
      expect(truth).toEqual(new Map(wanted));
      expect(wishes.store.getState().size).toBe(0);
    }),
    { seed: 4455 },
  );
});

test("a refused wish is rolled back and reported once", async () => {
  const onRefused = vi.fn();
  const wishes = createWishes({ send: () => Promise.reject(new Error("no")), onRefused });
  void wishes.wish("scene", "B");
  const outcome = wishes.wish("scene", "C");
  expect(wishes.store.getState().get("scene")).toBe("C");
  expect(await outcome).toBe(false);
  expect(wishes.store.getState().size).toBe(0);
  expect(onRefused.mock.calls).toEqual([["scene", "C", new Error("no")]]);
});

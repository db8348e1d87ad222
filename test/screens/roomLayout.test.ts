import fc from "fast-check";
import { expect, test } from "vitest";
import { roomLayout } from "../../src/screens/parts/roomLayout";

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;
const between = (min, max) => fc.integer({ min, max });

test("on any tablet and canvas, the panels stay in the room, apart, and large enough to use", () => {
  const room = fc.oneof(
    fc.record({ width: between(876, 1400), height: between(400, 830), isLandscape: fc.constant(true) }),
    fc.record({ width: between(676, 1010), height: between(600, 1100), isLandscape: fc.constant(false) }),
  );
  fc.assert(
    fc.property(
      room,
      fc.constantFrom(9 / 16, 4 / 3, 16 / 9, 32 / 9),
      fc.boolean(),
      ({ isLandscape, ...size }, aspect, studioMode) => {
        const boxes = Object.values(roomLayout(size, { isLandscape, aspect, studioMode, isTyping: false }));
        for (const box of boxes) {
          expect(box.width).toBeGreaterThanOrEqual(200);
          expect(box.height).toBeGreaterThanOrEqual(90);
          expect(box.left + box.width).toBeLessThanOrEqual(size.width);
          expect(box.top + box.height).toBeLessThanOrEqual(size.height);
          expect(boxes.filter((other) => overlap(box, other))).toHaveLength(1);
        }
      },
    ),
    { seed: 4455, numRuns: 500 },
  );
});

const USUAL = { isLandscape: true, aspect: 16 / 9, studioMode: false, isTyping: false };

test.each([
  [{ width: 1000, height: 568 }, true],
  [{ width: 1156, height: 620 }, true],
  [{ width: 796, height: 980 }, false],
])("in a room of %j, a portrait picture stands upright beside the scenes", (size, isLandscape) => {
  const { stage, scenes } = roomLayout(size, { ...USUAL, isLandscape, aspect: 9 / 16 });
  expect(stage.width / stage.height).toBeLessThan(0.7);
  expect(scenes.top).toBe(0);
});

test.each([false, true])(
  "over a keyboard, scenes, chat and the pictures keep their room (studio mode: %s)",
  (studioMode) => {
    const typing = { ...USUAL, studioMode, isTyping: true };
    const { stage, scenes, chat } = roomLayout({ width: 876, height: 220 }, typing);
    expect([stage.height, scenes.height, chat.height]).toEqual([220, 220, 220]);
    expect(scenes.width).toBeGreaterThanOrEqual(236);
    expect(roomLayout({ width: 1000, height: 560 }, typing).mixer.height).toBeGreaterThan(0);
  },
);

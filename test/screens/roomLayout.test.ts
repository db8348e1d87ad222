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
        const boxes = Object.values(roomLayout(size, isLandscape, aspect, studioMode));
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

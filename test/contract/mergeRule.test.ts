import {
  acceptEdits,
  applyEdits,
  EMPTY_DOCUMENT,
  mergeRecords,
  nextOrder,
  readSettings,
  recordSchema,
  recordsOf,
  reorder,
  winningStamp,
} from "@scenelamp/contract/settings";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { change, deletion, general, newLink, newTile, times } from "../support/server/edits";

const SEEDED = { seed: 11, numRuns: 200 };
const documentOf = (edits) => applyEdits(EMPTY_DOCUMENT, edits);

// Few ids and stamps, so that conflicts and ties are common.
const stamp = fc.integer({ min: 1, max: 5 });
const id = fc.constantFrom("a", "b", "constructor");
const title = fc.constantFrom("One", "Two", "Three");
const anyEdits = fc.array(
  fc.oneof(
    fc.tuple(id, title, stamp).map(([id, title, at]) => newLink(id, { title }, at)),
    fc.tuple(id, title, stamp).map(([id, title, at]) => change("links", id, { title }, at)),
    fc.tuple(id, stamp, stamp).map(([id, order, at]) => change("links", id, { order }, at)),
    fc.tuple(id, id).map(([id, link]) => newTile(id, "link", link)),
    fc.tuple(fc.constantFrom("links", "tiles"), id).map(([list, id]) => deletion(list, id)),
    fc.tuple(stamp, stamp).map(([count, at]) => general({ columns: count + 1 }, at)),
  ),
  { maxLength: 25, size: "max" },
);

describe("the merge rule", () => {
  it("gives one result whatever the order of edits, and however often they arrive", () => {
    const shuffled = anyEdits.chain((edits) =>
      fc.tuple(
        fc.constant(edits),
        fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 }),
      ),
    );
    fc.assert(
      fc.property(shuffled, ([edits, again]) => {
        expect(documentOf(again)).toEqual(documentOf(edits));
        expect(readSettings(documentOf(again))).toEqual(readSettings(documentOf(edits)));
      }),
      SEEDED,
    );
  });

  it("gives that result too when whole documents meet through JSON", () => {
    fc.assert(
      fc.property(anyEdits, anyEdits, (here, there) => {
        const sent = recordSchema.array().parse(JSON.parse(JSON.stringify(recordsOf(documentOf(there)))));
        expect(mergeRecords(documentOf(here), sent)).toEqual(documentOf([...there, ...here]));
      }),
      SEEDED,
    );
  });

  it("changes nothing when the server gets a request twice", () => {
    fc.assert(
      fc.property(anyEdits, (edits) => {
        const { merged, refused } = acceptEdits(EMPTY_DOCUMENT, edits, 100);
        const taken = edits.filter((_edit, index) => !refused.some((refusal) => refusal.index === index));
        expect(acceptEdits(merged, taken, 200).changed).toEqual([]);
      }),
      SEEDED,
    );
  });

  it("hides a deleted row's tiles on the device, before the server has heard", () => {
    const edits = [
      newLink("a"),
      newTile("one", "link", "a"),
      newTile("two", "scene", "a"),
      deletion("links", "a"),
    ];
    expect(readSettings(documentOf(edits)).tiles.map((tile) => tile.id)).toEqual(["two"]);
  });

  it("lets a device whose clock is behind replace a value that it has seen", () => {
    const seen = documentOf([newLink("a", { title: "Old" }, 9000)]);
    const rename = change("links", "a", { title: "New" });
    const renamed = applyEdits(seen, [{ ...rename, updatedAt: winningStamp(seen, rename, 10) }]);
    expect(readSettings(renamed).links[0].title).toBe("New");
  });

  it("keeps the identity of the rows and lists that did not change", () => {
    const before = documentOf([newLink("a"), newLink("b"), newTile("tile", "link", "a")]);
    const after = applyEdits(before, [change("links", "b", { title: "New" }, 2)]);
    expect(readSettings(after).links[0]).toBe(readSettings(before).links[0]);
    expect(readSettings(after).tiles).toBe(readSettings(before).tiles);
    expect(applyEdits(after, [newLink("b")])).toBe(after);
  });
});

describe("ordering", () => {
  function expectMoves(orders, moves) {
    let current = documentOf(orders.map((order, index) => newLink(`row${index}`, { order })));
    moves.forEach(([from, to], step) => {
      const { links } = readSettings(current);
      const wanted = links.map((link) => link.id);
      wanted.splice(to, 0, ...wanted.splice(from, 1));
      const edits = reorder(links, from, to).map(({ id, order }) => change("links", id, { order }, step + 2));
      current = applyEdits(current, edits);
      expect(readSettings(current).links.map((link) => link.id)).toEqual(wanted);
    });
  }

  it("puts a moved row where it was dropped, also among rows of equal order", () => {
    const orders = fc.array(fc.nat(3), { minLength: 5, maxLength: 5 });
    fc.assert(fc.property(orders, fc.array(fc.tuple(fc.nat(4), fc.nat(4))), expectMoves), SEEDED);
  });

  it("never runs out of room between two rows", () =>
    expectMoves(
      [1, 2, 3],
      times(200, () => [2, 1]),
    ));

  it("changes only the moved row, and adds at the end", () => {
    const rows = times(3, (order) => ({ id: `row${order}`, order }));
    expect(reorder(rows, 0, 1)).toEqual([{ id: "row0", order: 1.5 }]);
    expect(nextOrder(rows)).toBe(3);
  });
});

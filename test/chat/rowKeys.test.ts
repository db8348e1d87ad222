import { expect, it } from "vitest";
import { createRowKeys } from "../../src/features/chat/rowKeys";

function openList() {
  const withKeys = createRowKeys();
  return (...ids) => withKeys(ids.map((id) => ({ id: `message-${id}` }))).map(({ key }) => key);
}

it("keeps a message's key, and gives a new message no row that was just in use", () => {
  const keysOf = openList();
  const before = keysOf(1, 2, 3);
  const [first, third, ...added] = keysOf(1, 3, 4, 5);
  expect([first, third]).toEqual([before[0], before[2]]);
  expect(new Set([...before, ...added]).size).toBe(5);
});

it("needs at most twice as many keys as the list has rows, however many messages pass", () => {
  const keysOf = openList();
  const keys = Array.from({ length: 500 }, (_, batch) => keysOf(batch * 3, batch * 3 + 1, batch * 3 + 2));
  expect(new Set(keys.flat()).size).toBe(6);
});

import { randomUUID } from "node:crypto";

/** Adds rows to a list of a streamer's settings, as another device would, and gives their ids. */
export async function seedRows(streamer, collection, rows) {
  const edits = rows.map((row, order) => ({
    collection,
    id: randomUUID(),
    set: { ...row, order },
    updatedAt: Date.now(),
  }));
  await streamer.request("PUT", "/settings", { since: 0, edits });
  return edits.map(({ id }) => id);
}

import { randomUUID } from "node:crypto";
import { change } from "./edits";

/** Adds rows to a list of a streamer's settings, as another device would, and gives their ids. */
export async function seedRows(streamer, collection, rows) {
  const edits = rows.map((row, order) => change(collection, randomUUID(), { ...row, order }, Date.now()));
  await streamer.save(...edits);
  return edits.map(({ id }) => id);
}

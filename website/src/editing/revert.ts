import { changedFields, type SettingsEditor } from "@scenelamp/contract/client";
import {
  LIST_OF_TILE,
  LISTS,
  MAX_LIST_LENGTH,
  type ListName,
  type Row,
  type Settings,
} from "@scenelamp/contract/settings";

const EDITED_FIELDS = ["twitchChannel", "aoePlayerId", "sceneColumn", "columns"] as const;

const byId = (rows: Row<ListName>[]) => new Map(rows.map((row) => [row.id, row]));

/** Other devices may have filled a list since rows were deleted from it. */
export const hasRoomToRevert = (before: Settings, after: Settings, now: Settings) =>
  LISTS.every(
    (list) => before[list].length - after[list].length <= Math.max(0, MAX_LIST_LENGTH - now[list].length),
  );

/** Takes back what one step changed and nothing else, so edits from other devices stay. */
export function createReverter(edit: SettingsEditor) {
  // A deletion is final, so a row comes back under a new id. Older steps and tiles still name the old one.
  const successors = new Map<string, string>();

  function liveId(id: string): string {
    const successor = successors.get(id);
    return successor ? liveId(successor) : id;
  }

  function bringBack(list: ListName, row: Row<ListName>) {
    const target = "kind" in row && LIST_OF_TILE[row.kind] ? { refId: liveId(row.refId) } : {};
    const { id, ...values } = { ...row, ...target };
    const newId = edit.add(list, values);
    if (!newId) return;
    successors.set(liveId(id), newId);
    // It was added at the end, and this gives it its old place.
    edit.update(list, newId, values);
  }

  return function revert(before: Settings, after: Settings) {
    for (const name of EDITED_FIELDS) if (before[name] !== after[name]) edit.setField(name, before[name]);
    // Tiles are the last of the lists, so what they stand for is back by then.
    for (const list of LISTS) {
      const [earlier, later] = [byId(before[list]), byId(after[list])];
      for (const id of later.keys()) if (!earlier.has(id)) edit.remove(list, liveId(id)).confirm();
      for (const [id, row] of earlier) {
        const changed = later.get(id);
        if (!changed) bringBack(list, row);
        else if (changed !== row) edit.update(list, liveId(id), changedFields(changed, row));
      }
    }
  };
}

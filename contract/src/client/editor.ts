import {
  GENERAL_ID,
  MAX_LIST_LENGTH,
  nextOrder,
  reorder,
  type Change,
  type Collection,
  type General,
  type ListName,
  type Values,
} from "../settings";
import type { Deletion, Replica } from "./replica";

export type RowValues<List extends ListName> = Omit<Values[List], "order">;

/** Edits show at once and are sent when they can be. Values have passed the input rules. */
export interface SettingsEditor {
  setField<Name extends keyof General>(name: Name, value: General[Name]): void;
  /** Adds a row at the end and gives its id, or null if the list is full. */
  add<List extends ListName>(list: List, values: RowValues<List>): string | null;
  /** False if the row is no longer there. */
  update<List extends ListName>(list: List, id: string, values: Partial<RowValues<List>>): boolean;
  /** Puts the row at this index of its list. */
  move(list: ListName, id: string, to: number): void;
  /** Deletes a row and its tiles. */
  remove(list: ListName, id: string): Deletion;
}

/** The fields of `wanted` that `known` has otherwise. Another device may have changed the rest since. */
export const changedFields = <Fields extends object>(known: Record<string, unknown>, wanted: Fields) =>
  Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== known[name]),
  ) as Partial<Fields>;

export function createEditor({ settings, change, remove }: Replica, newId: () => string): SettingsEditor {
  const rowsOf = (list: ListName): { id: string; order: number }[] => settings.getState()[list];

  /** Stamps only what differs, so that it leaves another device's edit to the other fields alone. */
  function setChanged(collection: Collection, id: string, known: Record<string, unknown>, values: object) {
    const changed = Object.entries(values).filter(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(known[name]),
    );
    if (changed.length > 0) change([{ collection, id, set: Object.fromEntries(changed) } as Change]);
  }

  return {
    setField: (name, value) => setChanged("general", GENERAL_ID, settings.getState(), { [name]: value }),

    add(list, values) {
      const rows = rowsOf(list);
      if (rows.length >= MAX_LIST_LENGTH) return null;
      const id = newId();
      change([{ collection: list, id, set: { ...values, order: nextOrder(rows) } } as Change]);
      return id;
    },

    update(list, id, values) {
      const row = rowsOf(list).find((candidate) => candidate.id === id);
      if (row) setChanged(list, id, row, values);
      return row !== undefined;
    },

    move(list, movedId, to) {
      const rows = rowsOf(list);
      const from = rows.findIndex(({ id }) => id === movedId);
      change(
        reorder(rows, from, to).map(({ id, order }) => ({ collection: list, id, set: { order } }) as Change),
      );
    },

    remove: (collection, id) => remove({ collection, id }),
  };
}

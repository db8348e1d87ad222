import { changedFields, type RowValues, type SettingsEditor } from "@scenelamp/contract/client";
import { MAX_LIST_LENGTH, type ListName, type Row } from "@scenelamp/contract/settings";
import { shorten } from "@scenelamp/contract/wording";
import type { Toasts } from "../../shared/toasts";

const UNDO_TOPIC = "deletedRow.";

export interface RowActions {
  /** Saves a form as a new row, or over the one that it was opened with. False if the list has no room. */
  saveRow<List extends ListName>(list: List, opened: Row<List> | undefined, values: RowValues<List>): boolean;
  /** Hides the row, and deletes it once the toast that offers to undo that has gone. */
  deleteRow(list: ListName, id: string, name: string): void;
  /** Takes those toasts away, which makes their deletions final. */
  withdrawUndo(): void;
}

export function createRowActions(edit: SettingsEditor, toasts: Toasts): RowActions {
  return {
    saveRow(list, opened, values) {
      if (opened && edit.update(list, opened.id, changedFields(opened, values))) return true;
      // Also for a row that another device deleted meanwhile, so that the typing is not lost.
      if (edit.add(list, values)) return true;
      toasts.show({
        tone: "error",
        topic: "listFull",
        text: (t) => t("settings.listFull", { max: MAX_LIST_LENGTH }),
      });
      return false;
    },

    deleteRow(list, id, name) {
      const deletion = edit.remove(list, id);
      toasts.show({
        tone: "info",
        topic: UNDO_TOPIC + id,
        text: (t) => t("settings.deleted", { name: shorten(name) }),
        action: { label: (t) => t("common.undo"), run: deletion.undo },
        onExpire: deletion.confirm,
      });
    },

    withdrawUndo() {
      const offers = toasts.store.getState().shown.filter(({ topic }) => topic?.startsWith(UNDO_TOPIC));
      offers.forEach(({ id }) => toasts.dismiss(id));
    },
  };
}

import { changedFields, type RowValues } from "@scenelamp/contract/client";
import { MAX_LIST_LENGTH, type Row } from "@scenelamp/contract/settings";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../account/hooks";
import { FormDialog, type FormDialogProps } from "../components/FormDialog";
import type { EditedList } from "./ListPage";

interface RowFormProps<List extends EditedList> extends Pick<FormDialogProps, "inputs" | "children"> {
  list: List;
  /** The row as it was when the form opened. */
  row: Row<List> | undefined;
  name: string | undefined;
  /** Null while a field is wrong. */
  values: RowValues<List> | null;
}

export function RowForm<List extends EditedList>({ list, row, name, values, ...form }: RowFormProps<List>) {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const texts: EditedList = list;

  function save() {
    if (!values) return;
    // Another device may have changed the other fields meanwhile, or deleted the row.
    const isSaved = history.perform(
      { verb: row ? "changed" : "added", name },
      (edit) => (row && edit.update(list, row.id, changedFields(row, values))) || edit.add(list, values),
    );
    if (!isSaved) return t("lists.full", { max: MAX_LIST_LENGTH });
  }

  return <FormDialog {...form} title={t(`lists.${texts}.${row ? "edit" : "add"}`)} onSave={save} />;
}

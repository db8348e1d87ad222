import { codePoints, MAX_LENGTH, messageRule } from "@scenelamp/contract/input";
import { useTranslation } from "react-i18next";
import { Field } from "../../components/Field";
import { useInput } from "../../shared/useInput";
import { EditableList, type RowSheetProps } from "./EditableList";
import { FormSheet } from "./FormSheet";
import { useSettings } from "./hooks";

function QuickMessageSheet({ row, onClose }: RowSheetProps<"quickMessages">) {
  const { t } = useTranslation();
  const { saveRow } = useSettings();
  const message = useInput(messageRule, row?.text, MAX_LENGTH.message);

  function save() {
    const text = message.submit();
    if (text.ok && saveRow("quickMessages", row, { text: text.value })) onClose();
  }

  return (
    <FormSheet
      title={t(row ? "settings.quickMessages.edit" : "settings.quickMessages.add")}
      unsaved={message.isChanged}
      onSave={save}
      onClose={onClose}
    >
      <Field
        autoFocus
        multiline
        autoCapitalize="sentences"
        enterKeyHint="done"
        submitBehavior="submit"
        label={t("settings.quickMessages.text")}
        placeholder={t("settings.quickMessages.placeholder")}
        hint={t("settings.length", { length: codePoints(message.text.trim()), max: MAX_LENGTH.message })}
        {...message.field}
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

export function QuickMessageList() {
  return (
    <EditableList
      list="quickMessages"
      lookOf={({ text }) => ({ title: text })}
      renderSheet={(sheet) => <QuickMessageSheet {...sheet} />}
    />
  );
}

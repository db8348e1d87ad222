import { MAX_LENGTH, pathRule } from "@scenelamp/contract/input";
import { fileNameOf, shorten, titleForSound } from "@scenelamp/contract/wording";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Field } from "../../components/Field";
import { useInput } from "../../shared/useInput";
import { EditableList, type RowSheetProps } from "./EditableList";
import { FormSheet } from "./FormSheet";
import { useSettings } from "./hooks";
import { PasteButton } from "./PasteButton";
import { useTitle } from "./useTitle";

interface SoundListProps {
  /** Draws a way to pick one of the PC's files, so that nobody has to type a path. */
  renderBrowser: (onPick: (sound: { title: string; path: string }) => void) => ReactNode;
}

function SoundSheet({ row, onClose, renderBrowser }: RowSheetProps<"sounds"> & SoundListProps) {
  const { t } = useTranslation();
  const { saveRow } = useSettings();
  const file = useInput(pathRule, row?.pcFilePath, MAX_LENGTH.path);
  const suggestion = file.value && titleForSound(file.value);
  const name = useTitle(row?.title, suggestion);
  const titleField = useRef<TextInput>(null);

  function save() {
    const path = file.submit();
    const title = name.submit();
    if (path.ok && title.ok && saveRow("sounds", row, { pcFilePath: path.value, title: title.value }))
      onClose();
  }

  return (
    <FormSheet
      title={t(row ? "settings.sounds.edit" : "settings.sounds.add")}
      unsaved={file.isChanged || name.isChanged}
      onSave={save}
      onClose={onClose}
    >
      {renderBrowser(({ title, path }) => {
        file.setText(path);
        const hasOwnTitle = name.text !== "" && name.text !== suggestion;
        if (!hasOwnTitle) name.setText(shorten(title));
      })}
      <Field
        enterKeyHint="next"
        submitBehavior="submit"
        label={t("settings.sounds.path")}
        placeholder={t("settings.sounds.pathPlaceholder")}
        trailing={<PasteButton onPaste={file.setText} />}
        {...file.field}
        onSubmitEditing={() => titleField.current?.focus()}
      />
      <Field ref={titleField} hint={t("settings.sounds.titleHint")} {...name.field} onSubmitEditing={save} />
    </FormSheet>
  );
}

export function SoundList({ renderBrowser }: SoundListProps) {
  return (
    <EditableList
      list="sounds"
      lookOf={({ title, pcFilePath }) => ({ title, detail: shorten(fileNameOf(pcFilePath)) })}
      renderSheet={(sheet) => <SoundSheet {...sheet} renderBrowser={renderBrowser} />}
    />
  );
}

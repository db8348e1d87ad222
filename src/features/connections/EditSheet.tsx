import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { shallow } from "zustand/shallow";
import { Button } from "../../components/Button";
import { Confirmation } from "../../components/Confirmation";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { entryOf } from "./entry";
import { EntryFields } from "./EntryFields";
import { useConnections, useSavedConnections } from "./hooks";
import { LONGEST_NAME, savedAt, UNNAMED_OBS, type SavedConnection } from "./savedConnections";
import { useEntryForm } from "./useEntryForm";

interface EditSheetProps {
  connection: SavedConnection;
  /** Opens on an empty password field, for when OBS has refused the saved one. */
  asksForPassword?: boolean;
  onClose: () => void;
}

export function EditSheet(props: EditSheetProps) {
  const { passwordOf } = useConnections();
  const [password, setPassword] = useState<string>();
  const { id } = props.connection;
  useEffect(() => void passwordOf(id).then(setPassword), [passwordOf, id]);
  return password !== undefined && <EditForm {...props} password={props.asksForPassword ? "" : password} />;
}

function EditForm({ connection, password, asksForPassword, onClose }: EditSheetProps & { password: string }) {
  const { t } = useTranslation();
  const { edit, remove } = useConnections();
  const others = useSavedConnections().filter(({ id }) => id !== connection.id);
  const initial = entryOf({ address: connection.address, password });
  const form = useEntryForm(initial);
  const passwordRef = useRef<TextInput>(null);
  const [name, setName] = useState(connection.name);
  const [isRemoving, setRemoving] = useState(false);

  function save() {
    const credentials = form.read();
    if (!credentials) return;
    if (savedAt(others, credentials.address)) return form.setProblems({ address: "taken" });
    void edit(connection.id, name, credentials);
    onClose();
  }

  return (
    <Sheet
      title={t("connections.edit.title")}
      unsaved={name !== connection.name || !shallow(form.entry, initial)}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={save} />}
    >
      <Field
        label={t("connections.edit.name")}
        placeholder={UNNAMED_OBS}
        value={name}
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={LONGEST_NAME}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <EntryFields form={form} passwordRef={passwordRef} startsAtPassword={asksForPassword} onSubmit={save} />
      {!asksForPassword && (
        <Group>
          <Row
            danger
            icon="trash-outline"
            title={t("connections.edit.remove")}
            onPress={() => setRemoving(true)}
          />
        </Group>
      )}
      {isRemoving && (
        <Confirmation
          danger
          title={t("connections.edit.removeTitle", { name: connection.name })}
          detail={t("connections.edit.removeDetail")}
          confirmLabel={t("connections.edit.removeConfirm")}
          onConfirm={() => {
            void remove(connection.id);
            onClose();
          }}
          onCancel={() => setRemoving(false)}
        />
      )}
    </Sheet>
  );
}

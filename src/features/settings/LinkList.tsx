import { MAX_LENGTH, urlRule } from "@scenelamp/contract/input";
import { shortAddress, shorten, titleForLink } from "@scenelamp/contract/wording";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { Toggle } from "../../components/Toggle";
import { useInput } from "../../shared/useInput";
import { EditableList, type RowSheetProps } from "./EditableList";
import { FormSheet } from "./FormSheet";
import { useSettings } from "./hooks";
import { PasteButton } from "./PasteButton";
import { useTitle } from "./useTitle";

function LinkSheet({ row, onClose }: RowSheetProps<"links">) {
  const { t } = useTranslation();
  const { saveRow } = useSettings();
  const address = useInput(urlRule, row?.url, MAX_LENGTH.url);
  const name = useTitle(row?.title, address.value && titleForLink(address.value));
  const wasFavourite = row?.favourite ?? false;
  const [favourite, setFavourite] = useState(wasFavourite);
  const titleField = useRef<TextInput>(null);

  function save() {
    const url = address.submit();
    const title = name.submit();
    if (url.ok && title.ok && saveRow("links", row, { url: url.value, title: title.value, favourite }))
      onClose();
  }

  return (
    <FormSheet
      title={t(row ? "settings.links.edit" : "settings.links.add")}
      unsaved={address.isChanged || name.isChanged || favourite !== wasFavourite}
      onSave={save}
      onClose={onClose}
    >
      <Field
        autoFocus={!row}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        label={t("settings.links.url")}
        placeholder={t("settings.links.urlPlaceholder")}
        trailing={<PasteButton onPaste={address.setText} />}
        {...address.field}
        onSubmitEditing={() => titleField.current?.focus()}
      />
      <Field ref={titleField} hint={t("settings.links.titleHint")} {...name.field} onSubmitEditing={save} />
      <Group>
        <Row
          icon={favourite ? "star" : "star-outline"}
          title={t("settings.links.favourite")}
          detail={t("settings.links.favouriteDetail")}
          trailing={<Toggle label={t("settings.links.favourite")} isOn={favourite} onChange={setFavourite} />}
        />
      </Group>
    </FormSheet>
  );
}

export function LinkList() {
  return (
    <EditableList
      list="links"
      lookOf={({ title, url, favourite }) => ({
        title,
        detail: title === titleForLink(url) ? shorten(shortAddress(url)) : titleForLink(url),
        icon: favourite ? "star" : undefined,
      })}
      renderSheet={(sheet) => <LinkSheet {...sheet} />}
    />
  );
}

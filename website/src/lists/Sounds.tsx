import { MAX_LENGTH, pathRule, titleRule } from "@scenelamp/contract/input";
import type { Sound } from "@scenelamp/contract/settings";
import { fileNameOf, titleForSound } from "@scenelamp/contract/wording";
import { useTranslation } from "react-i18next";
import { useSettings } from "../account/hooks";
import { Field, VERBATIM } from "../components/Field";
import { useInput } from "../components/useInput";
import { ListPage } from "./ListPage";
import { RowForm } from "./RowForm";

export function SoundForm({ row }: { row?: Sound }) {
  const { t } = useTranslation();
  const path = useInput(pathRule, row?.pcFilePath, { max: MAX_LENGTH.path });
  const suggestion = path.value && titleForSound(path.value);
  const title = useInput(titleRule, row?.title, {
    max: MAX_LENGTH.title,
    whenEmpty: suggestion ?? t("deck.kinds.sound"),
  });
  return (
    <RowForm
      list="sounds"
      row={row}
      name={title.value}
      inputs={[path, title]}
      values={path.value && title.value ? { pcFilePath: path.value, title: title.value } : null}
    >
      <Field
        {...path.field}
        {...VERBATIM}
        label={t("lists.sounds.path")}
        placeholder={t("lists.sounds.pathPlaceholder")}
        hint={t("lists.sounds.pathHint")}
      />
      <Field
        {...title.field}
        label={t("lists.titleLabel")}
        placeholder={suggestion}
        hint={t("lists.sounds.titleHint")}
      />
    </RowForm>
  );
}

// The whole path often holds the user's real name, and this page may be on stream.
const describe = (sound: Sound) => ({ name: sound.title, detail: fileNameOf(sound.pcFilePath) });

export function SoundsPage() {
  return <ListPage list="sounds" rows={useSettings().sounds} describe={describe} form={SoundForm} />;
}

import { channelRule, playerIdRule } from "@scenelamp/contract/input";
import { useTranslation } from "react-i18next";
import { IoChevronForward, IoLogoTwitch, IoTrophy } from "react-icons/io5";
import { useShowDialog } from "../components/Dialog";
import { Field, VERBATIM } from "../components/Field";
import { FormDialog } from "../components/FormDialog";
import { Row } from "../components/Row";
import { useInput } from "../components/useInput";
import { useReadOnly, useSettings, useWorkspace } from "./hooks";

const FIELDS = {
  twitchChannel: { rule: channelRule, icon: IoLogoTwitch },
  aoePlayerId: { rule: playerIdRule, icon: IoTrophy },
};

type FieldName = keyof typeof FIELDS;

function FieldForm({ name, initial }: { name: FieldName; initial: string }) {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const input = useInput<string | null>(FIELDS[name].rule, initial);
  const title = t(`account.${name}.title`);

  function save() {
    const { value, isChanged } = input;
    if (isChanged && value !== undefined)
      history.perform({ verb: "changed", name: title }, (edit) => edit.setField(name, value));
  }

  return (
    <FormDialog title={title} inputs={[input]} onSave={save}>
      <Field
        {...input.field}
        {...VERBATIM}
        inputMode="url"
        label={t(`account.${name}.label`)}
        hint={t(`account.${name}.hint`)}
      />
    </FormDialog>
  );
}

export function FieldRow({ name }: { name: FieldName }) {
  const { t } = useTranslation();
  const value = useSettings()[name] ?? "";
  const isReadOnly = useReadOnly();
  const show = useShowDialog();
  return (
    <Row
      icon={FIELDS[name].icon}
      title={t(`account.${name}.title`)}
      detail={value || t("account.notSet")}
      disabled={isReadOnly}
      onClick={() => show(<FieldForm name={name} initial={value} />)}
    >
      <IoChevronForward aria-hidden />
    </Row>
  );
}

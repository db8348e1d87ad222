import { MAX_LENGTH, messageRule } from "@scenelamp/contract/input";
import type { QuickMessage } from "@scenelamp/contract/settings";
import { useTranslation } from "react-i18next";
import { useSettings } from "../account/hooks";
import { Field } from "../components/Field";
import { useInput } from "../components/useInput";
import { ListPage } from "./ListPage";
import { RowForm } from "./RowForm";

const max = MAX_LENGTH.message;

export function QuickMessageForm({ row }: { row?: QuickMessage }) {
  const { t } = useTranslation();
  const text = useInput(messageRule, row?.text, { max });
  return (
    <RowForm
      list="quickMessages"
      row={row}
      name={text.value}
      inputs={[text]}
      values={text.value ? { text: text.value } : null}
    >
      <Field
        {...text.field}
        wraps
        label={t("lists.quickMessages.text")}
        placeholder={t("lists.quickMessages.placeholder")}
        hint={t("forms.length", { length: text.length, max })}
      />
    </RowForm>
  );
}

const describe = (message: QuickMessage) => ({ name: message.text });

export function QuickMessagesPage() {
  return (
    <ListPage
      list="quickMessages"
      rows={useSettings().quickMessages}
      describe={describe}
      form={QuickMessageForm}
    />
  );
}

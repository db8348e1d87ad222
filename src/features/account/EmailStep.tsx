import { TRIAL_DAYS } from "@scenelamp/contract/account";
import type { SignInIntent } from "@scenelamp/contract/client";
import { emailRule } from "@scenelamp/contract/input";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Mark } from "../../components/Mark";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Segmented } from "../../components/Segmented";
import { useInput } from "../../shared/useInput";
import { explainFailure } from "./failures";
import { useAccountState, useCodeRequest, type CodeRequest } from "./hooks";
import { StepHeading } from "./StepHeading";

const INTENTS = ["signIn", "create"] as const;
const PERKS = [
  { topic: "sync", icon: "sync" },
  { topic: "chat", icon: "chatbubbles" },
  { topic: "deck", icon: "grid" },
] as const;

interface EmailStepProps {
  earlier?: CodeRequest;
  onSent: (request: CodeRequest) => void;
}

export function EmailStep({ earlier, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  // The device still holds this account's data, so changing accounts goes through signing out.
  const lapsedEmail = useAccountState((state) => (state.status === "lapsed" ? state.profile.email : null));
  const [intent, setIntent] = useState<SignInIntent>(earlier?.intent ?? "signIn");
  const email = useInput(emailRule, lapsedEmail ?? earlier?.email);
  const sending = useCodeRequest(onSent);

  function send() {
    const checked = email.submit();
    if (checked.ok && !sending.isPending) sending.mutate({ email: checked.value, intent });
  }

  return (
    <>
      {!lapsedEmail && (
        <Segmented
          role="tab"
          label={t("account.intent")}
          options={INTENTS.map((value) => ({ value, label: t(`account.${value}.tab`) }))}
          value={intent}
          onChange={setIntent}
        />
      )}
      <StepHeading
        art={<Mark width={78} />}
        title={lapsedEmail ? t("account.lapsed.title") : t(`account.${intent}.heading`, { days: TRIAL_DAYS })}
        detail={t(`account.${lapsedEmail ? "lapsed" : intent}.detail`)}
      />
      <Field
        label={t("account.email")}
        placeholder={t("account.emailPlaceholder")}
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
        readOnly={lapsedEmail !== null}
        {...email.field}
        onSubmitEditing={send}
      />
      {sending.error && <Notice tone="error" title={explainFailure(sending.error)(t)} />}
      <Button label={t("account.sendCode")} busy={sending.isPending} onPress={send} />
      {!lapsedEmail && (
        <Group>
          {PERKS.map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              title={t(`account.perks.${topic}.title`)}
              detail={t(`account.perks.${topic}.detail`)}
            />
          ))}
        </Group>
      )}
    </>
  );
}

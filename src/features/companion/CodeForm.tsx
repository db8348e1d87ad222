import { MAX_NAME_LENGTH } from "@scenelamp/contract/companion";
import { codeRule } from "@scenelamp/contract/input";
import { useMutation } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useFormFactor } from "../../shared/formFactor";
import { useInput } from "../../shared/useInput";
import { reasonOf } from "./failure";
import { useCompanion } from "./hooks";
import type { Pc } from "./pairedPc";

interface CodeFormProps {
  pc: Pc;
  onBack: () => void;
  onPaired: () => void;
}

export function CodeForm({ pc, onBack, onPaired }: CodeFormProps) {
  const { t } = useTranslation();
  const { pair } = useCompanion();
  const kind = t(useFormFactor().isTablet ? "companion.pairing.tablet" : "companion.pairing.phone");
  const deviceName = Constants.deviceName?.trim().slice(0, MAX_NAME_LENGTH) || kind;
  const input = useInput(codeRule, "");
  const attempt = useMutation({
    mutationFn: (code: string) => pair(pc, { code, deviceName }),
    onSuccess: onPaired,
  });

  function submit() {
    const checked = input.submit();
    if (checked.ok && !attempt.isPending) attempt.mutate(checked.value);
  }

  const wasRefused = attempt.isError && attempt.variables === input.value;
  return (
    <>
      <Group>
        <Row
          icon="desktop"
          title={pc.name}
          detail={pc.host}
          trailing={<Button kind="plain" label={t("companion.pairing.change")} onPress={onBack} />}
        />
      </Group>
      <Field
        autoFocus
        label={t("companion.pairing.code")}
        hint={t("companion.pairing.codeHint", { port: pc.port })}
        inputMode="numeric"
        enterKeyHint="done"
        {...input.field}
        error={wasRefused ? t(`companion.failures.${reasonOf(attempt.error)}`) : input.field.error}
        onSubmitEditing={submit}
      />
      <Button label={t("companion.pairing.submit")} busy={attempt.isPending} onPress={submit} />
    </>
  );
}

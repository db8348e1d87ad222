import { CODE_LIFETIME_MINUTES } from "@scenelamp/contract/account";
import { failureOf } from "@scenelamp/contract/client";
import { CODE_LENGTH } from "@scenelamp/contract/input";
import { useMutation } from "@tanstack/react-query";
import { findCode } from "@scenelamp/contract/wording";
import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { IconWell } from "../../components/Icon";
import { useCore } from "../../shared/core";
import { CodeField } from "./CodeField";
import { explainFailure } from "./failures";
import { useAccount, useCodeRequest, type CodeRequest } from "./hooks";
import { ResendButton } from "./ResendButton";
import { StepHeading } from "./StepHeading";

interface CodeStepProps {
  request: CodeRequest;
  onBack: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ request, onBack, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const { toasts } = useCore();
  const account = useAccount();
  const { email } = request;
  const [code, setCode] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [mailsSent, setMailsSent] = useState(1);

  const signingIn = useMutation({
    mutationFn: (entered: string) => account.signIn(email, entered),
    onSuccess: () => toasts.show({ tone: "success", topic: "account", text: (t) => t("account.signedIn") }),
    onError(failure) {
      setError(explainFailure(failure)(t));
      if (failureOf(failure) === "refused") setCode("");
    },
  });
  const resending = useCodeRequest(() => {
    enter("");
    setMailsSent((count) => count + 1);
    toasts.show({ tone: "success", topic: "account", text: (t) => t("account.code.resent") });
  });

  function submit(entered = code) {
    if (entered.length < CODE_LENGTH) setError(t("settings.problems.codeInvalid"));
    else if (!signingIn.isPending) signingIn.mutate(entered, { onSuccess: onSignedIn });
  }

  function enter(entered: string) {
    setCode(entered);
    setError(null);
    if (entered.length === CODE_LENGTH) submit(entered);
  }

  async function paste() {
    const pasted = findCode(await Clipboard.getStringAsync().catch(() => ""));
    if (pasted) enter(pasted);
    else setError(t("account.code.notInClipboard"));
  }

  const resend = () =>
    resending.mutate(request, { onError: (failure) => setError(explainFailure(failure)(t)) });

  return (
    <>
      <StepHeading
        art={<IconWell name="mail-unread" size={56} />}
        title={t("account.code.heading")}
        detail={t("account.code.detail", { email, minutes: CODE_LIFETIME_MINUTES })}
      />
      <CodeField code={code} error={error} onChange={enter} onSubmit={() => submit()} />
      <View style={styles.buttons}>
        <Button label={t("account.code.submit")} busy={signingIn.isPending} onPress={() => submit()} />
        <Button kind="secondary" icon="clipboard-outline" label={t("account.code.paste")} onPress={paste} />
      </View>
      <View style={styles.links}>
        <ResendButton key={mailsSent} busy={resending.isPending} onPress={resend} />
        <Button kind="plain" label={t("account.code.otherEmail")} onPress={onBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  links: { alignItems: "center" },
});

import type { SignInIntent } from "@scenelamp/contract/client";
import { emailRule } from "@scenelamp/contract/input";
import { useMutation } from "@tanstack/react-query";
import type { SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { Field, VERBATIM } from "../components/Field";
import { useInput } from "../components/useInput";
import { CodeForm } from "./CodeForm";
import { useFailureText, useSession } from "./hooks";

export function SignInForm({ intent, knownEmail }: { intent: SignInIntent; knownEmail?: string }) {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const email = useInput(emailRule, knownEmail);
  const mailCode = (address: string) => session.requestCode(address, intent, i18n.language);
  const request = useMutation({ mutationFn: mailCode });
  const failure = useFailureText(request.error);

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    email.showProblem();
    if (email.value) request.mutate(email.value);
  }

  if (request.isSuccess)
    return <CodeForm email={request.variables} mailCode={mailCode} onBack={request.reset} />;
  return (
    <form noValidate className="stack" onSubmit={submit}>
      <p className="quiet">{t(`signIn.${intent}.detail`)}</p>
      <Field
        {...email.field}
        {...VERBATIM}
        autoFocus
        label={t("signIn.email")}
        placeholder={t("signIn.emailPlaceholder")}
        name="email"
        inputMode="email"
        autoComplete="email"
        error={email.field.error ?? failure}
      />
      <Button large type="submit" busy={request.isPending}>
        {t("signIn.sendCode")}
      </Button>
    </form>
  );
}

import { CODE_LIFETIME_MINUTES } from "@scenelamp/contract/account";
import { CODE_LENGTH, codeRule } from "@scenelamp/contract/input";
import { codeSoFar } from "@scenelamp/contract/wording";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { Field } from "../components/Field";
import { useInput } from "../components/useInput";
import css from "./account.module.css";
import { useFailureText, useSession } from "./hooks";

/** A new code replaces the last, so the mail gets time to arrive first. */
const RESEND_SECONDS = 30;

interface CodeFormProps {
  email: string;
  mailCode: (email: string) => Promise<unknown>;
  onBack: () => void;
}

export function CodeForm({ email, mailCode, onBack }: CodeFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const code = useInput(codeRule);
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  const signIn = useMutation({ mutationFn: (digits: string) => session.signIn(email, digits) });
  const resend = useMutation({ mutationFn: mailCode, onSuccess: () => signIn.reset() });
  const failure = useFailureText(signIn.submittedAt > resend.submittedAt ? signIn.error : resend.error);

  // By the clock, since a tab's timers slow down while the user is in their inbox.
  useEffect(() => {
    const readyAt = Date.now() + RESEND_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.ceil((readyAt - Date.now()) / 1000))), 250);
    return () => clearInterval(timer);
  }, [resend.submittedAt]);

  function type(text: string) {
    const digits = codeSoFar(text);
    if (digits === code.field.value) return;
    code.field.onText(digits);
    if (digits.length === CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    if (code.value) signIn.mutate(code.value);
    else code.showProblem();
  }

  return (
    <form noValidate className="stack" onSubmit={submit}>
      <p className="quiet">{t("signIn.code.detail", { email, minutes: CODE_LIFETIME_MINUTES })}</p>
      <Field
        autoFocus
        label={t("signIn.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code.field.value}
        readOnly={signIn.isPending}
        onText={type}
        error={failure ?? code.field.error}
        hint={resend.isSuccess ? t("signIn.code.resent") : undefined}
      />
      <Button large type="submit" busy={signIn.isPending}>
        {t("signIn.signIn.action")}
      </Button>
      <div className={css.otherWays}>
        <Button look="plain" onClick={onBack}>
          {t("signIn.code.otherEmail")}
        </Button>
        <Button
          look="plain"
          disabled={seconds > 0}
          busy={resend.isPending}
          onClick={() => resend.mutate(email)}
        >
          {seconds > 0 ? t("signIn.code.resendIn", { seconds }) : t("signIn.code.resend")}
        </Button>
      </div>
    </form>
  );
}

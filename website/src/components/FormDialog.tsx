import { useEffect, useState, type ReactNode, type SyntheticEvent } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Confirmation } from "./Confirmation";
import { Dialog, DialogActions, useShowDialog } from "./Dialog";
import { ErrorText } from "./Field";

export interface FormDialogProps {
  title: string;
  inputs: { isChanged: boolean; showProblem?: () => void }[];
  /** Runs once every field is right. Gives the reason if it could not save. */
  onSave: () => string | void;
  children: ReactNode;
}

export function FormDialog({ title, inputs, onSave, children }: FormDialogProps) {
  const { t } = useTranslation();
  const show = useShowDialog();
  const [isAsking, setAsking] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const isChanged = inputs.some((input) => input.isChanged);
  const close = () => show(null);
  const leave = () => (isChanged ? setAsking(true) : close());

  useEffect(() => {
    if (!isChanged) return;
    const askFirst = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", askFirst);
    return () => removeEventListener("beforeunload", askFirst);
  }, [isChanged]);

  function submit(event: SyntheticEvent<HTMLFormElement>) {
    event.preventDefault();
    flushSync(() => inputs.forEach((input) => input.showProblem?.()));
    const wrong = event.currentTarget.querySelector<HTMLElement>("[aria-invalid=true]");
    if (wrong) return wrong.focus();
    const reason = onSave();
    if (reason) setRefusal(reason);
    else close();
  }

  return (
    <>
      {isAsking && (
        <Confirmation
          title={t("forms.discardTitle")}
          detail={t("forms.discardDetail")}
          confirm={t("forms.discard")}
          cancel={t("forms.keepEditing")}
          onConfirm={close}
          onCancel={() => setAsking(false)}
        />
      )}
      <Dialog title={title} onClose={leave}>
        <form noValidate className="stack" onSubmit={submit}>
          {children}
          <ErrorText>{refusal}</ErrorText>
          <DialogActions>
            <Button look="quiet" onClick={leave}>
              {t("common.cancel")}
            </Button>
            <Button type="submit">{t("common.save")}</Button>
          </DialogActions>
        </form>
      </Dialog>
    </>
  );
}

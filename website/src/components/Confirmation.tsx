import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Dialog, DialogActions } from "./Dialog";
import { ErrorText } from "./Field";

interface ConfirmationProps {
  title: string;
  detail: string;
  confirm: string;
  cancel?: string;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Confirmation({
  title,
  detail,
  confirm,
  cancel,
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onCancel}>
      <div className="stack">
        <p className="quiet">{detail}</p>
        <ErrorText>{error}</ErrorText>
        <DialogActions>
          <Button look="quiet" onClick={onCancel}>
            {cancel ?? t("common.cancel")}
          </Button>
          <Button look="danger" busy={busy} onClick={onConfirm}>
            {confirm}
          </Button>
        </DialogActions>
      </div>
    </Dialog>
  );
}

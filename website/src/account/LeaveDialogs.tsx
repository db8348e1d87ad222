import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../components/Confirmation";
import { useShowDialog } from "../components/Dialog";
import { useFailureText, useSession, useSignedIn, useSyncState } from "./hooks";

function useLeaving(leave: () => Promise<void>) {
  const show = useShowDialog();
  const { mutate, isPending, error } = useMutation({ mutationFn: leave });
  return {
    busy: isPending,
    error: useFailureText(error),
    onConfirm: () => mutate(),
    onCancel: () => show(null),
  };
}

export function SignOutDialog() {
  const { t } = useTranslation();
  const count = useSyncState((state) => state.unsent);
  const leaving = useLeaving(useSession().signOut);
  return (
    <Confirmation
      {...leaving}
      title={t("account.signOut.question")}
      detail={count > 0 ? t("account.signOut.unsent", { count }) : t("account.signOut.detail")}
      confirm={count > 0 ? t("account.signOut.anyway") : t("account.signOut.title")}
    />
  );
}

export function DeletionDialog() {
  const { t } = useTranslation();
  const { email } = useSignedIn().profile;
  const leaving = useLeaving(useSession().deleteAccount);
  return (
    <Confirmation
      {...leaving}
      title={t("account.deletion.question")}
      detail={t("account.deletion.detail", { email })}
      confirm={t("account.deletion.confirm")}
    />
  );
}

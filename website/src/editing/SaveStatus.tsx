import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoAlertCircle, IoCheckmarkCircle, IoCloudOffline, IoLockClosed, IoSync } from "react-icons/io5";
import { useStore } from "zustand";
import { useReadOnly, useSession, useSignedIn, useSyncState, useWorkspace } from "../account/hooks";
import { SignInForm } from "../account/SignInForm";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { Notice } from "../components/Notice";
import css from "./editing.module.css";

const ICONS = {
  saved: IoCheckmarkCircle,
  saving: IoSync,
  offline: IoCloudOffline,
  readOnly: IoLockClosed,
  signedOut: IoAlertCircle,
  refused: IoAlertCircle,
};

function useStanding(): keyof typeof ICONS {
  const { phase, unsent, refused } = useSyncState((state) => state);
  const { status } = useSignedIn();
  const isReadOnly = useReadOnly();
  if (status === "lapsed") return "signedOut";
  if (isReadOnly) return "readOnly";
  // The last two are refusals that the account's state does not explain, at least not yet.
  if (["offline", "signedOut", "readOnly"].includes(phase)) return "offline";
  if (refused.size > 0) return "refused";
  return unsent > 0 ? "saving" : "saved";
}

export function SaveStatus() {
  const { t } = useTranslation();
  const standing = useStanding();
  const isStuck = useSyncState((state) => state.unsent > 0) && standing !== "saving";
  const Icon = ICONS[standing];
  return (
    <p
      role="status"
      data-testid="save-status"
      className={css.status}
      data-standing={isStuck ? "stuck" : standing}
    >
      <Icon aria-hidden />
      {isStuck ? t("saving.notSaved") : t(`saving.status.${standing}`)}
    </p>
  );
}

function SignInAgain() {
  const { t } = useTranslation();
  const { email } = useSignedIn().profile;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button onClick={() => setOpen(true)}>{t("saving.signInAgain")}</Button>
      {isOpen && (
        <Dialog title={t("saving.signInAgain")} onClose={() => setOpen(false)}>
          <SignInForm intent="signIn" knownEmail={email} />
        </Dialog>
      )}
    </>
  );
}

/** Says why edits do not reach the account, what becomes of them, and what to do. */
export function SaveTrouble() {
  const { t } = useTranslation();
  const session = useSession();
  const standing = useStanding();
  const count = useSyncState((state) => state.unsent);
  const isStorageFull = useStore(useWorkspace().outbox.state, (state) => state.isStorageFull);
  if (standing === "saved" || standing === "saving") return null;

  const waiting = count > 0 ? t(isStorageFull ? "saving.onlyInTab" : "saving.kept", { count }) : "";
  return (
    <Notice
      role="alert"
      icon={ICONS[standing]}
      title={t(`saving.${standing}.title`)}
      detail={`${t(`saving.${standing}.detail`)} ${waiting}`}
    >
      {standing === "signedOut" && <SignInAgain />}
      {standing === "offline" && (
        <Button look="quiet" onClick={session.wake}>
          {t("common.retry")}
        </Button>
      )}
      {(standing === "readOnly" || standing === "refused") && count > 0 && (
        <Button look="quiet" onClick={session.discardUnsent}>
          {t("saving.discard", { count })}
        </Button>
      )}
    </Notice>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useCompanion, useCompanionState } from "./hooks";
import { PairingSheet } from "./PairingSheet";

/** Why a sheet's controls are disabled, and the way out. Nothing while they work. */
export function CompanionNotice() {
  const { t } = useTranslation();
  const { refresh } = useCompanion();
  const { status, pc } = useCompanionState();
  const [isPairing, setPairing] = useState(false);

  if (status === "ready") return null;
  if (status === "connecting")
    return <Notice icon="desktop-outline" title={t("companion.hints.connecting")} />;

  const isUnreachable = status === "unreachable";
  const trouble = !isUnreachable && pc ? "revoked" : status;
  return (
    <>
      <Notice
        tone={pc ? "warning" : "info"}
        title={t(`companion.notice.${trouble}`, { name: pc?.name })}
        detail={t(`companion.notice.${trouble}Detail`)}
        action={
          isUnreachable
            ? { label: t("common.retry"), onPress: refresh }
            : { label: t("companion.group.pair"), onPress: () => setPairing(true) }
        }
      />
      {isPairing && <PairingSheet onClose={() => setPairing(false)} />}
    </>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../../components/Confirmation";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useCompanion, useCompanionState } from "./hooks";
import { PairingSheet } from "./PairingSheet";

const STATUS_COLORS = {
  ready: "healthy",
  connecting: "quiet",
  unreachable: "warning",
  unpaired: "warning",
} as const;

export function CompanionGroup() {
  const { t } = useTranslation();
  const { unpair } = useCompanion();
  const { status, pc } = useCompanionState();
  const [shown, setShown] = useState<"pairing" | "unpairing" | null>(null);
  const close = () => setShown(null);

  return (
    <>
      <Group title={t("companion.group.title")} footer={t("companion.group.footer")}>
        {pc && (
          <Row
            icon="desktop"
            iconColor={STATUS_COLORS[status]}
            title={pc.name}
            detail={`${t(`companion.group.status.${status}`)} · ${pc.host}`}
          />
        )}
        {(status === "unpaired" || status === "unreachable") && (
          <Row
            icon={pc ? "refresh" : "desktop"}
            title={t(pc ? "companion.group.pairAgain" : "companion.group.pair")}
            detail={t(status === "unreachable" ? "companion.group.moved" : "companion.group.pairDetail")}
            onPress={() => setShown("pairing")}
          />
        )}
        {pc && (
          <Row
            danger
            icon="unlink"
            title={t("companion.group.unpair")}
            onPress={() => setShown("unpairing")}
          />
        )}
      </Group>
      {shown === "pairing" && <PairingSheet onClose={close} />}
      {shown === "unpairing" && pc && (
        <Confirmation
          danger
          title={t("companion.group.unpairTitle", { name: pc.name })}
          detail={t("companion.group.unpairDetail")}
          confirmLabel={t("companion.group.unpairConfirm")}
          onConfirm={() => unpair().then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}

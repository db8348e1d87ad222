import { playerIdRule } from "@scenelamp/contract/input";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useFormats } from "../../i18n/formats";
import { FieldSheet, useSettings } from "../settings";
import { usePlayerId, useRankOf } from "./hooks";
import { describeRank } from "./words";

/** Every run of digits is somebody's id, so the look-up waits for the typing to pause. */
const TYPING_PAUSE_MS = 500;

function LookingUp() {
  const { t } = useTranslation();
  return <Notice icon="search" title={t("rank.field.lookingUp")} detail={t("rank.game")} />;
}

function Owner({ playerId }: { playerId: string }) {
  const { t } = useTranslation();
  const rank = useRankOf(playerId);
  const { title } = describeRank(t, useFormats(), rank);
  const { reading, trouble } = rank;
  if (reading?.player) return <Notice tone="success" title={reading.player.name} detail={title} />;
  if (reading) return <Notice tone="warning" title={title} detail={t("rank.unknownAdvice")} />;
  if (trouble)
    return <Notice title={t(`rank.troubles.${trouble}.title`)} detail={t("rank.field.unchecked")} />;
  return <LookingUp />;
}

function OwnerAfterPause({ playerId }: { playerId: string }) {
  const [settledId, setSettledId] = useState(usePlayerId());
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(playerId), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [playerId]);
  return settledId === playerId ? <Owner playerId={playerId} /> : <LookingUp />;
}

export function PlayerIdSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { edit } = useSettings();
  return (
    <FieldSheet
      title={t("rank.game")}
      label={t("rank.field.label")}
      hint={t("rank.field.hint")}
      inputMode="url"
      initial={usePlayerId() ?? ""}
      rule={playerIdRule}
      onSave={(playerId) => edit.setField("aoePlayerId", playerId)}
      onClose={onClose}
    >
      {(playerId) => (playerId ? <OwnerAfterPause playerId={playerId} /> : null)}
    </FieldSheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "../../components/Group";
import { Row, type RowProps } from "../../components/Row";
import { usePlayerId, useRankOf } from "./hooks";
import { PlayerIdSheet } from "./PlayerIdSheet";

function ChosenPlayerRow({ playerId, ...row }: RowProps & { playerId: string }) {
  const { t } = useTranslation();
  const { reading } = useRankOf(playerId);
  const name = reading?.player?.name ?? t("rank.unknown");
  return <Row {...row} detail={reading ? t("rank.field.chosen", { playerId, name }) : playerId} />;
}

export function RankGroup() {
  const { t } = useTranslation();
  const playerId = usePlayerId();
  const [isEditing, setEditing] = useState(false);
  const row: RowProps = { icon: "trophy", title: t("rank.field.title"), onPress: () => setEditing(true) };
  return (
    <>
      <Group title={t("rank.game")}>
        {playerId ? (
          <ChosenPlayerRow {...row} playerId={playerId} />
        ) : (
          <Row {...row} detail={t("rank.field.none")} />
        )}
      </Group>
      {isEditing && <PlayerIdSheet onClose={() => setEditing(false)} />}
    </>
  );
}

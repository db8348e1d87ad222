import type { RankReading } from "@scenelamp/contract/rank";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Label } from "../../components/Label";
import { Notice } from "../../components/Notice";
import { Placeholder, type Action } from "../../components/Placeholder";
import { Sheet } from "../../components/Sheet";
import { useFormats } from "../../i18n/formats";
import { PlayerIdSheet } from "./PlayerIdSheet";
import { StandingBoard } from "./StandingBoard";
import { latestFirst, type RankTrouble, type RankView } from "./view";

function Standings({
  reading: { player, at },
  onChangeId,
}: {
  reading: RankReading;
  onChangeId: () => void;
}) {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  if (!player) {
    const action = { label: t("rank.changeId"), onPress: onChangeId };
    return (
      <Placeholder icon="help" title={t("rank.unknown")} detail={t("rank.unknownAdvice")} action={action} />
    );
  }
  return (
    <>
      {player.standings.length === 0 && (
        <Placeholder icon="trophy-outline" title={t("rank.unranked")} detail={t("rank.noGames")} />
      )}
      {latestFirst(player).map((standing) => (
        <StandingBoard key={`${standing.queue}${standing.teamSize}`} standing={standing} />
      ))}
      <Label size="caption" color="quiet" centered>
        {t("rank.updated", { time: stamp(at) })}
      </Label>
    </>
  );
}

export function RankSheet({
  reading,
  trouble,
  retry,
  onClose,
}: RankView & { retry: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const [isEditing, setEditing] = useState(false);
  const name = reading?.player?.name;

  function signIn() {
    onClose();
    routes.navigate("SignIn");
  }

  const actions: Partial<Record<RankTrouble, Action>> = {
    signedOut: { label: t("rank.signIn"), onPress: signIn },
    serverDown: { label: t("common.retry"), onPress: retry },
  };

  return (
    <Sheet title={name || t("rank.game")} subtitle={name && t("rank.game")} onClose={onClose}>
      {trouble && (
        <Notice
          tone={trouble === "serverDown" || trouble === "leaderboardDown" ? "warning" : "info"}
          title={t(`rank.troubles.${trouble}.title`)}
          detail={t(`rank.troubles.${trouble}.advice`)}
          action={actions[trouble]}
        />
      )}
      {reading && <Standings reading={reading} onChangeId={() => setEditing(true)} />}
      {!reading && !trouble && <Placeholder title={t("rank.loading")} />}
      {isEditing && <PlayerIdSheet onClose={() => setEditing(false)} />}
    </Sheet>
  );
}

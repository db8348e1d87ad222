import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Card } from "../../components/Card";
import { useFormats } from "../../i18n/formats";
import { usePlayerId, useRankOf } from "./hooks";
import { RankSheet } from "./RankSheet";
import { RatingChange } from "./RatingChange";
import { describeRank } from "./words";

function PlayerCard({ playerId }: { playerId: string }) {
  const { t } = useTranslation();
  const rank = useRankOf(playerId);
  const [isOpen, setOpen] = useState(false);
  const { change, ...words } = describeRank(t, useFormats(), rank);
  return (
    <>
      <Card
        {...words}
        testID="rank-card"
        icon={rank.trouble && rank.reading ? "time" : "trophy"}
        iconColor={rank.reading?.player && !rank.trouble ? "accent" : "quiet"}
        label={t("rank.open", { summary: words.title })}
        onPress={() => setOpen(true)}
        trailing={
          change ? (
            <View style={styles.change}>
              <RatingChange change={change} />
            </View>
          ) : null
        }
      />
      {isOpen && <RankSheet {...rank} onClose={() => setOpen(false)} />}
    </>
  );
}

export function RankCard() {
  const playerId = usePlayerId();
  return playerId ? <PlayerCard playerId={playerId} /> : null;
}

const styles = StyleSheet.create({ change: { paddingRight: space.xs } });

import type { Standing } from "@scenelamp/contract/rank";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { Group } from "../../components/Group";
import { Label } from "../../components/Label";
import { useFormats } from "../../i18n/formats";
import { RatingChange } from "./RatingChange";
import { ladderName, positionText } from "./words";

interface FigureProps {
  value: string;
  caption: string;
  size?: "display" | "title";
  children?: ReactNode;
}

function Figure({ value, caption, size = "title", children }: FigureProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <View style={styles.value}>
        <Label dense size={size} tabular>
          {value}
        </Label>
        {children}
      </View>
      <Label dense size="caption" color="quiet">
        {caption}
      </Label>
    </View>
  );
}

export function StandingBoard({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const { number } = formats;
  const { position, ladderSize, rating, change, wins, losses, streak } = standing;
  const winRate = (wins / Math.max(1, wins + losses)) * 100;
  const field =
    ladderSize === null ? t("rank.onLadder") : t("rank.ofPlayers", { players: number(ladderSize) });

  return (
    <Group padded title={ladderName(t, standing)}>
      <View style={styles.figures}>
        <Figure
          size="display"
          value={positionText(t, formats, standing)}
          caption={position === null ? t("rank.unplaced") : field}
        />
        <Figure size="display" value={number(rating)} caption={t("rank.rating")}>
          {change ? <RatingChange change={change} /> : null}
        </Figure>
      </View>
      <View aria-hidden style={styles.games}>
        <View style={[styles.won, { width: `${winRate}%` }]} />
      </View>
      <View style={styles.figures}>
        <Figure value={number(wins)} caption={t("rank.wins")} />
        <Figure value={number(losses)} caption={t("rank.losses")} />
        <Figure value={t("rank.percent", { percent: number(winRate) })} caption={t("rank.winRate")} />
        <Figure
          value={t(streak < 0 ? "rank.lostInARow" : "rank.wonInARow", { games: Math.abs(streak) })}
          caption={t("rank.streak")}
        />
      </View>
    </Group>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: "row" },
  figure: { flex: 1 },
  value: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  games: { overflow: "hidden", borderRadius: radius.round, backgroundColor: colors.line },
  won: { height: 4, backgroundColor: colors.healthy },
}));

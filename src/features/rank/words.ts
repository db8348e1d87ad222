import type { Standing } from "@scenelamp/contract/rank";
import type { TFunction } from "i18next";
import type { useFormats } from "../../i18n/formats";
import { latestFirst, type RankView } from "./view";

type Formats = Pick<ReturnType<typeof useFormats>, "number" | "stamp">;

export const ladderName = (t: TFunction, { queue, teamSize }: Standing) =>
  t(`rank.ladders.${queue}`, { size: teamSize });

export const positionText = (t: TFunction, { number }: Formats, { position }: Standing) =>
  position === null ? t("rank.unranked") : t("rank.position", { position: number(position) });

function describeReading(t: TFunction, formats: Formats, { player }: NonNullable<RankView["reading"]>) {
  if (!player) return { title: t("rank.unknown"), detail: t("rank.unknownDetail"), change: null };
  const [standing] = latestFirst(player);
  if (!standing) return { title: t("rank.unranked"), detail: player.name, change: null };
  const { number } = formats;
  return {
    title: t("rank.headline", {
      position: positionText(t, formats, standing),
      rating: number(standing.rating),
    }),
    detail: t("rank.record", {
      size: standing.teamSize,
      wins: number(standing.wins),
      losses: number(standing.losses),
    }),
    change: standing.change,
  };
}

/** The two lines of the card. */
export function describeRank(t: TFunction, formats: Formats, { reading, trouble }: RankView) {
  if (!reading)
    return {
      title: t("rank.game"),
      detail: t(trouble ? `rank.troubles.${trouble}.title` : "rank.loading"),
      change: null,
    };
  const words = describeReading(t, formats, reading);
  return trouble ? { ...words, detail: t("rank.asOf", { time: formats.stamp(reading.at) }) } : words;
}

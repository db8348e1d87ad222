import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { DENSE_FONT_SCALE, Label } from "../../components/Label";
import { useHealth } from "./hooks";

/** The width that the line needs up to the end of each part. */
const PART_ENDS = [0, 160, 208, 272];

/** As many whole figures as fit in `room`. Trouble takes their place, so that it is never cut off. */
export function HealthLine({ room }: { room: number }) {
  const scale = Math.min(useWindowDimensions().fontScale, DENSE_FONT_SCALE);
  const { t } = useTranslation();
  const { texts, figures, words, color, verdict, atFault, troubles } = useHealth();
  const hasTrouble = troubles.length > 0;
  const known = {
    bitrate: figures.kbps !== null && texts.bitrate,
    dropped: figures.kbps !== null && t("health.inLine.dropped", texts),
    fps: figures.fps !== null && t("health.inLine.fps", texts),
    cpu: figures.cpuPercent !== null && t("health.inLine.cpu", texts),
  };
  const parts = hasTrouble
    ? [words, atFault && known[atFault]]
    : [verdict !== "healthy" && words, ...Object.values(known)];
  const fitting = hasTrouble ? parts.length : PART_ENDS.filter((end) => end * scale <= room).length;
  return (
    <Label
      size="caption"
      tabular
      numberOfLines={1}
      dense
      strong={hasTrouble}
      color={hasTrouble ? color : "quiet"}
      style={styles.line}
    >
      {parts.filter(Boolean).slice(0, fitting).join(" · ")}
    </Label>
  );
}

// Tight enough for all four figures on most phones.
const styles = StyleSheet.create({ line: { letterSpacing: -0.35 } });

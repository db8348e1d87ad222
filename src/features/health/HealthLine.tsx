import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Label } from "../../components/Label";
import { useHealth } from "./hooks";

/** The figures in one line. Trouble takes their place, so that a narrow screen cannot cut it off. */
export function HealthLine() {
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
  return (
    <Label
      size="caption"
      tabular
      numberOfLines={1}
      strong={hasTrouble}
      color={hasTrouble ? color : "quiet"}
      style={styles.line}
    >
      {parts.filter(Boolean).join(" · ")}
    </Label>
  );
}

// Tight enough for all four figures on the narrowest phone.
const styles = StyleSheet.create({ line: { letterSpacing: -0.35 } });

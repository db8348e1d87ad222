import { useTranslation } from "react-i18next";
import { Label } from "../../components/Label";
import { useHealth } from "./hooks";

/** The figures in one line. Trouble comes first, where a narrow screen cannot cut it off. */
export function HealthLine() {
  const { t } = useTranslation();
  const { texts, figures, words, color, verdict, troubles } = useHealth();
  const hasTrouble = troubles.length > 0;
  const parts = [
    verdict !== "healthy" && words,
    figures.kbps !== null && texts.bitrate,
    figures.kbps !== null && figures.droppedPercent !== null && t("health.inLine.dropped", texts),
    figures.fps !== null && t("health.inLine.fps", texts),
    figures.cpuPercent !== null && t("health.inLine.cpu", texts),
  ].filter(Boolean);
  return (
    <Label
      size="caption"
      tabular
      numberOfLines={1}
      strong={hasTrouble}
      color={hasTrouble ? color : "quiet"}
      style={{ flexShrink: 1 }}
    >
      {(hasTrouble ? parts.slice(0, 3) : parts).join(" · ")}
    </Label>
  );
}

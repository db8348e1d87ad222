import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Group } from "../../components/Group";
import { Label } from "../../components/Label";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { BitrateChart } from "./BitrateChart";
import { HISTORY_LENGTH } from "./health";
import { useHealth, VERDICT_COLORS } from "./hooks";

const TONES = { danger: "error", warning: "warning", healthy: "success", quiet: "info" } as const;

export function HealthSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { texts, color, verdict, troubles, history } = useHealth();

  const figures = (names: (keyof typeof texts)[]) => (
    <View style={styles.figures}>
      {names.map((name) => (
        <View key={name} accessible style={styles.figure}>
          <Label dense size="row" strong tabular>
            {texts[name]}
          </Label>
          <Label dense size="caption" color="quiet">
            {t(`health.figure.${name}`)}
          </Label>
        </View>
      ))}
    </View>
  );

  return (
    <Sheet title={t("health.title")} onClose={onClose}>
      {(troubles.length > 0 ? troubles : [verdict]).map((finding) => (
        <Notice
          key={finding}
          tone={TONES[VERDICT_COLORS[finding]]}
          title={t(`health.finding.${finding}`)}
          detail={t(`health.advice.${finding}`)}
        />
      ))}
      <Group padded title={t("health.stream")} footer={t("health.streamFooter")}>
        {history.length > 0 && (
          <BitrateChart history={history} span={HISTORY_LENGTH} height={72} color={color} />
        )}
        {figures(["bitrate", "dropped"])}
      </Group>
      <Group padded title={t("health.pc")} footer={t("health.pcFooter")}>
        {figures(["fps", "cpu", "memory", "renderLag", "encoderLag", "freeDisk"])}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  figure: { width: "33.3%", paddingRight: space.xs },
});

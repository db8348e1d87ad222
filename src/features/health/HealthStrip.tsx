import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { useSize } from "../../shared/useSize";
import { BitrateChart } from "./BitrateChart";
import { HealthSheet } from "./HealthSheet";
import { useHealth } from "./hooks";

const COLUMNS = [
  { name: "bitrate", width: 96 },
  { name: "dropped", width: 62 },
  { name: "fps", width: 36 },
  { name: "cpu", width: 46 },
] as const;
/** From these widths on there is room for a chart, for words under it, and for wider gaps. */
const ROOM = { chart: 290, words: 370, air: 400 };
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, dense: true };

/** The chart and four figures. Its columns are fixed, so trouble changes words and colours but moves nothing. */
export function HealthStrip() {
  const { t } = useTranslation();
  const { texts, words, color, atFault, troubles, history } = useHealth();
  const [{ width }, onLayout] = useSize();
  const [isOpen, setOpen] = useState(false);
  const hasTrouble = troubles.length > 0;
  const hasChart = width >= ROOM.chart;
  const wordsFit = width >= ROOM.words;
  const lineStyle = [styles.line, width >= ROOM.air && styles.airy];

  const status = (
    <View style={styles.status}>
      {hasTrouble && <Icon name="warning" color={color} size={13} />}
      <Label
        {...ONE_LINE}
        size="caption"
        strong={hasTrouble}
        color={hasTrouble ? color : "quiet"}
        style={styles.words}
      >
        {words}
      </Label>
    </View>
  );

  return (
    <View onLayout={onLayout} style={styles.room}>
      <Tappable
        label={t("health.summary", { words, ...texts })}
        onPress={() => setOpen(true)}
        style={styles.strip}
      >
        <View style={lineStyle}>
          {hasChart && (
            <View style={styles.lead}>
              <BitrateChart history={history} span={20} height={20} color={color} />
            </View>
          )}
          {COLUMNS.map(({ name, width }) => (
            <Label
              key={name}
              {...ONE_LINE}
              strong
              tabular
              color={atFault === name ? color : "ink"}
              style={[styles.figure, { width }]}
            >
              {texts[name]}
            </Label>
          ))}
        </View>
        {hasTrouble && !wordsFit ? (
          status
        ) : (
          <View style={lineStyle}>
            {hasChart && <View style={styles.lead}>{wordsFit && status}</View>}
            {COLUMNS.map(({ name, width }) => (
              <Label key={name} {...ONE_LINE} size="caption" color="quiet" style={[styles.figure, { width }]}>
                {t(`health.figure.${name}`)}
              </Label>
            ))}
          </View>
        )}
      </Tappable>
      {isOpen && <HealthSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: "stretch", alignItems: "center" },
  strip: { width: "100%", maxWidth: 410, justifyContent: "center", gap: 1, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center" },
  figure: { paddingRight: space.xs },
  airy: { gap: 6 },
  lead: { flex: 1, marginRight: space.lg },
  status: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flexShrink: 1 },
});

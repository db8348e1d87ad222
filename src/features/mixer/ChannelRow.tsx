import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, TOUCH_SIZE } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Label } from "../../components/Label";
import { Slider, TRACK_HEIGHT } from "../../components/Slider";
import { useFormats } from "../../i18n/formats";
import { useObsReady } from "../obs";
import { FLOOR_DB, SILENT_DB, slotOf } from "./channels";
import { useDesk, useIsMuted, useMixer, useVolumeDb } from "./hooks";
import { soundIcon } from "./icons";

export const ROW_HEIGHT = 56;
/** Where in a row the fader's track lies. The meter is drawn there, behind the row. */
export const TRACK = {
  top: ROW_HEIGHT - (TOUCH_SIZE + TRACK_HEIGHT) / 2,
  left: space.md,
  right: space.lg + TOUCH_SIZE + space.md,
};
const ONE_LINE = { numberOfLines: 1, dense: true };

export const ChannelRow = memo(function ChannelRow({ name }: { name: string }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { setMuted, setVolume } = useMixer();
  const isReady = useObsReady();
  const isMuted = useIsMuted(name);
  const volumeDb = Math.round(useVolumeDb(name) * 10) / 10;
  const slot = useDesk((desk, picks) => slotOf(desk, picks, name));
  const sign = volumeDb < 0 ? "−" : volumeDb > 0 ? "+" : "";
  const amount = volumeDb <= SILENT_DB ? "∞" : number(Math.abs(volumeDb), 1);
  const volumeText = t("mixer.decibels", { value: sign + amount });

  return (
    <View style={styles.row}>
      <View style={styles.fader}>
        <View style={styles.texts}>
          <Label {...ONE_LINE} strong color={isMuted || !isReady ? "quiet" : "ink"} style={styles.name}>
            {name}
          </Label>
          {isMuted && (
            <Label {...ONE_LINE} size="caption" strong color="danger">
              {t("mixer.muted")}
            </Label>
          )}
          <Label {...ONE_LINE} size="caption" tabular color="quiet">
            {volumeText}
          </Label>
        </View>
        <Slider
          trackless
          label={t("mixer.volume", { name })}
          value={volumeDb}
          valueText={volumeText}
          min={FLOOR_DB}
          max={0}
          disabled={!isReady}
          onChange={(db) => setVolume(name, db)}
        />
      </View>
      <IconButton
        role="switch"
        aria-checked={isMuted}
        label={t("mixer.mute", { name })}
        icon={soundIcon(slot, isMuted)}
        color={isMuted ? "danger" : "ink"}
        fill="well"
        disabled={!isReady}
        onPress={() => setMuted(name, !isMuted)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.lg, paddingHorizontal: space.md },
  fader: { flex: 1, height: ROW_HEIGHT, justifyContent: "flex-end" },
  texts: {
    position: "absolute",
    top: 1,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "baseline",
    gap: 6,
  },
  name: { flex: 1 },
});

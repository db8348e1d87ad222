import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { IconWell } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Sheet } from "../../components/Sheet";
import { CompanionNotice } from "./CompanionNotice";
import { SoundPads, StopSoundsButton } from "./SoundPads";
import { ProgressWithTimes } from "./TrackProgress";
import { useNowPlaying } from "./useNowPlaying";

function Player() {
  const { title, detail, staleness, hasPlayer, previous, toggle, next } = useNowPlaying();
  return (
    <Group padded>
      <View style={styles.track}>
        <IconWell name="musical-notes" color={hasPlayer ? "accent" : "quiet"} size={64} />
        <View style={styles.texts}>
          <Label size="title" numberOfLines={2}>
            {title}
          </Label>
          <Label color="quiet" numberOfLines={1}>
            {detail}
          </Label>
          {staleness !== null && (
            <Label size="caption" color="quiet">
              {staleness}
            </Label>
          )}
        </View>
      </View>
      <ProgressWithTimes />
      <View style={styles.buttons}>
        <IconButton color="ink" {...previous} style={styles.round} />
        <IconButton color="onAccent" fill="accent" {...toggle} style={styles.round} />
        <IconButton color="ink" {...next} style={styles.round} />
      </View>
    </Group>
  );
}

export function MusicSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("companion.music.title")} onClose={onClose} footer={<StopSoundsButton />}>
      <CompanionNotice />
      <Player />
      <SoundPads onLeave={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", justifyContent: "center", gap: space.lg, marginTop: -space.lg },
  round: { width: 56, height: 56, borderRadius: radius.round },
});

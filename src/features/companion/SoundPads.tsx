import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { radius, space, themedStyles } from "../../app/theme";
import { Button } from "../../components/Button";
import { Group } from "../../components/Group";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { useFormFactor } from "../../shared/formFactor";
import { useCompanion, useCompanionHint } from "./hooks";
import { NoShortcuts } from "./NoShortcuts";

export function SoundPads({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shortcuts, playSound } = useCompanion();
  const sounds = useStore(shortcuts, (settings) => settings.sounds);
  const hint = useCompanionHint();
  const minWidth = useFormFactor().isTablet ? "30%" : "40%";

  return (
    <Group title={t("companion.sounds.title")}>
      {sounds.length === 0 ? (
        <NoShortcuts title={t("companion.sounds.none")} editor="Sounds" onLeave={onLeave} />
      ) : (
        <View style={styles.grid}>
          {sounds.map((sound) => (
            <View key={sound.id} style={[styles.cell, { minWidth }]}>
              <Tappable
                label={t("companion.sounds.play", { name: sound.title })}
                disabled={hint !== null}
                onPress={() => playSound(sound)}
                style={styles.pad}
              >
                <Icon name="volume-high" color="accent" />
                <Label dense strong numberOfLines={2} style={styles.name}>
                  {sound.title}
                </Label>
              </Tappable>
            </View>
          ))}
        </View>
      )}
    </Group>
  );
}

/** Works whenever the PC does: a sound from another device may have started since the last reading. */
export function StopSoundsButton() {
  const { t } = useTranslation();
  const { readings, stopSounds } = useCompanion();
  const isSounding = useStore(readings, ({ latest }) => Boolean(latest?.soundsPlaying));
  return (
    <Button
      kind={isSounding ? "danger" : "secondary"}
      icon={isSounding ? "stop-circle" : "stop-circle-outline"}
      label={t("companion.sounds.stopAll")}
      disabled={useCompanionHint() !== null}
      onPress={stopSounds}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: space.sm },
  // A pad is as wide as its name needs, so that no word is broken.
  cell: { flexGrow: 1, maxWidth: "100%", padding: space.xs },
  pad: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  name: { flexShrink: 1 },
}));

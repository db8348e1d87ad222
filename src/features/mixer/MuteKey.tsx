import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { KeyFace } from "../../components/KeyFace";
import { Tappable } from "../../components/Tappable";
import { useObsReady } from "../obs";
import { FLOOR_DB, inputIn, type Slot } from "./channels";
import { useDesk, useIsMuted, useMixer, useVolumeDb } from "./hooks";
import { soundIcon } from "./icons";
import { PickSheet } from "./PickSheet";

const ICON_COLORS = { muted: "danger", turnedDown: "warning", on: "healthy" } as const;

function InputKey({ slot, name }: { slot: Slot; name: string }) {
  const { t } = useTranslation();
  const { setMuted } = useMixer();
  const isReady = useObsReady();
  const isMuted = useIsMuted(name);
  const isTurnedDown = useVolumeDb(name) <= FLOOR_DB;
  const state = isMuted ? "muted" : isTurnedDown ? "turnedDown" : "on";
  const title = t(`mixer.slot.${slot}`);
  return (
    <Tappable
      role="switch"
      aria-checked={isMuted}
      label={t("mixer.mute", { name: title })}
      accessibilityHint={name}
      disabled={!isReady}
      onPress={() => setMuted(name, !isMuted)}
      style={styles.key}
    >
      <KeyFace
        symbol={(size) => <Icon name={soundIcon(slot, isMuted)} color={ICON_COLORS[state]} size={size} />}
        title={title}
        caption={t(`mixer.${state}`)}
        alert={isMuted}
      />
    </Tappable>
  );
}

/** The deck's Mic or Desktop button. It follows OBS's global device, or else the input that the user picks. */
export function MuteKey({ slot }: { slot: Slot }) {
  const { t } = useTranslation();
  const isReady = useObsReady();
  const name = useDesk((desk, picks) => inputIn(desk, picks, slot));
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      {name === undefined ? (
        <Tappable
          label={t(`mixer.pick.${slot}`)}
          disabled={!isReady}
          onPress={() => setPicking(true)}
          style={styles.key}
        >
          <KeyFace
            symbol={(size) => <Icon name={soundIcon(slot)} color="quiet" size={size} />}
            title={t(`mixer.slot.${slot}`)}
            caption={t("mixer.unpicked")}
          />
        </Tappable>
      ) : (
        <InputKey slot={slot} name={name} />
      )}
      {isPicking && <PickSheet slot={slot} onClose={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ key: { flex: 1, borderRadius: radius.panel } });

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { Toggle } from "../../components/Toggle";
import { channelOrder, deviceIn, inputIn, slotOf, SLOTS, type Slot } from "./channels";
import { useDesk, useHiddenChannels, useIsMuted, useMixer } from "./hooks";
import { soundIcon } from "./icons";
import { PickSheet } from "./PickSheet";

function ChannelChoice({ name }: { name: string }) {
  const { t } = useTranslation();
  const { setHidden } = useMixer();
  const isHidden = useHiddenChannels().includes(name);
  const isMuted = useIsMuted(name);
  const slot = useDesk((desk, picks) => slotOf(desk, picks, name));
  return (
    <Row
      icon={soundIcon(slot, isMuted)}
      iconColor={isMuted ? "danger" : "accent"}
      title={name}
      detail={isMuted ? t("mixer.muted") : undefined}
      trailing={
        <Toggle
          label={t("mixer.inMixer", { name })}
          isOn={!isHidden}
          onChange={(isOn) => setHidden(name, !isOn)}
        />
      }
    />
  );
}

function SlotChoice({ slot, onPress }: { slot: Slot; onPress: () => void }) {
  const { t } = useTranslation();
  const name = useDesk((desk, picks) => inputIn(desk, picks, slot));
  return (
    <Row
      icon={soundIcon(slot)}
      title={t(`mixer.slot.${slot}`)}
      detail={name ?? t("mixer.unpicked")}
      label={t(`mixer.pick.${slot}`)}
      onPress={onPress}
    />
  );
}

export function ChannelsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const names = useDesk(channelOrder);
  const openSlots = useDesk((desk) => SLOTS.filter((slot) => deviceIn(desk, slot) === undefined));
  const [picking, setPicking] = useState<Slot | null>(null);
  return (
    <Sheet title={t("mixer.choose")} subtitle={t("mixer.hidingNote")} onClose={onClose}>
      <Group title={t("mixer.channels")}>
        {names.map((name) => (
          <ChannelChoice key={name} name={name} />
        ))}
      </Group>
      {openSlots.length > 0 && (
        <Group title={t("mixer.keys")} footer={t("mixer.keysFooter")}>
          {openSlots.map((slot) => (
            <SlotChoice key={slot} slot={slot} onPress={() => setPicking(slot)} />
          ))}
        </Group>
      )}
      {picking && <PickSheet slot={picking} onClose={() => setPicking(null)} />}
    </Sheet>
  );
}

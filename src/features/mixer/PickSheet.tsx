import { useTranslation } from "react-i18next";
import { Group } from "../../components/Group";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { channelOrder, inputIn, type Slot } from "./channels";
import { useDesk, useMixer } from "./hooks";
import { soundIcon } from "./icons";

/** Chooses the input behind Mic or Desktop, where OBS has no such global device. */
export function PickSheet({ slot, onClose }: { slot: Slot; onClose: () => void }) {
  const { t } = useTranslation();
  const { pick } = useMixer();
  const names = useDesk(channelOrder);
  const picked = useDesk((desk, picks) => inputIn(desk, picks, slot));

  function choose(name: string) {
    pick(slot, name);
    onClose();
  }

  return (
    <Sheet title={t(`mixer.pick.${slot}`)} onClose={onClose}>
      {names.length === 0 ? (
        <Notice title={t("mixer.empty")} detail={t("mixer.emptyDetail")} />
      ) : (
        <Group footer={t("mixer.pickFooter")}>
          {names.map((name) => (
            <Row
              key={name}
              icon={soundIcon(name === picked ? slot : undefined)}
              title={name}
              chosen={name === picked}
              onPress={() => choose(name)}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}

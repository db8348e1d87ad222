import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { Group } from "../../components/Group";
import { Label } from "../../components/Label";
import { Placeholder } from "../../components/Placeholder";
import { Sheet } from "../../components/Sheet";
import { BridgeTrouble } from "./BridgeTrouble";
import { useLights, useLightsState } from "./hooks";
import { sectionsOf } from "./lighting";
import { LightRow } from "./LightRow";
import { PairingSheet } from "./PairingSheet";

/** Enough to fill the sheet. The rest of a large home is drawn once it is open. */
const SECTIONS_AT_ONCE = 3;

function LightList() {
  const { t } = useTranslation();
  const rooms = useLightsState(({ lighting }) => lighting.rooms);
  const lampIds = useLightsState(useShallow(({ lighting }) => lighting.lamps.map(({ id }) => id)));
  const wasRead = useLightsState(({ readAt }) => readAt !== null);
  const problem = useLightsState((state) => state.problem);
  // Read once, so that a new star moves nothing under the finger.
  const [firstId] = useState(useLights().store.getState().starredId);
  const sectionCount = useDeferredValue(Infinity, SECTIONS_AT_ONCE);
  const sections = sectionsOf(rooms, lampIds, firstId).slice(0, sectionCount);

  if (!wasRead) return problem ? null : <Placeholder title={t("lights.loading")} />;
  if (lampIds.length === 0)
    return <Placeholder icon="bulb-outline" title={t("lights.none")} detail={t("lights.noneDetail")} />;
  return (
    <>
      {sections.map((ids) => (
        <Group key={ids[0]}>
          {ids.map((id) => (
            <LightRow key={id} id={id} />
          ))}
        </Group>
      ))}
      <Label size="caption" color="quiet" centered>
        {t("lights.starHint")}
      </Label>
    </>
  );
}

export function LightsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const bridgeName = useLightsState(({ bridge }) => bridge?.name);
  const [isPairing, setPairing] = useState(false);
  return (
    <Sheet title={t("lights.title")} subtitle={bridgeName} onClose={onClose}>
      <BridgeTrouble onRemedy={() => setPairing(true)} />
      <LightList />
      {isPairing && <PairingSheet onClose={() => setPairing(false)} />}
    </Sheet>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { useFormats } from "../../i18n/formats";
import { useFreshLights, useHasBridge, useLightsState } from "./hooks";
import { LightSwitch } from "./LightRow";
import { LightsSheet } from "./LightsSheet";
import { describeLight } from "./words";

function Glance({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  const { targets, starredId, problem, readAt } = useLightsState((state) => state);
  const lamps = targets.filter(({ kind }) => kind === "light");
  const featured = targets.find(({ id }) => id === starredId) ?? (lamps.length === 1 ? lamps[0] : undefined);
  const lit = (featured ? [featured] : lamps).filter(({ on }) => on).length;

  function detail() {
    if (readAt === null) return t(problem ? `lights.problems.${problem}.title` : "lights.loading");
    if (lamps.length === 0) return t("lights.none");
    const state = featured ? describeLight(t, featured) : t("lights.litCount", { lit, total: lamps.length });
    if (problem) return t("lights.asOf", { state, time: stamp(readAt) });
    return featured ? t("lights.cardDetail", { state }) : state;
  }

  const look =
    lit > 0 ? ({ icon: "bulb" } as const) : ({ icon: "bulb-outline", iconColor: "quiet" } as const);
  return (
    <Card
      testID="lights-card"
      {...(problem ? { icon: "warning", iconColor: "warning" } : look)}
      label={t("lights.open")}
      title={featured?.name ?? t("lights.title")}
      detail={detail()}
      onPress={onPress}
      trailing={featured && <LightSwitch target={featured} />}
    />
  );
}

export function LightsCard() {
  const [isOpen, setOpen] = useState(false);
  useFreshLights();
  if (!useHasBridge()) return null;
  return (
    <>
      <Glance onPress={() => setOpen(true)} />
      {isOpen && <LightsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

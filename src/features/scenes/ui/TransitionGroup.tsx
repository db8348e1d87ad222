import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/Button";
import { Group } from "../../../components/Group";
import { Row } from "../../../components/Row";
import { useObsReady } from "../../obs";
import { useChosenTransition, useScenes, useScenesState } from "../hooks";
import { DURATION_MS } from "../setup";

const DURATION_STOPS = [
  DURATION_MS.least,
  100,
  150,
  200,
  250,
  300,
  400,
  500,
  600,
  750,
  1000,
  1250,
  1500,
  2000,
  3000,
  5000,
  10_000,
  DURATION_MS.most,
];

function DurationRow({ durationMs }: { durationMs: number }) {
  const { t } = useTranslation();
  const { chooseDuration } = useScenes();
  const isReady = useObsReady();
  const steps = [
    {
      icon: "remove",
      label: t("scenes.shorter"),
      to: DURATION_STOPS.filter((stop) => stop < durationMs).at(-1),
    },
    { icon: "add", label: t("scenes.longer"), to: DURATION_STOPS.find((stop) => stop > durationMs) },
  ] as const;
  return (
    <Row
      icon="timer-outline"
      title={t("scenes.duration")}
      detail={t("scenes.milliseconds", { durationMs })}
      trailing={steps.map(({ icon, label, to }) => (
        <IconButton
          key={icon}
          icon={icon}
          color="accent"
          label={label}
          disabled={!isReady || !to}
          onPress={() => to && chooseDuration(to)}
        />
      ))}
    />
  );
}

export function TransitionGroup() {
  const { t } = useTranslation();
  const { chooseTransition } = useScenes();
  const transitions = useScenesState((state) => state.transitions);
  const chosen = useChosenTransition();
  const isReady = useObsReady();
  return (
    <Group title={t("scenes.transition")}>
      {transitions.map(({ name, isCut }) => (
        <Row
          key={name}
          icon={isCut ? "cut" : "swap-horizontal"}
          title={name}
          chosen={name === chosen.name}
          disabled={!isReady}
          onPress={() => chooseTransition(name)}
        />
      ))}
      {chosen.durationMs === null ? (
        <Row
          icon="timer-outline"
          iconColor="quiet"
          title={t("scenes.duration")}
          detail={t("scenes.fixedDuration")}
        />
      ) : (
        <DurationRow durationMs={chosen.durationMs} />
      )}
    </Group>
  );
}

import type { ColorRole } from "@scenelamp/contract/palette";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useFormats } from "../../i18n/formats";
import { featureContext } from "../../shared/featureContext";
import type { Verdict } from "./figures";
import type { Health } from "./health";

const [HealthContext, useHealthStore] = featureContext<Health>("health");
export { HealthContext };

const UNKNOWN = "–";

export const VERDICT_COLORS = {
  reconnecting: "danger",
  noData: "danger",
  network: "warning",
  overload: "warning",
  disk: "warning",
  unlinked: "quiet",
  idle: "quiet",
  measuring: "quiet",
  ending: "quiet",
  healthy: "healthy",
} as const satisfies Record<Verdict, ColorRole>;

/** The figure that shows a trouble. */
const AT_FAULT: Partial<Record<Verdict, "bitrate" | "dropped" | "cpu">> = {
  reconnecting: "bitrate",
  noData: "bitrate",
  network: "dropped",
  overload: "cpu",
};

/** The stream's health, with its figures and its verdict put in the user's language. */
export function useHealth() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const health = useStore(useHealthStore());
  const { figures, verdict } = health;

  const write = (value: number | null, unit: "plain" | "kbps" | "percent" | "mb" | "gb", decimals = 0) =>
    value === null ? UNKNOWN : t(`health.unit.${unit}`, { value: number(value, decimals) });

  return {
    ...health,
    color: VERDICT_COLORS[verdict],
    atFault: AT_FAULT[verdict],
    words: t(`health.verdict.${verdict}`),
    texts: {
      bitrate: write(figures.kbps, "kbps"),
      dropped: write(figures.droppedPercent, "percent", 1),
      fps: write(figures.fps, "plain"),
      cpu: write(figures.cpuPercent, "percent"),
      renderLag: write(figures.renderLagPercent, "percent", 1),
      encoderLag: write(figures.encoderLagPercent, "percent", 1),
      memory: write(figures.memoryMb, "mb"),
      freeDisk: write(figures.freeDiskMb && figures.freeDiskMb / 1024, "gb", 1),
    },
  };
}

/** For a lamp beside the figures, which must not stay green while there is trouble. */
export const useTroubleColor = () =>
  useStore(useHealthStore(), ({ troubles: [worst] }) => worst && VERDICT_COLORS[worst]);

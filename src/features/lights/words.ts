import type { TFunction } from "i18next";
import { percentOf, type LightTarget } from "./lighting";

/** "80%", "On", "Off" or "Unreachable". */
export function describeLight(t: TFunction, { reachable, on, brightness }: LightTarget) {
  if (!reachable) return t("lights.unreachable");
  if (!on) return t("lights.off");
  return brightness === null ? t("lights.on") : t("lights.percent", { percent: percentOf(brightness) });
}

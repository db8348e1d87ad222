import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import type { Companion } from "./companion";

export const [CompanionContext, useCompanion] = featureContext<Companion>("companion");

export const useCompanionState = () => useStore(useCompanion().store);

/** A few words on why the PC's controls are disabled, or null while they work. */
export function useCompanionHint() {
  const { t } = useTranslation();
  const { status } = useCompanionState();
  return status === "ready" ? null : t(`companion.hints.${status}`);
}

import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import type { ObsLink } from "./link";
import type { LinkState } from "./linkState";

export const [ObsContext, useObs] = featureContext<ObsLink>("obs");

export function useLink<Slice>(select: (state: LinkState) => Slice): Slice {
  return useStore(useObs().store, select);
}

/** Whether OBS takes commands now. Every control is disabled while it does not. */
export const useObsReady = () => useLink((link) => link.status === "ready");

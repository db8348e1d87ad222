import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useCore } from "../../shared/core";
import { featureContext } from "../../shared/featureContext";
import type { Lights, LightsState } from "./lights";

const READ_EVERY_MS = 3000;

export const [LightsContext, useLights] = featureContext<Lights>("lights");

export function useLightsState<Slice>(select: (state: LightsState) => Slice) {
  return useStore(useLights().store, select);
}

export const useHasBridge = () => useLightsState(({ bridge }) => bridge !== null);

export const useLightTarget = (id: string) =>
  useLightsState(({ targets }) => targets.find((target) => target.id === id));

/** Follows wall switches and other apps while the screen is in view. All callers share one reading. */
export function useFreshLights() {
  const { refresh } = useLights();
  const hasBridge = useHasBridge();
  const isInFront = useStore(useCore().foreground);
  const isFocused = useIsFocused();
  useQuery({
    queryKey: ["lights"],
    queryFn: () => refresh().then(() => null),
    enabled: hasBridge && isInFront && isFocused,
    refetchInterval: READ_EVERY_MS,
    notifyOnChangeProps: [],
  });
}

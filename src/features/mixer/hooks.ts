import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { featureContext } from "../../shared/featureContext";
import { SILENT_DB, type Desk, type Picks } from "./channels";
import type { Mixer } from "./mixer";

export const [MixerContext, useMixer] = featureContext<Mixer>("mixer");

export function useDesk<Slice>(select: (desk: Desk, picks: Picks) => Slice) {
  const { desk, choices } = useMixer();
  const picks = useStore(choices, (chosen) => chosen.picks);
  return useStore(
    desk,
    useShallow((state) => select(state, picks)),
  );
}

export const useHiddenChannels = () => useStore(useMixer().choices, ({ hidden }) => hidden);

export function useIsMuted(name: string) {
  const isMuted = useDesk(({ sounds }) => sounds.get(name)?.isMuted ?? false);
  return useStore(useMixer().wishedMutes, (wishes) => wishes.get(name)) ?? isMuted;
}

export function useVolumeDb(name: string) {
  const volumeDb = useDesk(({ sounds }) => sounds.get(name)?.volumeDb ?? SILENT_DB);
  return useStore(useMixer().wishedVolumes, (wishes) => wishes.get(name)) ?? volumeDb;
}

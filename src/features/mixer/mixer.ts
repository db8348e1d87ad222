import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { createWishes } from "../../shared/wishes";
import { failureToast, type ObsLink } from "../obs";
import { FLOOR_DB, SILENT_DB, type Desk } from "./channels";
import { openChoices } from "./choices";
import { trackDesk } from "./desk";
import { watchLevels, type Levels } from "./levels";

export async function createMixer(needs: Core & { obs: ObsLink }) {
  const { obs, toasts, foreground } = needs;
  const { store, believe } = trackDesk(obs);

  const mutes = createWishes<boolean>({
    async send(inputName, inputMuted) {
      await obs.request("SetInputMute", { inputName, inputMuted });
      believe(inputName, { isMuted: inputMuted });
    },
    onRefused: (name, isMuted, error) =>
      toasts.show(
        failureToast(error, (t) => t(isMuted ? "mixer.muteFailed" : "mixer.unmuteFailed", { name })),
      ),
  });

  const volumes = createWishes<number>({
    async send(inputName, volumeDb) {
      const volume = volumeDb === SILENT_DB ? { inputVolumeMul: 0 } : { inputVolumeDb: volumeDb };
      await obs.request("SetInputVolume", { inputName, ...volume });
      believe(inputName, { volumeDb });
    },
    onRefused: (name, _volumeDb, error) =>
      toasts.show({ topic: "volume", ...failureToast(error, (t) => t("mixer.volumeFailed", { name })) }),
  });

  return {
    ...(await openChoices(needs)),
    desk: store as Readable<Desk>,
    wishedMutes: mutes.store,
    wishedVolumes: volumes.store,
    setMuted: mutes.wish,
    /** Never amplifies. The foot of the scale is silence. */
    setVolume: (name: string, db: number) => volumes.wish(name, db > FLOOR_DB ? Math.min(db, 0) : SILENT_DB),
    watchLevels: (show: (levels: Levels) => void) =>
      watchLevels({ obs, foreground, sounds: () => store.getState().sounds }, show),
  };
}

export type Mixer = Awaited<ReturnType<typeof createMixer>>;

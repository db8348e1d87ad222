import type { Toasts } from "../../shared/toasts";
import { createWishes } from "../../shared/wishes";
import { failureToast, type ObsLink } from "../obs";
import type { Scenes, Side } from "../scenes";
import { trackAired } from "./aired";
import type { SourcesMirror } from "./mirror";
import { addressOf, inObsTerms, itemAt, keyOf, type Address } from "./state";

export interface VisibilityWish {
  isShown: boolean;
  /** In studio mode: whether the change is for viewers now, or for the next transition. */
  side: Side;
}

export function createVisibility(obs: ObsLink, scenes: Scenes, mirror: SourcesMirror, toasts: Toasts) {
  /** Groups and nested scenes are shared with the aired copy; only its own items are frozen. */
  function needsReairing({ container }: Address, side: Side) {
    const { studioMode, program } = scenes.store.getState();
    return side === "program" && studioMode && container === program;
  }

  const wishes = createWishes<VisibilityWish>({
    async send(key, { isShown, side }): Promise<void> {
      const address = addressOf(key);
      await scenes.edit(async () => {
        await obs.request("SetSceneItemEnabled", { ...inObsTerms(address), sceneItemEnabled: isShown });
        mirror.noteShown(address, isShown);
      });
      if (!needsReairing(address, side)) return;
      await scenes.reair(address.container);
      aired.noteAired(address, isShown);
    },
    onRefused(key, { isShown }, error) {
      const name = itemAt(mirror.store.getState(), addressOf(key))?.name;
      toasts.show({
        topic: `source ${name}`,
        ...failureToast(error, (t) =>
          name === undefined
            ? t("sources.goneToast")
            : t(isShown ? "sources.showRefused" : "sources.hideRefused", { name }),
        ),
      });
    },
  });

  const aired = trackAired({
    obs,
    scenes,
    mirror,
    isOnItsWay: (container, { id }) =>
      wishes.store.getState().get(keyOf({ container, id }))?.side === "program",
  });

  return {
    wishes: wishes.store,
    aired: aired.store,
    /** Whether this change would re-air a scene that may hold other edits, which the user must agree to. */
    needsConsent: (addresses: Address[], side: Side) =>
      !aired.store.getState().isUntouched && addresses.some((address) => needsReairing(address, side)),
    /** Resolves with those of the addresses that OBS changed. */
    async setShown(addresses: Address[], wish: VisibilityWish) {
      const granted = await Promise.all(addresses.map((address) => wishes.wish(keyOf(address), wish)));
      return addresses.filter((_address, index) => granted[index]);
    },
  };
}

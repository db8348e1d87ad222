import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SecureStore from "expo-secure-store";
import { AppState, Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import type { DeviceServices, Haptic } from "../shared/device";
import { partedStore } from "../shared/partedStore";

/** Android cannot read back a row of over 2 MB, and a character takes up to three bytes. */
const LONGEST_ROW = Platform.OS === "android" ? 500_000 : Infinity;

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.selectionAsync(),
  strong: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Haptics and the wake lock are comforts that a device may lack or refuse. */
const ifPossible = (work: Promise<void>) => void work.catch(() => undefined);

export function deviceServices(): DeviceServices {
  const foreground = createStore(() => AppState.currentState !== "background");
  AppState.addEventListener("change", (state) => foreground.setState(state !== "background"));

  const online = createStore(() => true);
  // The reachability check pings a third party, and Wi-Fi without internet is enough for OBS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));

  return {
    foreground,
    online,
    storage: partedStore(AsyncStorage, LONGEST_ROW),
    secrets: {
      get: SecureStore.getItemAsync,
      set: SecureStore.setItemAsync,
      remove: SecureStore.deleteItemAsync,
    },
    newId: randomUUID,
    haptic: (kind) => ifPossible(HAPTICS[kind]()),
    keepAwake() {
      const tag = randomUUID();
      const activation = activateKeepAwakeAsync(tag);
      ifPossible(activation);
      return () => ifPossible(activation.then(() => deactivateKeepAwake(tag)));
    },
  };
}

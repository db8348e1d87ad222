import type { SyncState } from "@scenelamp/contract/client";
import type { Settings as Values } from "@scenelamp/contract/settings";
import { shortAddress } from "@scenelamp/contract/wording";
import { openBrowserAsync } from "expo-web-browser";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { useAccount, useAccountState } from "../account";
import type { Settings } from "./settings";

export const [SettingsContext, useSettings] = featureContext<Settings>("settings");

export function useSettingsValue<Slice>(select: (settings: Values) => Slice): Slice {
  return useStore(useSettings().store, select);
}

export function useSyncState<Slice>(select: (state: SyncState) => Slice): Slice {
  return useStore(useSettings().state, select);
}

/** After the trial, changes still arrive, and edits stay on the device until the plan is active. */
export function useReadOnly() {
  const hasExpired = useAccountState(({ profile }) => profile?.plan === "expired");
  return useSyncState(({ phase }) => phase === "readOnly") || hasExpired;
}

export function useWebsite() {
  const { websiteUrl } = useAccount();
  return websiteUrl ? { address: shortAddress(websiteUrl), open: () => openBrowserAsync(websiteUrl) } : null;
}

import { createSync, NO_SYNC_DATA, syncDataSchema, type Sync } from "@scenelamp/contract/client";
import type { Core } from "../../shared/core";
import { openRecord } from "../../shared/storedRecord";
import type { Account, AccountState } from "../account";
import { createRowActions, type RowActions } from "./rowActions";

export type Settings = Pick<Sync, "store" | "state" | "edit" | "refresh"> & RowActions;

export const SETTINGS_RECORD = { key: "settings", version: 1, schema: syncDataSchema, initial: NO_SYNC_DATA };

export async function createSettings(needs: Core & { account: Account }): Promise<Settings> {
  const { account, toasts, newId, onDispose } = needs;
  const data = await openRecord(needs, SETTINGS_RECORD);
  const sync = createSync({ api: account.api, socket: account.socket, data, newId });
  const rowActions = createRowActions(sync.edit, toasts);

  function follow({ status, profile }: AccountState, before?: AccountState) {
    if (status === before?.status && profile?.id === before.profile?.id) return;
    if (status === "signedIn") sync.start(profile.id);
    else if (status === "signedOut") sync.leave();
    else sync.stop();
  }

  sync.state.subscribe(({ refused }, before) => {
    if ([...refused.keys()].some((id) => !before.refused.has(id)))
      toasts.show({
        tone: "error",
        topic: "sync",
        text: (t) => t("settings.sync.refused.title", { count: refused.size }),
      });
  });
  account.onWake(() => void sync.refresh());
  // The attempt that fails is what shows sync as offline.
  onDispose(needs.online.subscribe((isOnline) => isOnline || void sync.refresh()));
  onDispose(account.store.subscribe(follow));
  onDispose(rowActions.withdrawUndo);
  onDispose(sync.stop);
  follow(account.store.getState());
  return { ...sync, ...rowActions };
}

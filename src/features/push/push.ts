import type { Core } from "../../shared/core";
import type { Account, AccountState } from "../account";
import type { Settings } from "../settings";

export interface PushGateway {
  /** Asks for this account's messages to be delivered to the device. */
  register(accountId: string): Promise<void>;
  /** Hears of each message until the returned function is called. */
  onMessage(listener: () => void): () => void;
}

export interface PushServices {
  /** The app needs none: while it is open, the server's socket announces every change. */
  push?: PushGateway;
}

type PushNeeds = Core & PushServices & { account: Account; settings: Settings };

/** A push message is a nudge to sync, so one that is lost or forged does no harm. */
export function startPush({ push, account, settings, onDispose }: PushNeeds) {
  if (!push) return;
  const register = ({ status, profile }: AccountState, before?: AccountState) => {
    if (status === "signedIn" && before?.status !== status) push.register(profile.id).catch(() => undefined);
  };
  register(account.store.getState());
  onDispose(account.store.subscribe(register));
  onDispose(push.onMessage(() => void settings.refresh()));
}

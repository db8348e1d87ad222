import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import type { Account, AccountState } from "./account";

export const [AccountContext, useAccount] = featureContext<Account>("account");

export function useAccountState<Slice>(select: (state: AccountState) => Slice): Slice {
  return useStore(useAccount().store, select);
}

export const useSignedIn = () => useAccountState(({ status }) => status === "signedIn");

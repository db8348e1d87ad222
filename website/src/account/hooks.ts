import type { SyncState } from "@scenelamp/contract/client";
import { failureText } from "@scenelamp/contract/wording";
import { createContext, useContext, type Context } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Session, SignedIn } from "./session";

export const SessionContext = createContext<Session | null>(null);
export const SignedInContext = createContext<SignedIn | null>(null);

function useProvided<Value>(context: Context<Value | null>) {
  const value = useContext(context);
  if (!value) throw new Error("This part belongs inside the account area.");
  return value;
}

export const useSession = () => useProvided(SessionContext);
export const useSignedIn = () => useProvided(SignedInContext);
export const useWorkspace = () => useSignedIn().workspace;
export const useSettings = () => useStore(useWorkspace().sync.store);
export const useSyncState = <Part>(select: (state: SyncState) => Part) =>
  useStore(useWorkspace().sync.state, select);
export const useReadOnly = () => useSignedIn().profile.plan === "expired";

export function useFailureText(error: unknown) {
  const { t } = useTranslation();
  if (!error) return null;
  const { key, count } = failureText(error);
  return t(`failures.${key}`, { count });
}

import type { SignInIntent } from "@scenelamp/contract/client";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import type { Account, AccountState } from "./account";

export const [AccountContext, useAccount] = featureContext<Account>("account");

export function useAccountState<Slice>(select: (state: AccountState) => Slice): Slice {
  return useStore(useAccount().store, select);
}

export const useSignedIn = () => useAccountState(({ status }) => status === "signedIn");

export interface CodeRequest {
  email: string;
  intent: SignInIntent;
}

export function useCodeRequest(onSent: (request: CodeRequest) => void) {
  const account = useAccount();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: ({ email, intent }: CodeRequest) => account.requestCode(email, intent, language),
    onSuccess: (_answer, request) => onSent(request),
  });
}

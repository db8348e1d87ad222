import type { Core } from "../../shared/core";
import { readSecret } from "../../shared/keychain";
import { STORAGE_FAILED } from "../../shared/storedRecord";

export function percentDecoded(text: string) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** As typed first, then without stray spaces, then decoded once: OBS copies its password percent-encoded. */
export const spellingsOf = (typed: string) => [
  ...new Set([typed, typed.trim(), percentDecoded(typed.trim())]),
];

export function createPasswordVault({ secrets, toasts }: Pick<Core, "secrets" | "toasts">) {
  const keyOf = (id: string) => `obs-password.${id}`;
  const reportFailure = () => toasts.show(STORAGE_FAILED);
  return {
    read: async (id: string) => (await readSecret(secrets, keyOf(id))) ?? "",
    write: (id: string, password: string) =>
      (password ? secrets.set(keyOf(id), password) : secrets.remove(keyOf(id))).catch(reportFailure),
  };
}

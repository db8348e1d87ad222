import type { Core } from "../../shared/core";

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
  const reportFailure = () =>
    toasts.show({ tone: "error", topic: "storage", text: (t) => t("common.storageFailed") });
  return {
    // A keychain that cannot be read, as after restoring a backup, ends in OBS asking for the password.
    read: async (id: string) => (await secrets.get(keyOf(id)).catch(() => null)) ?? "",
    write: (id: string, password: string) =>
      (password ? secrets.set(keyOf(id), password) : secrets.remove(keyOf(id))).catch(reportFailure),
  };
}

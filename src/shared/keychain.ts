import type { KeyValueStore } from "./device";

/** A keychain that cannot be read, as after restoring a backup, must not keep the app from starting. */
export const readSecret = (secrets: KeyValueStore, key: string) => secrets.get(key).catch(() => null);

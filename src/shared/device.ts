import type { StoreApi } from "zustand/vanilla";

/** A store that others read and follow, and only its owner changes. */
export type Readable<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Haptic = "tap" | "strong" | "error";

/** What every feature may ask of the phone or tablet itself. */
export interface DeviceServices {
  storage: KeyValueStore;
  /** The keychain. Keys match `[\w.-]+`, and values stay under 2 kB. */
  secrets: KeyValueStore;
  newId(): string;
  foreground: Readable<boolean>;
  /** Whether there is a network at all, with or without internet. */
  online: Readable<boolean>;
  haptic(kind: Haptic): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

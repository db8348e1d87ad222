import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Core } from "./core";
import type { KeyValueStore } from "./device";
import type { Toast } from "./toasts";
import { createWishes } from "./wishes";

export const STORAGE_FAILED: Toast = {
  tone: "error",
  topic: "storage",
  text: (t) => t("common.storageFailed"),
};

export interface RecordFormat<Value extends object> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  initial: NoInfer<Value>;
}

export function writeRecord<Value extends object>(
  storage: KeyValueStore,
  format: RecordFormat<Value>,
  value: Value,
) {
  return storage.set(format.key, JSON.stringify({ version: format.version, value }));
}

async function readRecord<Value extends object>(
  { storage, toasts }: RecordHome,
  format: RecordFormat<Value>,
) {
  const text = await storage.get(format.key);
  if (text === null) return format.initial;
  try {
    const envelope = z
      .object({ version: z.literal(format.version), value: z.unknown() })
      .parse(JSON.parse(text));
    return format.schema.parse(envelope.value);
  } catch {
    // A later release may be able to read it, so the next save must not overwrite it.
    await storage.set(`${format.key}.unreadable.${Date.now()}`, text);
    await storage.remove(format.key);
    toasts.show({ tone: "error", topic: "storage", text: (t) => t("common.storageUnreadable") });
    return format.initial;
  }
}

type RecordHome = Pick<Core, "storage" | "toasts">;

/** A store that starts from what the device kept, and saves every change. */
export async function openRecord<Value extends object>(
  home: RecordHome,
  format: RecordFormat<Value>,
): Promise<StoreApi<Value>> {
  const stored = await readRecord(home, format);
  const store = createStore<Value>(() => stored);
  const saves = createWishes<Value>({
    send: (_key, value) => writeRecord(home.storage, format, value),
    onRefused: () => home.toasts.show(STORAGE_FAILED),
  });
  store.subscribe((value) => void saves.wish(format.key, value));
  return store;
}

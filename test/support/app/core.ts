import { onTestFinished } from "vitest";
import { createStore } from "zustand/vanilla";
import { createMemoryStore } from "../../../src/features/demo/memoryStore";
import { createTranslator } from "../../../src/i18n/translator";
import { createCore } from "../../../src/shared/core";

const { t } = createTranslator("en");

/** A device in memory. Pass an earlier core's `storage` and `secrets` to restart the app on it. */
export function createMemoryCore(overrides = {}) {
  const { core, dispose } = createCore({
    storage: createMemoryStore(),
    secrets: createMemoryStore(),
    newId: () => crypto.randomUUID(),
    foreground: createStore(() => true),
    online: createStore(() => true),
    haptic: () => {},
    keepAwake: () => () => {},
    ...overrides,
  });
  const toastTexts = () => core.toasts.store.getState().shown.map((toast) => toast.text(t));
  return { ...core, dispose, toastTexts };
}

/** The same, disposed of when the test ends. */
export function createTestCore(overrides = {}) {
  const core = createMemoryCore(overrides);
  onTestFinished(core.dispose);
  return core;
}

import { QueryClient } from "@tanstack/react-query";
import type { DeviceServices } from "./device";
import { featureContext } from "./featureContext";
import { createToasts, type Toasts } from "./toasts";

/** What every feature is made from. */
export interface Core extends DeviceServices {
  toasts: Toasts;
  queries: QueryClient;
  /** Registers what stops a timer, socket or subscription when the features are dropped. */
  onDispose(cleanup: () => void): void;
}

export function createCore(device: DeviceServices): { core: Core; dispose: () => void } {
  // Most of what is queried is on the LAN, where having no internet is no reason to pause.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  const cleanups = [() => queries.clear()];
  const toasts = createToasts(() => device.haptic("error"));
  return {
    core: { ...device, toasts, queries, onDispose: (cleanup) => cleanups.push(cleanup) },
    dispose: () =>
      cleanups
        .splice(0)
        .reverse()
        .forEach((cleanup) => cleanup()),
  };
}

export const [CoreContext, useCore] = featureContext<Core>("core");

import { useEffect, useState } from "react";
import { createDemoServices } from "../../features/demo";
import type { Preferences } from "../../features/preferences";
import { createFeatures, type Features } from "../features";
import type { Services } from "../services";

/** The demo starts with the look and language in use, and keeps changes to them to itself. */
export type Mode = { kind: "real" } | { kind: "demo"; preferences: Preferences };

async function start(services: Services, mode: Mode) {
  if (mode.kind === "real") return createFeatures(services);
  const demo = await createDemoServices(services);
  const features = await createFeatures(demo.services);
  features.core.onDispose(demo.stop);
  features.preferences.setState(mode.preferences);
  return features;
}

/** The features of one mode, or null for them if they could not start. Changing mode drops the old set. */
export function useFeatureSet(services: Services, mode: Mode) {
  const [started, setStarted] = useState<{ kind: Mode["kind"]; features: Features | null }>();
  useEffect(() => {
    let isCurrent = true;
    const starting = start(services, mode).catch((error: unknown) => {
      console.error(error);
      return null;
    });
    void starting.then((features) => isCurrent && setStarted({ kind: mode.kind, features }));
    return () => {
      isCurrent = false;
      void starting.then((features) => features?.dispose());
    };
  }, [services, mode]);
  return started;
}

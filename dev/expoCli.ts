import { copyFileSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import path from "node:path";
import { execa } from "execa";

export const DEV_FOLDER = import.meta.dirname;
export const ROOT_FOLDER = path.dirname(DEV_FOLDER);

/** Runs Expo's command line without its hosted services, telemetry or Bonjour advert. */
export function runExpo(cwd: string, args: string[]) {
  return execa("expo", args, {
    cwd,
    preferLocal: true,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
  });
}

/** On every core, where Metro by itself would use one of two. */
export const exportBundles = (cwd: string, args: string[]) =>
  runExpo(cwd, ["export", "--max-workers", String(availableParallelism()), ...args]);

/** Skia's web build would otherwise be fetched from a CDN. */
export function publishSkiaEngine() {
  const skia = createRequire(import.meta.url).resolve("@shopify/react-native-skia/package.json");
  const engine = createRequire(skia).resolve("canvaskit-wasm/bin/full/canvaskit.wasm");
  const folder = path.join(DEV_FOLDER, "public");
  mkdirSync(folder, { recursive: true });
  copyFileSync(engine, path.join(folder, "canvaskit.wasm"));
}

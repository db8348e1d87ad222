import { cpSync, rmSync } from "node:fs";
import path from "node:path";
import { DEV_FOLDER, exportBundles, publishSkiaEngine, ROOT_FOLDER } from "./expoCli";

const target = path.join(ROOT_FOLDER, "dist", "web");

publishSkiaEngine();
// Expo exports only into its own project's folder.
await exportBundles(DEV_FOLDER, ["--platform", "web"]);
rmSync(target, { recursive: true, force: true });
cpSync(path.join(DEV_FOLDER, "dist"), target, { recursive: true });

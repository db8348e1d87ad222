import { exportBundles, ROOT_FOLDER } from "./expoCli";

// The Hermes compiler ships for Linux on x64 only.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

await exportBundles(ROOT_FOLDER, [
  "-p",
  "ios",
  "-p",
  "android",
  "--source-maps",
  "--output-dir",
  "dist/native",
  ...bytecode,
]);

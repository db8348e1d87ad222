import { ROOT_FOLDER, runExpo } from "./expoCli";

// The Hermes compiler ships for Linux on x64 only.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

await runExpo(ROOT_FOLDER, [
  "export",
  "-p",
  "ios",
  "-p",
  "android",
  "--source-maps",
  "--output-dir",
  "dist/native",
  ...bytecode,
]);

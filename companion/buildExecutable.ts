import { execFileSync } from "node:child_process";
import { chmod, copyFile, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundleCompanion, DIST } from "./bundle";

const NODE_FUSE = "NODE_SEA_FUSE_fce680ab2cc467b6e072b8b5df1996b2";

const isMac = process.platform === "darwin";
const executable = join(
  DIST,
  process.platform === "win32" ? "Scenelamp Companion.exe" : "scenelamp-companion",
);
const postject = createRequire(import.meta.url).resolve("postject/dist/cli.js");
const run = (program: string, ...args: string[]) => execFileSync(program, args, { stdio: "inherit" });

const workshop = await mkdtemp(join(tmpdir(), "scenelamp-companion-"));
try {
  const blob = join(workshop, "companion.blob");
  const recipe = join(workshop, "sea.json");
  const main = await bundleCompanion(workshop);
  await writeFile(recipe, JSON.stringify({ main, output: blob, disableExperimentalSEAWarning: true }));
  run(process.execPath, "--experimental-sea-config", recipe);

  await mkdir(DIST, { recursive: true });
  await copyFile(process.execPath, executable);
  await chmod(executable, 0o755);
  if (isMac) run("codesign", "--remove-signature", executable);
  run(
    process.execPath,
    postject,
    executable,
    "NODE_SEA_BLOB",
    blob,
    "--sentinel-fuse",
    NODE_FUSE,
    "--macho-segment-name",
    "NODE_SEA",
  );
  if (isMac) run("codesign", "--sign", "-", executable);
  console.log(`Built ${executable}`);
} finally {
  await rm(workshop, { recursive: true });
}

import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

export const DIST = join(import.meta.dirname, "../dist");

/** One CommonJS file, which is what a single executable takes. Resolves with its path. */
export async function bundleCompanion(folder: string) {
  const outfile = join(folder, "index.cjs");
  await build({
    entryPoints: [join(import.meta.dirname, "src/main.ts")],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    // Tells `open` that it is bundled, so it takes the system's xdg-open and never one lying beside us.
    define: { "import.meta.url": '""' },
  });
  await writeFile(join(folder, "package.json"), JSON.stringify({ private: true, main: "index.cjs" }));
  return outfile;
}

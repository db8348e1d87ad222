import { cp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

// The bundled CommonJS packages load Node's own modules with `require`.
const REQUIRE = `import { createRequire as makeRequire } from "node:module";
const require = makeRequire(import.meta.url);`;

const ENTRY = join(import.meta.dirname, "src/main.ts");

/** Makes a folder that runs as `node FOLDER`, with nothing else installed. */
export async function bundleServer(
  { websiteFolder, target }: { websiteFolder: string; target: string },
  entry = ENTRY,
) {
  const main = "src/main.js";
  await rm(target, { recursive: true, force: true });
  await build({
    entryPoints: [entry],
    outfile: join(target, main),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    banner: { js: REQUIRE },
  });
  await writeFile(join(target, "package.json"), JSON.stringify({ private: true, type: "module", main }));
  await cp(join(import.meta.dirname, "migrations"), join(target, "migrations"), { recursive: true });
  await cp(websiteFolder, join(target, "website"), { recursive: true });
}

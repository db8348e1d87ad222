import { readdir, readFile } from "node:fs/promises";
import { join, relative, resolve, sep } from "node:path";
import { build } from "vite";

const ROOT = resolve(import.meta.dirname, "../..");

const inCheckout = (...parts) => relative(ROOT, resolve(ROOT, ...parts)).replaceAll(sep, "/");

async function textsIn(folder, ending = "") {
  const entries = await readdir(join(ROOT, folder), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && entry.name.endsWith(ending));
  return Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name), "utf8")));
}

/** The bundle is bytecode, so its source map speaks for it. */
export async function appContents(platform) {
  const [map] = await textsIn(`dist/native/_expo/static/js/${platform}`, ".map");
  const { sources, sourcesContent } = JSON.parse(map);
  return { modules: sources.map((source) => inCheckout(`./${source}`)), text: sourcesContent.join("\n") };
}

/** esbuild heads each module with its path from the workspace that was built. */
export async function programContents(workspace) {
  const text = (await textsIn(`dist/${workspace}`)).join("\n");
  const headings = [...text.matchAll(/^\/\/ (\S+\.\w+)$/gm)];
  return { modules: headings.map(([, path]) => inCheckout(workspace, path)), text };
}

/** The built website names no module, so Vite builds it once more in memory to list them. */
export async function websiteContents() {
  const { output } = await build({ root: join(ROOT, "website"), logLevel: "error", build: { write: false } });
  return {
    modules: output.flatMap(({ moduleIds = [] }) => moduleIds).map((id) => inCheckout(id)),
    text: (await textsIn("website/dist")).join("\n"),
  };
}

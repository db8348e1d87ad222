import system, { type PlatformPath } from "node:path";
import { fileURLToPath } from "node:url";
import { Refusal } from "../refusal";

const AUDIO = /\.(mp3|wav|flac|ogg|oga|opus|m4a|aac|wma|aiff?)$/i;

export const isAudio = (file: string) => AUDIO.test(file);

/** Windows signs in to whatever server such a path names, so it must not even be looked at. */
export const isNetworkPath = (path: string) => /^([\\/]{2}|[\\/]\?\?[\\/]|[a-z][a-z\d+.-]+:)/i.test(path);

/** Undoes what file managers add to a copied path: quotes, or a `file:` address. */
export function cleanPath(text: string, rules: PlatformPath = system) {
  const path = text.trim().replace(/^["'“„](.*)["'”“]$/, "$1");
  try {
    return /^file:/i.test(path) ? fileURLToPath(path, { windows: rules.sep === "\\" }) : path;
  } catch {
    return path;
  }
}

export function isInside(folder: string, path: string, rules: PlatformPath = system) {
  const way = rules.relative(folder, path);
  return way.split(rules.sep)[0] !== ".." && !rules.isAbsolute(way);
}

/** Judges by the text alone, so that a refusal tells nothing about what is on the disk. */
export function permittedPath(text: string, folders: string[], rules: PlatformPath = system) {
  const path = cleanPath(text, rules);
  if (isNetworkPath(path)) throw new Refusal("networkPath");
  if (!rules.isAbsolute(path) || !folders.some((folder) => isInside(folder, path, rules)))
    throw new Refusal("outsideFolders");
  // On Windows "setup.exe:x.mp3" names a hidden stream of another file.
  if (rules.sep === "\\" && path.includes(":", 2)) throw new Refusal("notAudio");
  return rules.resolve(path);
}

import system, { type PlatformPath } from "node:path";
import { checkInput, pathRule } from "@scenelamp/contract/input";
import { Refusal } from "../refusal";

const AUDIO = /\.(mp3|wav|flac|ogg|oga|opus|m4a|aac|wma|aiff?)$/i;

export const isAudio = (file: string) => AUDIO.test(file);

/** Windows signs in to whatever server such a path names, so it must not even be looked at. */
export const isNetworkPath = (path: string) => /^[\\/]{2}/.test(path);

export function isInside(folder: string, path: string, rules: PlatformPath = system) {
  const way = rules.relative(folder, path);
  return way.split(rules.sep)[0] !== ".." && !rules.isAbsolute(way);
}

/** Judges by the text alone, so that a refusal tells nothing about what is on the disk. */
export function permittedPath(text: string, folders: string[], rules: PlatformPath = system) {
  const checked = checkInput(pathRule, text);
  if (!checked.ok) throw new Refusal(checked.problem === "pathOnNetwork" ? "networkPath" : "outsideFolders");
  const path = checked.value;
  if (!rules.isAbsolute(path) || !folders.some((folder) => isInside(folder, path, rules)))
    throw new Refusal("outsideFolders");
  // On Windows "setup.exe:x.mp3" names a hidden stream of another file.
  if (rules.sep === "\\" && path.includes(":", 2)) throw new Refusal("notAudio");
  return rules.resolve(path);
}

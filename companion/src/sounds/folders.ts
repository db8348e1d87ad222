import { realpath, stat } from "node:fs/promises";
import { homedir } from "node:os";
import { isAbsolute, relative, resolve } from "node:path";
import { checkInput, pathRule } from "@scenelamp/contract/input";
import type { Config } from "../config";
import { isNetworkPath } from "./paths";

export const MAX_FOLDERS = 50;

export type FolderProblem = "notWhole" | "network" | "missing" | "notAFolder" | "tooMany";

export async function allowFolder(config: Config, text: string): Promise<FolderProblem | null> {
  const checked = checkInput(pathRule, text.replace(/^\s*~(?=$|[\\/])/, homedir));
  if (!checked.ok) return checked.problem === "pathOnNetwork" ? "network" : "notWhole";
  const path = checked.value;
  if (!isAbsolute(path)) return "notWhole";

  const real = await realpath(path).catch(() => null);
  if (!real) return "missing";
  // A mapped drive letter shows its server only now.
  if (isNetworkPath(real)) return "network";
  if (!(await stat(real)).isDirectory()) return "notAFolder";
  if (config.get().soundFolders.length >= MAX_FOLDERS) return "tooMany";

  await config.update(({ soundFolders }) => ({
    soundFolders: [...without(soundFolders, path), resolve(path)],
  }));
  return null;
}

export const forgetFolder = (config: Config, path: string) =>
  config.update(({ soundFolders }) => ({ soundFolders: without(soundFolders, path) }));

const without = (folders: string[], path: string) =>
  folders.filter((folder) => relative(folder, path) !== "");

import { readdir, realpath, stat } from "node:fs/promises";
import { basename, join, parse } from "node:path";
import type { SoundEntry, SoundListing, SoundQuery } from "@scenelamp/contract/companion";
import { Refusal } from "../refusal";
import { isAudio, isInside, isNetworkPath, permittedPath } from "./paths";

const MAX_LISTED = 2000;
const MAX_FOUND = 200;
const SEARCH_BUDGET_MS = 2500;
const FOLDERS_AT_ONCE = 16;

const alphabet = new Intl.Collator(undefined, { numeric: true });
const inOrder = (entries: SoundEntry[]) => entries.sort((a, b) => alphabet.compare(a.title, b.title));
const searchable = (text: string) =>
  text
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase();
const realPathOrNull = (path: string) => realpath(path).catch(() => null);

/** Follows symbolic links, which must not lead out of the allowed folders. Null if nothing is there. */
async function follow(path: string, allowed: string[]) {
  const [real, ...realFolders] = await Promise.all([path, ...allowed].map(realPathOrNull));
  if (!real) return null;
  if (isNetworkPath(real)) throw new Refusal("networkPath");
  if (!realFolders.some((folder) => folder && isInside(folder, real))) throw new Refusal("outsideFolders");
  return real;
}

export async function findSound(text: string, allowed: string[]) {
  const path = permittedPath(text, allowed);
  if (!isAudio(path)) throw new Refusal("notAudio");
  const file = await follow(path, allowed);
  if (!file) throw new Refusal("missingFile");
  if (!isAudio(file) || !(await stat(file)).isFile()) throw new Refusal("notAudio");
  return file;
}

async function contentsOf(folder: string) {
  const folders: SoundEntry[] = [];
  const sounds: SoundEntry[] = [];
  for (const entry of await readdir(folder, { withFileTypes: true }).catch(() => [])) {
    if (entry.name.startsWith(".")) continue;
    const path = join(folder, entry.name);
    if (entry.isDirectory()) folders.push({ title: entry.name, path });
    else if (entry.isFile() && isAudio(entry.name)) sounds.push({ title: parse(entry.name).name, path });
  }
  return { folders, sounds };
}

async function list(folder: string): Promise<SoundListing> {
  const { folders, sounds } = await contentsOf(folder);
  return {
    folders: inOrder(folders).slice(0, MAX_LISTED),
    sounds: inOrder(sounds).slice(0, MAX_LISTED),
    truncated: Math.max(folders.length, sounds.length) > MAX_LISTED,
  };
}

/** Goes level by level, so that what lies nearest the top is found before a limit is reached. */
async function searchBelow(start: string[], words: string[]): Promise<SoundListing> {
  const deadline = Date.now() + SEARCH_BUDGET_MS;
  const waiting = [...start];
  const found = new Map<string, SoundEntry>();
  while (waiting.length > 0 && found.size <= MAX_FOUND && Date.now() < deadline) {
    for (const { folders, sounds } of await Promise.all(waiting.splice(0, FOLDERS_AT_ONCE).map(contentsOf))) {
      for (const { path } of folders) waiting.push(path);
      for (const sound of sounds) {
        const title = searchable(sound.title);
        if (words.every((word) => title.includes(word))) found.set(sound.path, sound);
      }
    }
  }
  return {
    folders: [],
    sounds: inOrder([...found.values()].slice(0, MAX_FOUND)),
    truncated: waiting.length > 0 || found.size > MAX_FOUND,
  };
}

export async function browseSounds(query: SoundQuery, allowed: string[]): Promise<SoundListing> {
  const folder = query.folder === undefined ? undefined : permittedPath(query.folder, allowed);
  if (folder && !(await follow(folder, allowed))) throw new Refusal("missingFolder");

  const start = folder ? [folder] : allowed;
  const words = searchable(query.search ?? "").match(/\S+/g);
  if (words) return searchBelow(start, words);

  const [first, ...others] = start;
  if (first && others.length === 0) return list(first);
  return {
    folders: start.map((path) => ({ title: basename(path) || path, path })),
    sounds: [],
    truncated: false,
  };
}

import { readFile, rename } from "node:fs/promises";
import { join } from "node:path";
import { writeFile } from "atomically";
import { z } from "zod";

const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  secretHash: z.string(),
  pairedAt: z.iso.datetime(),
});

const configSchema = z.object({
  version: z.literal(1),
  devices: z.array(deviceSchema),
  soundFolders: z.array(z.string()),
});

export type Device = z.infer<typeof deviceSchema>;
type Saved = z.infer<typeof configSchema>;

export interface Config {
  get(): Saved;
  /** Takes effect only once it is on disk. Changes run one after another. */
  update(change: (saved: Saved) => Partial<Saved>): Promise<void>;
  /** Where an unreadable file went at this start. */
  keptAside: string | null;
}

async function load(file: string): Promise<{ saved?: Saved; keptAside?: string }> {
  const text = await readFile(file, "utf8").catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return null;
    throw error;
  });
  if (text === null) return {};
  try {
    return { saved: configSchema.parse(JSON.parse(text)) };
  } catch {
    // A later release may be able to read it, so the next save must not overwrite it.
    const keptAside = `${file}.unreadable.${Date.now()}`;
    await rename(file, keptAside);
    return { keptAside };
  }
}

export async function openConfig(folder: string, firstSoundFolders: string[]): Promise<Config> {
  const file = join(folder, "companion.json");
  const loaded = await load(file);
  let saved: Saved = loaded.saved ?? { version: 1, devices: [], soundFolders: firstSoundFolders };
  let lastUpdate = Promise.resolve();

  return {
    get: () => saved,
    update(change) {
      async function save() {
        const next = { ...saved, ...change(saved) };
        await writeFile(file, JSON.stringify(next, null, 2), { mode: 0o600 });
        saved = next;
      }
      lastUpdate = lastUpdate.then(save, save);
      return lastUpdate;
    },
    keptAside: loaded.keptAside ?? null,
  };
}

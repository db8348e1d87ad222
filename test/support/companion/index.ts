import { mkdir, mkdtemp, realpath, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { openConfig } from "../../../companion/src/config";
import { createCompanionServer } from "../../../companion/src/server";
import { lanCompanion } from "../../../src/features/companion/client";
import { reservePort } from "../loopback";

export const TRACK = { title: "Lanterns at Dusk", artist: "The Quiet Harbour", album: "", isPlaying: true };

/** An operating system that notes what it is asked. Tests change `reading` or replace a function. */
function createRecordingDesktop() {
  const desktop = {
    reading: { ...TRACK, positionMs: 1000, durationMs: 200_000 },
    actions: [],
    playing: [],
    opened: [],
    music: {
      read: async () => desktop.reading,
      async control(action) {
        desktop.actions.push(action);
        if (action === "play" || action === "pause") desktop.reading.isPlaying = action === "play";
        else desktop.reading.title = `The ${action} track`;
      },
    },
    sounds: {
      play: async (file) => void desktop.playing.push(file),
      stopAll: async () => void desktop.playing.splice(0),
      playingCount: () => desktop.playing.length,
    },
    openLink: async (url) => desktop.opened.push(url),
    close() {},
  };
  return desktop;
}

/** The streamer at the PC, using the page of a companion on loopback. */
export function atCompanion(port) {
  const address = { host: "127.0.0.1", port };
  const url = `http://127.0.0.1:${port}`;
  const page = async () => (await fetch(url)).text();

  async function submit(path, value = "") {
    const body = new URLSearchParams({ value });
    return (await fetch(url + path, { method: "POST", headers: { origin: url }, body })).text();
  }

  const shownCode = async () => (await page()).match(/(?<=<span>)\d/g)?.join("") ?? null;
  const newCode = () => submit("/page/code").then(shownCode);

  /** Resolves with the app's real client, paired. */
  async function pairClient(deviceName = "Tablet") {
    const { secret } = await lanCompanion(address).pair({ code: await newCode(), deviceName });
    return { ...lanCompanion(address, secret), secret };
  }

  return { address, url, page, submit, shownCode, newCode, pairClient };
}

/** The real companion on a free loopback port, with a Music folder of its own. */
export async function startCompanion({ hueTrust = { roots: [] }, name = "Studio PC" } = {}) {
  const home = await realpath(await mkdtemp(join(tmpdir(), "scenelamp-companion-")));
  const desktop = createRecordingDesktop();
  const clock = { now: Date.now() };
  const port = await reservePort();
  let app;

  async function addFile(...parts) {
    const file = join(home, ...parts);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, "");
    return file;
  }

  async function listen() {
    const config = await openConfig(home, [join(home, "Music")]);
    app = createCompanionServer({ name, config, desktop, hueTrust, now: () => clock.now });
    await app.listen({ host: "127.0.0.1", port });
  }

  const horn = await addFile("Music", "Air horn.mp3");
  await listen();
  return {
    ...atCompanion(port),
    home,
    horn,
    desktop,
    clock,
    addFile,
    inject: (request) => app.inject(request),
    quit: () => app.close(),
    restart: () => app.close().then(listen),
    stop: () => app.close().then(() => rm(home, { recursive: true })),
  };
}

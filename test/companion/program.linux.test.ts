import { once } from "node:events";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { afterAll, beforeAll, expect, test } from "vitest";
import { bundleCompanion } from "../../companion/bundle";
import { expectRefusal } from "../support/app/companion";
import { atCompanion } from "../support/companion";
import { eventually } from "../support/waiting";

const running = [];
let home, env, program, pc, client;

const inMusic = (name) => join(home, "Music", name);
const openedLinks = async () => (await readFile(join(home, "opened"), "utf8")).trim().split("\n");
const track = async () => (await client.status()).track;

/** Everything runs on a desktop of its own: a private session bus, a file for speakers, a script for a browser. */
function run(command, args) {
  const child = execa(command, args, { env, extendEnv: false, cwd: home, reject: false });
  running.push(child);
  return child;
}

const runCompanion = (port) =>
  run(process.execPath, [join(home, "program"), "--host", "127.0.0.1", "--port", port]);
const runPlayer = (...args) =>
  run("mpv", ["--no-config", "--no-terminal", "--ao=null", "--script=/etc/mpv/scripts/mpris.so", ...args]);

async function record(name, seconds, title = "") {
  const tags = ["-metadata", `title=${title}`, "-metadata", "artist=The Quiet Harbour"];
  await run("ffmpeg", [
    "-f",
    "lavfi",
    "-i",
    `sine=duration=${seconds}:sample_rate=8000`,
    ...tags,
    inMusic(name),
  ]);
  return inMusic(name);
}

beforeAll(async () => {
  home = await mkdtemp(join(tmpdir(), "scenelamp-desktop-"));
  env = {
    PATH: process.env.PATH,
    LANG: "C.UTF-8",
    HOME: home,
    BROWSER: join(home, "browser"),
    DBUS_SESSION_BUS_ADDRESS: `unix:path=${home}/bus`,
    SDL_AUDIODRIVER: "disk",
    SDL_DISKAUDIOFILE: join(home, "speakers"),
  };
  await mkdir(inMusic(""));
  await writeFile(env.BROWSER, `#!/bin/sh\nprintf '%s\\n' "$1" >> "$HOME/opened"\n`, { mode: 0o755 });
  const bus = run("dbus-daemon", [
    "--session",
    "--print-address",
    `--address=${env.DBUS_SESSION_BUS_ADDRESS}`,
  ]);
  await Promise.all([once(bus.stdout, "data"), bundleCompanion(join(home, "program"))]);

  program = runCompanion("0");
  for await (const line of createInterface(program.stdout)) {
    const port = /localhost:(\d+)/.exec(line)?.[1];
    if (!port) continue;
    pc = atCompanion(Number(port));
    break;
  }
  client = await pc.pairClient();
});

afterAll(async () => {
  running.forEach((child) => child.kill());
  await Promise.all(running);
  await rm(home, { recursive: true });
});

test("the built program opens its page at the first start, and then a link exactly as given", async () => {
  await eventually(openedLinks).toEqual([`http://localhost:${pc.address.port}/`]);
  const link = "https://example.com/it's;$(echo)?a=1&b=$HOME";
  await client.openLink(link);
  await eventually(openedLinks).toContain(link);
});

test("it reads and controls a real MPRIS player, and stays with it beside a paused one", async () => {
  expect(await client.status()).toMatchObject({ musicReadable: true, track: null });
  await expectRefusal(client.controlMusic("play"), "noPlayer");

  const [podcast, first, second] = await Promise.all(
    ["A podcast", "Lanterns «at» Dusk 🌙", "Market Day"].map((title, index) =>
      record(`${index}.flac`, 200, title),
    ),
  );
  runPlayer("--pause", podcast);
  await eventually(track).toMatchObject({ title: "A podcast", isPlaying: false });
  runPlayer(first, second);
  await eventually(client.status).toMatchObject({
    track: { title: "Lanterns «at» Dusk 🌙", artist: "The Quiet Harbour", isPlaying: true },
    progress: { durationMs: 200_000 },
  });

  for (const [action, title, isPlaying] of [
    ["next", "Market Day", true],
    ["pause", "Market Day", false],
    ["play", "Market Day", true],
    ["previous", "Lanterns «at» Dusk 🌙", true],
  ]) {
    await client.controlMusic(action);
    await eventually(track).toMatchObject({ title, isPlaying });
  }
});

test("a file reaches the speakers and ends by itself", async () => {
  await client.playSound(await record("-it's $(a) beep; #1.wav", 0.5));
  await eventually(client.status).toMatchObject({ soundsPlaying: 0 });
  expect((await readFile(env.SDL_DISKAUDIOFILE)).some((byte) => byte !== 0)).toBe(true);
});

test("a click too short for a status line still counts as played", async () => {
  await expect(client.playSound(await record("Click.wav", 0.01))).resolves.toBe("");
});

test("sounds overlap, and stopping ends every player", async () => {
  const players = () => readFile(`/proc/${program.pid}/task/${program.pid}/children`, "utf8");
  const long = await record("Long.mp3", 200);
  await Promise.all([client.playSound(long), client.playSound(long)]);
  expect((await players()).match(/\d+/g)).toHaveLength(2);
  await client.stopSounds();
  await eventually(players).toBe("");
});

test("a playlist named like a sound is not played", async () => {
  await record("Other.wav", 1);
  await writeFile(inMusic("List.mp3"), "ffconcat version 1.0\nfile Other.wav\n");
  await expectRefusal(client.playSound(inMusic("List.mp3")), "unplayable");
});

test("a second start says that it is already running", async () => {
  const { exitCode, stderr } = await runCompanion(String(pc.address.port));
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining("already running")]);
});

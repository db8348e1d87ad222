import { spawn } from "node:child_process";
import { EventEmitter } from "node:events";
import { PassThrough } from "node:stream";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createWindowsPlayers } from "../../companion/src/windows";
import { MUSIC_SCRIPT, SOUND_SCRIPT } from "../../companion/src/windows/scripts";
import { startPowerShell } from "../../companion/src/windows/shell";

vi.mock("node:child_process", () => ({ spawn: vi.fn() }));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The Windows players, with the test in the place of each PowerShell process. */
function start() {
  const processes = [];
  spawn.mockImplementation((program, args, options) => {
    const child = Object.assign(new EventEmitter(), {
      program,
      options,
      script: Buffer.from(args[args.indexOf("-EncodedCommand") + 1], "base64").toString("utf16le"),
      heard: [],
      stdin: Object.assign(new EventEmitter(), { write: (line) => child.heard.push(JSON.parse(line)) }),
      stdout: new PassThrough(),
      stderr: new PassThrough(),
      kill: vi.fn(),
      say(message) {
        child.stdout.write(`${JSON.stringify(message)}\r\n`);
        return vi.advanceTimersByTimeAsync(0);
      },
      answer: (message) => child.say({ id: child.heard.at(-1).id, ...message }),
    });
    processes.push(child);
    return child;
  });
  return { ...createWindowsPlayers(startPowerShell), processes };
}

async function startReady() {
  const players = start();
  for (const child of players.processes) await child.say({ ready: true });
  return { ...players, sessions: players.processes[0], speakers: players.processes[1] };
}

const outcome = (call) =>
  call.then(
    () => "done",
    ({ reason }) => reason,
  );

test("Windows PowerShell gets fixed scripts and no shell, and a path reaches it only as data", async () => {
  const { sounds, processes, speakers } = await startReady();
  const file = "C:\\Music\\it’s $(loud); 'really' & 🔔.mp3";
  const played = sounds.play(file);
  await speakers.answer({ result: true });
  await played;

  expect(speakers.heard).toMatchObject([{ command: "play", file }]);
  expect(processes.map(({ script }) => script)).toEqual([MUSIC_SCRIPT, SOUND_SCRIPT]);
  expect(speakers.program).toMatch(/\\System32\\WindowsPowerShell\\v1\.0\\powershell\.exe$/);
  expect(speakers.options.shell).toBeUndefined();
  for (const [, args] of spawn.mock.calls) expect(args.join(" ").length).toBeLessThan(32_000);
});

test("the media session is read past PowerShell's own chatter", async () => {
  const { music, sessions } = await startReady();
  const result = {
    title: "夜に駆ける",
    artist: "Björk",
    album: "",
    isPlaying: true,
    positionMs: 5,
    durationMs: 9,
  };
  const reading = music.read();
  sessions.stdout.write("WARNING: not JSON\r\n");
  await sessions.answer({ result });
  expect(await reading).toEqual(result);
});

test.each([
  [{ result: true }, "done"],
  [{ result: false }, "playerRefused"],
  [{ result: null }, "noPlayer"],
  [{ failed: true }, "musicUnavailable"],
])("a command answered with %o is %s", async (answer, expected) => {
  const { music, sessions } = await startReady();
  const skipped = outcome(music.control("next"));
  await sessions.answer(answer);
  expect([sessions.heard[0].command, await skipped]).toEqual(["next", expected]);
});

test("sounds count until they end, fail or their process dies", async () => {
  const { sounds, speakers } = await startReady();
  const outcomes = [];
  for (const result of [true, true, false]) {
    outcomes.push(outcome(sounds.play("C:\\Music\\a.mp3")));
    await speakers.answer({ result });
  }
  expect(await Promise.all(outcomes)).toEqual(["done", "done", "unplayable"]);
  expect(sounds.playingCount()).toBe(2);
  await speakers.say({ ended: speakers.heard[0].sound });
  expect(sounds.playingCount()).toBe(1);
  speakers.emit("close");
  expect(sounds.playingCount()).toBe(0);
});

test("a hung music script is replaced, its command is not replayed, and sounds go on", async () => {
  const { music, processes, sessions, speakers } = await startReady();
  const skipped = outcome(music.control("next"));
  await vi.advanceTimersByTimeAsync(3000);
  expect(await skipped).toBe("musicUnavailable");
  expect(sessions.kill).toHaveBeenCalled();
  expect(speakers.kill).not.toHaveBeenCalled();

  const reading = music.read();
  await processes[2].say({ ready: true });
  await processes[2].answer({ result: null });
  expect(await reading).toBeNull();
  expect(processes[2].heard).toMatchObject([{ command: "read" }]);
});

test("a sound tapped during a slow start does not play late", async () => {
  const { sounds, processes } = start();
  const played = outcome(sounds.play("C:\\Music\\a.mp3"));
  await vi.advanceTimersByTimeAsync(5000);
  await processes[1].say({ ready: true });
  expect([await played, processes[1].heard]).toEqual(["noSoundPlayer", []]);
  expect(processes[1].kill).not.toHaveBeenCalled();
});

test("a script that cannot start is not started again at every poll", async () => {
  const { music, processes } = start();
  processes[0].emit("close");
  expect([await outcome(music.read()), processes.length]).toEqual(["musicUnavailable", 2]);
  await vi.advanceTimersByTimeAsync(30_000);
  void outcome(music.read());
  expect(processes).toHaveLength(3);
});

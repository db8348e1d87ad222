import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { Refusal } from "../../companion/src/refusal";
import { lanCompanion } from "../../src/features/companion/client";
import { expectRefusal, startCompanionApp, companionForTest } from "../support/app/companion";
import { createTestCore } from "../support/app/core";
import { TRACK } from "../support/companion";
import { eventually } from "../support/waiting";

async function startPaired() {
  const [pc, app] = await Promise.all([companionForTest(), startCompanionApp()]);
  await app.pairWith(pc);
  return { pc, app };
}

test("a probe finds the companion by name, and nothing once it has quit", async () => {
  const [pc, app] = await Promise.all([companionForTest(), startCompanionApp()]);
  const { signal } = new AbortController();
  expect(await app.search.probe(pc.address, signal)).toEqual({ ...pc.address, name: "Studio PC" });
  await pc.quit();
  expect(await app.nameOf(pc.address.host, pc.address.port)).toBeNull();
});

test("the pairing outlasts a restart of the app, with its secret in the keychain alone", async () => {
  const { app } = await startPaired();
  const { storage, secrets } = app.core;
  expect(await storage.get("companion")).not.toContain(await secrets.get("companion.secret"));
  app.core.dispose();

  const restarted = await startCompanionApp({ core: createTestCore({ storage, secrets }) });
  expect(restarted.status()).toBe("connecting");
  await eventually(restarted.status).toBe("ready");
});

test("an unreadable keychain asks for a new pairing instead of stopping the app", async () => {
  const { app } = await startPaired();
  const secrets = { get: vi.fn().mockRejectedValue(new Error("Could not decrypt")) };
  const restarted = await startCompanionApp({ core: createTestCore({ storage: app.core.storage, secrets }) });
  expect(restarted.store.getState()).toMatchObject({ status: "unpaired", pc: { name: "Studio PC" } });
});

test("unpairing forgets the secret and leaves the PC's list", async () => {
  const { pc, app } = await startPaired();
  expect(await pc.page()).toContain("Kitchen tablet");
  await app.unpair();

  expect(app.store.getState()).toEqual({ status: "unpaired", pc: null });
  expect(await app.core.secrets.get("companion.secret")).toBeNull();
  await eventually(pc.page).not.toContain("Kitchen tablet");
});

test("a device revoked at the PC says so and plays nothing", async () => {
  const { pc, app } = await startPaired();
  await pc.submit("/page/devices/revoke", /value="([\da-f-]{36})"/.exec(await pc.page())[1]);

  expect(await app.playSound({ pcFilePath: pc.horn })).toBe(false);
  await eventually(app.store.getState).toMatchObject({ status: "unpaired", pc: { name: "Studio PC" } });
  expect(app.core.toastTexts()).toEqual([expect.stringContaining("not paired")]);
  expect(pc.desktop.playing).toEqual([]);
});

test("a PC that goes away keeps its last track, comes back by itself, and replays no tap", async () => {
  const { pc, app } = await startPaired();
  await pc.quit();
  expect(await app.playSound({ pcFilePath: pc.horn })).toBe(false);
  await eventually(app.status).toBe("unreachable");
  expect([app.reading(), app.lastTrack().track]).toEqual([null, TRACK]);

  await pc.restart();
  await eventually(app.status).toBe("ready");
  expect(pc.desktop.playing).toEqual([]);
});

test("a call to a hung companion times out, with no secret in its error", async () => {
  const pc = await companionForTest();
  const { secret } = await pc.pairClient();
  pc.desktop.music.read = () => new Promise(() => {});
  const error = await lanCompanion(pc.address, secret, 50)
    .status()
    .catch((failure) => failure);
  expect(error.reason).toBe("unreachable");
  expect(JSON.stringify([error, error.cause])).not.toContain(secret);
});

test("nothing is asked of the PC while the app is in the background", async () => {
  const { pc, app } = await startPaired();
  app.core.foreground.setState(false);
  pc.desktop.reading.title = "Market Day";
  await app.refresh();
  expect(app.reading().track).toEqual(TRACK);
  app.core.foreground.setState(true);
  await eventually(() => app.reading().track.title).toBe("Market Day");
});

test("a missing file is named", async () => {
  const { pc, app } = await startPaired();
  expect(await app.playSound({ pcFilePath: join(pc.home, "Music", "Drum roll.mp3") })).toBe(false);
  expect(app.core.toastTexts()).toEqual([expect.stringContaining("“Drum roll.mp3” is missing on the PC")]);
});

test("a burst of play and pause taps ends on the last one, and skipping shows the new track", async () => {
  const { pc, app } = await startPaired();
  await Promise.all([false, true, false, true].map(app.music.setPlaying));
  await app.music.skip("next");
  expect(pc.desktop.actions).toEqual(["pause", "play", "next"]);
  expect(app.reading().track).toMatchObject({ title: "The next track", isPlaying: true });
});

test("a refused pause is taken back, with the reason", async () => {
  const { pc, app } = await startPaired();
  pc.desktop.music.control = vi.fn().mockRejectedValue(new Refusal("noPlayer"));
  expect(await app.music.setPlaying(false)).toBe(false);
  expect(app.music.wishes.getState().size).toBe(0);
  expect(app.core.toastTexts()).toEqual(["No music player is open on the PC."]);
});

test("sounds still play when the music cannot be read", async () => {
  const { pc, app } = await startPaired();
  pc.desktop.music.read = vi.fn().mockRejectedValue(new Refusal("musicUnavailable"));
  expect(await app.playSound({ pcFilePath: pc.horn })).toBe(true);
  await eventually(app.reading).toMatchObject({ musicReadable: false, track: null, soundsPlaying: 1 });
});

test("only web links open, and only so many a minute", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  const refused = [
    "file:///C:/notes.txt",
    "javascript:void(0)",
    "ms-settings:",
    "C:\\notes.txt",
    "--help",
    "",
  ];
  for (const url of refused) await expectRefusal(client.openLink(url), "badLink");
  for (const url of [" example.com/a b ", "HTTP://Example.com/’?a=1&b=2"]) await client.openLink(url);
  expect(pc.desktop.opened).toEqual(["https://example.com/a%20b", "http://example.com/%E2%80%99?a=1&b=2"]);

  const burst = Array.from({ length: 61 }, () => client.openLink("example.com"));
  await expectRefusal(Promise.all(burst), "tooFast");
});

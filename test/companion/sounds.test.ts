import { symlink } from "node:fs/promises";
import { dirname, join, posix, sep, win32 } from "node:path";
import fc from "fast-check";
import { expect, test } from "vitest";
import { permittedPath } from "../../companion/src/sounds/paths";
import { expectRefusal, companionForTest } from "../support/app/companion";

const titles = (entries) => entries.map(({ title }) => title);

test("sounds overlap up to a limit, and stop together", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  await Promise.all(Array.from({ length: 24 }, () => client.playSound(` "${pc.horn}" `)));
  expect(await client.status()).toMatchObject({ soundsPlaying: 24 });
  await expectRefusal(client.playSound(pc.horn), "tooManySounds");

  await client.stopSounds();
  expect(await client.status()).toMatchObject({ soundsPlaying: 0 });
});

test("sounds also stop for a request with a JSON content type and no body", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  await client.playSound(pc.horn);
  const headers = { authorization: `Bearer ${client.secret}`, "content-type": "application/json" };
  await fetch(`${pc.url}/sounds/stop`, { method: "POST", headers });
  expect(pc.desktop.playing).toEqual([]);
});

test("only audio files inside the allowed folders play", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  const music = dirname(pc.horn);
  const outside = await pc.addFile("Music private", "Diary.mp3");
  await symlink(dirname(outside), join(music, "Shortcut"), "junction");

  for (const [path, reason] of [
    [outside, "outsideFolders"],
    [join(pc.home, "Not there.mp3"), "outsideFolders"],
    [[music, "..", "Music private", "Diary.mp3"].join(sep), "outsideFolders"],
    [join(music, "Shortcut", "Diary.mp3"), "outsideFolders"],
    ["Air horn.mp3", "outsideFolders"],
    [`${pc.url}/horn.mp3`, "outsideFolders"],
    ["\\\\localhost\\share\\horn.mp3", "networkPath"],
    [await pc.addFile("Music", "Setup.exe"), "notAudio"],
    [dirname(await pc.addFile("Music", "Album.mp3", "Cover.jpg")), "notAudio"],
    [join(music, "Gone.mp3"), "missingFile"],
  ])
    await expectRefusal(client.playSound(path), reason);
  expect(pc.desktop.playing).toEqual([]);

  for (const folder of [pc.home, join(music, "Shortcut")])
    await expectRefusal(client.browseSounds({ folder }), "outsideFolders");
  expect((await client.browseSounds({ search: "diary" })).sounds).toEqual([]);
});

test("browsing lists folders and audio in natural order, and a search looks below", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  for (const name of ["Take 10.wav", "Take 2.WAV", "Notes.txt", ".hidden.mp3"])
    await pc.addFile("Music", name);
  const bell = await pc.addFile("Music", "Alerts", "Café bell 🔔.ogg");

  const top = await client.browseSounds({});
  expect(titles(top.sounds)).toEqual(["Air horn", "Take 2", "Take 10"]);
  const alerts = { folders: [], sounds: [{ title: "Café bell 🔔", path: bell }], truncated: false };
  expect(await client.browseSounds({ folder: top.folders[0].path })).toEqual(alerts);
  expect(await client.browseSounds({ search: " BELL cafe " })).toEqual(alerts);
  await expectRefusal(client.browseSounds({ folder: join(pc.home, "Music", "Gone") }), "missingFolder");
});

test("a search with too many hits says that there are more", async () => {
  const pc = await companionForTest();
  await Promise.all(Array.from({ length: 201 }, (_, index) => pc.addFile("Music", `Clip ${index}.mp3`)));
  const { sounds, truncated } = await (await pc.pairClient()).browseSounds({ search: "clip" });
  expect([sounds.length, truncated]).toEqual([200, true]);
});

const onWindows = (path) => permittedPath(path, ["C:\\Users\\Me\\Music"], win32);

test("Windows paths pass in any letter case and with either slash", () => {
  expect(onWindows("c:/users/me/MUSIC/a & b.mp3")).toBe("c:\\users\\me\\MUSIC\\a & b.mp3");
  expect(onWindows("C:\\Users\\Me\\Music\\..intro.mp3")).toBe("C:\\Users\\Me\\Music\\..intro.mp3");
});

test.each([
  ["\\\\nas\\Music\\a.mp3", "networkPath"],
  ["//nas/Music/a.mp3", "networkPath"],
  ["\\\\?\\UNC\\nas\\Music\\a.mp3", "networkPath"],
  ["\\??\\UNC\\nas\\Music\\a.mp3", "outsideFolders"],
  ["D:\\Users\\Me\\Music\\a.mp3", "outsideFolders"],
  ["C:a.mp3", "outsideFolders"],
  ["C:\\Users\\Me\\Music\\setup.exe:a.mp3", "notAudio"],
])("on Windows %s is refused by its text alone", (path, reason) => {
  expect(() => onWindows(path)).toThrow(reason);
});

test.each([
  ["Windows", win32, "C:\\Music"],
  ["Linux", posix, "/Music"],
])("on %s a path passes exactly when it ends up in the folder", (_system, rules, folder) => {
  const steps = fc.array(fc.constantFrom("..", ".", "", "Music", "Music2", "..a"), { maxLength: 6 });
  fc.assert(
    fc.property(steps, (parts) => {
      const path = [folder, ...parts, "a.mp3"].join(rules.sep);
      const check = () => permittedPath(path, [folder], rules);
      if (rules.normalize(path).startsWith(folder + rules.sep)) expect(check()).toBe(rules.normalize(path));
      else expect(check).toThrow("outsideFolders");
    }),
    { seed: 4466, numRuns: 300 },
  );
});

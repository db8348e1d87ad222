import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { lanCompanion } from "../../src/features/companion/client";
import { expectRefusal, companionForTest } from "../support/app/companion";

const tryCode = (pc, code) => lanCompanion(pc.address).pair({ code, deviceName: "Tablet" });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const pageAfterRestart = async (pc) => (await pc.inject({ url: "/" })).body;
const statusCodeFor = async (pc, secret) =>
  (await pc.inject({ url: "/status", headers: { authorization: `Bearer ${secret}` } })).statusCode;

test("the first start shows a code, which buys one long secret", async () => {
  const pc = await companionForTest();
  const code = await pc.shownCode();
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)} `;
  const attempts = await Promise.allSettled([tryCode(pc, typed), tryCode(pc, typed)]);

  expect(attempts.flatMap(({ value }) => value ?? [])).toEqual([
    { name: "Studio PC", secret: expect.stringMatching(/^.{43}$/) },
  ]);
  await expectRefusal(tryCode(pc, code), "codeExpired");
  expect(await pc.shownCode()).toBeNull();
});

test("a code expires after ten minutes, and looking at the page does not renew it", async () => {
  const pc = await companionForTest();
  const code = await pc.shownCode();
  pc.clock.now += 10 * 60_000 - 1;
  expect(await pc.shownCode()).toBe(code);
  pc.clock.now += 1;
  await expectRefusal(tryCode(pc, code), "codeExpired");
  expect(await pc.shownCode()).toBeNull();
});

test("five wrong tries lock the code until someone at the PC asks for a new one", async () => {
  const pc = await companionForTest();
  const code = await pc.shownCode();
  for (let attempt = 0; attempt < 4; attempt++)
    await expectRefusal(tryCode(pc, otherThan(code)), "wrongCode");
  await expectRefusal(tryCode(pc, otherThan(code)), "codeLocked");
  await expectRefusal(tryCode(pc, code), "codeLocked");
  await expect(tryCode(pc, await pc.newCode())).resolves.toHaveProperty("secret");
});

test("an unpaired caller learns the PC's name and nothing else", async () => {
  const pc = await companionForTest();
  await pc.pairClient();
  expect(await (await fetch(`${pc.url}/hello`)).json()).toEqual({ name: "Studio PC" });

  for (const stranger of [lanCompanion(pc.address), lanCompanion(pc.address, "a-guess")]) {
    await expectRefusal(stranger.status(), "unpaired");
    for (const path of [
      "/music",
      "/sounds/browse",
      "/sounds/play",
      "/sounds/stop",
      "/links/open",
      "/hue",
      "/unpair",
    ])
      await expectRefusal(stranger.post(path, {}), "unpaired");
  }
});

test("pairings outlast a restart, and no secret is written down", async () => {
  const pc = await companionForTest();
  const [tablet, phone] = [await pc.pairClient("Tablet"), await pc.pairClient("Phone")];
  await phone.unpair();
  await pc.restart();

  expect(await statusCodeFor(pc, tablet.secret)).toBe(200);
  expect(await statusCodeFor(pc, phone.secret)).toBe(401);
  expect(await readFile(join(pc.home, "companion.json"), "utf8")).not.toContain(tablet.secret);
  expect(await pageAfterRestart(pc)).toContain("Show a new code");
});

test("the file of release 1.0 opens whole", async () => {
  const pc = await companionForTest();
  const secretHash = "2bb80d537b1da3e38bd30361aa855686bde0eacd7162fef6a25fe97bf527a25b";
  const devices = [{ id: "a", name: "Old tablet", secretHash, pairedAt: "2027-01-08T20:00:00.000Z" }];
  const saved = { version: 1, devices, soundFolders: [join(pc.home, "Stingers")] };
  await writeFile(join(pc.home, "companion.json"), JSON.stringify(saved));
  await pc.restart();

  expect(await statusCodeFor(pc, "secret")).toBe(200);
  expect(await pageAfterRestart(pc)).toMatch(/Old tablet.*Stingers.*Not found on this PC/s);
});

test("an unreadable file is kept aside, and the page says where", async () => {
  const pc = await companionForTest();
  await writeFile(join(pc.home, "companion.json"), '{"version":2}');
  await pc.restart();

  const kept = (await readdir(pc.home)).find((name) => name.includes("unreadable"));
  expect(await readFile(join(pc.home, kept), "utf8")).toBe('{"version":2}');
  expect(await pageAfterRestart(pc)).toContain(kept);
});

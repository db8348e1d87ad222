import { dirname, join } from "node:path";
import { expect, test } from "vitest";
import { expectRefusal, companionForTest } from "../support/app/companion";

test.each([
  ["another computer", { remoteAddress: "192.0.2.7", headers: { "x-forwarded-for": "127.0.0.1" } }],
  ["a site that points its name at this PC", { headers: { host: "localhost.example.com:4466" } }],
  ["a script on another site", { headers: { origin: "https://example.com" } }],
  ["a script on another local port", { headers: { origin: "http://localhost:3000" } }],
])("the code is not shown to %s", async (_who, request) => {
  const pc = await companionForTest();
  for (const url of ["/", "/page/pairing"]) {
    expect((await pc.inject({ url })).statusCode).toBe(200);
    expect((await pc.inject({ url, ...request })).json()).toEqual({ error: "forbidden" });
  }
});

test("only the page itself can send its forms, and nothing can frame it", async () => {
  const pc = await companionForTest();
  for (const url of ["/", "/page/code", "/page/devices/revoke", "/page/folders/remove"])
    for (const headers of [{}, { origin: "null" }, { origin: "https://example.com" }])
      expect((await pc.inject({ method: "POST", url, headers, body: { value: pc.home } })).statusCode).toBe(
        403,
      );

  expect((await fetch(pc.url)).headers.get("content-security-policy")).toContain("frame-ancestors 'none'");
});

test("a web page cannot drive the companion even with the code or a secret, and CORS stays shut", async () => {
  const pc = await companionForTest();
  const { secret } = await pc.pairClient();
  const headers = { origin: "https://example.com", authorization: `Bearer ${secret}` };
  const answers = await Promise.all([
    pc.inject({
      headers,
      method: "POST",
      url: "/pair",
      body: { code: await pc.newCode(), deviceName: "Page" },
    }),
    pc.inject({ headers, method: "POST", url: "/links/open", body: { url: "https://example.com" } }),
    pc.inject({ headers, url: "/hello" }),
    pc.inject({ headers, method: "OPTIONS", url: "/links/open" }),
  ]);

  expect(answers.map(({ statusCode }) => statusCode)).toEqual([403, 403, 403, 404]);
  expect(answers.flatMap((answer) => Object.keys(answer.headers)).join()).not.toContain("access-control");
  expect(pc.desktop.opened).toEqual([]);
});

test("names stay text", async () => {
  const pc = await companionForTest();
  await pc.pairClient('<b>"Mine"</b>');
  expect(await pc.page()).toContain("&#60;b&#62;&#34;Mine&#34;");
  expect(await pc.submit("/", '"><b>')).not.toContain("<b>");
});

test("the page speaks the browser's language", async () => {
  const pc = await companionForTest();
  const pageIn = async (languages) =>
    (await pc.inject({ url: "/", headers: { "accept-language": languages } })).body;
  expect(await pageIn("fr-CH, de-CH;q=0.9, en;q=0.8")).toContain("Sound-Ordner");
  expect(await pageIn("en-DE,de;q=0.9")).toContain("Sound folders");
});

test("a folder plays from when it is allowed until it is removed, however its path was pasted", async () => {
  const pc = await companionForTest();
  const client = await pc.pairClient();
  const sound = await pc.addFile("Stream sounds", "Tada.wav");
  await expectRefusal(client.playSound(sound), "outsideFolders");

  for (const pasted of [` "${dirname(sound)}" `, join(dirname(sound), "/")]) await pc.submit("/", pasted);
  await client.playSound(sound);
  expect((await client.browseSounds({})).folders.map(({ title }) => title)).toEqual([
    "Music",
    "Stream sounds",
  ]);

  await pc.submit("/page/folders/remove", dirname(sound));
  await expectRefusal(client.playSound(sound), "outsideFolders");
});

test("a folder that cannot be allowed comes back with the reason and the typed text", async () => {
  const pc = await companionForTest();
  for (const [typed, reason] of [
    ["Sounds", "whole path"],
    ["\\\\localhost\\sounds", "network path"],
    [join(pc.home, "Nowhere"), "no such folder"],
    [pc.horn, "That is a file"],
  ]) {
    const page = await pc.submit("/", typed);
    expect(page).toContain(reason);
    expect(page).toContain(`value="${typed}"`);
  }
});

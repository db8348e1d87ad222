import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { openSocket, startServer } from "../support/server";
import { newLink } from "../support/server/edits";
import { newAddress, refused } from "../support/server/people";

const FOREIGN = refused(403, "foreignOrigin");
const PAGE = { headers: { accept: "text/html" } };

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server?.stop());

async function signInAt(site, origin = site.url) {
  const email = newAddress();
  const body = { email, code: await site.askForCode(email) };
  const answer = await site.request("POST", "/auth/session", { body, headers: { origin } });
  const [cookie, ...attributes] = answer.headers.get("set-cookie")?.split("; ") ?? [];
  return { ...answer, cookie, attributes };
}

describe("the website's cookie", () => {
  let cookie;
  beforeAll(async () => void ({ cookie } = await signInAt(server)));

  it("is hidden from scripts, other sites and plain HTTP", async () => {
    const PUBLIC_URL = "https://scenelamp.example.com";
    const answer = await signInAt(await server.startTwin({ config: { PUBLIC_URL } }), PUBLIC_URL);
    expect(answer).toMatchObject({ status: 204, body: "", cookie: expect.stringMatching(/^__Host-/) });
    expect(answer.attributes).toEqual(
      expect.arrayContaining(["HttpOnly", "Secure", "SameSite=Strict", "Path=/"]),
    );
  });

  it("reads, saves and listens from the website's own origin", async () => {
    const headers = { cookie, origin: server.url };
    const socket = await openSocket(server.url, headers);
    socket.send({ type: "auth" });
    await socket.next("ready");

    expect(await server.request("GET", "/me", { headers: { cookie } })).toMatchObject({ status: 200 });
    await server.request("PUT", "/settings", { headers, body: { edits: [newLink("a")] } });
    expect(await socket.next("settingsChanged")).toMatchObject({ revision: 1 });
  });

  it.each([
    { origin: "https://example.org" },
    { origin: "http://127.0.0.1:1" },
    { origin: "null" },
    { "sec-fetch-site": "same-site" },
  ])("does nothing for a request with %j", async (foreign) => {
    const headers = { cookie, ...foreign };
    for (const path of ["/me", "/auth/session"])
      expect(await server.request("GET", path, { headers })).toMatchObject(FOREIGN);
    expect(await server.request("DELETE", "/account", { headers })).toMatchObject(FOREIGN);
    const socket = await openSocket(server.url, headers);
    socket.send({ type: "auth" });
    expect(await socket.closed).toBe(4401);
  });

  it("changes nothing without an origin", async () => {
    expect(await server.request("DELETE", "/account", { headers: { cookie } })).toMatchObject(FOREIGN);
  });

  it("cannot be set by another site", async () => {
    expect(await signInAt(server, "https://example.org")).toMatchObject({ ...FOREIGN, cookie: undefined });
  });

  it("is cleared and dead after sign-out", async () => {
    const headers = { cookie: (await signInAt(server)).cookie, origin: server.url };
    const answer = await server.request("POST", "/auth/logout", { headers });
    expect(answer.headers.get("set-cookie")).toMatch(/^scenelamp=;/);
    expect(await server.request("GET", "/me", { headers })).toMatchObject(refused(401, "signedOut"));
    expect(await server.request("GET", "/auth/session", { headers })).toMatchObject({
      status: 200,
      body: { account: null },
    });
  });
});

describe("the website's files", () => {
  it.each(["/", "/account", "/deck/edit?from=example.com"])(
    "give the page at %s, under a strict policy",
    async (path) => {
      const { status, body, headers } = await server.request("GET", path, PAGE);
      expect(status).toBe(200);
      expect(body).toContain("Stand-in website");
      expect(headers.get("cache-control")).toBe("no-cache");
      expect(headers.get("content-security-policy")).toMatch(
        /default-src 'none';script-src 'self';.*frame-ancestors 'none'/,
      );
    },
  );

  it("are cached for good when their name has a hash, and the API's answers never", async () => {
    const caching = async (path) => (await server.request("GET", path)).headers.get("cache-control");
    expect(await caching("/assets/site-1a2b.css")).toContain("immutable");
    expect(await caching("/me")).toBe("no-store");
  });

  it("stand in for neither the API nor a missing file", async () => {
    expect(await server.request("GET", "/settings", PAGE)).toMatchObject(refused(401, "signedOut"));
    expect(await server.request("GET", "/assets/gone.js", PAGE)).toMatchObject(refused(404, "notFound"));
    expect(await server.request("GET", "/no-such-route")).toMatchObject(refused(404, "notFound"));
    expect(await server.request("POST", "/account", PAGE)).toMatchObject(refused(404, "notFound"));
  });

  it.each(["/..%2fclock.ts", "/%zz", "/%00"])("refuse the path %s", async (path) => {
    const { body } = await server.request("GET", path);
    expect(["invalidRequest", "notFound"]).toContain(body.code);
  });

  it("answer 404 while the website is not built", async () => {
    const bare = await server.startTwin({ websiteFolder: `${import.meta.dirname}/not-built` });
    expect(await bare.request("GET", "/", PAGE)).toMatchObject({ status: 404 });
  });
});

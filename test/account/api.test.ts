import { createServer } from "node:http";
import { inspect } from "node:util";
import { createApi, isSafeServer, routes } from "@scenelamp/contract/client";
import { expect, onTestFinished, test } from "vitest";
import { accountServices } from "../../src/features/account/services";
import { listenOnLoopback } from "../support/loopback";

async function serve(handle) {
  const { url, stop } = await listenOnLoopback(createServer(handle));
  onTestFinished(stop);
  return url;
}

const answer = (status, body) => (_request, response) => response.writeHead(status).end(body);
const refusal = (status, more) => answer(status, JSON.stringify({ message: "No.", ...more }));

test.each([
  ["a 400", refusal(400, { code: "codeWrong" }), { kind: "refused", status: 400, code: "codeWrong" }],
  ["a 401", refusal(401, { code: "signedOut" }), { kind: "unauthorized" }],
  ["a 403", refusal(403, { code: "trialEnded" }), { kind: "forbidden" }],
  ["a 429", refusal(429, { code: "x", retryAfterSeconds: 9 }), { kind: "rateLimited", retryAfterSeconds: 9 }],
  ["a proxy's error page", answer(502, "<h1>Bad gateway</h1>"), { kind: "server", status: 502 }],
  ["a hotel's login page", answer(200, "<h1>Welcome</h1>"), { kind: "server" }],
  ["a cut connection", (request) => request.destroy(), { kind: "unreachable" }],
])("%s becomes a typed error that does not hold the token", async (_name, handle, expected) => {
  const api = createApi(await serve(handle));
  const error = await api.request({ ...routes.me(), token: "s3cret" }).catch((thrown) => thrown);
  expect(error).toMatchObject(expected);
  expect(inspect(error, { depth: null })).not.toContain("s3cret");
});

test("a server that never answers is a time-out", async () => {
  const api = createApi(await serve(() => {}), 20);
  await expect(api.request(routes.me())).rejects.toMatchObject({ kind: "timeout" });
});

test("the token goes in a Bearer header, and without one there is no such header", async () => {
  const seen = [];
  const api = createApi(
    await serve(({ url, headers }, response) => {
      seen.push([url, headers.authorization]);
      response.writeHead(204).end();
    }),
  );
  await api.request({ ...routes.signOut(), token: "s3cret" });
  await api.request(routes.signOut());
  expect(seen).toEqual([
    ["/auth/logout", "Bearer s3cret"],
    ["/auth/logout", undefined],
  ]);
});

test.each(["https://example.com", "http://localhost:8787", "http://127.0.0.1:8787", "http://[::1]:8787"])(
  "a token may travel to %s",
  (url) => expect(isSafeServer(url)).toBe(true),
);

test.each([
  undefined,
  "",
  "example.com",
  "http://example.com",
  "http://127.0.0.1.example.com",
  "http://localhost@example.com",
])("with the server address %j the app has no accounts", (url) =>
  expect(accountServices(url)).toEqual({ backend: null }),
);

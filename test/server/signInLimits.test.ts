import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { clientOf } from "../../server/src/limits/client";
import { startServer } from "../support/server";
import { times } from "../support/server/edits";
import { newAddress, refused } from "../support/server/people";

let direct, proxied;
let turn = 0;

beforeAll(async () => {
  direct = await startServer();
  const config = { TRUST_PROXY: ["127.0.0.1"] };
  proxied = [await direct.startTwin({ config }), await direct.startTwin({ config })];
});
beforeEach(async () => void (await direct.forgetLimits()));
afterAll(() => direct?.stop());

/** Takes turns between two servers, so every limit is shown to hold across them. */
const login = (client, body, server = proxied[turn++ % 2]) =>
  server.request("POST", "/auth/login", { body, headers: { "x-forwarded-for": client } });

async function countAllowed(count, send) {
  const answers = await Promise.all(times(count, send));
  return answers.filter(({ status }) => status !== 429).length;
}

it("stops one client from flooding an inbox, and says how long to wait", async () => {
  const email = newAddress();
  expect(await countAllowed(12, () => login("192.0.2.1", { email }))).toBe(5);
  expect(direct.mails.filter(({ to }) => to === email)).toHaveLength(5);

  const answer = await login("192.0.2.1", { email: email.toUpperCase() });
  expect(answer).toMatchObject(refused(429, "tooManyRequests"));
  expect(answer.body.retryAfterSeconds).toBeGreaterThan(0);
  expect(answer.headers.get("retry-after")).toBe(String(answer.body.retryAfterSeconds));
});

it("limits the mails to an address from many clients", async () => {
  const email = newAddress();
  expect(await countAllowed(12, (index) => login(`192.0.2.${index}`, { email }))).toBe(10);
});

it("limits the mails from a client to many addresses", async () => {
  expect(await countAllowed(32, () => login("192.0.2.1", { email: newAddress() }))).toBe(30);
});

it("limits the guesses at an address from many clients", async () => {
  const guess = { email: newAddress(), code: "123456" };
  expect(await countAllowed(52, (index) => login(`192.0.2.${index}`, guess))).toBe(50);
});

it("lets the owner in after one other client has used up its guesses", async () => {
  const email = newAddress();
  expect(await countAllowed(55, () => login("192.0.2.1", { email, code: "123456" }))).toBe(25);
  await login("192.0.2.2", { email });
  expect(await login("192.0.2.2", { email, code: direct.codeFor(email) })).toMatchObject({ status: 200 });
});

it.each([
  ["without TRUST_PROXY", (index) => `192.0.2.${index}`, () => direct],
  ["before the address that the proxy saw", (index) => `192.0.2.${index}, 198.51.100.1`, () => undefined],
])("limits a client's guesses whatever it claims to be, %s", async (_case, claim, through) => {
  const guess = (index) => login(claim(index), { email: newAddress(), code: "123456" }, through());
  expect(await countAllowed(62, guess)).toBe(60);
});

it("counts an IPv6 network as one client", () => {
  expect(clientOf("2001:db8::1")).toBe(clientOf("2001:0DB8:0:0:aaaa:bbbb:cccc:dddd"));
  expect(clientOf("2001:db8::1")).not.toBe(clientOf("2001:db8:0:1::1"));
  expect(clientOf("::ffff:192.0.2.1")).toBe("192.0.2.1");
});

import { routes } from "@scenelamp/contract/client";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { explainFailure } from "../../src/features/account/failures";
import { createMemoryStore } from "../../src/features/demo/memoryStore";
import { startPush } from "../../src/features/push";
import { createTranslator } from "../../src/i18n/translator";
import { openAccountDevice } from "../support/app/account";
import { startServer } from "../support/server";
import { newAddress, wrongCode } from "../support/server/people";
import { eventually } from "../support/waiting";

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const { t } = createTranslator("en");
const statusOf = ({ account }) => account.store.getState().status;
const refusalOf = (attempt) => attempt.catch((error) => explainFailure(error)(t));

async function signedIn(email) {
  const device = await openAccountDevice(server);
  await device.signIn(email);
  return device;
}

test("signed out, the app calls no server", async () => {
  const backend = { websiteUrl: null, api: { request: vi.fn() }, dial: vi.fn() };
  const { account, settings, setOnline } = await openAccountDevice(server, { backend });
  settings.edit.add("quickMessages", { text: "GG" });
  setOnline(false);
  setOnline(true);
  await settings.refresh();
  await expect(account.api.request(routes.me())).rejects.toMatchObject({ kind: "unauthorized" });
  expect(backend.api.request).not.toHaveBeenCalled();
  expect(backend.dial).not.toHaveBeenCalled();
});

test("a sign-in outlives a restart without a network, and its token is in the keychain alone", async () => {
  const stored = new Map();
  const before = await openAccountDevice(server, { storage: createMemoryStore(stored) });
  await before.signIn("restart@example.com");
  before.setOnline(false);
  const phone = await before.restart();
  expect(phone.account.store.getState()).toMatchObject({ status: "signedIn", profile: { plan: "trial" } });

  const token = await phone.secrets.get("account.token");
  expect((await server.request("GET", "/me", { token })).status).toBe(200);
  expect([...stored.values()].join()).not.toContain(token);
});

test("a token that the keychain kept from an earlier install signs nobody in", async () => {
  const { secrets } = await signedIn("reinstall@example.com");
  expect(statusOf(await openAccountDevice(server, { secrets }))).toBe("signedOut");
});

test("the mail is in the app's language, and each refusal says what to do", async () => {
  const email = "refused@example.com";
  const { account } = await openAccountDevice(server);
  await account.requestCode(email, "create", "de");
  expect(server.mails.at(-1).text).toMatch(/Minuten/);

  const code = server.codeFor(email);
  expect(await refusalOf(account.signIn(email, wrongCode(code)))).toMatch(/not right/);
  server.clock.advance(11 * 60_000);
  expect(await refusalOf(account.signIn(email, code))).toMatch(/Ask for a new one/);

  let refusal;
  for (let tries = 0; tries < 20 && !refusal; tries++)
    refusal = await refusalOf(account.requestCode(email, "signIn", "en"));
  expect(refusal).toMatch(/Try again in \d+ minutes/);
});

test("a sign-in that fails after its code was spent works when it is tried again", async () => {
  const email = "keychain@example.com";
  const phone = await openAccountDevice(server);
  vi.spyOn(phone.secrets, "set").mockRejectedValueOnce(new Error("The keychain is locked."));
  expect(await refusalOf(phone.signIn(email))).toMatch(/could not be saved on this device/);
  expect(statusOf(phone)).toBe("signedOut");
  await phone.account.signIn(email, server.codeFor(email));
  expect(statusOf(phone)).toBe("signedIn");
});

test("signing out ends this device's sign-in at the server, and no other's", async () => {
  const [phone, tablet] = [await signedIn("out@example.com"), await signedIn("out@example.com")];
  const token = await phone.secrets.get("account.token");
  phone.account.signOut();
  await eventually(async () => (await server.request("GET", "/me", { token })).status).toBe(401);
  expect(await phone.secrets.get("account.token")).toBeNull();
  expect(statusOf(await phone.restart())).toBe("signedOut");
  await tablet.settings.refresh();
  expect(statusOf(tablet)).toBe("signedIn");
});

test.each([
  ["the network is back", (phone) => phone.setOnline(true)],
  ["the app next starts", ({ storage, secrets }) => openAccountDevice(server, { storage, secrets })],
])("a sign-out made offline reaches the server once %s", async (_when, comeBack) => {
  const keychain = new Map();
  const phone = await openAccountDevice(server, { secrets: createMemoryStore(keychain) });
  await phone.signIn(newAddress());
  const token = await phone.secrets.get("account.token");
  const statusAtServer = async () => (await server.request("GET", "/me", { token })).status;
  phone.setOnline(false);
  phone.account.signOut();
  expect([statusOf(phone), await statusAtServer()]).toEqual(["signedOut", 200]);

  await comeBack(phone);
  await eventually(statusAtServer).toBe(401);
  await eventually(() => [...keychain.values()].join()).not.toContain(token);
});

test("deleting the account needs the server, then clears this device and signs out the others", async () => {
  const [phone, tablet] = [await signedIn("gone@example.com"), await signedIn("gone@example.com")];
  phone.settings.edit.setField("twitchChannel", "ada");
  phone.setOnline(false);
  expect(await refusalOf(phone.account.deleteAccount())).toMatch(/could not be reached/);
  expect(phone.settings.store.getState().twitchChannel).toBe("ada");

  phone.setOnline(true);
  await phone.account.deleteAccount();
  expect(statusOf(phone)).toBe("signedOut");
  expect(phone.settings.store.getState().twitchChannel).toBe("");
  await eventually(() => statusOf(tablet)).toBe("lapsed");
});

test("a device catches up on what another process stored while its own was down", async () => {
  const twin = await server.startTwin();
  const phone = await openAccountDevice(twin);
  await phone.signIn("gap@example.com");
  const tablet = await signedIn("gap@example.com");

  await twin.pause();
  await eventually(() => phone.settings.state.getState().phase).toBe("offline");
  tablet.settings.edit.setField("columns", 5);
  await tablet.settings.refresh();
  await twin.resume();
  await eventually(() => phone.settings.store.getState().columns).toBe(5);
});

test("a push gateway is registered at sign-in, and its messages start a sync", async () => {
  const phone = await openAccountDevice(server);
  const push = { register: vi.fn(async () => {}), onMessage: vi.fn(() => () => {}) };
  const refresh = vi.fn();
  startPush({ ...phone, push, settings: { refresh } });
  expect(push.register).not.toHaveBeenCalled();

  await phone.signIn("push@example.com");
  expect(push.register.mock.calls).toEqual([[phone.account.store.getState().profile.id]]);
  push.onMessage.mock.calls[0][0]();
  expect(refresh).toHaveBeenCalledOnce();
});

import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { openAccountDevice } from "../support/app/account";
import { startMemoryServer } from "../support/server";
import { eventually } from "../support/waiting";

const ADA = "ada@example.com";
const DAY_MS = 24 * 3600 * 1000;

let server;
beforeEach(async () => void (server = await startMemoryServer()));
afterEach(() => server.stop());

const texts = ({ settings }) => settings.store.getState().quickMessages.map(({ text }) => text);
const syncOf = ({ settings }) => settings.state.getState();
const say = ({ settings }, text) => settings.edit.add("quickMessages", { text });

async function signedIn(email = ADA, options = {}) {
  const device = await openAccountDevice(server, options);
  await device.signIn(email);
  await eventually(() => device.account.socket.store.getState().status).toBe("open");
  await device.settings.refresh();
  return device;
}

test("an edit shows at once, and the socket brings it to the other device", async () => {
  const [phone, tablet] = [await signedIn(), await signedIn()];
  say(phone, "GG");
  expect(texts(phone)).toEqual(["GG"]);
  await eventually(() => texts(tablet)).toEqual(["GG"]);
  await eventually(() => syncOf(phone)).toMatchObject({ phase: "synced", unsent: 0 });
});

test("lists made without an account outlive a restart, and follow the account's rows at sign-in", async () => {
  const tablet = await signedIn();
  ["one", "two"].forEach((text) => say(tablet, text));
  await tablet.settings.refresh();

  const fresh = await openAccountDevice(server);
  const [, dropped, moved] = ["four", "dropped", "three"].map((text) => say(fresh, text));
  fresh.settings.edit.move("quickMessages", moved, 0);
  fresh.settings.edit.remove("quickMessages", dropped).confirm();
  const phone = await fresh.restart();
  expect(texts(phone)).toEqual(["three", "four"]);

  await phone.signIn(ADA);
  await eventually(() => texts(tablet)).toEqual(["one", "two", "three", "four"]);
});

test("edits made offline outlive a restart, and go out as soon as there is a network", async () => {
  const before = await signedIn();
  before.setOnline(false);
  say(before, "Back in 5");
  const phone = await before.restart();
  await phone.settings.refresh();
  expect(texts(phone)).toEqual(["Back in 5"]);
  expect(syncOf(phone)).toMatchObject({ phase: "offline", unsent: 1 });

  phone.requests.length = 0;
  phone.setOnline(true);
  await new Promise(setImmediate);
  expect(phone.requests).toContain("GET /settings");
  await eventually(() => syncOf(phone)).toMatchObject({ phase: "synced", unsent: 0 });
  expect(texts(await signedIn())).toEqual(["Back in 5"]);
});

test("a 401 asks for sign-in and keeps the queue, which goes out after it", async () => {
  const before = await signedIn();
  server.fail(401);
  say(before, "Kept");
  await eventually(() => before.account.store.getState().status).toBe("lapsed");
  server.fail(null);

  const phone = await before.restart();
  expect(phone.account.store.getState()).toMatchObject({ status: "lapsed", profile: { email: ADA } });
  expect(syncOf(phone).unsent).toBe(1);
  await phone.signIn(ADA);
  expect(texts(await signedIn())).toEqual(["Kept"]);
});

test("after the trial sync is read-only, and the queue goes out once the plan is active", async () => {
  const phone = await signedIn();
  server.clock.advance(15 * DAY_MS);
  say(phone, "Late");
  await eventually(() => syncOf(phone)).toMatchObject({ phase: "readOnly", unsent: 1 });
  await eventually(() => phone.account.store.getState().profile.plan).toBe("expired");

  await server.setPlan(ADA, "active");
  await eventually(() => syncOf(phone)).toMatchObject({ phase: "synced", unsent: 0 });
  await eventually(() => phone.account.store.getState().profile.plan).toBe("active");
  expect(texts(await signedIn())).toEqual(["Late"]);
});

test("a bad row blocks no other, is marked, and goes out once it is mended", async () => {
  const [phone, tablet] = [await signedIn(), await signedIn()];
  const bad = say(phone, "x".repeat(501));
  say(phone, "Good");
  await phone.settings.refresh();
  await eventually(() => texts(tablet)).toEqual(["Good"]);
  expect(syncOf(phone).refused.get(bad)).toBe("invalid");
  expect(phone.toastTexts()).toEqual(["1 entry could not be synced"]);

  phone.settings.edit.update("quickMessages", bad, { text: "Mended" });
  await eventually(() => texts(tablet)).toEqual(["Mended", "Good"]);
});

test.each([
  ["signs out", ({ account }) => account.signOut()],
  ["has only lapsed", () => {}],
])("nothing of an account that %s reaches the next one", async (_how, leave) => {
  const phone = await signedIn();
  say(phone, "Sent secret");
  await phone.settings.refresh();
  server.fail(401);
  say(phone, "Unsent secret");
  await phone.settings.refresh();
  server.fail(null);

  leave(phone);
  await phone.signIn("grace@example.com");
  expect(texts(phone)).toEqual([]);
  expect(texts(await signedIn("grace@example.com"))).toEqual([]);
  expect(await phone.storage.get("settings")).not.toContain("secret");
});

test("an answer that arrives after sign-out is dropped", async () => {
  const phone = await signedIn();
  say(phone, "In flight");
  await Promise.resolve();
  expect(phone.requests.at(-1)).toBe("PUT /settings");
  const settling = phone.settings.refresh();
  phone.account.signOut();
  await settling;
  expect(texts(phone)).toEqual([]);
  expect(syncOf(phone)).toMatchObject({ phase: "off", unsent: 0 });
});

test("a deletion hides the row and its tile, and is sent only when the offer to undo has gone", async () => {
  const [phone, tablet] = [await signedIn(), await signedIn()];
  const id = say(phone, "GG");
  phone.settings.edit.add("tiles", { kind: "quickMessage", refId: id, size: "1x1" });
  const counts = async (device) => {
    await phone.settings.refresh();
    await device.settings.refresh();
    const { quickMessages, tiles } = device.settings.store.getState();
    return [quickMessages.length, tiles.length];
  };
  const deleteRow = () => {
    // The toast then waits for the test, however slow the machine is.
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    phone.settings.deleteRow("quickMessages", id, "GG");
    vi.useRealTimers();
    return phone.toasts.store.getState().shown[0].id;
  };

  const offer = deleteRow();
  expect(await counts(phone)).toEqual([0, 0]);
  expect(await counts(tablet)).toEqual([1, 1]);
  phone.toasts.runAction(offer);
  expect(await counts(phone)).toEqual([1, 1]);

  phone.toasts.dismiss(deleteRow());
  expect(await counts(tablet)).toEqual([0, 0]);
});

test("a deletion still holds if the app quits while it could be undone", async () => {
  const [before, tablet] = [await signedIn(), await signedIn()];
  const id = say(before, "GG");
  await eventually(() => texts(tablet)).toEqual(["GG"]);
  before.settings.edit.remove("quickMessages", id);
  expect(texts(await before.restart())).toEqual([]);
  await eventually(() => texts(tablet)).toEqual([]);
});

test("a form keeps what another device changed meanwhile, and saves anew what it deleted", async () => {
  const { settings } = await openAccountDevice(server);
  const links = () => settings.store.getState().links;
  const values = { title: "Ladder", url: "https://example.com/", favourite: false };
  settings.saveRow("links", undefined, values);
  const [opened] = links();

  settings.edit.update("links", opened.id, { favourite: true });
  settings.saveRow("links", opened, { ...values, title: "Ranks" });
  expect(links()).toMatchObject([{ id: opened.id, title: "Ranks", favourite: true }]);

  settings.edit.remove("links", opened.id).confirm();
  settings.saveRow("links", opened, { ...values, title: "Typed" });
  expect(links()).toMatchObject([{ title: "Typed" }]);
  expect(links()[0].id).not.toBe(opened.id);
});

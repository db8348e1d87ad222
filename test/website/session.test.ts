import { afterAll, beforeAll, expect, test } from "vitest";
import { startServer } from "../support/server";
import { signedIn } from "../support/server/people";
import { waitFor, waitUntil } from "../support/waiting";
import { openBrowser } from "./rig";

const FIFTEEN_DAYS = 15 * 24 * 60 * 60 * 1000;

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function signedInTab() {
  await server.forgetLimits();
  const user = await signedIn(server);
  const browser = openBrowser(server);
  const tab = browser.openTab();
  await tab.signIn(user.email);
  await waitFor(() => expect(tab.syncState()).toMatchObject({ phase: "synced", isLoaded: true }));
  await waitUntil(tab.isAtRest);
  const savedMessages = async () => (await user.settings()).quickMessages.map(({ text }) => text).sort();
  return { user, browser, tab, savedMessages };
}

test("edits that two closed tabs could not send are sent by the next one, and then leave the browser", async () => {
  const { browser, tab, savedMessages } = await signedInTab();
  const second = browser.openTab();
  await waitFor(() => expect(second.syncState().isLoaded).toBe(true));
  browser.isOffline = true;
  await tab.addMessage("First");
  await second.addMessage("Second");
  await waitFor(() => expect(tab.syncState()).toMatchObject({ phase: "offline", unsent: 1 }));
  tab.session.close();
  second.session.close();

  browser.isOffline = false;
  const next = browser.openTab();
  await waitFor(() => expect(next.session.hasWaitingEdits()).toBe(false));
  expect(await savedMessages()).toEqual(["First", "Second"]);
});

test("edits wait through the end of a sign-in, reach no other account, and are sent on return", async () => {
  const { user, browser, tab, savedMessages } = await signedInTab();
  await browser.endSignInOnServer();
  await waitFor(() => expect(tab.state().status).toBe("lapsed"));
  await tab.addMessage("Mine");

  const other = await signedIn(server);
  await tab.signIn(other.email);
  await waitFor(() => expect(tab.syncState()).toMatchObject({ phase: "synced", unsent: 0 }));
  expect((await other.settings()).quickMessages).toEqual([]);
  await tab.session.signOut();

  await tab.signIn(user.email);
  await waitFor(async () => expect(await savedMessages()).toEqual(["Mine"]));
});

test.each([
  ["edits", (tab) => tab.addMessage("Mine")],
  ["deletes", (tab) => expect(tab.session.deleteAccount()).rejects.toThrow()],
])("a tab that has missed another account's sign-in never %s that account", async (_verb, act) => {
  const { browser, tab } = await signedInTab();
  const other = await signedIn(server);
  browser.cookie = "";
  await browser.openTab().signIn(other.email);

  await act(tab);
  await waitFor(() =>
    expect([tab.state().profile.email, tab.syncState().phase]).toEqual([other.email, "synced"]),
  );
  expect((await other.settings()).quickMessages).toEqual([]);
});

test("an edit that meets the end of the trial can be discarded, or waits until the plan is active", async () => {
  const { user, tab, savedMessages } = await signedInTab();
  server.clock.advance(FIFTEEN_DAYS);
  await tab.addMessage("Discarded");
  await waitFor(() => expect([tab.state().profile.plan, tab.session.unsent()]).toEqual(["expired", 1]));
  tab.session.discardUnsent();
  await waitFor(() => expect(tab.syncState()).toMatchObject({ isLoaded: true, unsent: 0 }));

  await tab.addMessage("Kept");
  await waitFor(() => expect(tab.syncState().phase).toBe("readOnly"));
  await server.setPlan(user.email, "active");
  await waitFor(async () => expect(await savedMessages()).toEqual(["Kept"]));
});

test("a full storage is reported, the edit is still sent, and a later release's record is left alone", async () => {
  const { user, browser, savedMessages } = await signedInTab();
  const laterKey = `scenelamp.unsent.${(await user.me()).id}.later`;
  browser.storage.setItem(laterKey, '{"version":2}');
  const tab = browser.openTab();
  await waitFor(() => expect(tab.syncState().isLoaded).toBe(true));

  Object.assign(browser, { isOffline: true, isStorageFull: true });
  await tab.addMessage("Squeezed");
  expect(tab.state().workspace.outbox.state.getState().isStorageFull).toBe(true);
  browser.isOffline = false;
  tab.session.wake();
  await waitFor(async () => expect(await savedMessages()).toEqual(["Squeezed"]));
  expect(browser.storage.getItem(laterKey)).toBe('{"version":2}');
});

test("signing out is not claimed while offline, and otherwise leaves nothing in any tab", async () => {
  const { browser, tab } = await signedInTab();
  const second = browser.openTab();
  await waitFor(() => expect(second.state().status).toBe("signedIn"));
  browser.isOffline = true;
  await expect(tab.session.signOut()).rejects.toThrow();
  expect(tab.state().status).toBe("signedIn");

  browser.isOffline = false;
  await tab.session.signOut();
  second.session.followOtherTab();
  expect([tab.state().status, second.state().status, browser.storage.length]).toEqual([
    "signedOut",
    "signedOut",
    0,
  ]);
});

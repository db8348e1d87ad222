import { expect, test } from "vitest";
import { createMemoryStore } from "../../src/features/demo/memoryStore";
import { openAccountDevice } from "../support/app/account";

// As devices have them on disk. A later release adds its own beside these, and still opens these.
const VERSION_1 = {
  account: {
    profile: {
      id: "a1",
      email: "ada@example.com",
      plan: "trial",
      trialStartedAt: "2027-01-01T00:00:00.000Z",
      trialEndsAt: "2027-01-15T00:00:00.000Z",
    },
  },
  settings: {
    accountId: "a1",
    revision: 1,
    clockOffset: 0,
    records: [
      {
        collection: "quickMessages",
        id: "m1",
        deleted: false,
        fields: { text: { value: "GG", updatedAt: 1 }, order: { value: 1, updatedAt: 1 } },
      },
    ],
    queue: [
      {
        edit: { collection: "general", id: "general", set: { twitchChannel: "ada" }, updatedAt: 2 },
        unchecked: { deviceTime: 2, notBefore: 1 },
      },
    ],
    deleting: [],
  },
};

test("the account, its settings and its queue open from version 1", async () => {
  const entries = Object.entries(VERSION_1).map(([key, value]) => [
    key,
    JSON.stringify({ version: 1, value }),
  ]);
  const storage = createMemoryStore(new Map(entries));
  const { account, settings, requests } = await openAccountDevice({ url: "http://127.0.0.1" }, { storage });

  expect(account.store.getState()).toMatchObject({ status: "lapsed", profile: { email: "ada@example.com" } });
  expect(settings.store.getState()).toMatchObject({ twitchChannel: "ada", quickMessages: [{ text: "GG" }] });
  expect(settings.state.getState().unsent).toBe(1);
  expect(requests).toEqual([]);
});

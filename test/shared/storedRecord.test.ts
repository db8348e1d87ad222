import { expect, test } from "vitest";
import { z } from "zod";
import { createMemoryStore } from "../../src/features/demo/memoryStore";
import { openRecord } from "../../src/shared/storedRecord";
import { createTestCore } from "../support/app/core";
import { eventually } from "../support/waiting";

const format = { key: "counter", version: 1, schema: z.object({ count: z.number() }), initial: { count: 0 } };

test("the last of many quick changes is there after a restart", async () => {
  const core = createTestCore();
  const record = await openRecord(core, format);
  for (let count = 1; count <= 50; count++) record.setState({ count });
  await eventually(async () => (await openRecord(core, format)).getState()).toEqual({ count: 50 });
});

test.each(["{broken", '{"version":2,"value":{"count":7}}', '{"version":1,"value":{"count":"7"}}'])(
  "keeps the unreadable record %s aside, and says so",
  async (text) => {
    const entries = new Map([["counter", text]]);
    const core = createTestCore({ storage: createMemoryStore(entries) });
    const record = await openRecord(core, format);
    record.setState({ count: 1 });
    expect([...entries.values()]).toEqual([text, '{"version":1,"value":{"count":1}}']);
    expect(core.toastTexts()).toEqual([expect.stringContaining("kept aside")]);
  },
);

test("a failed save is shown, and the change stays in use", async () => {
  const core = createTestCore({
    storage: { ...createMemoryStore(), set: () => Promise.reject(new Error("full")) },
  });
  const record = await openRecord(core, format);
  record.setState({ count: 1 });
  await eventually(core.toastTexts).toEqual([expect.stringContaining("could not be saved")]);
  expect(record.getState().count).toBe(1);
});

import { expect, it, onTestFinished } from "vitest";
import { startMemoryServer } from "../support/server";
import { newLink } from "../support/server/edits";
import { refused, signedIn } from "../support/server/people";

it("the in-memory server fails calls while its switch is on, and stores nothing of them", async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const user = await signedIn(server);

  server.fail(401);
  expect(await user.call("GET", "/me")).toMatchObject(refused(401, "signedOut"));
  server.fail(403, "PUT /settings");
  expect(await user.save(newLink("a"))).toMatchObject(refused(403, "trialEnded"));
  expect(await user.call("GET", "/settings")).toMatchObject({ status: 200 });
  server.fail("timeout");
  await expect(fetch(`${server.url}/me`, { signal: AbortSignal.timeout(100) })).rejects.toThrow(/timeout/);

  server.fail(null);
  expect((await user.settings()).links).toEqual([]);
});

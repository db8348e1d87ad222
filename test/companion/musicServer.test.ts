import { expect, onTestFinished, test } from "vitest";
import { openAccountDevice } from "../support/app/account";
import { startCompanionApp, companionForTest } from "../support/app/companion";
import { TRACK } from "../support/companion";
import { startServer } from "../support/server";
import { eventually } from "../support/waiting";

test("a track that one device hears from the PC reaches an unpaired one through the server", async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const device = await openAccountDevice(server);
  await device.signIn("streamer@example.com");
  const { account } = device;

  await (await startCompanionApp({ account })).pairWith(await companionForTest());
  const unpaired = await startCompanionApp({ account });
  await eventually(() => {
    for (const isInFront of [false, true]) unpaired.core.foreground.setState(isInFront);
    return unpaired.lastTrack()?.track;
  }).toEqual(TRACK);
  expect(unpaired.status()).toBe("unpaired");
});

import { expect, onTestFinished, test } from "vitest";
import { openAccountDevice } from "../support/accountDevice";
import { TRACK } from "../support/companion";
import { soon, startCompanionApp, startPc } from "../support/companionApp";
import { startServer } from "../support/server";

test("a track that one device hears from the PC reaches an unpaired one through the server", async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const device = await openAccountDevice(server);
  await device.signIn("streamer@example.com");
  const { account } = device;

  await (await startCompanionApp({ account })).pairWith(await startPc());
  const unpaired = await startCompanionApp({ account });
  await soon(() => {
    for (const isInFront of [false, true]) unpaired.core.foreground.setState(isInFront);
    return unpaired.lastTrack()?.track;
  }).toEqual(TRACK);
  expect(unpaired.status()).toBe("unpaired");
});

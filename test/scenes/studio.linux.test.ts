import { expect, test } from "vitest";
import { startShow } from "../support/app/show";
import { startRealObs } from "../support/obs";
import { eventually } from "../support/waiting";
import { studioSuite } from "./studioSuite";

const isNear = (colour, wanted) => colour.every((value, channel) => Math.abs(value - wanted[channel]) < 45);

async function seen(obs) {
  const { colourAt } = await obs.film();
  // The camera is a test card whose left bar is red, with shapes drifting over it.
  const leftBar = [560, 590, 620, 650, 680].map((y) => colourAt(950, y));
  return {
    lowerThird: isNear(colourAt(540, 640), [0xb8, 0x5f, 0x3b]),
    camera: leftBar.some((colour) => isNear(colour, [255, 0, 0])),
  };
}

studioSuite(startRealObs, seen);

test("Fade to Black is noticed though OBS names a scene, and a hidden camera is not taken for it", async () => {
  const { obs, scenes, sources, row, atRest, relaunch } = await startShow({}, startRealObs);
  const verdicts = [];
  sources.isBlackedOut.subscribe((verdict) => verdicts.push(verdict));
  await scenes.pick("Gameplay");
  await scenes.setStudioMode(true);
  for (const isShown of [false, true]) {
    const media = ["Webcam", "Game Capture"].map((name) => row("Gameplay", name));
    await sources.setShown(media, { isShown, side: "program" });
  }
  await atRest();

  await obs.pressFadeToBlack();
  await eventually(() => verdicts).toEqual([true]);
  expect(await seen(obs)).toEqual({ lowerThird: false, camera: false });
  const later = await relaunch();
  await eventually(later.sources.isBlackedOut.getState).toBe(true);
  await obs.pressFadeToBlack();
  await eventually(later.sources.isBlackedOut.getState).toBe(false);
});

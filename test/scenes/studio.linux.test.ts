import { startRealObs } from "../support/obs";
import { studioSuite } from "./studioSuite";

const isNear = (colour, wanted) => colour.every((value, channel) => Math.abs(value - wanted[channel]) < 45);

studioSuite(startRealObs, async (obs) => {
  const { colourAt } = await obs.film();
  // The camera is a test card whose left bar is red, with shapes drifting over it.
  const leftBar = [560, 590, 620, 650, 680].map((y) => colourAt(950, y));
  return {
    lowerThird: isNear(colourAt(540, 640), [0xb8, 0x5f, 0x3b]),
    camera: leftBar.some((colour) => isNear(colour, [255, 0, 0])),
  };
});

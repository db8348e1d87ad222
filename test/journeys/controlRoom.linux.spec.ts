import { connectThroughForm } from "../support/connect";
import { test } from "../support/journey";
import { startRealObs } from "../support/obs";
import { airsThePreviewOnTransition, switchesWithOneTap } from "./controlRoomSteps";

test("on real OBS, a tap switches the scene and Transition airs the preview", async ({ page, keep }) => {
  const obs = keep(await startRealObs({ canvas: { width: 640, height: 360 } }));
  await connectThroughForm(page, obs);
  await switchesWithOneTap(page, obs);
  await airsThePreviewOnTransition(page, obs);
});

import { startRealObs } from "../support/obs";
import { test } from "./fixtures/app";
import { connectThroughForm } from "./steps/connect";
import { airsThePreviewOnTransition, switchesWithOneTap } from "./steps/controlRoom";

test("on real OBS, a tap switches the scene and Transition airs the preview", async ({ page, keep }) => {
  const obs = keep(await startRealObs({ canvas: { width: 640, height: 360 } }));
  await connectThroughForm(page, obs);
  await switchesWithOneTap(page, obs);
  await airsThePreviewOnTransition(page, obs);
});

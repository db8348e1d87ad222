import { startRealObs } from "../support/obs";
import { testConnectedTo } from "./fixtures/obs";
import { movesAFaderOnlyByItsThumb, mutesAndDimsTheMeter } from "./steps/mixer";
import {
  namesAStalledAndALostService,
  recordsPausesAndSavesAReplay,
  stopsOnlyOnAFullHold,
} from "./steps/outputs";

// A stall shows only once the system's socket buffers are full, which takes a thin stream too long.
const test = testConnectedTo(() => startRealObs({ canvas: { width: 640, height: 360 }, kbps: 20_000 }));

test("on real OBS, a stream stops only on a hold, and a stalled or lost service is named", async ({
  page,
  obs,
}) => {
  test.slow();
  await stopsOnlyOnAFullHold(page, obs);
  await namesAStalledAndALostService(page, obs);
});

test("on real OBS, the mixer mutes and fades, a recording pauses and a replay is saved", async ({
  page,
  obs,
}) => {
  await mutesAndDimsTheMeter(page, obs);
  await movesAFaderOnlyByItsThumb(page, obs);
  await recordsPausesAndSavesAReplay(page, obs);
});

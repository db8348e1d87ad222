import { startRealObs } from "../support/obs";
import { movesAFaderOnlyByItsThumb, mutesAndDimsTheMeter } from "./mixerSteps";
import { testConnectedTo } from "./outputsFixture";
import {
  namesAStalledAndALostService,
  recordsPausesAndSavesAReplay,
  stopsOnlyOnAFullHold,
} from "./outputsSteps";

const test = testConnectedTo(() => startRealObs({ canvas: { width: 640, height: 360 } }));

test("on real OBS, a stream stops only on a hold, and a stalled or lost service is named", async ({
  page,
  obs,
}) => {
  test.slow();
  // A stall shows only once the system's socket buffers are full, which a thin stream takes too long to do.
  await obs.call("SetProfileParameter", {
    parameterCategory: "SimpleOutput",
    parameterName: "VBitrate",
    parameterValue: "20000",
  });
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

import { startRealObs } from "../support/obs";
import { describeProtocol } from "./protocol/suite";

describeProtocol("real OBS", {
  start: startRealObs,
  roomyFadeMs: 2500,
  viewersSeeBlack: async (obs) => Math.max(...(await obs.film()).colourAt(20, 20)) < 16,
});

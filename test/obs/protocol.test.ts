import { startFakeObs } from "../support/obs";
import { describeProtocol } from "./protocol/suite";

for (const version of [29, "current"]) {
  describeProtocol(`the fake OBS, version ${version}`, {
    async start(options) {
      const obs = await startFakeObs({ ...options, version });
      Object.assign(obs.pace, { outputStartMs: 20, outputStopMs: 20, collectionMs: 20 });
      return obs;
    },
    roomyFadeMs: 400,
    viewersSeeBlack: (obs) => !obs.viewers().sources.some((name) => name.endsWith("Fill")),
  });
}

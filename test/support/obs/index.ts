export { startFakeObs } from "./fake";
export { startRealObs } from "./real";

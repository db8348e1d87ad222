export { startFakeObs } from "./fake";

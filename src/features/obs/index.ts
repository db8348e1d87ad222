export {
  ConnectError,
  failureToast,
  ignoreObsFailure,
  LinkInterrupted,
  ObsRefusal,
  type ConnectFailure,
} from "./errors";
export { ObsContext, useLink, useObs, useObsReady } from "./hooks";
export { createObsLink, type ObsLink } from "./link";
export type { LinkState } from "./linkState";
export * from "./protocol";
export { createRereader } from "./rereading";
export { dialObs } from "./socket";

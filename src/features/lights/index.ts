export { BridgeError, type Bridge, type LightBridges } from "./bridges";
export {
  LightsContext,
  useFreshLights,
  useHasBridge,
  useLights,
  useLightsState,
  useLightTarget,
} from "./hooks";
export { applyChange, type Lighting } from "./lighting";
export type { Lights } from "./lights";
export { LightsCard } from "./LightsCard";
export { LightsGroup } from "./LightsGroup";
export { savePairedBridge } from "./saved";
export { createLights, lightServices, type LightServices } from "./services";
export { describeLight } from "./words";

export { MixerContext } from "./hooks";
export { createMixer } from "./mixer";
export { MixerPanel } from "./MixerPanel";
export { MuteKey } from "./MuteKey";

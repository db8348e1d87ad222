import { featureContext } from "../../shared/featureContext";

export const createMixer = (_needs: object) => Promise.resolve({});
export const [MixerContext] = featureContext<object>("mixer");
export const MixerPanel = () => null;

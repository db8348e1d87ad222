import { featureContext } from "../../shared/featureContext";

export type LightServices = object;
export const lightServices = (): LightServices => ({});
export const createLights = (_needs: object) => Promise.resolve({});
export const [LightsContext] = featureContext<object>("lights");
export const LightsCard = () => null;
export const LightsGroup = () => null;

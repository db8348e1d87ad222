import type { LightServices } from "../../src/features/lights";

export const lightStandIns = (): LightServices => ({});

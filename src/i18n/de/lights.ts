import type { lights as english } from "../en/lights";

export const lights: typeof english = {};

import type { mixer as english } from "../en/mixer";

export const mixer: typeof english = {};

import type { rank as english } from "../en/rank";

export const rank: typeof english = {};

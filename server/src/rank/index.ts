export { createLeaderboard } from "./leaderboard";
export { rankSettingsSchema } from "./settings";
export type { RankSource } from "./source";

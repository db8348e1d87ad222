export * from "./playerId";
export * from "./report";

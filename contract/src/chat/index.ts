export * from "./frames";
export * from "./linking";
export * from "./log";
export * from "./model";

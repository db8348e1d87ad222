export * from "./music";
export * from "./pairing";
export * from "./refusal";
export * from "./sounds";

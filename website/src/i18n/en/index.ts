export * from "./account";
export * from "./deck";
export * from "./editing";
export * from "./front";
export * from "./privacy";
export * from "./site";

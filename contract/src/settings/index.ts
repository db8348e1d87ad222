export * from "./accept";
export * from "./exchange";
export * from "./fields";
export * from "./merge";
export * from "./order";
export * from "./records";
export * from "./view";

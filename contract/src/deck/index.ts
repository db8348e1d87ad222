export * from "./geometry";
export * from "./packing";
export * from "./starterTiles";

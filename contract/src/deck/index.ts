export * from "./geometry";
export * from "./packing";
export * from "./sceneTiles";
export * from "./starterTiles";

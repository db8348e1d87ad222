export { BRIGHTNESS, bridgeIdSchema, bridgeKeySchema, httpRequestOf, type BridgeCall } from "./calls";
export * from "./relay";

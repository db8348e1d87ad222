export { LiveClock, OutputsContext, useOnAir, useOutputsBusy } from "./hooks";
export { MoreOutputsButton } from "./MoreOutputs";
export type { Phase } from "./output";
export { OutputButtons } from "./OutputButtons";
export { RecordKey, StreamKey } from "./OutputKeys";
export { createOutputs, type Outputs } from "./outputs";
export type { StreamReading } from "./tracking";

export { SourcesContext } from "./hooks";
export { PINS } from "./pins/pins";
export { createSources } from "./sources";
export { PinsSheet } from "./ui/PinsSheet";
export { SceneSheet } from "./ui/SceneSheet";
export { SourcesPanel } from "./ui/SourcesPanel";
export { StageMonitor } from "./ui/StageMonitor";

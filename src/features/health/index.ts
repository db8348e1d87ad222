export { createHealth } from "./health";
export { HealthLine } from "./HealthLine";
export { HealthStrip } from "./HealthStrip";
export { HealthContext, useTroubleColor } from "./hooks";

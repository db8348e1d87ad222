export type { HueTrust } from "./bridgeCaller";
export { hueRelay } from "./relay";
export { SIGNIFY_ROOTS } from "./signifyRoots";

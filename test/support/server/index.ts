export { startMemoryServer } from "./memoryServer";
export { startServer } from "./realServer";
export { openSocket } from "./socket";

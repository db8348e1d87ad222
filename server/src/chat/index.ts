import type { App, ServerContext } from "../context";
import type { ChatSource } from "./source";

export function registerChat(_app: App, _context: ServerContext, _source: ChatSource) {}

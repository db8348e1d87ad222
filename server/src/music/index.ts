import type { App, ServerContext } from "../context";

export function registerMusic(_app: App, _context: ServerContext) {}

import type { App, ServerContext } from "../context";
import type { RankSource } from "./source";

export function registerRank(_app: App, _context: ServerContext, _source: RankSource | null) {}

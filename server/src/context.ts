import type { IncomingMessage, Server, ServerResponse } from "node:http";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Accounts } from "./accounts";
import type { Database } from "./database";
import type { Limit, Limiter } from "./limits";
import type { Notices } from "./notices";
import type { SettingsReader } from "./settings";
import type { Sockets } from "./sockets";

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Clock {
  now(): Date;
}

/** What every subject builds on. */
export interface Basics {
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  notices: Notices;
  /** The origin at which users reach this server, without a closing slash. */
  publicUrl: string;
  keyFor(purpose: string): Buffer;
  limiter(limit: Limit): Limiter;
}

export interface ServerContext extends Basics {
  accounts: Accounts;
  settings: SettingsReader;
  sockets: Sockets;
}

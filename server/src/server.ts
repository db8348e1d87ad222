import { registerAccounts } from "./accounts";
import { registerChat } from "./chat";
import type { ChatSource } from "./chat/source";
import type { Basics, Clock, ServerContext } from "./context";
import type { Database } from "./database";
import { createApp } from "./http/app";
import type { HttpConfig } from "./http/config";
import { registerHealth } from "./http/health";
import type { LogStream } from "./http/logging";
import { registerWebsite } from "./http/website";
import { deriveKey } from "./keys";
import { createLimiter } from "./limits";
import type { Mailer } from "./mail";
import { registerMusic } from "./music";
import { openNotices } from "./notices";
import type { RankSource } from "./rank";
import { registerRank } from "./rank/routes";
import { registerSettings } from "./settings";
import { registerSockets } from "./sockets";

export interface Services {
  config: Pick<HttpConfig, "PUBLIC_URL" | "TRUST_PROXY" | "LOG_LEVEL"> & { SECRET_KEY: string };
  /** Already migrated. Whoever opened it closes it. */
  db: Database;
  mailer: Mailer;
  clock: Clock;
  chatSource: ChatSource;
  rankSource: RankSource | null;
  logStream: LogStream;
  websiteFolder: string;
}

/** Gives a server that does not listen yet. */
export async function buildServer(services: Services) {
  const { config, db, clock } = services;
  const app = await createApp(config, services.logStream);
  const notices = await openNotices(db, app.log);
  app.addHook("onClose", notices.close);

  const keyFor = (purpose: string) => deriveKey(config.SECRET_KEY, purpose);
  const basics: Basics = {
    db,
    clock,
    notices,
    keyFor,
    log: app.log,
    publicUrl: config.PUBLIC_URL,
    limiter: (limit) => createLimiter(db, keyFor("limits"), limit),
  };
  const accounts = registerAccounts(app, basics, services.mailer);
  const settings = registerSettings(app, basics, accounts);
  const sockets = await registerSockets(app, { ...basics, accounts, settings });
  const context: ServerContext = { ...basics, accounts, settings, sockets };

  registerChat(app, context, services.chatSource);
  registerRank(app, context, services.rankSource);
  registerMusic(app, context);
  registerHealth(app, basics);
  await registerWebsite(app, services.websiteFolder);
  return app;
}

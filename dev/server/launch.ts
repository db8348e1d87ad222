import cors from "@fastify/cors";
import { openDatabase } from "../../server/src/database";
import { createSmtpMailer } from "../../server/src/mail";
import { buildServer, type Services } from "../../server/src/server";

export const LOCAL_SECRET_KEY = "a key for loopback only, known to everybody";

/** The browser build of the app runs on another loopback port. Phones need no CORS, so the shipped server has none. */
export const BROWSER_APP_CORS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  methods: ["GET", "POST", "PUT", "DELETE"],
  maxAge: 600,
};

export interface Launch extends Omit<Services, "config" | "db" | "mailer"> {
  port: number;
  databaseUrl: string;
  smtpUrl: string;
  config?: Partial<Services["config"]>;
}

/** Runs the real server on loopback, in this process. */
export async function launchServer({ port, databaseUrl, smtpUrl, config, ...services }: Launch) {
  const url = `http://127.0.0.1:${port}`;
  const db = openDatabase(databaseUrl);
  const app = await buildServer({
    db,
    config: { PUBLIC_URL: url, SECRET_KEY: LOCAL_SECRET_KEY, LOG_LEVEL: "warn", ...config },
    mailer: createSmtpMailer({ SMTP_URL: smtpUrl, MAIL_FROM: "Scenelamp <codes@scenelamp.test>" }),
    ...services,
  });
  await app.register(cors, BROWSER_APP_CORS);

  async function stop() {
    await app.close();
    await db.$client.end();
  }

  await app.listen({ host: "127.0.0.1", port }).catch(async (error) => {
    await stop();
    throw error;
  });
  return { url, db, stop };
}

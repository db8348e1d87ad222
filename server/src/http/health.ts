import type { App, Basics } from "../context";
import { refusal } from "./errors";

export function registerHealth(app: App, { db, notices }: Basics) {
  app.get("/health", { logLevel: "warn" }, async () => {
    const answer = await db.execute("select 1").catch(() => undefined);
    if (!answer || !notices.isListening()) throw refusal("unavailable", "The database does not answer.");
    return { status: "ok" };
  });
}

import { MUSIC_PATH, trackReportSchema, type lastTrackSchema } from "@scenelamp/contract/music";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import type { App, ServerContext } from "../context";
import { lastTracks } from "./tables";

function answerWith(row: typeof lastTracks.$inferSelect | undefined): z.infer<typeof lastTrackSchema> {
  if (!row) return { last: null };
  const { accountId, reportedAt, ...track } = row;
  return { last: { track, at: reportedAt.toISOString() } };
}

/** Only the PC knows what plays. A paired device reports it, for the devices that cannot ask the PC. */
export function registerMusic(app: App, { db, clock, accounts, limiter }: ServerContext) {
  const onRequest = accounts.requireSignIn;
  const reports = limiter({ name: "music", count: 120, perSeconds: 60 });

  app.get(MUSIC_PATH, { onRequest }, async ({ account }) => {
    const [row] = await db.select().from(lastTracks).where(eq(lastTracks.accountId, account.id));
    return answerWith(row);
  });

  app.put(MUSIC_PATH, { onRequest, schema: { body: trackReportSchema } }, async ({ account, body }) => {
    await reports.take(account.id);
    const row = { ...body.track, accountId: account.id, reportedAt: clock.now() };
    await db.insert(lastTracks).values(row).onConflictDoUpdate({ target: lastTracks.accountId, set: row });
    return answerWith(row);
  });
}

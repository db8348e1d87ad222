import { boolean, pgTable, text, timestamp } from "drizzle-orm/pg-core";
import { ownerColumn } from "../accounts/tables";

export const lastTracks = pgTable("last_tracks", {
  accountId: ownerColumn().primaryKey(),
  title: text("title").notNull(),
  artist: text("artist").notNull(),
  album: text("album").notNull(),
  isPlaying: boolean("is_playing").notNull(),
  reportedAt: timestamp("reported_at", { withTimezone: true }).notNull(),
});

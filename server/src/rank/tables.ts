import { index, jsonb, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** Public leaderboard figures, shared by all accounts and tied to none. */
export const ranks = pgTable(
  "ranks",
  {
    playerId: text("player_id").primaryKey(),
    askedAt: timestamp("asked_at", { withTimezone: true }).notNull(),
    outcome: text("outcome", { enum: ["waiting", "answered", "failed"] }).notNull(),
    last: jsonb("last"),
  },
  (table) => [index("ranks_asked_at").on(table.askedAt)],
);

import type { StreamEvent } from "@scenelamp/contract/chat";
import { boolean, integer, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { ownerColumn } from "../accounts/tables";

export const twitchLinks = pgTable("twitch_links", {
  accountId: ownerColumn().primaryKey(),
  /** New with each consent, so that a late refresh cannot overwrite a newer link. */
  consentId: uuid("consent_id").notNull(),
  userId: text("user_id").notNull(),
  login: text("login").notNull(),
  /** Encrypted. Null once Twitch has ended the consent. */
  sealedTokens: text("sealed_tokens"),
});

/** An account's latest try at connecting Twitch. */
export const twitchAttempts = pgTable("twitch_attempts", {
  accountId: ownerColumn().primaryKey(),
  stateHash: text("state_hash").notNull().unique(),
  returnUrl: text("return_url").notNull(),
  ticketHash: text("ticket_hash"),
  sealedCode: text("sealed_code"),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
});

export const streamEvents = pgTable(
  "stream_events",
  {
    accountId: ownerColumn(),
    channel: text("channel").notNull(),
    id: text("id").notNull(),
    type: text("type").$type<StreamEvent["type"]>().notNull(),
    user: text("user_name").notNull(),
    amount: integer("amount"),
    gift: boolean("gift").notNull(),
    at: timestamp("at", { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.channel, table.id] })],
);

import type { Collection, SettingsRecord } from "@scenelamp/contract/settings";
import { boolean, index, integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { ownerColumn } from "../accounts/tables";

export const settingsHeads = pgTable("settings_heads", {
  accountId: ownerColumn().primaryKey(),
  revision: integer().notNull().default(0),
  /** Deletions up to this revision are no longer stored. A device from before it gets everything anew. */
  prunedRevision: integer("pruned_revision").notNull().default(0),
});

export const settingsRecords = pgTable(
  "settings_records",
  {
    accountId: ownerColumn(),
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    deleted: boolean().notNull(),
    // jsonb would refuse a scene name that holds half of an emoji.
    fields: json().$type<SettingsRecord["fields"]>().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.collection, table.id] }),
    index().on(table.accountId, table.revision),
  ],
);

export const recordColumns = {
  collection: settingsRecords.collection,
  id: settingsRecords.id,
  deleted: settingsRecords.deleted,
  fields: settingsRecords.fields,
};

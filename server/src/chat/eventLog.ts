import { KEPT_EVENTS, withEvents, type StreamEvent } from "@scenelamp/contract/chat";
import { and, eq, getTableColumns, lt, ne, or } from "drizzle-orm";
import type { Database } from "../database";
import { streamEvents } from "./tables";

const { accountId: owner, channel: channelColumn, ...eventColumns } = getTableColumns(streamEvents);

/** A channel's recent events, kept so that the app has them at launch. */
export async function openEventLog(db: Database, accountId: string, channel: string) {
  const rows = await db
    .select(eventColumns)
    .from(streamEvents)
    .where(and(eq(owner, accountId), eq(channelColumn, channel)));
  let events = withEvents(
    [],
    rows.map((row) => ({ ...row, at: row.at.toISOString() })),
  );
  let saved = events;

  return {
    recent: () => events,
    isSaved: () => events === saved,

    /** Gives false for a repeat, and for what is older than all that is kept. */
    add(event: StreamEvent) {
      const merged = withEvents(events, [event]);
      if (!merged.includes(event)) return false;
      events = merged;
      return true;
    },

    /** Not part of `add`, so that a flood of follow bots does not become a flood of queries. */
    async save() {
      const saving = events;
      if (saving === saved) return;
      const values = saving.map((event) => ({ ...event, accountId, channel, at: new Date(event.at) }));
      const oldest = values[KEPT_EVENTS - 1];
      await db.insert(streamEvents).values(values).onConflictDoNothing();
      await db
        .delete(streamEvents)
        .where(
          and(eq(owner, accountId), or(ne(channelColumn, channel), oldest && lt(streamEvents.at, oldest.at))),
        );
      saved = saving;
    },
  };
}

export type EventLog = Awaited<ReturnType<typeof openEventLog>>;

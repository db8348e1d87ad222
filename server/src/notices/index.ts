import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import * as z from "zod";
import type { Database, Queries } from "../database";
import { listen } from "./listen";

const CHANNEL = "scenelamp";
const noticeSchema = z.object({ topic: z.string(), payload: z.unknown() });

export interface Topic<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
}

/** Listeners stay for the life of the server. What they throw is logged. */
export interface Notices {
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void;
  /** The connection was cut and is back. Notices in between are lost, so read the state again. */
  onGap(listener: () => unknown): void;
  isListening(): boolean;
}

/** Tells every server process, this one too. In a transaction, it is sent at the commit. Under 8 kB. */
export async function publish<Payload>(db: Queries, topic: Topic<Payload>, payload: Payload) {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topic: topic.name, payload })})`);
}

export async function openNotices(db: Database, log: FastifyBaseLogger) {
  const listeners = new Map<string, ((payload: unknown) => unknown)[]>();
  const gapListeners: (() => unknown)[] = [];

  async function safely(work: () => unknown) {
    try {
      await work();
    } catch (err) {
      log.error({ err }, "A notice could not be handled");
    }
  }

  function deliver(text: string) {
    const { topic, payload } = noticeSchema.parse(JSON.parse(text));
    listeners.get(topic)?.forEach((listener) => void safely(() => listener(payload)));
  }

  const connection = await listen(db.$client.options, CHANNEL, {
    onNotice: (text) => void safely(() => deliver(text)),
    onLost: (err) => log.warn({ err }, "The connection for notices is down"),
    onBack: () => gapListeners.forEach((listener) => void safely(listener)),
  });

  const notices: Notices = {
    subscribe({ name, schema }, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), (payload) => listener(schema.parse(payload))]);
    },
    onGap: (listener) => void gapListeners.push(listener),
    isListening: connection.isListening,
  };
  return { ...notices, close: connection.close };
}

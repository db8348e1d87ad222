import { createBackoff } from "@scenelamp/contract/backoff";
import pg from "pg";

const PROBE_MS = 10_000;

interface Handlers {
  onNotice(text: string): void;
  onLost(error: unknown): void;
  onBack(): void;
}

/** Holds one connection on LISTEN, and replaces it whenever it is cut. Rejects if the first one fails. */
export async function listen(config: pg.ClientConfig, channel: string, handlers: Handlers) {
  let current: pg.Client | undefined;
  let closed = false;
  const backoff = createBackoff(() => void connect().then(handlers.onBack, retry));

  function retry(error: unknown) {
    if (closed) return;
    handlers.onLost(error);
    backoff.schedule();
  }

  function drop(client: pg.Client, error: unknown) {
    if (client !== current) return;
    current = undefined;
    void client.end();
    retry(error);
  }

  async function connect() {
    const client = new pg.Client(config);
    client.on("error", (error) => drop(client, error));
    client.on("notification", ({ payload = "" }) => handlers.onNotice(payload));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      if (closed) throw new Error("The server closed meanwhile");
    } catch (error) {
      void client.end();
      throw error;
    }
    current = client;
    backoff.reset();
  }

  await connect();
  // A connection that only listens would never notice that the network went silent.
  const probes = setInterval(() => {
    const client = current;
    client?.query("select 1").catch((error) => drop(client, error));
  }, PROBE_MS);

  return {
    isListening: () => current !== undefined,
    async close() {
      closed = true;
      clearInterval(probes);
      backoff.reset();
      await current?.end();
    },
  };
}

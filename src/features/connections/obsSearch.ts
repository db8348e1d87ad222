import { z } from "zod";
import { formatAddress, type LanAddress } from "../../shared/lan/address";
import { attempt } from "../../shared/lan/attempt";
import type { Search } from "../../shared/lan/sweep";
import { OBS_PORT, urlOf } from "./savedConnections";

const DIAGNOSIS_MS = 1000;

export interface ObsHit {
  address: LanAddress;
  needsPassword: boolean;
}

export type ObsSearch = Required<Search<ObsHit>>;

const helloSchema = z.object({
  op: z.literal(0),
  d: z.object({ obsWebSocketVersion: z.string(), authentication: z.object({}).optional() }),
});

function firstMessage(url: string, signal: AbortSignal) {
  return new Promise<string>((resolve, reject) => {
    const socket = new WebSocket(url, "obswebsocket.json");
    signal.addEventListener("abort", () => socket.close());
    // Android cannot cancel a socket that is still connecting.
    socket.onopen = () => signal.aborted && socket.close();
    socket.onerror = socket.onclose = () => reject(new Error("The socket closed without a word"));
    socket.onmessage = ({ data }) => {
      resolve(String(data));
      socket.close();
    };
  });
}

/** Knocks with HTTP, which can be cancelled, and believes only OBS's Hello. It never identifies itself. */
export const obsSearch: ObsSearch = {
  ports: [OBS_PORT],

  async probe(address, signal) {
    await fetch(`http://${formatAddress(address)}/`, { signal, mode: "no-cors", credentials: "omit" });
    return { address, needsPassword: false };
  },

  async confirm({ address }, signal) {
    try {
      const hello = helloSchema.parse(JSON.parse(await firstMessage(urlOf(address), signal)));
      return { address, needsPassword: hello.d.authentication !== undefined };
    } catch {
      return null;
    }
  },
};

/** A WebSocket reports a refused handshake just like an absent PC. A knock tells the two apart. */
export async function refusesHandshake(search: ObsSearch, address: LanAddress) {
  const result = await attempt(DIAGNOSIS_MS, async (signal) => {
    const hit = await search.probe(address, signal);
    return hit && search.confirm(hit, signal);
  });
  return result.outcome === "answered" && result.answer === null;
}

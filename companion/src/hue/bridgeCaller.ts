import { Agent, request } from "node:https";
import type { PeerCertificate, TLSSocket } from "node:tls";
import type { ClientRequest, IncomingMessage } from "node:http";
import {
  BRIDGE_TIMEOUT_MS,
  bridgeIdSchema,
  httpRequestOf,
  type RelayAnswer,
  type RelayRequest,
} from "@scenelamp/contract/hue";

const ANSWER_LIMIT_CHARS = 2_000_000;
const SOCKETS_PER_BRIDGE = 3;

export interface HueTrust {
  /** PEM certificates, one of which must have signed the bridge's own. */
  roots: string[];
  /** Bridges listen on 443. */
  port?: number;
}

/** A bridge's certificate names its id, not its address. */
function checkIdentity({ subject }: PeerCertificate, wantedId: string | null) {
  const { data: id } = bridgeIdSchema.safeParse(subject.CN);
  return id && id === (wantedId ?? id) ? undefined : new Error("The certificate is not this bridge's.");
}

async function answerTo(outgoing: ClientRequest): Promise<RelayAnswer> {
  const incoming = await new Promise<IncomingMessage>((resolve, reject) =>
    outgoing.on("response", resolve).on("error", reject),
  );
  let text = "";
  for await (const chunk of incoming.setEncoding("utf8")) {
    text += chunk as string;
    if (text.length > ANSWER_LIMIT_CHARS) throw new Error("The bridge's answer is too long.");
  }
  return { outcome: "answered", status: incoming.statusCode ?? 0, text };
}

/** Nothing of a call leaves this PC before the bridge's certificate has passed. */
export function createBridgeCaller({ roots, port }: HueTrust) {
  // A resumed TLS session would skip the identity check.
  const agent = new Agent({
    ca: roots,
    keepAlive: true,
    maxSockets: SOCKETS_PER_BRIDGE,
    maxCachedSessions: 0,
  });

  async function call({ host, bridgeId, call }: RelayRequest): Promise<RelayAnswer> {
    const { method, path, body } = httpRequestOf(call);
    const outgoing = request({
      agent,
      host,
      port,
      method,
      path,
      headers: body ? { "content-type": "application/json" } : {},
      // Open sockets are pooled by this name, so one that passed for another id is never reused.
      servername: bridgeId ?? "",
      checkServerIdentity: (_name, certificate) => checkIdentity(certificate, bridgeId),
      signal: AbortSignal.timeout(BRIDGE_TIMEOUT_MS),
    }).end(body);
    try {
      return await answerTo(outgoing);
    } catch {
      return {
        outcome: (outgoing.socket as TLSSocket | null)?.authorizationError ? "untrusted" : "unreachable",
      };
    }
  }

  return { call, close: () => agent.destroy() };
}

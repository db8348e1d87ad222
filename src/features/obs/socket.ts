import { OBSWebSocket, OBSWebSocketError } from "obs-websocket-js/json";
import { ConnectError, LinkInterrupted, ObsRefusal, type ConnectFailure } from "./errors";
import { CloseCode, STATE_EVENTS, type ObsEndpoint, type ObsSession } from "./protocol";

const HANDSHAKE_TIMEOUT_MS = 5000;
const QUIT_REASON = "Server stopping.";

type Stage = "connecting" | "open" | "greeted" | "challenged";

function explainFailure(stage: Stage, error?: unknown): ConnectFailure {
  const code = error instanceof OBSWebSocketError ? error.code : undefined;
  const reason = error instanceof Error ? error.message : "";
  if (reason === QUIT_REASON) return "unreachable";
  // iOS can report OBS's "wrong password" close as a plain end of the stream.
  if (code === CloseCode.authenticationFailed || (stage === "challenged" && code === CloseCode.goingAway)) {
    return "authentication";
  }
  const refusedHandshake = (code ?? 0) >= 4000 || /subprotocol/i.test(reason);
  return stage === "open" || refusedHandshake ? "outdated" : "unreachable";
}

function rethrow(error: unknown): never {
  throw error instanceof OBSWebSocketError
    ? new ObsRefusal(error.code, error.message)
    : new LinkInterrupted();
}

const ignore = () => undefined;

// The library's types know neither our one extra request nor a generic event name, hence the casts.
function asSession(client: OBSWebSocket): ObsSession {
  return {
    call: (type, data) => client.call(type as never, data as never).catch(rethrow),
    callBatch: (requests) => client.callBatch(requests as never).catch(rethrow),
    on: (type, listener) => client.on(type, listener as never),
    onClose: (listener) => client.once("ConnectionClosed", ({ code }) => listener(code)),
    subscribe: (eventSubscriptions) => void client.reidentify({ eventSubscriptions }).catch(ignore),
    close: () => void client.disconnect().catch(ignore),
  };
}

export function dialObs({ url, password }: ObsEndpoint): Promise<ObsSession> {
  const client = new OBSWebSocket();
  const session = asSession(client);
  let stage: Stage = "connecting";
  client.once("ConnectionOpened", () => (stage = "open"));
  client.once("Hello", ({ authentication }) => (stage = authentication ? "challenged" : "greeted"));

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ConnectError(explainFailure(stage)));
      session.close();
      // Android cannot cancel a socket that is still connecting.
      client.once("ConnectionOpened", session.close);
    }, HANDSHAKE_TIMEOUT_MS);

    void client
      .connect(url, password, { rpcVersion: 1, eventSubscriptions: STATE_EVENTS })
      .then(
        () => resolve(session),
        (error: unknown) => reject(new ConnectError(explainFailure(stage, error))),
      )
      .finally(() => clearTimeout(timer));
  });
}

import websocket from "@fastify/websocket";
import {
  authFrameSchema,
  CLOSE_CODES,
  type Frame,
  HEARTBEAT_MS,
  MAX_FRAME_BYTES,
  pingFrameSchema,
  SOCKET_PATH,
} from "@scenelamp/contract/socket";
import { repeat } from "../chores";
import type { App, ServerContext } from "../context";
import { HOUR_MS } from "../time";
import { type Connection, createConnection } from "./connection";
import { createHub } from "./hub";

const AUTH_TIMEOUT_MS = 10_000;

/** A signed-in socket. If a listener throws, that is logged and the client is asked to reconnect. */
export interface SocketClient {
  accountId: string;
  /** The website follows settings on the same socket, and shows no chat. */
  isWebsite: boolean;
  /** Does nothing once the socket is closed. A client that is far behind is dropped. */
  send<Sent extends { type: string }>(frame: Sent): void;
  onFrame(listener: (frame: Frame) => unknown): void;
  /** Runs once, and at once if the socket is already closed. */
  onClose(listener: () => unknown): void;
}

export interface Sockets {
  /** The handler runs for each client just after its `ready` frame. */
  onClient(handler: (client: SocketClient) => unknown): void;
}

export async function registerSockets(app: App, context: Omit<ServerContext, "sockets">): Promise<Sockets> {
  const hub = createHub(context);
  const handlers: ((client: SocketClient) => unknown)[] = [];

  function serve(connection: Connection, websiteToken: string | undefined) {
    const { send, close, onClose, run } = connection;
    const listeners: ((frame: Frame) => unknown)[] = [];
    const deadline = setTimeout(() => close("authTimeout"), AUTH_TIMEOUT_MS);
    let greeting: Promise<void> | undefined;

    async function greet(frame: Frame) {
      clearTimeout(deadline);
      const auth = authFrameSchema.safeParse(frame).data;
      if (!auth) return close("badFrame");
      const token = auth.token ?? websiteToken;
      if (!token) return close("signedOut");
      const accountId = await hub.admit(connection, token);
      if (!accountId) return;

      send({ type: "ready" });
      const onFrame: SocketClient["onFrame"] = (listener) => void listeners.push(listener);
      const client = { accountId, isWebsite: !auth.token, send, onFrame, onClose };
      for (const handler of handlers) void run(() => handler(client));
    }

    onClose(() => clearTimeout(deadline));
    connection.onFrame(async (frame) => {
      if (!greeting) return (greeting = greet(frame));
      await greeting;
      if (!connection.isOpen()) return;
      if (pingFrameSchema.safeParse(frame).success) return send({ type: "heartbeat" });
      await Promise.all(listeners.map((listener) => listener(frame)));
    });
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // These are the client's faults, such as an oversized frame, and ws has already begun to close.
    errorHandler: (err, _socket, request) => request.log.debug({ err }, "A socket broke the protocol"),
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.close(CLOSE_CODES.restarting);
      this.websocketServer.close(() => done());
    },
  });

  app.get(SOCKET_PATH, { websocket: true }, (socket, request) =>
    serve(createConnection(socket, app.log), context.accounts.websiteTokenOf(request)),
  );

  repeat(app, HEARTBEAT_MS, hub.beat);
  repeat(app, HOUR_MS, hub.dropEndedSessions);
  return { onClient: (handler) => void handlers.push(handler) };
}

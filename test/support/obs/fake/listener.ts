import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { WebSocketServer, type WebSocket } from "ws";

const JSON_PROTOCOL = "obswebsocket.json";

/** One client's socket, as far as the network lets it through. */
export interface Wire {
  send(text: string): void;
  close(code: number, reason: string): void;
  onMessage(listener: (text: string) => void): void;
  onClose(listener: () => void): void;
}

/** The fake's port, and what can go wrong between it and a client. */
export function createListener(host: string, accept: (wire: Wire) => void) {
  if (!/^(127\.|::1$)/.test(host)) throw new Error(`The fake OBS listens only on loopback, not on ${host}`);
  const connections = new Set<Socket>();
  const silenced = new WeakSet<WebSocket>();
  let whileFrozen: (() => void)[] | null = null;
  const whenAwake = (run: () => void) => void (whileFrozen ? whileFrozen.push(run) : run());

  function asWire(socket: WebSocket): Wire {
    const pass = (run: () => void) => void (silenced.has(socket) || whenAwake(run));
    socket.on("error", () => socket.terminate());
    return {
      send: (text) => pass(() => socket.send(text)),
      close: (code, reason) => pass(() => socket.close(code, reason)),
      onMessage: (listener) =>
        socket.on("message", (data: Buffer) =>
          pass(() => socket.readyState === socket.OPEN && listener(data.toString())),
        ),
      onClose: (listener) => socket.on("close", listener),
    };
  }

  const sockets = new WebSocketServer({
    noServer: true,
    handleProtocols: (offered) => offered.has(JSON_PROTOCOL) && JSON_PROTOCOL,
  });
  const server = createServer((_request, response) =>
    whenAwake(() => response.writeHead(426, { Server: "WebSocket++/0.8.2", Connection: "close" }).end()),
  );
  server.on("connection", (connection) => {
    connections.add(connection);
    connection.on("close", () => connections.delete(connection)).on("error", () => connection.destroy());
  });
  server.on("upgrade", (request, connection, head) =>
    whenAwake(() => sockets.handleUpgrade(request, connection, head, (socket) => accept(asWire(socket)))),
  );

  const drop = () => connections.forEach((connection) => connection.destroy());

  return {
    isOpen: () => server.listening,
    async open(port: number) {
      await once(server.listen(port, host), "listening");
      return (server.address() as AddressInfo).port;
    },
    async close() {
      whileFrozen = null;
      const closed = new Promise((resolve) => server.close(resolve));
      drop();
      await closed;
    },
    /** Resolves once every client that can hear it has got the close frame. */
    async dismiss(code: number, reason: string) {
      const reachable = [...sockets.clients].filter((socket) => !silenced.has(socket));
      reachable.forEach((socket) => socket.close(code, reason));
      await Promise.allSettled(
        reachable.map((socket) => once(socket, "close", { signal: AbortSignal.timeout(2000) })),
      );
    },
    controls: {
      /** How many sockets are open. */
      clients: () => sockets.clients.size,
      /** Cuts every socket without a close frame. */
      drop,
      /** The open sockets carry nothing ever again, as after the PC slept. New ones work. */
      silence: () => sockets.clients.forEach((socket) => silenced.add(socket)),
      freeze: () => void (whileFrozen ??= []),
      thaw() {
        const waiting = whileFrozen ?? [];
        whileFrozen = null;
        waiting.forEach((run) => run());
      },
    },
  };
}

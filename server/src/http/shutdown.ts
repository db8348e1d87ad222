import type { ServerResponse } from "node:http";
import type { Socket } from "node:net";
import type { App } from "../context";

/** How long a shutdown waits for a client, such as a phone that fell asleep halfway through a request. */
const CLIENT_GRACE_MS = 2000;

const waitsForUs = ({ req, headersSent }: ServerResponse) => req.complete && !headersSent;

/**
 * At a shutdown Node closes only the connections that rest between two requests. Any other would
 * hold it up: one whose answer is under way, or the spare that a browser opens and never uses.
 */
export function hangUpAtShutdown(app: App) {
  const unanswered = new Map<Socket, Set<ServerResponse>>();
  const upgraded = new WeakSet<Socket>();
  let isClosing = false;

  function hangUpIfDone(connection: Socket) {
    // A WebSocket is closed with a reason instead.
    if (isClosing && unanswered.get(connection)?.size === 0 && !upgraded.has(connection))
      connection.destroySoon();
  }

  function dropStalled() {
    for (const [connection, answers] of unanswered) if (![...answers].some(waitsForUs)) connection.destroy();
  }

  app.server.on("connection", (connection) => {
    unanswered.set(connection, new Set());
    connection.on("close", () => unanswered.delete(connection));
    hangUpIfDone(connection);
  });
  app.server.prependListener("request", ({ socket }, response) => {
    unanswered.get(socket)?.add(response);
    response.on("close", () => {
      unanswered.get(socket)?.delete(response);
      hangUpIfDone(socket);
    });
  });
  app.server.on("upgrade", ({ socket }) => upgraded.add(socket));

  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (isClosing) reply.header("connection", "close");
    done();
  });
  app.addHook("preClose", (done) => {
    isClosing = true;
    [...unanswered.keys()].forEach(hangUpIfDone);
    const timer = setInterval(dropStalled, CLIENT_GRACE_MS).unref();
    app.server.on("close", () => clearInterval(timer));
    done();
  });
}

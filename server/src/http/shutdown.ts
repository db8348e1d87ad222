import type { Socket } from "node:net";
import type { App } from "../context";

/**
 * At a shutdown Node closes only the connections that rest between two requests. Any other would
 * hold it up: one whose answer is under way, or the spare that a browser opens and never uses.
 */
export function hangUpAtShutdown(app: App) {
  const unanswered = new Map<Socket, number>();
  let isClosing = false;

  function hangUpIfDone(connection: Socket) {
    if (isClosing && unanswered.get(connection) === 0) connection.destroySoon();
  }

  function count(connection: Socket, change: number) {
    const before = unanswered.get(connection);
    if (before !== undefined) unanswered.set(connection, before + change);
    hangUpIfDone(connection);
  }

  app.server.on("connection", (connection) => {
    unanswered.set(connection, 0);
    connection.on("close", () => unanswered.delete(connection));
    hangUpIfDone(connection);
  });
  app.server.prependListener("request", ({ socket }, response) => {
    count(socket, 1);
    response.on("close", () => count(socket, -1));
  });
  // A WebSocket is closed with a reason instead.
  app.server.on("upgrade", ({ socket }) => unanswered.delete(socket));

  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (isClosing) reply.header("connection", "close");
    done();
  });
  app.addHook("preClose", (done) => {
    isClosing = true;
    [...unanswered.keys()].forEach(hangUpIfDone);
    done();
  });
}

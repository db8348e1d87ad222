import { once } from "node:events";
import { CLOSE_CODES } from "@scenelamp/contract/socket";
import { expect, it, onTestFinished, vi } from "vitest";
import { WebSocketServer } from "ws";
import { createConnection } from "../../server/src/sockets/connection";
import { openSocket } from "../support/server/socket";

async function connectedPair() {
  const listener = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(listener, "listening");
  const [[socket], client] = await Promise.all([
    once(listener, "connection"),
    openSocket(`http://127.0.0.1:${listener.address().port}`),
  ]);
  onTestFinished(() => {
    client.raw.terminate();
    listener.close();
  });
  const log = { error: vi.fn() };
  const connection = createConnection(socket, log);
  return { socket, client, connection, log, ended: new Promise(connection.onClose) };
}

it("drops a client that stops reading, and holds only a bounded backlog for it", async () => {
  const { socket, client, connection, ended } = await connectedPair();
  client.raw.pause();
  const frame = { type: "chat", text: "x".repeat(100_000) };
  while (socket.readyState === socket.OPEN) {
    expect(socket.bufferedAmount).toBeLessThan(1.2e6);
    connection.send(frame);
  }
  await ended;
});

it("keeps a client that answers pings, and drops one that has gone silent", async () => {
  const { socket, client, connection, ended } = await connectedPair();
  connection.beat();
  await Promise.all([once(socket, "pong"), client.next("heartbeat")]);

  client.raw.pause();
  connection.beat();
  expect(socket.readyState).toBe(socket.OPEN);
  connection.beat();
  await ended;
});

it("closes on a flood of frames, and handles no more of them", async () => {
  const { client, connection } = await connectedPair();
  const listener = vi.fn();
  connection.onFrame(listener);
  for (let sent = 0; sent < 300; sent++) client.send({ type: "ping" });
  expect(await client.closed).toBe(CLOSE_CODES.tooMany);
  expect(listener).toHaveBeenCalledTimes(200);
});

it("asks the client to reconnect when a listener fails", async () => {
  const { client, connection, log } = await connectedPair();
  connection.onFrame(() => Promise.reject(new Error("No database")));
  client.send({ type: "post" });
  expect(await client.closed).toBe(CLOSE_CODES.restarting);
  expect(log.error).toHaveBeenCalledOnce();
});

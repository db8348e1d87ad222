import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { failure } from "./oauth";
import { nextStamp } from "./stamps";
import { idOf, STREAMER } from "./users";

const KEEPALIVE_SECONDS = 10;

const frame = (message_type, payload) =>
  JSON.stringify({
    metadata: { message_id: randomUUID(), message_type, message_timestamp: new Date().toISOString() },
    payload,
  });

/** EventSub over WebSocket, with `channel.follow`. */
export function createEventSub(socketUrl) {
  const sessions = new Map();
  const followers = [];
  const subscribed = () => [...sessions.values()].filter(({ subscription }) => subscription);

  function accept(socket, { resume }) {
    const session = { ...(sessions.get(resume) ?? { id: randomUUID() }), socket };
    sessions.set(session.id, session);
    const keepalive = setInterval(
      () =>
        session.subscription
          ? socket.send(frame("session_keepalive", {}))
          : socket.close(4003, "connection unused"),
      KEEPALIVE_SECONDS * 700,
    );
    socket.on("message", () => socket.close(4001, "client sent inbound traffic"));
    socket.on("close", () => {
      clearInterval(keepalive);
      if (sessions.get(session.id) === session) sessions.delete(session.id);
    });
    const welcome = {
      id: session.id,
      status: "connected",
      keepalive_timeout_seconds: KEEPALIVE_SECONDS,
      reconnect_url: null,
    };
    socket.send(frame("session_welcome", { session: welcome }));
  }

  function subscribe({ body }, { login, scopes }) {
    const { type, version, condition, transport } = body;
    const session = sessions.get(transport.session_id);
    if (!session || type !== "channel.follow" || version !== "2") return failure(400, "invalid subscription");
    const isOwn = [condition.broadcaster_user_id, condition.moderator_user_id].every(
      (id) => id === idOf(login),
    );
    if (!isOwn || !scopes.includes("moderator:read:followers"))
      return failure(403, "subscription missing proper authorization");
    if (session.subscription) return failure(409, "subscription already exists");
    session.subscription = {
      ...body,
      id: randomUUID(),
      status: "enabled",
      cost: 0,
      created_at: new Date().toISOString(),
    };
    return {
      status: 202,
      json: { data: [session.subscription], total: 1, total_cost: 0, max_total_cost: 10 },
    };
  }

  function revoke() {
    for (const session of subscribed()) {
      session.socket.send(
        frame("revocation", { subscription: { ...session.subscription, status: "authorization_revoked" } }),
      );
      session.subscription = undefined;
    }
  }

  return {
    accept,
    subscribe,
    revoke,
    followers,
    controls: {
      follow(login, { deliveries = 1 } = {}) {
        const follower = {
          user_id: idOf(login),
          user_login: login,
          user_name: login,
          followed_at: new Date(nextStamp()).toISOString(),
        };
        followers.unshift(follower);
        const event = {
          ...follower,
          broadcaster_user_id: idOf(STREAMER),
          broadcaster_user_login: STREAMER,
          broadcaster_user_name: STREAMER,
        };
        for (const { socket, subscription } of subscribed()) {
          const notification = frame("notification", { subscription, event });
          for (let sent = 0; sent < deliveries; sent++) socket.send(notification);
        }
      },
      followWatchers: () => subscribed().length,
      eventSockets: () => sessions.size,
      /** Asks each client to move to a new socket, and resolves once they have left the old ones. */
      moveEventSub: () =>
        Promise.all(
          [...sessions.values()].map(({ id, socket }) => {
            const session = { id, status: "reconnecting", reconnect_url: `${socketUrl}?resume=${id}` };
            socket.send(frame("session_reconnect", { session }));
            return once(socket, "close");
          }),
        ),
      dropEventSub() {
        sessions.forEach(({ socket }) => socket.terminate());
        sessions.clear();
      },
    },
  };
}

import { randomUUID } from "node:crypto";
import { nextStamp } from "./stamps";
import { channelWithId, idOf, STREAMER } from "./users";

const HOST = "tmi.twitch.tv";
const JOIN_LIMIT = { count: 20, perMs: 10_000 };
const ESCAPES = { " ": "\\s", ";": "\\:", "\\": "\\\\" };

const tagged = (tags) =>
  `@${Object.entries(tags)
    .map(([name, value]) => `${name}=${String(value).replace(/[ ;\\]/g, (sign) => ESCAPES[sign])}`)
    .join(";")}`;

/** Twitch's IRC over WebSocket, as an anonymous reader meets it. */
export function createIrc() {
  /** Each open connection's channels. */
  const readers = new Map();
  let joins = 0;

  function accept(socket) {
    const channels = new Set();
    const attempts = [];
    let nick = "*";
    const reply = (...lines) => socket.send(lines.map((line) => `${line}\r\n`).join(""));

    function join(room) {
      const channel = room.slice(1);
      attempts.push(Date.now());
      if (attempts.filter((at) => at > Date.now() - JOIN_LIMIT.perMs).length > JOIN_LIMIT.count) return;
      if (!channelWithId(idOf(channel)))
        return reply(
          `@msg-id=msg_channel_suspended :${HOST} NOTICE ${room} :This channel does not exist or has been suspended.`,
        );
      if (channels.has(channel)) return;
      joins++;
      channels.add(channel);
      const modes = {
        "emote-only": 0,
        "followers-only": -1,
        r9k: 0,
        "room-id": idOf(channel),
        slow: 0,
        "subs-only": 0,
      };
      reply(`:${nick}!${nick}@${nick}.${HOST} JOIN ${room}`, `${tagged(modes)} :${HOST} ROOMSTATE ${room}`);
    }

    function part(room) {
      if (channels.delete(room.slice(1))) reply(`:${nick}!${nick}@${nick}.${HOST} PART ${room}`);
    }

    readers.set(socket, channels);
    socket.on("close", () => readers.delete(socket));
    socket.on("message", (data) => {
      const [command, first, ...rest] = String(data).trim().replace(" :", " ").split(" ");
      if (command === "CAP" && first === "LS")
        reply(`:${HOST} CAP * LS :twitch.tv/tags twitch.tv/commands twitch.tv/membership`);
      if (command === "CAP" && first === "REQ") reply(`:${HOST} CAP * ACK :${rest.join(" ")}`);
      if (command === "PING") reply(`:${HOST} PONG ${HOST} :${first}`);
      if (command === "JOIN") join(first);
      if (command === "PART") part(first);
      if (command === "NICK") {
        nick = first;
        reply(`:${HOST} 001 ${nick} :Welcome, GLHF!`, `:${HOST} 004 ${nick} :-`, `:${HOST} 376 ${nick} :>`);
      }
    });
  }

  function broadcast(from, command, text, { channel = STREAMER, ...tags }) {
    const allTags = tagged({ "room-id": idOf(channel), "tmi-sent-ts": nextStamp(), ...tags });
    const line = `${allTags} :${from} ${command} #${channel}${text ? ` :${text}` : ""}\r\n`;
    for (const [socket, joined] of readers) if (joined.has(channel)) socket.send(line);
    return tags.id;
  }

  const userTags = (login) => ({
    id: randomUUID(),
    badges: "",
    color: "",
    emotes: "",
    "display-name": login,
    "user-id": idOf(login),
  });

  /** Gives the message's id. `tags` are Twitch's own, and `channel`. */
  const say = (login, text, tags = {}) =>
    broadcast(`${login}!${login}@${login}.${HOST}`, "PRIVMSG", text, { ...userTags(login), ...tags });

  function notice(login, kind, parameters, text = "") {
    const tags = Object.entries(parameters).map(([name, value]) => [`msg-param-${name}`, value]);
    broadcast(HOST, "USERNOTICE", text, {
      ...userTags(login),
      login,
      "msg-id": kind,
      ...Object.fromEntries(tags),
    });
  }

  const giftTo = (login, recipient, more = {}) =>
    notice(login, "subgift", { "recipient-user-name": recipient, "sub-plan": 1000, months: 1, ...more });

  return {
    accept,
    controls: {
      say,
      giftTo,
      subscribe: (login, months = 1, text = "") =>
        notice(login, months > 1 ? "resub" : "sub", { "cumulative-months": months, "sub-plan": 1000 }, text),
      giftToCommunity(login, count) {
        const gift = { "community-gift-id": Date.now() };
        notice(login, "submysterygift", { ...gift, "mass-gift-count": count, "sub-plan": 1000 });
        for (let index = 0; index < count; index++) giftTo(login, `lucky${index}`, gift);
      },
      raid: (login, viewerCount) => notice(login, "raid", { displayName: login, login, viewerCount }),
      deleteMessage: (id) =>
        broadcast(HOST, "CLEARMSG", "the text", { login: "someone", "target-msg-id": id }),
      timeOut: (login) =>
        broadcast(HOST, "CLEARCHAT", login, { "ban-duration": 600, "target-user-id": idOf(login) }),
      ban: (login) => broadcast(HOST, "CLEARCHAT", login, { "target-user-id": idOf(login) }),
      clearChat: () => broadcast(HOST, "CLEARCHAT", "", {}),
      /** A channel for each connection that reads it. */
      readers: () => [...readers.values()].flatMap((channels) => [...channels]),
      ircSockets: () => readers.size,
      joins: () => joins,
      restartIrc() {
        for (const socket of readers.keys()) {
          socket.send(`:${HOST} RECONNECT\r\n`);
          socket.close();
        }
        readers.clear();
      },
    },
  };
}

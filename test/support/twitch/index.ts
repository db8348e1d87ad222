import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { WebSocketServer } from "ws";
import { createTwitchSource } from "../../../server/src/twitch";
import { listenOnLoopback } from "../loopback";
import { fakeAddresses } from "./addresses";
import { createEventSub } from "./eventSub";
import { createHelix } from "./helix";
import { createIrc } from "./irc";
import { createOAuth, CREDENTIALS, failure } from "./oauth";

export { CROWD, OTHER_CHANNEL, STREAMER } from "./users";

const ART =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="teal"/></svg>';
const ROUTES = {
  post: "POST /mock/chat/messages",
  token: "POST /auth/token",
  revoke: "POST /auth/revoke",
  validate: "GET /auth/validate",
  globalBadges: "GET /mock/chat/badges/global",
  followers: "GET /mock/channels/followers",
};

function respond(response, { status = 200, json, html }) {
  response.writeHead(status, {
    "content-type": html ? "text/html" : "application/json",
    "ratelimit-limit": 800,
    "ratelimit-remaining": 799,
    "ratelimit-reset": Math.ceil(Date.now() / 1000),
  });
  response.end(html ?? JSON.stringify(json));
}

/** Twitch's OAuth, Helix, EventSub, IRC and pictures on one loopback port. One at a time in a process. */
export async function startFakeTwitch() {
  const server = createServer();
  const { port, url, stop } = await listenOnLoopback(server);
  // twurple's switch for mocks. It is never unset, so that a late call cannot reach the real Twitch.
  process.env.TWURPLE_MOCK_API_PORT = String(port);

  const oauth = createOAuth();
  const irc = createIrc();
  const eventSub = createEventSub(`ws://127.0.0.1:${port}/ws`);
  const helix = createHelix({ url, oauth, irc, eventSub });
  const routes = { ...oauth.routes, ...helix.routes };
  const nextAnswers = new Map();
  const requests = [];

  server.on("request", async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    if (pathname.startsWith("/art/") && !pathname.includes("missing"))
      return response.writeHead(200, { "content-type": "image/svg+xml" }).end(ART);
    const route = `${request.method} ${pathname}`;
    const body = JSON.parse((await text(request).catch(() => "")) || "{}");
    const answer = nextAnswers.get(route) ?? routes[route] ?? (() => failure(404, "Not Found"));
    nextAnswers.delete(route);
    requests.push(route);
    respond(
      response,
      await answer({ query: Object.fromEntries(searchParams), headers: request.headers, body }),
    );
  });

  const sockets = new WebSocketServer({ server }).on("connection", (socket, request) => {
    const { pathname, searchParams } = new URL(request.url, url);
    socket.on("error", () => {});
    (pathname === "/irc" ? irc : eventSub).accept(socket, Object.fromEntries(searchParams));
  });

  return {
    ...oauth.controls,
    ...irc.controls,
    ...eventSub.controls,
    ...helix.controls,
    /** The real adapter, aimed at this fake. With null it is that of a server without credentials. */
    source: (credentials = CREDENTIALS) => createTwitchSource(credentials, fakeAddresses(port)),
    calls: (route) => requests.filter((made) => made === ROUTES[route]).length,
    failNext: (route, status, message = "") => nextAnswers.set(ROUTES[route], () => failure(status, message)),
    stallNext: (route) => nextAnswers.set(ROUTES[route], () => new Promise(() => {})),
    dropNextPost: (message) =>
      nextAnswers.set(ROUTES.post, () => ({
        json: { data: [{ message_id: "", is_sent: false, drop_reason: { code: "msg_rejected", message } }] },
      })),
    /** The user disconnects the app on Twitch's own site. */
    withdrawConsent({ announced = true } = {}) {
      oauth.end(({ login }) => login);
      if (announced) eventSub.revoke();
    },
    /** Fills the streamer's chat until the returned function is called, which gives the number sent. */
    pour(perSecond) {
      const start = performance.now();
      let sent = 0;
      const timer = setInterval(() => {
        for (; sent < ((performance.now() - start) / 1000) * perSecond; sent++)
          irc.controls.say(`raider${sent % 997}`, `Kappa the raid is here, number ${sent}`, {
            emotes: "25:0-4",
            badges: sent % 3 ? "" : "subscriber/0",
          });
      }, 10).unref();
      return () => {
        clearInterval(timer);
        return sent;
      };
    },
    /** Forgets calls, posts, followers and consents, between two tests. */
    forget() {
      for (const record of [requests, helix.controls.posts, eventSub.followers]) record.length = 0;
      oauth.end(({ login }) => login);
    },
    stop() {
      sockets.clients.forEach((socket) => socket.terminate());
      stop();
    },
  };
}

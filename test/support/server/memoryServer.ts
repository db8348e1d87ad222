import cors from "@fastify/cors";
import websocket from "@fastify/websocket";
import { CODE_LIFETIME_MINUTES, codeRequestSchema, signInSchema } from "@scenelamp/contract/account";
import { allowEmptyBody } from "@scenelamp/contract/http";
import { MAX_SETTINGS_BODY_BYTES, saveRequestSchema } from "@scenelamp/contract/settings";
import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  MAX_FRAME_BYTES,
  parseFrame,
  SOCKET_PATH,
} from "@scenelamp/contract/socket";
import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { BROWSER_APP_CORS } from "../../../dev/server/launch";
import { codeMail } from "../../../server/src/accounts/codeMail";
import { answerError, refusal } from "../../../server/src/http/errors";
import { movableClock } from "./clock";
import { memoryAccounts } from "./memoryAccounts";
import { visitor } from "./visitor";

function serveSocket(socket, accounts) {
  const send = (type: string) => socket.send(JSON.stringify({ type }));
  const heartbeats = setInterval(() => send("heartbeat"), HEARTBEAT_MS);
  let account;

  socket.on("message", (data) => {
    const frame = parseFrame(String(data));
    if (!frame || (!account && frame.type !== "auth")) return socket.close(CLOSE_CODES.badFrame);
    if (frame.type === "ping") send("heartbeat");
    if (account) return;
    account = accounts.accountOf(frame.token);
    if (!account) return socket.close(CLOSE_CODES.signedOut);
    account.sockets.set(socket, frame.token);
    send("ready");
  });
  socket.on("close", () => {
    clearInterval(heartbeats);
    account?.sockets.delete(socket);
  });
}

function addRoutes(app, accounts, mails) {
  async function onRequest(request) {
    request.token = request.headers.authorization?.replace("Bearer ", "");
    request.account = accounts.accountOf(request.token);
    if (!request.account) throw refusal("signedOut", "Sign in first.");
  }

  function signIn({ body: { email, code } }, reply) {
    if (code) return reply.send({ token: accounts.signIn(email, code) });
    mails.push(codeMail(email, accounts.issueCode(email)));
    return reply.code(202).send({ expiresInSeconds: CODE_LIFETIME_MINUTES * 60 });
  }

  app.post("/auth/register", { schema: { body: codeRequestSchema } }, signIn);
  app.post("/auth/login", { schema: { body: signInSchema.partial({ code: true }) } }, signIn);
  app.post("/auth/logout", { onRequest }, ({ token }, reply) =>
    reply.code(204).send(accounts.signOut(token)),
  );
  app.delete("/account", { onRequest }, ({ account }, reply) =>
    reply.code(204).send(accounts.remove(account)),
  );
  app.get("/me", { onRequest }, ({ account }) => account.profile());
  app.get("/settings", { onRequest }, ({ account, query }) => account.read(Number(query.since ?? 0)));
  app.put(
    "/settings",
    { onRequest, bodyLimit: MAX_SETTINGS_BODY_BYTES, schema: { body: saveRequestSchema } },
    ({ account, body }) => account.save(body),
  );
  app.get(SOCKET_PATH, { websocket: true }, (socket) => serveSocket(socket, accounts));
}

/** Accounts and settings with no PostgreSQL and no SMTP. It passes the same API suite as the real server. */
export async function startMemoryServer() {
  const clock = movableClock();
  const accounts = memoryAccounts(clock);
  const mails = [];
  let fault = null;

  const app = fastify({ forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.removeContentTypeParser("text/plain");
  app.addHook("onRequest", allowEmptyBody);
  await app.register(cors, BROWSER_APP_CORS);
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES }, errorHandler() {} });
  app.addHook("onRequest", async ({ ws, method, routeOptions }) => {
    if (!fault?.how || ws || !`${method} ${routeOptions.url}`.includes(fault.route)) return;
    if (fault.how === "timeout") await new Promise(() => {});
    throw refusal(fault.how === 401 ? "signedOut" : "trialEnded", "The switch is on.");
  });
  addRoutes(app, accounts, mails);

  return {
    ...visitor(await app.listen({ host: "127.0.0.1", port: 0 }), mails),
    clock,
    setPlan: accounts.setPlan,
    /** Fails every call, or those of one route such as "PUT /settings". Null switches it off. */
    fail: (how: "timeout" | 401 | 403 | null, route = "") => void (fault = { how, route }),
    stop: () => app.close(),
  };
}

import { beginLinkSchema, finishLinkSchema } from "@scenelamp/contract/chat";
import * as z from "zod";
import { repeat } from "../chores";
import type { App, ServerContext } from "../context";
import { HttpError, refusal } from "../http/errors";
import { HOUR_MS } from "../time";
import { createAttempts } from "./attempts";
import { holdGrant } from "./grant";
import type { Link, Links } from "./links";
import type { ChatSource } from "./source";

const CALLBACK_PATH = "/twitch/callback";
const ATTEMPT_OVER = "This link is used up or too old. Go back to Scenelamp and connect Twitch again.";

const callbackSchema = z.object({
  state: z.string().max(100).default(""),
  code: z.string().max(500).optional(),
});

export function registerLinkRoutes(app: App, context: ServerContext, source: ChatSource, links: Links) {
  const { accounts, limiter, log, publicUrl } = context;
  const onRequest = accounts.requireSignIn;
  const attempts = createAttempts(context);
  const attemptLimit = limiter({ name: "twitch-attempts", count: 20, perSeconds: 600 });
  const redirectUri = publicUrl + CALLBACK_PATH;

  function twitch() {
    if (source.app) return source.app;
    throw new HttpError(409, "twitchNotSetUp", "Posting is not set up on this server.");
  }

  /** If Twitch is down, the user must still be able to leave: we then only forget the tokens. */
  async function revoke(link: Link | null) {
    if (!link?.tokens || !source.app) return;
    await holdGrant(source.app, links, link, link.tokens)
      .revoke()
      .catch((err: unknown) => log.warn({ err }, "A Twitch consent could not be revoked"));
  }

  app.post(
    "/twitch/attempts",
    { onRequest, schema: { body: beginLinkSchema } },
    async ({ account, body }) => {
      if (!twitch().mayReturnTo(body.returnUrl))
        throw refusal("invalidRequest", "returnUrl is not the app's.");
      await attemptLimit.take(account.id);
      return {
        consentUrl: twitch().consentUrl(await attempts.begin(account.id, body.returnUrl), redirectUri),
      };
    },
  );

  app.get(
    CALLBACK_PATH,
    { exposeHeadRoute: false, schema: { querystring: callbackSchema } },
    async ({ query }, reply) => {
      const next = await attempts.answer(query.state, query.code);
      return next ? reply.redirect(next) : reply.code(400).send(ATTEMPT_OVER);
    },
  );

  app.put("/twitch/link", { onRequest, schema: { body: finishLinkSchema } }, async ({ account, body }) => {
    const code = await attempts.finish(account.id, body.ticket);
    if (!code) throw new HttpError(400, "attemptOver", ATTEMPT_OVER);
    const consent = await twitch()
      .exchange(code, redirectUri)
      .catch((err: unknown) => {
        log.warn({ err }, "A Twitch consent could not be taken up");
        throw new HttpError(502, "twitchFailed", "Twitch did not confirm the consent. Connect again.");
      });
    const replaced = await links.read(account.id);
    if (replaced?.userId !== consent.userId) await revoke(replaced);
    await links.replace(account.id, consent);
    return { login: consent.login };
  });

  app.delete("/twitch/link", { onRequest }, async ({ account }, reply) => {
    await revoke(await links.read(account.id));
    await links.remove(account.id);
    return reply.code(204).send();
  });

  accounts.beforeDeletion(async (accountId) => revoke(await links.read(accountId)));
  repeat(app, HOUR_MS, attempts.forgetExpired);
}

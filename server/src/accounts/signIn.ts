import { CODE_LIFETIME_MINUTES, codeRequestSchema, signInSchema } from "@scenelamp/contract/account";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { App, Basics } from "../context";
import { inTransaction } from "../database";
import { refusal } from "../http/errors";
import type { Mailer } from "../mail";
import { codeMail } from "./codeMail";
import { createCodes } from "./codes";
import type { Credentials } from "./credentials";
import { openAccount } from "./lifecycle";
import { startSession } from "./sessions";
import { createSignInLimit } from "./signInLimits";

/** Sign-up and sign-in are the same steps, and neither looks for an account before the code is right. */
export function registerSignIn(app: App, basics: Basics, mailer: Mailer, credentials: Credentials) {
  const codes = createCodes(basics);
  const limitMails = createSignInLimit(basics, "mails");
  const limitGuesses = createSignInLimit(basics, "guesses");

  async function mailCode(email: string, request: FastifyRequest, reply: FastifyReply) {
    await limitMails(email, request.ip);
    const mail = codeMail(email, await codes.issue(email), request.headers["accept-language"]);
    await mailer.send(mail).catch((err: unknown) => {
      request.log.error({ err }, "A sign-in code could not be mailed");
      throw refusal("mailFailed", "The mail could not be sent. Check the address, or try again later.");
    });
    return reply.code(202).send({ expiresInSeconds: CODE_LIFETIME_MINUTES * 60 });
  }

  async function redeem(email: string, code: string, request: FastifyRequest) {
    await limitGuesses(email, request.ip);
    await codes.redeem(email, code);
    const now = basics.clock.now();
    return inTransaction(basics.db, async (transaction) =>
      startSession(transaction, await openAccount(transaction, email, now), now),
    );
  }

  app.post("/auth/register", { schema: { body: codeRequestSchema } }, (request, reply) =>
    mailCode(request.body.email, request, reply),
  );

  app.post(
    "/auth/login",
    { schema: { body: signInSchema.partial({ code: true }) } },
    async (request, reply) => {
      const { email, code } = request.body;
      return code ? { token: await redeem(email, code, request) } : mailCode(email, request, reply);
    },
  );

  app.post("/auth/session", { schema: { body: signInSchema } }, async (request, reply) => {
    credentials.requireWebsite(request);
    const token = await redeem(request.body.email, request.body.code, request);
    return credentials.setCookie(reply, token).code(204).send();
  });
}

import type { Account } from "@scenelamp/contract/account";
import { eq, lte } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { repeat } from "../chores";
import type { App, Basics } from "../context";
import { inTransaction } from "../database";
import { refusal } from "../http/errors";
import type { Mailer } from "../mail";
import { HOUR_MS } from "../time";
import { createCredentials } from "./credentials";
import { deleteAccount } from "./lifecycle";
import { endSessions, resumeSession, sessionIdOf } from "./sessions";
import { registerSignIn } from "./signIn";
import { sessions, signInCodes } from "./tables";

declare module "fastify" {
  /** Set on routes that have `requireSignIn` as a hook. */
  interface FastifyRequest {
    account: Account;
    sessionId: string;
  }
}

type DeletionHook = (accountId: string) => Promise<unknown>;

export interface Accounts {
  /** An `onRequest` hook. It answers 401 before the body is read, or sets `request.account`. */
  requireSignIn(request: FastifyRequest): Promise<void>;
  websiteTokenOf(request: FastifyRequest): string | undefined;
  /** Runs while the account's rows still exist. A failure is logged and does not stop the deletion. */
  beforeDeletion(hook: DeletionHook): void;
}

export function registerAccounts(app: App, basics: Basics, mailer: Mailer): Accounts {
  const { db, clock } = basics;
  const credentials = createCredentials(basics.publicUrl);
  const deletionHooks: DeletionHook[] = [];

  async function signInOf(request: FastifyRequest) {
    const token = credentials.tokenOf(request);
    const sessionId = token && sessionIdOf(token);
    const account = sessionId && (await resumeSession(db, sessionId, clock.now()));
    return account ? { account, sessionId } : undefined;
  }

  async function requireSignIn(request: FastifyRequest) {
    const signIn = await signInOf(request);
    if (!signIn) throw refusal("signedOut", "Sign in first.");
    Object.assign(request, signIn);
  }

  app.decorateRequest("account");
  app.decorateRequest("sessionId", "");
  registerSignIn(app, basics, mailer, credentials);

  app.get("/me", { onRequest: requireSignIn }, (request) => request.account);
  // The website has to ask this of every visitor, and a browser reports each 401 as an error.
  app.get("/auth/session", async (request) => ({ account: (await signInOf(request))?.account ?? null }));

  app.post("/auth/logout", { onRequest: requireSignIn }, async ({ sessionId }, reply) => {
    await inTransaction(db, (transaction) => endSessions(transaction, eq(sessions.id, sessionId)));
    return credentials.clearCookie(reply).code(204).send();
  });

  app.delete("/account", { onRequest: requireSignIn }, async ({ account, log }, reply) => {
    for (const hook of deletionHooks) {
      await hook(account.id).catch((err: unknown) => log.error({ err }, "A step of a deletion failed"));
    }
    await deleteAccount(db, account.id);
    return credentials.clearCookie(reply).code(204).send();
  });

  repeat(app, HOUR_MS, async () => {
    await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
  });

  return {
    requireSignIn,
    websiteTokenOf: credentials.websiteTokenOf,
    beforeDeletion: (hook) => void deletionHooks.push(hook),
  };
}

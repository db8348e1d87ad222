import {
  type General,
  MAX_SETTINGS_BODY_BYTES,
  parseEdits,
  type SaveAnswer,
  saveRequestSchema,
  type SettingsAnswer,
} from "@scenelamp/contract/settings";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import type { Accounts } from "../accounts";
import type { App, Basics } from "../context";
import { inTransaction } from "../database";
import { refusal } from "../http/errors";
import { changesSince, readGeneral } from "./read";
import { saveEdits, settingsChanged } from "./save";

const querySchema = z.object({ since: z.coerce.number().int().nonnegative().default(0) });

export interface SettingsReader {
  /** The Twitch channel, the player ID and the other single fields. */
  general(accountId: string): Promise<General>;
  /** Hears of saves in every process. Also read again on `notices.onGap`. */
  onChange(listener: (change: { accountId: string; revision: number }) => unknown): void;
}

export function registerSettings(app: App, basics: Basics, { requireSignIn }: Accounts): SettingsReader {
  const { db, clock, notices, limiter } = basics;

  function perMinute(name: string, count: number) {
    const { take } = limiter({ name, count, perSeconds: 60 });
    return (request: FastifyRequest) => take(request.account.id);
  }

  app.get(
    "/settings",
    { onRequest: [requireSignIn, perMinute("settings-reads", 3000)], schema: { querystring: querySchema } },
    async ({ account, query }): Promise<SettingsAnswer> => {
      const changes = await inTransaction(
        db,
        (transaction) => changesSince(transaction, account.id, query.since),
        {
          isolationLevel: "repeatable read",
        },
      );
      return { ...changes, serverTime: clock.now().getTime() };
    },
  );

  app.put(
    "/settings",
    {
      onRequest: [requireSignIn, perMinute("settings-saves", 600)],
      bodyLimit: MAX_SETTINGS_BODY_BYTES,
      schema: { body: saveRequestSchema },
    },
    ({ account, body }): Promise<SaveAnswer> => {
      if (account.plan === "expired")
        throw refusal("trialEnded", "The trial has ended, so settings are read-only.");
      const edits = parseEdits(body.edits);
      return inTransaction(db, async (transaction) => {
        const refused = await saveEdits(transaction, account.id, edits, clock.now());
        const changes = await changesSince(transaction, account.id, body.since);
        return { ...changes, refused, serverTime: clock.now().getTime() };
      });
    },
  );

  return {
    general: (accountId) => readGeneral(db, accountId),
    onChange: (listener) => notices.subscribe(settingsChanged, listener),
  };
}

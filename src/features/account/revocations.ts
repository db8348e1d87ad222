import { failureOf, routes, type Api } from "@scenelamp/contract/client";
import { z } from "zod";
import type { Core } from "../../shared/core";
import { readSecret } from "../../shared/keychain";
import { openRecord, type RecordFormat } from "../../shared/storedRecord";

/** As many as fit one keychain entry with room to spare. */
const MOST_TOKENS = 20;

const FORMAT: RecordFormat<{ tokens: string[] }> = {
  key: "account.unrevoked",
  version: 1,
  schema: z.object({ tokens: z.array(z.string()) }),
  initial: { tokens: [] },
};

/** Signing out works offline too, so its token waits in the keychain until the server has ended it. */
export async function openRevocations({ secrets, toasts }: Core, server: Api) {
  const storage = { ...secrets, get: (key: string) => readSecret(secrets, key) };
  const record = await openRecord({ storage, toasts }, FORMAT);

  async function tellServer(token: string) {
    const isEnded = await server.request({ ...routes.signOut(), token }).then(
      () => true,
      (error: unknown) => failureOf(error) === "unauthorized",
    );
    if (isEnded) record.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
  }

  return {
    revoke(token: string) {
      record.setState(({ tokens }) => ({ tokens: [...tokens, token].slice(-MOST_TOKENS) }));
      void tellServer(token);
    },
    retry: () => record.getState().tokens.forEach((token) => void tellServer(token)),
  };
}

import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import {
  exchangeCode,
  getTokenInfo,
  InvalidTokenError,
  refreshUserToken,
  revokeToken,
  type AccessToken,
} from "@twurple/auth";
import * as z from "zod";
import type { Tokens, TwitchApp } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import { guarded } from "./calls";
import type { TwitchCredentials } from "./settings";

export const SCOPES = ["user:write:chat", "moderator:read:followers"];

// "invalid client" is about our own settings, and an operator's typo must not cost users their consent.
const endedConsentSchema = z.object({
  statusCode: z.literal([400, 401]),
  body: z.string().refine((body) => !/invalid client/i.test(body)),
});

type OAuth = Pick<TwitchApp, "mayReturnTo" | "consentUrl" | "exchange" | "refresh" | "isValid" | "revoke">;

function tokensOf({ accessToken, refreshToken }: AccessToken): Tokens {
  if (!refreshToken) throw new Error("No refresh token.");
  return { accessToken, refreshToken };
}

export function createOAuth(
  { clientId, clientSecret }: TwitchCredentials,
  addresses: TwitchAddresses,
): OAuth {
  async function exchange(code: string, redirectUri: string) {
    const tokens = tokensOf(await exchangeCode(clientId, clientSecret, code, redirectUri));
    const { userId, userName } = await getTokenInfo(tokens.accessToken);
    if (!userId || !userName) throw new Error("Not a user's token.");
    return { userId, login: userName, tokens };
  }

  async function refresh(refreshToken: string) {
    try {
      return tokensOf(await refreshUserToken(clientId, clientSecret, refreshToken));
    } catch (error) {
      if (endedConsentSchema.safeParse(error).success) return null;
      throw error;
    }
  }

  async function isValid(accessToken: string) {
    try {
      await getTokenInfo(accessToken);
      return true;
    } catch (error) {
      if (error instanceof InvalidTokenError) return false;
      throw error;
    }
  }

  return {
    mayReturnTo: (url) => url === APP_RETURN_URL,
    consentUrl(state, redirectUri) {
      const query = new URLSearchParams({
        response_type: "code",
        client_id: clientId,
        redirect_uri: redirectUri,
        scope: SCOPES.join(" "),
        state,
        // Otherwise Twitch silently takes whoever is signed in to the browser, who may be the streamer's bot.
        force_verify: "true",
      });
      return `${addresses.consent}?${query.toString()}`;
    },
    exchange: (code, redirectUri) => guarded("exchange a code", exchange(code, redirectUri)),
    refresh: (refreshToken) => guarded("refresh a token", refresh(refreshToken)),
    isValid: (accessToken) => guarded("validate a token", isValid(accessToken)),
    revoke: (accessToken) => guarded("revoke a token", revokeToken(clientId, accessToken)),
  };
}

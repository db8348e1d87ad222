import { randomUUID } from "node:crypto";
import { idOf, STREAMER } from "./users";

export const CREDENTIALS = {
  clientId: "fake-client",
  clientSecret: "secret-of-the-fake-client",
};

export const failure = (status, message) => ({ status, json: { status, message } });

/** id.twitch.tv: the authorization code flow, with refresh tokens that work once. */
export function createOAuth() {
  const codes = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  const secrets = [CREDENTIALS.clientSecret];

  function issue(store, value) {
    const secret = `secret${randomUUID().replaceAll("-", "")}`;
    secrets.push(secret);
    store.set(secret, value);
    return secret;
  }

  const tokensFor = (consent) => ({
    json: {
      access_token: issue(accessTokens, consent),
      expires_in: 14_400,
      token_type: "bearer",
      ...(consent.login && { refresh_token: issue(refreshTokens, consent), scope: consent.scopes }),
    },
  });

  /** Where Twitch sends the browser once `login` has agreed, or, without one, declined. */
  function decide({ redirect_uri, scope, state }, login) {
    const outcome = login
      ? { code: issue(codes, { login, scopes: scope.split(" "), redirect_uri }), scope }
      : { error: "access_denied", error_description: "The user denied you access" };
    return `${redirect_uri}?${new URLSearchParams({ ...outcome, state })}`;
  }

  function end(isEnded) {
    for (const store of [accessTokens, refreshTokens])
      for (const [token, consent] of store) if (isEnded(consent)) store.delete(token);
  }

  const consentOf = ({ authorization = "" }) => accessTokens.get(authorization.split(" ")[1]);

  const routes = {
    "GET /auth/authorize"({ query }) {
      if (query.client_id !== CREDENTIALS.clientId || query.response_type !== "code")
        return failure(400, "invalid client");
      return {
        html: `<a href="${decide(query, STREAMER)}">Authorize</a> <a href="${decide(query, null)}">Cancel</a>`,
      };
    },
    "POST /auth/token"({ query }) {
      if (query.client_secret !== CREDENTIALS.clientSecret) return failure(403, "invalid client secret");
      if (query.grant_type === "client_credentials") return tokensFor({ scopes: [] });
      const isRefresh = query.grant_type === "refresh_token";
      const [store, secret] = isRefresh ? [refreshTokens, query.refresh_token] : [codes, query.code];
      const consent = store.get(secret);
      store.delete(secret);
      if (!consent) return failure(400, isRefresh ? "Invalid refresh token" : "Invalid authorization code");
      if (!isRefresh && consent.redirect_uri !== query.redirect_uri)
        return failure(400, "Parameter redirect_uri does not match");
      return tokensFor(consent);
    },
    "GET /auth/validate"({ headers }) {
      const consent = consentOf(headers);
      if (!consent) return failure(401, "invalid access token");
      const { login, scopes } = consent;
      return {
        json: {
          client_id: CREDENTIALS.clientId,
          login,
          scopes,
          user_id: login && idOf(login),
          expires_in: 14_000,
        },
      };
    },
    "POST /auth/revoke"({ query }) {
      const revoked = accessTokens.get(query.token);
      if (!revoked) return failure(400, "Invalid token");
      end((consent) => consent === revoked);
      return {};
    },
  };

  return {
    routes,
    consentOf,
    end,
    controls: {
      /** Every code, token and secret so far, for checking that none got out. */
      secrets,
      consent: (consentUrl, login = STREAMER) =>
        decide(Object.fromEntries(new URL(consentUrl).searchParams), login),
      consents: () => [...refreshTokens.values()].map(({ login }) => login),
      expireAccessTokens: () => accessTokens.clear(),
    },
  };
}

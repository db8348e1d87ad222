import type { Link, Links } from "./links";
import type { Tokens, TwitchApp } from "./source";

/** Keeps one link's tokens fresh, while other processes may be doing the same. */
export function holdGrant(twitch: TwitchApp, links: Links, link: Link, firstTokens: Tokens) {
  let tokens = firstTokens;
  let renewal: Promise<boolean> | undefined;

  async function refresh(): Promise<boolean> {
    const stored = await links.read(link.accountId);
    if (stored?.consentId !== link.consentId || !stored.tokens) return false;
    const isNewer = stored.tokens.accessToken !== tokens.accessToken;
    tokens = stored.tokens;
    if (isNewer && (await twitch.isValid(tokens.accessToken))) return true;

    const fresh = await twitch.refresh(tokens.refreshToken);
    // A refresh token also fails once another process has used it up.
    if (!fresh) return !(await links.expire(stored)) && refresh();
    tokens = fresh;
    if (await links.keepTokens(link, fresh)) return true;
    await twitch.revoke(fresh.accessToken);
    return false;
  }

  const renew = () => (renewal ??= refresh().finally(() => (renewal = undefined)));
  const validate = async () => (await twitch.isValid(tokens.accessToken)) || renew();

  return {
    consentId: link.consentId,
    userId: link.userId,
    accessToken: () => tokens.accessToken,
    renew,
    validate,
    async revoke() {
      // Twitch revokes only by a live access token, and the refresh token would outlast a dead one.
      if (await validate()) await twitch.revoke(tokens.accessToken);
    },
  };
}

export type HeldGrant = ReturnType<typeof holdGrant>;

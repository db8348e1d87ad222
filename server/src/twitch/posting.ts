import type { Refusal } from "@scenelamp/contract/chat";
import * as z from "zod";
import type { TwitchApp } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import type { TwitchCredentials } from "./settings";

const explanationSchema = z.object({ message: z.string() });
const resultSchema = z.object({
  data: z.tuple([z.object({ is_sent: z.boolean(), drop_reason: explanationSchema.nullish() })]),
});

async function refusalIn(response: Response): Promise<Refusal | null> {
  const body: unknown = await response.json().catch(() => undefined);
  if (response.status === 429) return { reason: "tooFast" };
  if (response.status >= 400 && response.status < 500)
    return { reason: "declined", detail: explanationSchema.safeParse(body).data?.message };

  const result = resultSchema.safeParse(body).data?.data[0];
  if (!result) return { reason: "unconfirmed" };
  // A dropped message is a 200 too.
  return result.is_sent ? null : { reason: "declined", detail: result.drop_reason?.message };
}

/** Not through twurple, which repeats a call after a 5xx or 429: a message would appear twice, or a minute late. */
export function createPoster({ clientId }: TwitchCredentials, addresses: TwitchAddresses): TwitchApp["post"] {
  return async (grant, channelId, text, deadline) => {
    const send = () =>
      fetch(addresses.posts, {
        method: "POST",
        headers: {
          authorization: `Bearer ${grant.accessToken()}`,
          "client-id": clientId,
          "content-type": "application/json",
        },
        body: JSON.stringify({ broadcaster_id: channelId, sender_id: grant.userId, message: text }),
        signal: deadline,
      }).catch(() => null);

    let response = await send();
    if (response?.status === 401) {
      await response.body?.cancel();
      if (!(await grant.renew())) return { reason: "expired" };
      response = await send();
    }
    return response ? refusalIn(response) : { reason: "unconfirmed" };
  };
}

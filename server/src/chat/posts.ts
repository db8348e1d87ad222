import { postingObstacle, type Refusal } from "@scenelamp/contract/chat";
import { checkInput, messageRule } from "@scenelamp/contract/input";
import { HttpError } from "../http/errors";
import type { Room, RoomNeeds } from "./room";

/** Twitch's own limit for an ordinary chatter. Going past it can silence the user for a long while. */
export const POST_LIMIT = { name: "chat-posts", count: 20, perSeconds: 30 };

export function createPoster({ source, limiter, log }: RoomNeeds) {
  const limit = limiter(POST_LIMIT);

  return async function post(
    accountId: string,
    room: Room,
    typed: string,
    deadline: AbortSignal,
  ): Promise<Refusal | null> {
    const text = checkInput(messageRule, typed);
    if (!text.ok) return { reason: text.problem === "tooLong" ? "tooLong" : "empty" };
    const obstacle = postingObstacle(room.status());
    if (obstacle) return { reason: obstacle };
    const [grant, channelId] = [room.grant(), room.channelId()];
    if (!source.app || !grant || !channelId) return { reason: "unreachable" };

    try {
      await limit.take(accountId);
      deadline.throwIfAborted();
      return await source.app.post(grant, channelId, text.value, deadline);
    } catch (err) {
      if (err instanceof HttpError) return { reason: "tooFast" };
      log.warn({ err }, "A chat message could not be posted");
      return { reason: "unreachable" };
    }
  };
}

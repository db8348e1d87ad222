import {
  POST_DEADLINE_MS,
  postFrameSchema,
  type ChatErrorFrame,
  type PostAnswer,
} from "@scenelamp/contract/chat";
import type { App, ServerContext } from "../context";
import { registerLinkRoutes } from "./linkRoutes";
import { createLinks } from "./links";
import { createPoster } from "./posts";
import { manageRooms } from "./rooms";
import type { ChatSource } from "./source";

const INVALID_POST: ChatErrorFrame = {
  type: "error",
  code: "invalidPost",
  message: "A post has a `text`, and may have an `id` of up to 64 characters.",
};

export function registerChat(app: App, context: ServerContext, source: ChatSource) {
  const needs = { ...context, source, links: createLinks(context) };
  const roomFor = manageRooms(app, needs);
  const post = createPoster(needs);
  registerLinkRoutes(app, context, source, needs.links);

  context.sockets.onClient((client) => {
    if (client.isWebsite) return;
    const room = roomFor(client);
    const admission = room.admit(client);

    client.onFrame(async (frame) => {
      if (frame.type !== "post") return;
      const asked = postFrameSchema.safeParse(frame).data;
      if (!asked) return client.send(INVALID_POST);
      const deadline = AbortSignal.timeout(POST_DEADLINE_MS);
      await admission;
      const { id, text } = asked;
      const refusal = await post(client.accountId, room, text, deadline);
      client.send<PostAnswer>(refusal ? { type: "refused", id, ...refusal } : { type: "ack", id });
    });
    return admission;
  });
}

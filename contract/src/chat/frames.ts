import * as z from "zod";
import {
  badgeArtSchema,
  chatMessageSchema,
  chatStatusSchema,
  refusalSchema,
  removalSchema,
  streamEventSchema,
} from "./model";

/** The server gives up on a post after this time, and never sends it later. */
export const POST_DEADLINE_MS = 8000;

/** The client's choice. The answer repeats it. */
const postId = z.string().max(64).optional();

export const postFrameSchema = z.object({ type: z.literal("post"), id: postId, text: z.string() });

export const postAnswerSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ack"), id: postId }),
  refusalSchema.extend({ type: z.literal("refused"), id: postId }),
]);

export const chatFrameSchema = z.discriminatedUnion("type", [
  chatMessageSchema.extend({ type: z.literal("chat") }),
  z.object({ type: z.literal("event"), event: streamEventSchema }),
  removalSchema.extend({ type: z.literal("chatRemoved") }),
  chatStatusSchema.extend({ type: z.literal("chatStatus") }),
  z.object({ type: z.literal("chatBadges"), badges: badgeArtSchema }),
  z.object({
    type: z.literal("chatHistory"),
    messages: z.array(chatMessageSchema),
    removals: z.array(removalSchema),
    events: z.array(streamEventSchema),
  }),
]);

/** For developers. What the app shows comes from `chatStatus` and `refused`. */
export interface ChatErrorFrame {
  type: "error";
  code: "invalidPost" | "interrupted" | "unknownChannel";
  message: string;
}

export type PostAnswer = z.infer<typeof postAnswerSchema>;
export type ChatFrame = z.infer<typeof chatFrameSchema>;

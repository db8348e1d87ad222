import { z } from "zod";
import { bridgeCallSchema, bridgeIdSchema } from "./calls";

export const RELAY_PATH = "/hue";
export const BRIDGE_TIMEOUT_MS = 4000;

export const relayRequestSchema = z
  .object({
    host: z.union([z.ipv4(), z.ipv6(), z.hostname()]),
    bridgeId: bridgeIdSchema.nullable(),
    call: bridgeCallSchema,
  })
  .refine(({ bridgeId, call }) => bridgeId !== null || call.kind === "identify", {
    path: ["bridgeId"],
    message: "Name the bridge that this call is meant for.",
  });
export type RelayRequest = z.infer<typeof relayRequestSchema>;

/** Comes with HTTP 200 whatever the bridge did, so that its trouble is told from the companion's. */
export const relayAnswerSchema = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("answered"), status: z.int(), text: z.string() }),
  z.object({ outcome: z.enum(["unreachable", "untrusted"]) }),
]);
export type RelayAnswer = z.infer<typeof relayAnswerSchema>;

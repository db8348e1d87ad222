import { bridgeIdSchema, bridgeKeySchema } from "@scenelamp/contract/hue";
import { z } from "zod";
import { BridgeError, type BridgeProblem } from "../bridges";
import { withinRange, type Lighting } from "../lighting";

export interface Reply {
  status: number;
  text: string;
}

const BUSY_STATUSES = [429, 503];
const ERROR_TYPES: Record<number, BridgeProblem> = { 1: "keyRevoked", 101: "buttonNotPressed", 901: "busy" };

export const configSchema = z.object({ name: z.string(), bridgeid: bridgeIdSchema });
export const newKeySchema = z.tuple([z.object({ success: z.object({ username: bridgeKeySchema }) })]);
export const resultsSchema = z.array(z.object({ error: z.object({ type: z.number() }).optional() }));

export const lightsSchema = z.record(
  z.string(),
  z.object({
    name: z.string(),
    uniqueid: z.string().optional(),
    state: z.object({
      on: z.boolean().optional(),
      bri: z.number().optional(),
      reachable: z.boolean().default(true),
    }),
  }),
);

export const groupsSchema = z.record(
  z.string(),
  z.object({ name: z.string(), type: z.string(), lights: z.array(z.string()) }),
);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A bridge reports its errors inside an HTTP 200, even mixed with successes. */
export function readReply<Answer>({ status, text }: Reply, schema: z.ZodType<Answer>): Answer {
  if (BUSY_STATUSES.includes(status)) throw new BridgeError("busy");
  const body = parseJson(text);
  const error = resultsSchema.safeParse(body).data?.find((result) => result.error)?.error;
  if (error) throw new BridgeError(ERROR_TYPES[error.type] ?? "refused");
  const answer = schema.safeParse(body);
  if (status === 200 && answer.success) return answer.data;
  throw new BridgeError((schema as z.ZodType) === configSchema ? "notABridge" : "refused");
}

const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

export function lightingOf(
  bridgeId: string,
  lights: z.infer<typeof lightsSchema>,
  groups: z.infer<typeof groupsSchema>,
): Lighting {
  const lamps = Object.entries(lights).flatMap(([number, { name, uniqueid, state }]) => {
    const { on, bri, reachable } = state;
    // Range extenders are listed as lights, and have nothing to switch.
    if (on === undefined) return [];
    const brightness = bri === undefined ? null : withinRange(bri);
    return { id: `light:${uniqueid ?? `${bridgeId}:${number}`}`, number, name, on, brightness, reachable };
  });
  const rooms = Object.entries(groups).flatMap(([number, { name, type, lights: members }]) => {
    const lampIds = lamps.filter((lamp) => members.includes(lamp.number)).map((lamp) => lamp.id);
    // Other types of group are made by accessories and apps for their own use.
    if (lampIds.length === 0 || (type !== "Room" && type !== "Zone")) return [];
    return { id: `room:${bridgeId}:${number}`, number, name, lampIds, isZone: type === "Zone" };
  });
  return { lamps: lamps.sort(byName), rooms: rooms.sort(byName) };
}

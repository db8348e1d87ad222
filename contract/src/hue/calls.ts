import { z } from "zod";

export const BRIGHTNESS = { min: 1, max: 254 } as const;

/** Bridges write their id in either case. */
export const bridgeIdSchema = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{16}$/);

export const bridgeKeySchema = z.string().regex(/^[\w-]{10,128}$/);

const collection = z.enum(["lights", "groups"]);

/** All that Scenelamp ever asks of a bridge. The companion relays these and nothing else. */
export const bridgeCallSchema = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("identify") }),
  z.strictObject({ kind: z.literal("pair") }),
  z.strictObject({ kind: z.literal("list"), key: bridgeKeySchema, collection }),
  z.strictObject({
    kind: z.literal("set"),
    key: bridgeKeySchema,
    collection,
    number: z.string().regex(/^\d{1,6}$/),
    state: z.strictObject({
      on: z.boolean().optional(),
      bri: z.int().min(BRIGHTNESS.min).max(BRIGHTNESS.max).optional(),
    }),
  }),
]);
export type BridgeCall = z.infer<typeof bridgeCallSchema>;

/** A call in version 1 of the Hue API, which every generation of bridge speaks. */
export function httpRequestOf(call: BridgeCall): { method: string; path: string; body?: string } {
  switch (call.kind) {
    case "identify":
      return { method: "GET", path: "/api/config" };
    case "pair":
      return { method: "POST", path: "/api", body: JSON.stringify({ devicetype: "scenelamp#remote" }) };
    case "list":
      return { method: "GET", path: `/api/${call.key}/${call.collection}` };
    case "set": {
      const part = call.collection === "lights" ? "state" : "action";
      const path = `/api/${call.key}/${call.collection}/${call.number}/${part}`;
      return { method: "PUT", path, body: JSON.stringify(call.state) };
    }
  }
}

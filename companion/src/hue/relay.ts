import { RELAY_PATH, relayRequestSchema } from "@scenelamp/contract/hue";
import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { createBridgeCaller, type HueTrust } from "./bridgeCaller";

/** Passes light calls on to an HTTPS-only bridge, whose private root a phone cannot be made to trust. */
export function hueRelay(trust: HueTrust): FastifyPluginCallbackZod {
  return (app, _options, done) => {
    const bridges = createBridgeCaller(trust);
    app.post(RELAY_PATH, { schema: { body: relayRequestSchema } }, ({ body }) => bridges.call(body));
    app.addHook("onClose", bridges.close);
    done();
  };
}

import type { BridgeCall } from "@scenelamp/contract/hue";
import type { z } from "zod";
import type { LanAddress } from "../../../shared/lan/address";
import type { Search } from "../../../shared/lan/sweep";
import {
  BridgeError,
  problemOf,
  type Bridge,
  type BridgeSession,
  type LightBridges,
  type Sighting,
} from "../bridges";
import {
  configSchema,
  groupsSchema,
  lightingOf,
  lightsSchema,
  newKeySchema,
  readReply,
  resultsSchema,
} from "./answers";
import { directRoute, relayedRoute, type HueRelay, type Route } from "./routes";

const HTTP_PORT = 80;
const HTTPS_PORT = 443;

const configOver = async (route: Route) => readReply(await route({ kind: "identify" }), configSchema);

async function identify(relay: HueRelay, { host, port }: LanAddress): Promise<Bridge> {
  const address = { host, port };
  async function over(route: Route, httpsOnly: boolean) {
    const { bridgeid, name } = await configOver(route);
    return { ...address, id: bridgeid, name, httpsOnly };
  }
  try {
    return await over(directRoute(address), false);
  } catch (error) {
    const problem = problemOf(error);
    if (problem !== "needsCompanion" && problem !== "unreachable") throw error;
    // A bridge may also just close its HTTP port. If the PC fares no better, the silence is what counts.
    return over(relayedRoute(relay, address, null), true).catch((relayError: unknown) => {
      throw problem === "unreachable" ? error : relayError;
    });
  }
}

/** Routers hand addresses on, so the key goes out only once the bridge has shown to be the same. */
async function routeTo(relay: HueRelay, bridge: Bridge): Promise<Route> {
  const { id, httpsOnly } = bridge.httpsOnly ? bridge : await identify(relay, bridge);
  if (id !== bridge.id) throw new BridgeError("otherBridge");
  return httpsOnly ? relayedRoute(relay, bridge, id) : directRoute(bridge);
}

function openSession(relay: HueRelay, bridge: Bridge, key: string): BridgeSession {
  let known: Promise<Route> | undefined;

  async function ask<Answer>(call: BridgeCall, schema: z.ZodType<Answer>) {
    try {
      const route = await (known ??= routeTo(relay, bridge));
      return readReply(await route(call), schema);
    } catch (error) {
      known = undefined;
      throw error;
    }
  }

  return {
    async read() {
      const lights = await ask({ kind: "list", key, collection: "lights" }, lightsSchema);
      const groups = await ask({ kind: "list", key, collection: "groups" }, groupsSchema);
      return lightingOf(bridge.id, lights, groups);
    },
    async change({ kind, number }, { on, brightness }) {
      const collection = kind === "light" ? "lights" : "groups";
      await ask({ kind: "set", key, collection, number, state: { on, bri: brightness } }, resultsSchema);
    },
  };
}

function bridgeSearch(relay: HueRelay, port: number): Search<Sighting> {
  return {
    ports: [port],
    async probe(address, signal) {
      try {
        return { ...address, name: (await configOver(directRoute(address, signal))).name };
      } catch (error) {
        if (problemOf(error) === "unreachable") throw error;
        return problemOf(error) === "needsCompanion" ? { ...address, name: null } : null;
      }
    },
    async confirm(sighting) {
      if (sighting.name !== null) return sighting;
      try {
        return { ...sighting, name: (await configOver(relayedRoute(relay, sighting, null))).name };
      } catch (error) {
        // Routers and printers redirect to HTTPS too. Only the companion can tell them from a bridge.
        return ["needsCompanion", "companionDown"].includes(problemOf(error)) ? sighting : null;
      }
    },
  };
}

export function hueBridges(relay: HueRelay, usualPort = HTTP_PORT): LightBridges {
  return {
    search: bridgeSearch(relay, usualPort),
    identify: ({ host, port }) =>
      identify(relay, { host, port: port && port !== HTTPS_PORT ? port : usualPort }),
    async requestKey(bridge) {
      const route = await routeTo(relay, bridge);
      return readReply(await route({ kind: "pair" }), newKeySchema)[0].success.username;
    },
    open: (bridge, key) => openSession(relay, bridge, key),
  };
}

import { RELAY_PATH, relayAnswerSchema } from "@scenelamp/contract/hue";
import type { Core } from "../../shared/core";
import type { LanServices } from "../../shared/lan/services";
import type { Companion } from "../companion";
import type { LightBridges } from "./bridges";
import { hueBridges } from "./hue/hueBridges";
import type { HueRelay } from "./hue/routes";
import { openLights } from "./lights";

export interface LightServices {
  lightBridges(relay: HueRelay): LightBridges;
}

export const lightServices = (bridgePort?: number): LightServices => ({
  lightBridges: (relay) => hueBridges(relay, bridgePort),
});

export function createLights(needs: Core & LanServices & LightServices & { companion: Companion }) {
  const { companion } = needs;
  const bridges = needs.lightBridges({
    isPaired: () => companion.store.getState().status !== "unpaired",
    send: async (request) => relayAnswerSchema.parse(await companion.post(RELAY_PATH, request)),
  });
  return openLights(needs, bridges);
}

import {
  BRIDGE_TIMEOUT_MS,
  httpRequestOf,
  type BridgeCall,
  type RelayAnswer,
  type RelayRequest,
} from "@scenelamp/contract/hue";
import { formatAddress, type LanAddress } from "../../../shared/lan/address";
import { attempt } from "../../../shared/lan/attempt";
import { BridgeError } from "../bridges";
import type { Reply } from "./answers";

/** The companion, as far as lights need it. */
export interface HueRelay {
  isPaired(): boolean;
  send(request: RelayRequest): Promise<RelayAnswer>;
}

/** One of the two ways to a bridge. */
export type Route = (call: BridgeCall) => Promise<Reply>;

/** Plain HTTP. Fails with `needsCompanion` where that only leads on to HTTPS. */
export function directRoute(address: LanAddress, signal?: AbortSignal): Route {
  return async (call) => {
    const { path, ...request } = httpRequestOf(call);
    const exchange = async (stop: AbortSignal) => {
      const url = `http://${formatAddress(address)}${path}`;
      const response = await fetch(url, { ...request, redirect: "manual", signal: stop });
      return { response, text: await response.text() };
    };
    const { answer } = await attempt(BRIDGE_TIMEOUT_MS, exchange, signal);
    if (!answer) throw new BridgeError("unreachable");
    const { response, text } = answer;
    if (response.headers.get("location")?.startsWith("https:")) throw new BridgeError("needsCompanion");
    return { status: response.status, text };
  };
}

/** HTTPS from the PC, which checks that the certificate is that of the bridge with this id. */
export function relayedRoute(relay: HueRelay, { host }: LanAddress, bridgeId: string | null): Route {
  return async (call) => {
    if (!relay.isPaired()) throw new BridgeError("needsCompanion");
    const answer = await relay.send({ host: host.replace(/[[\]]/g, ""), bridgeId, call }).catch(() => {
      throw new BridgeError("companionDown");
    });
    if (answer.outcome !== "answered") throw new BridgeError(answer.outcome);
    return answer;
  };
}

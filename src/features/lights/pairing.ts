import { sleep } from "../../shared/waiting";
import { problemOf, type Bridge, type BridgeProblem, type LightBridges } from "./bridges";

/** Long enough to walk to the router and back. */
export const PAIRING_MS = 60_000;
const ASK_EVERY_MS = 1000;
/** A phone that is carried to the bridge may drop off the Wi-Fi on the way. */
const WORTH_WAITING: BridgeProblem[] = ["buttonNotPressed", "busy", "unreachable", "companionDown"];

/** Asks for a key until the bridge's button is pressed. Null if the signal ends the wait. */
export async function waitForKey(bridges: LightBridges, bridge: Bridge, signal: AbortSignal) {
  const deadline = Date.now() + PAIRING_MS;
  while (!signal.aborted) {
    try {
      return await bridges.requestKey(bridge);
    } catch (error) {
      if (Date.now() >= deadline || !WORTH_WAITING.includes(problemOf(error))) throw error;
    }
    await sleep(ASK_EVERY_MS);
  }
  return null;
}

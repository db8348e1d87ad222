import { z } from "zod";
import type { LanAddress } from "../../shared/lan/address";
import type { Search } from "../../shared/lan/sweep";
import type { LightChange, Lighting, LightTarget } from "./lighting";

export const bridgeSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.number(),
  /** Once true it stays true, so that the key never travels unencrypted to an impostor. */
  httpsOnly: z.boolean(),
});
export type Bridge = z.infer<typeof bridgeSchema>;

/** What a search lists. An HTTPS-only bridge tells its name only through the companion. */
export type Sighting = LanAddress & { name: string | null };

export type BridgeProblem =
  | "unreachable"
  | "notABridge"
  | "otherBridge"
  | "needsCompanion"
  | "companionDown"
  | "untrusted"
  | "keyRevoked"
  | "keyNotSaved"
  | "buttonNotPressed"
  | "busy"
  | "refused";

export class BridgeError extends Error {
  constructor(readonly problem: BridgeProblem) {
    super(`The call to the light bridge failed: ${problem}.`);
  }
}

export const problemOf = (error: unknown): BridgeProblem =>
  error instanceof BridgeError ? error.problem : "unreachable";

export interface BridgeSession {
  read(): Promise<Lighting>;
  change(target: LightTarget, change: LightChange): Promise<void>;
}

/** Every call ends by itself, and fails with a `BridgeError`. */
export interface LightBridges {
  search: Search<Sighting>;
  /** Without a port, it takes the usual one. */
  identify(address: { host: string; port: number | null }): Promise<Bridge>;
  /** Fails with `buttonNotPressed` until the button on the bridge has been pressed. */
  requestKey(bridge: Bridge): Promise<string>;
  open(bridge: Bridge, key: string): BridgeSession;
}

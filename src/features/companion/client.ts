import {
  helloSchema,
  pairingGrantSchema,
  pcStatusSchema,
  refusalSchema,
  soundListingSchema,
  type MusicAction,
  type PairingGrant,
  type PairingRequest,
  type PcStatus,
  type SoundListing,
  type SoundQuery,
} from "@scenelamp/contract/companion";
import axios, { type AxiosRequestConfig } from "axios";
import { z } from "zod";
import { formatAddress, type LanAddress } from "../../shared/lan/address";
import { CompanionFailure } from "./failure";

const TIMEOUT_MS = 6000;

/** Scenelamp Companion on one PC. Every call rejects with a `CompanionFailure`. */
export interface CompanionClient {
  hello(signal: AbortSignal): Promise<{ name: string }>;
  pair(request: PairingRequest): Promise<PairingGrant>;
  unpair(): Promise<unknown>;
  status(): Promise<PcStatus>;
  controlMusic(action: MusicAction): Promise<unknown>;
  browseSounds(query: SoundQuery): Promise<SoundListing>;
  playSound(path: string): Promise<unknown>;
  stopSounds(): Promise<unknown>;
  openLink(url: string): Promise<unknown>;
  /** For routes that belong to another feature, which checks the answer itself. */
  post(path: string, body: object): Promise<unknown>;
}

export function lanCompanion(address: LanAddress, secret?: string, timeout = TIMEOUT_MS): CompanionClient {
  async function call<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig) {
    const { status, data: body } = await axios
      .request<unknown>({
        baseURL: `http://${formatAddress(address)}`,
        headers: secret ? { Authorization: `Bearer ${secret}` } : {},
        timeout,
        proxy: false,
        validateStatus: null,
        ...request,
      })
      // The original error holds the secret among its headers, so it goes no further.
      .catch(() => Promise.reject(new CompanionFailure("unreachable")));

    if (status >= 300)
      throw new CompanionFailure(refusalSchema.safeParse(body).data?.error ?? "strangeAnswer");
    const answer = schema.safeParse(body);
    if (!answer.success) throw new CompanionFailure("strangeAnswer");
    return answer.data;
  }

  const post = (url: string, data: object = {}) => call(z.unknown(), { method: "POST", url, data });

  return {
    hello: (signal) => call(helloSchema, { url: "/hello", signal }),
    pair: (data) => call(pairingGrantSchema, { method: "POST", url: "/pair", data }),
    unpair: () => post("/unpair"),
    status: () => call(pcStatusSchema, { url: "/status" }),
    controlMusic: (action) => post("/music", { action }),
    browseSounds: (data) => call(soundListingSchema, { method: "POST", url: "/sounds/browse", data }),
    playSound: (path) => post("/sounds/play", { path }),
    stopSounds: () => post("/sounds/stop"),
    openLink: (url) => post("/links/open", { url }),
    post,
  };
}

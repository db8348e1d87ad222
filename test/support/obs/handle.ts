import type { ObsSession } from "../../../src/features/obs";
import type { CollectionOptions } from "./collections";

export interface ObsOptions extends CollectionOptions {
  /** Empty for none, which is the fake's default. Real OBS defaults to a random one. */
  password?: string;
  port?: number;
  fps?: number;
  /** Of the stream, audio included. */
  kbps?: number;
}

/** Where the stream goes. */
export interface StreamService {
  /** Gone: a running stream starts reconnecting, and a new one fails to start. */
  kill(): Promise<void>;
  /** Connected, but taking no data. Real OBS notices once megabytes of buffer fill, so raise `kbps`. */
  stall(): void;
  restore(): Promise<void>;
  bytes(): number;
}

/** What the fake and real OBS have in common, so that one test runs against either. */
export interface ObsHandle {
  url: string;
  host: string;
  port: number;
  password: string;
  /** Acts as the streamer at the PC would: no fault applies to it, and no log lists it. */
  call: ObsSession["call"];
  service: StreamService;
  /** Closes OBS cleanly, as from its menu. */
  quit(): Promise<void>;
  /** Quits if need be, and opens again on the same port with everything as it was left. */
  restart(): Promise<void>;
  /** Sockets stay open and silent. What arrives meanwhile runs on `thaw`. */
  freeze(): void;
  thaw(): void;
  stop(): Promise<void>;
}

export const TEST_FPS = 15;
export const TEST_KBPS = 960;

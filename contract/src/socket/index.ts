import * as z from "zod";

export const SOCKET_PATH = "/chat";
/** The largest frame that a client may send. */
export const MAX_FRAME_BYTES = 8192;
export const HEARTBEAT_MS = 20_000;
/** A socket that has been silent for this long is dead. */
export const SILENCE_LIMIT_MS = 45_000;

/** After `signedOut` the client asks for sign-in. After any other close it reconnects. */
export const CLOSE_CODES = {
  restarting: 1012,
  badFrame: 4400,
  signedOut: 4401,
  authTimeout: 4408,
  tooMany: 4429,
} as const;

/** The first frame. The website leaves the token out, and its cookie counts. */
export const authFrameSchema = z.object({ type: z.literal("auth"), token: z.string().optional() });
/** Asks for a heartbeat at once, as when the app returns to the foreground. */
export const pingFrameSchema = z.object({ type: z.literal("ping") });

/** Chat adds frames of its own. Both sides ignore a type that they do not know. */
export const serverFrameSchema = z.discriminatedUnion("type", [
  // Changes may have been missed before this frame: read the account and the settings.
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("settingsChanged"), revision: z.number() }),
  z.object({ type: z.literal("accountChanged") }),
]);

export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const frameSchema = z.looseObject({ type: z.string() });
export type Frame = z.infer<typeof frameSchema>;

/** Gives undefined for anything but a JSON object with a `type`. */
export function parseFrame(text: string): Frame | undefined {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

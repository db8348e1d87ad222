import { z } from "zod";
import { trackSchema } from "../music";

const progressSchema = z.object({ positionMs: z.number().min(0), durationMs: z.number().positive() });
export type TrackProgress = z.infer<typeof progressSchema>;

export const musicActionSchema = z.enum(["play", "pause", "next", "previous"]);
export type MusicAction = z.infer<typeof musicActionSchema>;

export const pcStatusSchema = z.object({
  /** False when the PC cannot tell what plays, which is not the same as silence. */
  musicReadable: z.boolean(),
  track: trackSchema.nullable(),
  /** Null for a live stream, and for a player that does not tell. */
  progress: progressSchema.nullable(),
  soundsPlaying: z.number().int().min(0),
});
export type PcStatus = z.infer<typeof pcStatusSchema>;

import { z } from "zod";

export const MAX_TRACK_TEXT_LENGTH = 300;

const trackText = z.string().max(MAX_TRACK_TEXT_LENGTH);

/** Players may leave the title or the artist empty. */
export const trackSchema = z.object({ title: trackText, artist: trackText, playing: z.boolean() });
export type Track = z.infer<typeof trackSchema>;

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

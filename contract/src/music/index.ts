import { z } from "zod";

const TEXT_LIMIT = 300;

/** Players report whatever a file's tags hold, so text is tidied rather than refused. */
const tagText = z.string().transform((text) =>
  Array.from(text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim())
    .slice(0, TEXT_LIMIT)
    .join(""),
);

export const trackSchema = z.object({
  title: tagText,
  artist: tagText,
  album: tagText,
  isPlaying: z.boolean(),
});
export type Track = z.infer<typeof trackSchema>;

export const MUSIC_PATH = "/music";

/** The body of `PUT /music`, which a paired device sends when the track changes. */
export const trackReportSchema = z.object({ track: trackSchema });

/** The answer to `GET /music` and `PUT /music`. */
export const lastTrackSchema = z.object({
  last: z.object({ track: trackSchema, at: z.iso.datetime() }).nullable(),
});

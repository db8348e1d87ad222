import * as z from "zod";

/** Always as `toISOString` writes it, so that two of them compare as text. */
const moment = z.iso.datetime({ precision: 3 });

export const chatMessageSchema = z.object({
  id: z.string(),
  /** The name as shown, which can be in any script. */
  user: z.string(),
  login: z.string(),
  /** `#rrggbb`, or empty for someone who never chose one. */
  color: z.string(),
  /** Each is `set/version`, as in `subscriber/12`. */
  badges: z.array(z.string()),
  text: z.string(),
  /** Positions count code points, and `end` is included. */
  emotes: z.array(z.object({ id: z.string(), start: z.int(), end: z.int() })),
  emoteUrls: z.record(z.string(), z.string()),
  at: moment,
});

export const streamEventSchema = z.object({
  id: z.string(),
  type: z.enum(["follow", "sub", "raid", "bits"]),
  /** Empty for someone who chose to be anonymous. */
  user: z.string(),
  /** Months subscribed, subs gifted, raiders or bits. */
  amount: z.int().nullable(),
  gift: z.boolean(),
  at: moment,
});

/** One message by `id`, else what `login` wrote until `at`, else what anyone wrote until then. */
export const removalSchema = z.object({
  id: z.string().optional(),
  login: z.string().optional(),
  at: moment,
});

export const badgeArtSchema = z.record(z.string(), z.object({ title: z.string(), url: z.string() }));

export const chatStatusSchema = z.object({
  /** Empty while the account has none. */
  channel: z.string(),
  feed: z.enum(["joining", "live", "interrupted", "unknownChannel"]),
  link: z.enum(["notSetUp", "notLinked", "expired", "linked"]),
  /** The Twitch user who posts, while `link` is `linked` or `expired`. */
  login: z.string().nullable(),
  /** Twitch shows follows only to the channel's owner and moderators. */
  followsDenied: z.boolean(),
});

export const refusalSchema = z.object({
  reason: z.enum([
    "empty",
    "tooLong",
    "tooFast",
    "noChannel",
    "unknownChannel",
    "notSetUp",
    "notLinked",
    "expired",
    "declined",
    // Certainly not sent.
    "unreachable",
    // Perhaps sent: Twitch gave no clear answer.
    "unconfirmed",
  ]),
  /** Twitch's own words, with `declined`. */
  detail: z.string().optional(),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type StreamEvent = z.infer<typeof streamEventSchema>;
export type Removal = z.infer<typeof removalSchema>;
export type BadgeArt = z.infer<typeof badgeArtSchema>;
export type ChatStatus = z.infer<typeof chatStatusSchema>;
export type Refusal = z.infer<typeof refusalSchema>;

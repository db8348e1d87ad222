import * as z from "zod";

/** The codes that any route may answer, with their HTTP status. A subject may add codes of its own. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  codeWrong: 400,
  /** There is no live code: it is too old, used, or was guessed at too often. */
  codeExpired: 400,
  signedOut: 401,
  trialEnded: 403,
  foreignOrigin: 403,
  notFound: 404,
  tooLarge: 413,
  tooManyRequests: 429,
  internal: 500,
  mailFailed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  /** Stable, for programs. Any string, since a newer server may know more codes. */
  code: z.string(),
  /** English, for developers. */
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

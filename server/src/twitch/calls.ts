import * as z from "zod";

const CALL_TIMEOUT_MS = 5000;

/** twurple's errors and log lines quote request URLs, which hold the client secret and tokens. */
export const SILENT = { logger: { minLevel: "critical", custom: () => {} } };

const httpErrorSchema = z.object({ statusCode: z.number() });
export const statusOf = (error: unknown) => httpErrorSchema.safeParse(error).data?.statusCode;

/** Gives a twurple call a time limit, and an error that is safe to log. */
export function guarded<Result>(
  what: string,
  call: Promise<Result>,
  limitMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const fail = (why: string | number) => reject(new Error(`Twitch could not ${what} (${why}).`));
    const timer = setTimeout(() => fail("timed out"), limitMs);
    void call
      .then(resolve, (error) => fail(statusOf(error) ?? "no answer"))
      .finally(() => clearTimeout(timer));
  });
}

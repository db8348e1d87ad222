import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "../database";
import { refusal } from "../http/errors";
import { keyedHash } from "../keys";
import { rateLimits } from "./tables";

export interface Limit {
  /** Unique on this server. */
  name: string;
  count: number;
  perSeconds: number;
}

export interface Limiter {
  /** Counts one use across all processes. Past the limit it throws an `HttpError` with status 429. */
  take(key: string): Promise<void>;
}

export function createLimiter(db: Database, hashKey: Buffer, { name, count, perSeconds }: Limit): Limiter {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: count,
    duration: perSeconds,
  });

  return {
    async take(key) {
      try {
        // Keys are mail and IP addresses, which must not outlive a deleted account.
        await limiter.consume(keyedHash(hashKey, key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        throw refusal("tooManyRequests", `Too many requests. Try again in ${seconds} s.`, seconds);
      }
    },
  };
}

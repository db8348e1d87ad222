import type { Basics } from "../context";
import { clientOf } from "../limits/client";

const QUARTER_HOUR = 15 * 60;
const DAY = 24 * 60 * 60;

// Narrow limits come first, so that one client cannot use up the day of somebody else's address.
const LIMITS = {
  mails: [
    { per: "client", count: 30, perSeconds: QUARTER_HOUR },
    { per: "pair", count: 5, perSeconds: QUARTER_HOUR },
    { per: "pair", count: 20, perSeconds: DAY },
    { per: "address", count: 10, perSeconds: QUARTER_HOUR },
    { per: "address", count: 40, perSeconds: DAY },
  ],
  guesses: [
    { per: "client", count: 60, perSeconds: QUARTER_HOUR },
    { per: "pair", count: 25, perSeconds: DAY },
    { per: "address", count: 50, perSeconds: DAY },
  ],
} as const;

export function createSignInLimit({ limiter }: Basics, subject: keyof typeof LIMITS) {
  const steps = LIMITS[subject].map(({ per, ...limit }) => ({
    per,
    ...limiter({ name: `${subject}-${per}-${limit.perSeconds}`, ...limit }),
  }));

  return async (email: string, ip: string) => {
    const client = clientOf(ip);
    const keys = { client, address: email, pair: `${client} ${email}` };
    for (const { per, take } of steps) await take(keys[per]);
  };
}

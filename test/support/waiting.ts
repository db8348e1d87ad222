import { expect, vi } from "vitest";

/** Far longer than anything takes, so that a loaded machine fails no test. */
const PATIENCE = { timeout: 20_000, interval: 10 };

/** Like `expect`, for a value that is read until it matches. */
export const eventually = (read) => expect.poll(read, PATIENCE);

/** Resolves with what `check` returns once it no longer throws. */
export const waitFor = (check) => vi.waitFor(check, PATIENCE);

/** Resolves with the first truthy value of `check`. */
export const waitUntil = (check) => vi.waitUntil(check, PATIENCE);

/** Lets time go by on a fake clock. */
export const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

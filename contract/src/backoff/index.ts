const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 8000;

export interface Backoff {
  /** Runs the attempt after 1, 2, 4 and from then on 8 seconds. */
  schedule(): void;
  /** Runs a waiting attempt at once, as when the app returns to the foreground. */
  hurry(): void;
  /** Drops a waiting attempt and starts again from 1 second. */
  reset(): void;
}

export function createBackoff(attempt: () => void): Backoff {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function run() {
    cancel();
    attempt();
  }

  return {
    schedule() {
      cancel();
      timer = setTimeout(run, delayMs);
      delayMs = Math.min(delayMs * 2, LONGEST_DELAY_MS);
    },
    hurry() {
      if (timer !== undefined) run();
    },
    reset() {
      cancel();
      delayMs = FIRST_DELAY_MS;
    },
  };
}

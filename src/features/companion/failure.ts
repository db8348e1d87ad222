import type { RefusalReason } from "@scenelamp/contract/companion";

export type FailureReason = RefusalReason | "unreachable" | "strangeAnswer";

export class CompanionFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    /** What the companion answered, if it did. */
    readonly answer?: { status: number; body: unknown },
  ) {
    super(`The companion call failed: ${reason}`);
  }
}

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof CompanionFailure ? error.reason : "failed";

import type { RefusalReason } from "@scenelamp/contract/companion";

type FailureReason = RefusalReason | "unreachable" | "strangeAnswer";

export class CompanionFailure extends Error {
  constructor(readonly reason: FailureReason) {
    super(`The companion call failed: ${reason}`);
  }
}

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof CompanionFailure ? error.reason : "failed";

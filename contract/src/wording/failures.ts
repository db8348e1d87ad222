import { RequestError } from "../client";

const EXPLAINED_CODES = ["codeWrong", "codeExpired", "mailFailed"] as const;

type FailureKey = (typeof EXPLAINED_CODES)[number] | "wait" | "unreachable" | "unauthorized" | "server";

/** Which of the shared `failures` texts explains a failed request. `count` is the minutes to wait. */
export function failureText(error: unknown): { key: FailureKey; count?: number } {
  if (!(error instanceof RequestError)) return { key: "server" };
  const code = EXPLAINED_CODES.find((known) => known === error.code);
  if (code) return { key: code };
  switch (error.kind) {
    case "rateLimited":
      return { key: "wait", count: Math.ceil((error.retryAfterSeconds || 60) / 60) };
    case "unreachable":
    case "timeout":
      return { key: "unreachable" };
    case "unauthorized":
      return { key: "unauthorized" };
    default:
      return { key: "server" };
  }
}

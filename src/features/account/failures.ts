import { ApiError } from "@scenelamp/contract/client";
import type { Phrase } from "../../i18n/translator";

const EXPLAINED_CODES = ["codeWrong", "codeExpired", "mailFailed", "demo"] as const;

export function explainFailure(error: unknown): Phrase {
  // Besides the server, a sign-in only writes to the keychain.
  if (!(error instanceof ApiError)) return (t) => t("common.storageFailed");
  const code = EXPLAINED_CODES.find((known) => known === error.code);
  if (code) return (t) => t(`account.failures.${code}`);
  switch (error.kind) {
    case "rateLimited":
      return (t) => t("account.failures.wait", { count: Math.ceil((error.retryAfterSeconds || 60) / 60) });
    case "unreachable":
    case "timeout":
      return (t) => t("account.failures.unreachable");
    case "unauthorized":
      return (t) => t("account.failures.unauthorized");
    default:
      return (t) => t("account.failures.server");
  }
}

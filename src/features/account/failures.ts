import { RequestError } from "@scenelamp/contract/client";
import { failureText } from "@scenelamp/contract/wording";
import type { Phrase } from "../../i18n/translator";

export function explainFailure(error: unknown): Phrase {
  // Besides the server, a sign-in only writes to the keychain.
  if (!(error instanceof RequestError)) return (t) => t("common.storageFailed");
  if (error.code === "demo") return (t) => t("account.failures.demo");
  const { key, count } = failureText(error);
  return (t) => t(`account.failures.${key}`, { count });
}

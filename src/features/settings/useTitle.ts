import { MAX_LENGTH, titleRule } from "@scenelamp/contract/input";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useInput } from "../../shared/useInput";

/** A row's title field, which takes the suggestion when it is left empty. */
export function useTitle(initial: string | undefined, suggestion: string | undefined) {
  const label = useTranslation().t("settings.titleLabel");
  // While there is no suggestion, the field that it comes from has the error, and nothing is saved.
  const rule = z
    .string()
    .transform((text) => text.trim() || (suggestion ?? label))
    .pipe(titleRule);
  const title = useInput(rule, initial, MAX_LENGTH.title);
  const field = {
    label,
    placeholder: suggestion,
    autoCapitalize: "sentences",
    enterKeyHint: "done",
  } as const;
  return { ...title, field: { ...field, ...title.field } };
}

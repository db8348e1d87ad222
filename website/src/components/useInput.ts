import { checkInput, codePoints } from "@scenelamp/contract/input";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

interface InputOptions {
  max?: number;
  /** Counts in place of an empty field. */
  whenEmpty?: string;
}

/** A field's text under one of the input rules. Too much text is said at once, the rest on submitting. */
export function useInput<Value>(
  rule: z.ZodType<Value>,
  initial = "",
  { max, whenEmpty = "" }: InputOptions = {},
) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [showsProblem, setShowsProblem] = useState(false);
  const checked = checkInput(rule, text.trim() || whenEmpty);
  const length = codePoints(text.trim());

  let error: string | null = null;
  if (!checked.ok && max && length > max) error = t("forms.overLength", { length, max });
  else if (!checked.ok && showsProblem) error = t(`problems.${checked.problem}`);

  return {
    length,
    value: checked.ok ? checked.value : undefined,
    isChanged: text !== initial,
    showProblem: () => setShowsProblem(true),
    field: { value: text, onText: setText, error },
  };
}

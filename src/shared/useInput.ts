import { checkInput, codePoints } from "@scenelamp/contract/input";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

/** A field's text under one of the input rules. Its error shows once the user has tried to submit it. */
export function useInput<Value>(rule: z.ZodType<Value>, initialText = "", maxLength?: number) {
  const { t } = useTranslation();
  const [initial] = useState(initialText);
  const [text, setText] = useState(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const checked = checkInput(rule, text);

  function error() {
    if (checked.ok) return null;
    if (checked.problem === "tooLong" && maxLength && codePoints(text) > maxLength)
      return t("settings.overLength", { length: codePoints(text.trim()), max: maxLength });
    return wasSubmitted ? t(`settings.problems.${checked.problem}`) : null;
  }

  return {
    text,
    setText,
    value: checked.ok ? checked.value : undefined,
    isChanged: text !== initial,
    /** Spread this on a `Field`. */
    field: { value: text, onChangeText: setText, error: error() },
    submit() {
      setSubmitted(true);
      return checked;
    },
  };
}

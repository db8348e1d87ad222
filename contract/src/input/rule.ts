import * as z from "zod";
import type { InputProblem } from "./problems";

export const codePoints = (text: string) => Array.from(text).length;

type Refuse = (problem: InputProblem) => never;

// Explorer's and browsers' copy commands put invisible direction marks round the text.
const PADDING = /[\s\u200b\u200e\u200f\u202a-\u202e]/;

export function trim(text: string) {
  let start = 0;
  let end = text.length;
  while (start < end && PADDING.test(text.charAt(start))) start++;
  while (end > start && PADDING.test(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** Explorer, terminals and chats put quotes or angle brackets round what is copied. */
export const unwrap = (text: string) => trim(text.replace(/^["'“„‘<](.*)["'”“’>]$/, "$1"));

/** A schema that cleans typed text. Cleaning its own result again must change nothing. */
export function rule<Value>(clean: (text: string, refuse: Refuse) => Value) {
  return z.string().transform((text, context) =>
    clean(trim(text), (problem) => {
      context.addIssue({ code: "custom", message: problem });
      return z.NEVER;
    }),
  );
}

import type * as z from "zod";

/** Why typed text was not taken. Screens translate these. */
export const INPUT_PROBLEMS = [
  "required",
  "tooLong",
  "emailInvalid",
  "codeInvalid",
  "channelInvalid",
  "urlInvalid",
  "urlNotWeb",
  "pathNotAbsolute",
  "pathOnNetwork",
  "playerIdInvalid",
  "playerIdIsSteam",
] as const;

export type InputProblem = (typeof INPUT_PROBLEMS)[number];
export type Checked<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

/** Runs one of the input rules over what the user typed. */
export function checkInput<Value>(rule: z.ZodType<Value>, text: string): Checked<Value> {
  const result = rule.safeParse(text);
  if (result.success) return { ok: true, value: result.data };
  return { ok: false, problem: result.error.issues[0]?.message as InputProblem };
}

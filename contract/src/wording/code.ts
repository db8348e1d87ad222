import { CODE_LENGTH } from "../input";

const digitsIn = (text: string) => text.normalize("NFKC").replace(/\D/g, "");

/** Finds the code in pasted text, which may be a whole line of the mail. */
export function findCode(text: string) {
  const found = /(?:^|\D)\d{3}[\s-]?\d{3}(?!\d)/.exec(text.normalize("NFKC"));
  return found && digitsIn(found[0]);
}

export const codeSoFar = (text: string) => findCode(text) ?? digitsIn(text).slice(0, CODE_LENGTH);

import { randomInt } from "node:crypto";
import { CODE_LENGTH } from "@scenelamp/contract/input";
import { Refusal } from "../refusal";

const LIFETIME_MS = 10 * 60_000;
const TRIES = 5;

export type CodeState =
  | { phase: "open"; code: string; expiresAt: number; triesLeft: number }
  | { phase: "none" | "used" | "expired" | "locked" };

export type PairingCode = ReturnType<typeof createPairingCode>;

/** A code is never renewed unasked, so a guesser gets five tries for each click at the PC. */
export function createPairingCode(now: () => number) {
  let state: CodeState = { phase: "none" };

  function current(): CodeState {
    if (state.phase === "open" && now() >= state.expiresAt) state = { phase: "expired" };
    return state;
  }

  function renew() {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    state = { phase: "open", code, expiresAt: now() + LIFETIME_MS, triesLeft: TRIES };
  }

  function redeem(guess: string) {
    const shown = current();
    if (shown.phase !== "open") throw new Refusal(shown.phase === "locked" ? "codeLocked" : "codeExpired");
    if (guess === shown.code) {
      state = { phase: "used" };
      return;
    }
    const triesLeft = shown.triesLeft - 1;
    state = triesLeft > 0 ? { ...shown, triesLeft } : { phase: "locked" };
    throw new Refusal(triesLeft > 0 ? "wrongCode" : "codeLocked");
  }

  return { current, renew, redeem };
}

import { until } from "../../shared/waiting";
import type { ObsLink } from "../obs";
import type { ScenesMirror } from "./mirror";
import { LONGEST_TRANSITION_MS } from "./transitions";
import { FOLLOW_THROUGH_MS, whileLinked } from "./waits";

const LONGEST_WAIT_MS = LONGEST_TRANSITION_MS + FOLLOW_THROUGH_MS;

/**
 * Commands that touch program, preview or the transition undo each other when they overlap in OBS, so
 * they take turns. A command's turn lasts until the store shows what it did.
 */
export function createTurns(obs: ObsLink, { store, isAtRest }: ScenesMirror) {
  let last: Promise<unknown> = Promise.resolve();
  let edits: Promise<unknown> = Promise.resolve();

  function next<Result>(command: () => Promise<Result>) {
    const outcome = whileLinked(obs, last).then(command);
    last = outcome.catch(() => undefined);
    return outcome;
  }

  /**
   * Mid-transition, studio mode loses a new preview and reports a switch that it does not make. Waiting
   * for the end holds no turn, so it does not delay a plain switch.
   */
  async function atRest(command: () => Promise<void>) {
    const deadline = Date.now() + LONGEST_WAIT_MS;
    async function runIfAtRest() {
      await whileLinked(obs, edits);
      return (await isAtRest()) && command().then(() => true);
    }
    while (!(await next(runIfAtRest))) {
      const rest = until(store, (state) => !state.isTransitioning, deadline - Date.now());
      if (!(await whileLinked(obs, rest))) throw new Error("OBS is still in a transition");
    }
  }

  /** For edits to a scene, which must be clearly in or out of the copy that airs. They may overlap each other. */
  async function between(edit: () => Promise<void>) {
    const { outcome } = await next(() => {
      const started = { outcome: edit() };
      edits = Promise.allSettled([edits, started.outcome]).then(() => undefined);
      return Promise.resolve(started);
    });
    return outcome;
  }

  return { next, atRest, between };
}

export type Turns = ReturnType<typeof createTurns>;

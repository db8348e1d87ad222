import { LinkInterrupted } from "./errors";
import type { ObsEventType } from "./protocol";

/** With the heartbeat's second, a frozen PC is noticed within 6 s, and a 3 s stall drops nothing. */
const ANSWER_TIMEOUT_MS = 4500;
/** A frozen PC runs what it was sent whenever it wakes, so after this much silence commands stay here. */
const STALL_MS = 1000;
const QUIET_AFTER_REMOVAL_MS = 500;
/** OBS may show a wizard before it announces the end of a profile switch. */
const LONGEST_PROFILE_HOLD_MS = 4000;
/** A script that removes items without pause must not lock the remote out. */
const LONGEST_ITEM_HOLD_MS = 1000;

/** For how long after each of these events OBS is asked nothing. */
const HOLDS_MS = new Map<ObsEventType, number>([
  ["SceneRemoved", QUIET_AFTER_REMOVAL_MS],
  ["InputRemoved", QUIET_AFTER_REMOVAL_MS],
  ["SceneItemRemoved", QUIET_AFTER_REMOVAL_MS],
  ["CurrentProfileChanging", LONGEST_PROFILE_HOLD_MS],
  ["CurrentProfileChanged", 0],
]);
const STRUCTURE_CHANGE = /(Removed|Created|NameChanged|ListChanged|Reindexed)$/;

export const GATE_EVENTS = [...HOLDS_MS.keys()];

/**
 * Every request and event of one session passes here, because OBS can crash when it is asked
 * anything while it tears down scenes or a profile. A quit looks like removals until its very end, so
 * removals and requests both wait for a quiet moment.
 */
export function createGate(onSilence: () => void) {
  const unanswered = new Set<() => void>();
  let isShut = false;
  let silence: { since: number; commands: (() => void)[] } | null = null;
  let hold: {
    since: number;
    timer: ReturnType<typeof setTimeout>;
    events: (() => void)[];
    requests: (() => void)[];
  } | null = null;

  function release() {
    const held = hold ? [...hold.events, ...hold.requests] : [];
    hold = null;
    held.forEach((run) => run());
  }

  function hear() {
    const commands = silence?.commands ?? [];
    silence = null;
    commands.forEach((admit) => admit());
  }

  function awaitQuiet(type: ObsEventType) {
    if (hold && type === "SceneItemRemoved" && Date.now() - hold.since > LONGEST_ITEM_HOLD_MS) return;
    clearTimeout(hold?.timer);
    hold = {
      since: Date.now(),
      events: [],
      requests: [],
      ...hold,
      timer: setTimeout(release, HOLDS_MS.get(type)),
    };
  }

  return {
    passRequest<Answer>(send: () => Promise<Answer>, isCommand = false): Promise<Answer> {
      if (isShut) return Promise.reject(new LinkInterrupted());
      return new Promise((resolve, reject) => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const finish = () => {
          clearTimeout(timer);
          unanswered.delete(interrupt);
        };
        const interrupt = () => {
          finish();
          reject(new LinkInterrupted());
        };
        const start = () => {
          silence ??= { since: Date.now(), commands: [] };
          timer = setTimeout(onSilence, ANSWER_TIMEOUT_MS);
          void send().then(resolve, reject).then(finish).then(hear);
        };
        const askedAt = Date.now();
        const admit = () => {
          // By now the user has given up on that tap.
          if (isCommand && Date.now() - askedAt > ANSWER_TIMEOUT_MS) interrupt();
          else if (hold) hold.requests.push(admit);
          else if (isCommand && silence && Date.now() - silence.since > STALL_MS)
            silence.commands.push(admit);
          else start();
        };
        unanswered.add(interrupt);
        admit();
      });
    },

    passEvent(type: ObsEventType, deliver: () => void) {
      if (isShut) return;
      if (HOLDS_MS.has(type)) awaitQuiet(type);
      hear();
      if (hold && STRUCTURE_CHANGE.test(type)) hold.events.push(deliver);
      else deliver();
    },

    /** Drops whatever is held or unanswered, and lets nothing through until `open`. */
    shut() {
      isShut = true;
      clearTimeout(hold?.timer);
      hold = null;
      silence = null;
      unanswered.forEach((interrupt) => interrupt());
    },

    open() {
      isShut = false;
    },
  };
}

export type Gate = ReturnType<typeof createGate>;

import type { SettingsEditor, Sync } from "@scenelamp/contract/client";
import type { Settings } from "@scenelamp/contract/settings";
import { createStore } from "zustand/vanilla";
import { createReverter, hasRoomToRevert } from "./revert";

const MAX_STEPS = 100;

/** What a step did, and the name of what it did that to. */
export interface Deed {
  verb: "added" | "changed" | "moved" | "deleted" | "removed" | "arranged" | "cleared";
  name?: string;
}

interface Step {
  deed: Deed;
  before: Settings;
  after: Settings;
}

interface HistoryState {
  past: Step[];
  future: Step[];
  latest: { deed: Deed; outcome: "done" | "undone" | "redone" | "listFull" } | null;
}

/** Every step is sent at once, so the phone follows. Undo and redo are new edits that take a step back. */
export function createHistory({ store: settings, edit }: Pick<Sync, "store" | "edit">) {
  const store = createStore<HistoryState>(() => ({ past: [], future: [], latest: null }));
  const revert = createReverter(edit);

  function travel(from: "past" | "future", to: "past" | "future", outcome: "undone" | "redone") {
    const state = store.getState();
    const step = state[from].at(-1);
    if (!step) return;
    const { deed } = step;
    const before = settings.getState();
    if (!hasRoomToRevert(step.before, step.after, before))
      return store.setState({ latest: { deed, outcome: "listFull" } });
    revert(step.before, step.after);
    store.setState({
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], { deed, before, after: settings.getState() }],
      latest: { deed, outcome },
    });
  }

  return {
    store,
    undo: () => travel("past", "future", "undone"),
    redo: () => travel("future", "past", "redone"),
    dismissLatest: () => store.setState({ latest: null }),
    /** Makes any number of edits as one step. */
    perform<Result>(deed: Deed, change: (edit: SettingsEditor) => Result) {
      const before = settings.getState();
      const result = change(edit);
      const after = settings.getState();
      if (after !== before) {
        const past = [...store.getState().past, { deed, before, after }].slice(-MAX_STEPS);
        store.setState({ past, future: [], latest: { deed, outcome: "done" } });
      }
      return result;
    },
  };
}

export type History = ReturnType<typeof createHistory>;

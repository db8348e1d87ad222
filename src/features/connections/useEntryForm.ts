import { useState } from "react";
import { readEntry, tidyEntry, type Entry, type EntryProblems } from "./entry";

export function useEntryForm(initial: Entry, onEdit?: () => void) {
  const [entry, setEntry] = useState(initial);
  const [problems, setProblems] = useState<EntryProblems>({});

  function fill(fields: Partial<Entry>) {
    setEntry((last) => ({ ...last, ...fields }));
    setProblems({});
  }

  return {
    entry,
    problems,
    setProblems,
    fill,
    tidy: () => setEntry(tidyEntry),

    change(fields: Partial<Entry>) {
      fill(fields);
      onEdit?.();
    },

    /** What the fields say, or null once their problems are on show. */
    read(fields = entry) {
      const result = readEntry(fields);
      setEntry(tidyEntry(fields));
      setProblems("problems" in result ? result.problems : {});
      return "problems" in result ? null : result;
    },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;

import { useEffect, useState } from "react";
import { useScenesState } from "../../scenes";
import { useSources } from "../hooks";

/** The present name of the scene or source that a sheet was opened for. It closes with its collection. */
export function useSheetSubject(openedAs: string, onClose: () => void) {
  const { onRenamed } = useSources();
  const home = useScenesState((state) => state.home);
  const [openedIn] = useState(home);
  const [name, setName] = useState(openedAs);

  useEffect(() => onRenamed((from, to) => setName((last) => (last === from ? to : last))), [onRenamed]);
  useEffect(() => {
    if (home !== openedIn) onClose();
  }, [home, openedIn, onClose]);

  return name;
}

import { useMemo } from "react";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { useScenesState, type Side } from "../scenes";
import { differ } from "./aired";
import type { Sources } from "./sources";
import { viewFrom } from "./view";

export const [SourcesContext, useSources] = featureContext<Sources>("sources");

const useFrozenScene = () => useScenesState(({ studioMode, program }) => (studioMode ? program : null));

export function useSideView(side: Side) {
  const sources = useSources();
  const containers = useStore(sources.store);
  const wishes = useStore(sources.wishes);
  const aired = useStore(sources.aired, (state) => state.containers);
  const isSceneItselfOnAir = useStore(sources.aired, (state) => state.isSceneItselfOnAir);
  const studioMode = useScenesState((state) => state.studioMode);
  // Outside studio mode the program side is the same whichever scene is on, so a switch need not redo it.
  const program = useScenesState((state) => (studioMode || side === "preview" ? state.program : null));
  return useMemo(
    () => viewFrom({ containers, aired, isSceneItselfOnAir, wishes, program, studioMode, side }),
    [containers, aired, isSceneItselfOnAir, wishes, program, studioMode, side],
  );
}

/** How the program scene, and so its picture, is known to differ from what viewers get. */
export function useProgramDifference() {
  const sources = useSources();
  const scene = useFrozenScene();
  const current = useStore(sources.store, (containers) =>
    scene === null ? undefined : containers.get(scene),
  );
  const aired = useStore(sources.aired, ({ containers }) =>
    scene === null ? undefined : containers.get(scene),
  );
  const isBlackedOut = useStore(sources.isBlackedOut);
  const isDeleted = useScenesState(({ studioMode, program }) => studioMode && program === null);
  if (isDeleted) return "deletedOnAir";
  if (isBlackedOut) return "blackedOut";
  return differ(aired, current) ? "unairedEdits" : null;
}

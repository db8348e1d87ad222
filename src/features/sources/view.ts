import { withEntry } from "../../shared/maps";
import type { Side } from "../scenes";
import { addressOf, itemAt, reduceSources, type Containers } from "./state";
import { routesFrom, type PlacedItem } from "./tree";
import type { VisibilityWish } from "./visibility";

/** When a change to a row reaches viewers, where that is not what its tab suggests or still has to happen. */
export type Timing = "atOnce" | "waits" | "stillOnAir";

interface ViewParts {
  containers: Containers;
  aired: Containers;
  isSceneItselfOnAir: boolean;
  wishes: ReadonlyMap<string, VisibilityWish>;
  program: string | null;
  studioMode: boolean;
  side: Side;
}

export interface SideView {
  containers: Containers;
  timingOf(item: PlacedItem): Timing | null;
}

/** The items as one side shows them: under Program as viewers have them, and with unconfirmed taps on top. */
export function viewFrom(parts: ViewParts): SideView {
  const { containers, aired, isSceneItselfOnAir, wishes, program, studioMode, side } = parts;
  let shown = containers;
  if (program !== null && studioMode && side === "program") {
    const asAired = containers.get(program)?.map((item) => ({
      ...item,
      isShown: itemAt(aired, { container: program, id: item.id })?.isShown ?? false,
    }));
    if (asAired) shown = withEntry(shown, program, asAired);
  }
  for (const [key, { isShown }] of wishes)
    shown = reduceSources(shown, { type: "shown", address: addressOf(key), isShown });
  if (program === null || side === "program") return { containers: shown, timingOf: () => null };

  const onAir = routesFrom(
    studioMode ? withEntry(containers, program, aired.get(program) ?? []) : containers,
    program,
  );
  return {
    containers: shown,
    timingOf(item) {
      if (item.container !== program && onAir.get(item.container)?.isOpen) return "atOnce";
      if (!studioMode) return null;
      const wasAired = itemAt(aired, item)?.isShown ?? false;
      if (item.container === program && wasAired && !item.isShown) return "stillOnAir";
      if (item.container === program && isSceneItselfOnAir) return "atOnce";
      return item.isShown === wasAired ? null : "waits";
    },
  };
}

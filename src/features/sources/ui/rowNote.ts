import type { ColorRole } from "@scenelamp/contract/palette";
import type { TFunction } from "i18next";
import type { SourceRowModel } from "../rows";

const TIMING_COLORS = { atOnce: "danger", stillOnAir: "danger", waits: "accent" } as const;

/** The line under a source's name, with what matters most for the broadcast first. */
export function rowNote(
  row: SourceRowModel,
  opensToNothing: boolean,
  t: TFunction,
): { text: string; color: ColorRole } {
  if (row.isGone) return { text: t("sources.gone", { place: row.place }), color: "warning" };
  const parts = [
    row.timing && t(`sources.timing.${row.timing}`),
    row.isUnderHiddenParent && row.isShown && t("sources.parentHidden"),
    row.copies > 1 && t("sources.copy", { copy: row.copy, copies: row.copies }),
    row.place !== null && t("sources.place", { place: row.place }),
    opensToNothing && t(row.childCount === 0 ? "sources.empty" : "sources.allPinned"),
    row.childCount !== null &&
      !opensToNothing &&
      t(row.kind === "group" ? "sources.group" : "sources.nestedScene"),
  ];
  return { text: parts.filter(Boolean).join(" · "), color: row.timing ? TIMING_COLORS[row.timing] : "quiet" };
}

import type * as z from "zod";
import type { Refusal } from "./exchange";
import { MAX_LIST_LENGTH, type Tile } from "./fields";
import { applyEdits, mergeRecords, recordsOf, type SettingsDocument, winningStamp } from "./merge";
import { type Edit, editSchema, hasAllFields, recordOf } from "./records";
import { LIST_OF_TILE } from "./view";

/** An edit, or what is wrong with it. */
export type ParsedEdit = Edit | string;

function describe([issue]: z.core.$ZodIssue[]): string {
  if (!issue) return "";
  const ofLastOption = issue.code === "invalid_union" && issue.errors[issue.errors.length - 1];
  return ofLastOption ? describe(ofLastOption) : `${issue.path.join(".") || "edit"}: ${issue.message}`;
}

export const parseEdits = (sent: readonly unknown[]) =>
  sent.map((edit): ParsedEdit => {
    const parsed = editSchema.safeParse(edit);
    return parsed.success ? parsed.data : describe(parsed.error.issues);
  });

function reasonToRefuse(base: SettingsDocument, edit: Edit): Refusal["code"] | undefined {
  const records = base[edit.collection];
  if (edit.collection === "general" || "deleted" in edit || records.has(edit.id)) return undefined;
  if (!hasAllFields(recordOf(edit))) return "unknownRow";
  const rows = [...records.values()].filter(({ deleted }) => !deleted);
  return rows.length < MAX_LIST_LENGTH ? undefined : "listFull";
}

function deleteOrphanedTiles(base: SettingsDocument) {
  const orphans = [...base.tiles.values()].filter(({ fields }) => {
    const list = LIST_OF_TILE[fields.kind?.value as Tile["kind"]];
    return list && base[list].get(fields.refId?.value as string)?.deleted;
  });
  return mergeRecords(
    base,
    orphans.map((tile) => ({ ...tile, deleted: true, fields: {} })),
  );
}

function accept(base: SettingsDocument, edit: Edit, now: number) {
  // A stamp from the future counts as made just now: it wins today, and the next edit beats it.
  const updatedAt = Math.min(edit.updatedAt, winningStamp(base, edit, now));
  const merged = applyEdits(base, [{ ...edit, updatedAt }]);
  return "deleted" in edit || edit.collection === "tiles" ? deleteOrphanedTiles(merged) : merged;
}

/** What a server does with the edits of one request. `changed` holds the records to store. */
export function acceptEdits(base: SettingsDocument, edits: readonly ParsedEdit[], now: number) {
  const refused: Refusal[] = [];
  let merged = base;
  edits.forEach((edit, index) => {
    if (typeof edit === "string") return void refused.push({ index, code: "invalid", message: edit });
    const code = reasonToRefuse(merged, edit);
    if (code) refused.push({ index, code });
    else merged = accept(merged, edit, now);
  });
  const changed = recordsOf(merged).filter((record) => base[record.collection].get(record.id) !== record);
  return { merged, changed, refused };
}

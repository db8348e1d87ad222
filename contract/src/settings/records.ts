import * as z from "zod";
import { type Collection, FIELDS, GENERAL_ID, type ListName, LISTS, type Values } from "./fields";

/** `updatedAt` is in milliseconds since 1970, by the server's clock. */
export interface Stamped<Value = unknown> {
  value: Value;
  updatedAt: number;
}

/** What is stored for a row. A deleted one keeps its id and no fields. */
export interface SettingsRecord {
  collection: Collection;
  id: string;
  deleted: boolean;
  fields: Record<string, Stamped>;
}

/** Sets the fields that changed (a new row needs all of them), or deletes a row. */
export type Change =
  | { [C in Collection]: { collection: C; id: string; set: Partial<Values[C]> } }[Collection]
  | { collection: ListName; id: string; deleted: true };

export type Edit = Change & { updatedAt: number };

const updatedAt = z.int().nonnegative();
const rowId = z.string().regex(/^[\w-]{1,64}$/);

/** Strict, since a field that is dropped in silence would count as saved. */
const setting = <C extends Collection>(collection: C, id: z.ZodType<string> = rowId) =>
  z.object({
    collection: z.literal(collection),
    id,
    updatedAt,
    set: z.strictObject(FIELDS[collection]).partial(),
  });

export const editSchema: z.ZodType<Edit> = z.union([
  z.object({ collection: z.enum(LISTS), id: rowId, updatedAt, deleted: z.literal(true) }),
  z.discriminatedUnion("collection", [
    setting("general", z.literal(GENERAL_ID)),
    setting("quickMessages"),
    setting("links"),
    setting("sounds"),
    setting("tiles"),
  ]),
]);

/** Values were checked as edits. They are not checked again, so a stricter rule never drops an old row. */
export const recordSchema: z.ZodType<SettingsRecord> = z.object({
  collection: z.enum(["general", ...LISTS]),
  id: rowId,
  deleted: z.boolean(),
  fields: z.record(z.string(), z.object({ value: z.unknown(), updatedAt })),
});

export function recordOf(edit: Edit): SettingsRecord {
  const { collection, id, updatedAt } = edit;
  if ("deleted" in edit) return { collection, id, deleted: true, fields: {} };
  const given = Object.entries<unknown>(edit.set).filter(([, value]) => value !== undefined);
  const fields = Object.fromEntries(given.map(([name, value]) => [name, { value, updatedAt }]));
  return { collection, id, deleted: false, fields };
}

export const hasAllFields = ({ collection, fields }: SettingsRecord) =>
  Object.entries(FIELDS[collection]).every(([name, rule]) => name in fields || rule instanceof z.ZodOptional);

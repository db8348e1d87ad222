import type { Collection } from "./fields";
import { type Change, type Edit, recordOf, type SettingsRecord, type Stamped } from "./records";

export type Records = ReadonlyMap<string, SettingsRecord>;
export type SettingsDocument = Readonly<Record<Collection, Records>>;

export const EMPTY_DOCUMENT: SettingsDocument = {
  general: new Map(),
  quickMessages: new Map(),
  links: new Map(),
  sounds: new Map(),
  tiles: new Map(),
};

function beats(field: Stamped, rival: Stamped | undefined) {
  if (!rival) return true;
  if (field.updatedAt !== rival.updatedAt) return field.updatedAt > rival.updatedAt;
  // Any rule will do for a tie, as long as every device picks the same value.
  return JSON.stringify(field.value) > JSON.stringify(rival.value);
}

/** The merge rule: a deletion is final, else the latest stamp wins per field. Gives `known` if nothing is new. */
export function mergeRecord(known: SettingsRecord | undefined, incoming: SettingsRecord): SettingsRecord {
  if (known?.deleted) return known;
  if (!known || incoming.deleted) return incoming;
  const winners = Object.entries(incoming.fields).filter(([name, field]) => beats(field, known.fields[name]));
  return winners.length > 0
    ? { ...known, fields: { ...known.fields, ...Object.fromEntries(winners) } }
    : known;
}

/** The order of records and their repeats do not matter. Whatever does not change keeps its identity. */
export function mergeRecords(base: SettingsDocument, records: readonly SettingsRecord[]): SettingsDocument {
  const changed: Partial<Record<Collection, Map<string, SettingsRecord>>> = {};
  for (const record of records) {
    const { collection, id } = record;
    const known = (changed[collection] ?? base[collection]).get(id);
    const merged = mergeRecord(known, record);
    if (merged !== known) (changed[collection] ??= new Map(base[collection])).set(id, merged);
  }
  return Object.keys(changed).length > 0 ? { ...base, ...changed } : base;
}

export const applyEdits = (base: SettingsDocument, edits: readonly Edit[]) =>
  mergeRecords(base, edits.map(recordOf));

/** The document as it is stored and sent. `mergeRecords(EMPTY_DOCUMENT, records)` gives it back. */
export const recordsOf = (source: SettingsDocument) =>
  Object.values(source).flatMap((records) => [...records.values()]);

/** `now`, or later if the change needs that to win over the values that it replaces. */
export function winningStamp(base: SettingsDocument, change: Change, now: number) {
  const known = base[change.collection].get(change.id)?.fields ?? {};
  const names = "set" in change ? Object.keys(change.set) : [];
  return Math.max(Math.round(now), ...names.map((name) => (known[name]?.updatedAt ?? 0) + 1));
}

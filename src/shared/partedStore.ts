import type { KeyValueStore } from "./device";

interface Rows {
  getItem(key: string): Promise<string | null>;
  /** Writes all or nothing. */
  multiSet(rows: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

const rowKey = (key: string, index: number) => (index === 0 ? key : `${key}#${index}`);

/** Spreads a long value over several rows. The first row that is not full is its last. */
export function partedStore(rows: Rows, partLength: number): KeyValueStore {
  const rowsUsed = new Map<string, number>();

  /** At least `count` rows, and all that the key has filled before. */
  function claimRows(key: string, count: number) {
    const length = Math.max(count, rowsUsed.get(key) ?? 0);
    rowsUsed.set(key, length);
    return Array.from({ length }, (_, index) => rowKey(key, index));
  }

  function split(value: string): string[] {
    if (value.length < partLength) return [value];
    // Half an emoji does not survive being stored.
    const end = partLength + Number((value.codePointAt(partLength - 1) ?? 0) > 0xffff);
    return [value.slice(0, end), ...split(value.slice(end))];
  }

  async function readFrom(key: string, index: number): Promise<string | null> {
    const part = await rows.getItem(rowKey(key, index));
    claimRows(key, index + 1);
    return part === null || part.length < partLength ? part : part + ((await readFrom(key, index + 1)) ?? "");
  }

  return {
    get: (key) => readFrom(key, 0),
    set(key, value) {
      const parts = split(value);
      return rows.multiSet(claimRows(key, parts.length).map((row, index) => [row, parts[index] ?? ""]));
    },
    remove: (key) => rows.multiRemove(claimRows(key, 1)),
  };
}

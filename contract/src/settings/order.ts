interface Ordered {
  id: string;
  order: number;
}

/** The order that puts a new row at the end of a sorted list. */
export const nextOrder = (rows: readonly Ordered[]) => Math.floor(rows[rows.length - 1]?.order ?? 0) + 1;

/**
 * The orders to set so that the row at `from` ends at `to`. As a rule only that row changes, so moves made
 * on two devices both survive. All are renumbered when there is no room between its neighbours.
 */
export function reorder(rows: readonly Ordered[], from: number, to: number): Ordered[] {
  const moved = rows[from];
  if (!moved || !rows[to] || from === to) return [];
  const others = rows.filter((row) => row !== moved);
  const before = others[to - 1]?.order ?? rows[to].order - 2;
  const after = others[to]?.order ?? before + 2;
  const order = (before + after) / 2;
  if (before < order && order < after) return [{ id: moved.id, order }];
  return [...others.slice(0, to), moved, ...others.slice(to)].map(({ id }, index) => ({
    id,
    order: index + 1,
  }));
}

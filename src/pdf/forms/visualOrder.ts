import type { Rect } from '../../core/geometry';

/** A field joins a row if its top is at most this share of a line below the row's top. */
const ROW_TOLERANCE = 0.6;
/** Tall fields count as one line, so that the rows beside them stay separate. */
const MAX_LINE_HEIGHT = 20;

/** Sorts into rows from top to bottom, and each row from left to right. */
export function sortVisually<Item>(items: readonly Item[], getRect: (item: Item) => Rect): Item[] {
  const rows: { limit: number; items: Item[] }[] = [];
  for (const item of [...items].sort((first, second) => getRect(first).y - getRect(second).y)) {
    const { y, height } = getRect(item);
    const row = rows.at(-1);
    if (row && y <= row.limit) row.items.push(item);
    else rows.push({ limit: y + Math.min(height, MAX_LINE_HEIGHT) * ROW_TOLERANCE, items: [item] });
  }
  return rows.flatMap((row) =>
    row.items.sort((first, second) => getRect(first).x - getRect(second).x),
  );
}

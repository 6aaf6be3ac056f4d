import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

/** Returns the value that has half of the total weight on each side, or NaN for no items. */
export function getWeightedMedian<Item extends object>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  let remainingWeight = sumBy(items, getWeight) / 2;
  const middle = sortBy(items, [getValue]).find(
    (item) => (remainingWeight -= getWeight(item)) <= 0,
  );
  return middle ? getValue(middle) : NaN;
}

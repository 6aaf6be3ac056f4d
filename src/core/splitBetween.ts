/** Splits `items` between each pair of neighbours for which `isBreak` is true. */
export function splitBetween<Item>(
  items: readonly Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && !isBreak(items[index - 1]!, item)) groups.at(-1)!.push(item);
    else groups.push([item]);
  });
  return groups;
}

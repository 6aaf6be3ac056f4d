/** Returns the last of the items with the lowest cost, if that cost is at most `maxCost`. */
export function findLowestCost<Item>(
  items: readonly Item[],
  getCost: (item: Item, index: number) => number,
  maxCost = Infinity,
): Item | undefined {
  let best: { item?: Item; cost: number } = { cost: maxCost };
  items.forEach((item, index) => {
    const cost = getCost(item, index);
    if (cost <= best.cost) best = { item, cost };
  });
  return best.item;
}

import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  let counter = 0;
  const getNumber = (minimum: number, maximum: number) => {
    const digest = createHash('sha1').update(`${seed} ${counter++}`).digest();
    return minimum + (digest.readUInt32BE() / 2 ** 32) * (maximum - minimum);
  };
  return {
    getNumber,
    getItem: <Item>(items: readonly Item[]) => items[Math.floor(getNumber(0, items.length))]!,
    getBoolean: (probability = 0.5) => getNumber(0, 1) < probability,
  };
}

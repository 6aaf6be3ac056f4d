import { maxBy } from 'es-toolkit/array';

import type { Blob } from './ink';

/** Multiples of the height of the letters involved. */
const MAX_LETTER_GAP = 1.3;
const MIN_OVERLAP = 0.65;
const MAX_HEIGHT_RATIO = 2.1;
/** How fast a chain's vertical extent follows its latest letter. */
const TRACKING_RATE = 0.45;

interface Chain {
  letters: Blob[];
  right: number;
  top: number;
  bottom: number;
}

/** Returns how well `letter` continues `chain`, from 0 to 1. */
function scoreFit(chain: Chain, letter: Blob): number {
  const height = chain.bottom - chain.top;
  const smaller = Math.min(height, letter.height);
  const larger = Math.max(height, letter.height);
  const overlap = Math.min(chain.bottom, letter.bottom) - Math.max(chain.top, letter.top);
  return overlap < MIN_OVERLAP * smaller || larger > MAX_HEIGHT_RATIO * smaller
    ? 0
    : overlap / larger;
}

/** Links each letter to the chain on its left that it overlaps most. */
export function chainLetters(letters: readonly Blob[]): Blob[][] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];
  for (const letter of [...letters].sort((first, second) => first.left - second.left)) {
    openChains = openChains.filter(
      ({ right, top, bottom }) => letter.left - right <= MAX_LETTER_GAP * (bottom - top),
    );
    const best = maxBy(openChains, (chain) => scoreFit(chain, letter));
    if (best && scoreFit(best, letter) > 0) {
      best.letters.push(letter);
      best.right = Math.max(best.right, letter.right);
      best.top += TRACKING_RATE * (letter.top - best.top);
      best.bottom += TRACKING_RATE * (letter.bottom - best.bottom);
    } else {
      const { right, top, bottom } = letter;
      const chain = { letters: [letter], right, top, bottom };
      chains.push(chain);
      openChains.push(chain);
    }
  }
  return chains.map((chain) => chain.letters);
}

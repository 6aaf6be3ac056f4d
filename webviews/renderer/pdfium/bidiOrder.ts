import { RIGHT_TO_LEFT_CHARACTER } from '../../../src/core/scripts';

type Direction = 'ltr' | 'rtl';

function getDirection({ text }: { text: string }): Direction | undefined {
  if (RIGHT_TO_LEFT_CHARACTER.test(text)) return 'rtl';
  return /\p{L}/u.test(text) ? 'ltr' : undefined;
}

export function hasMixedDirections(words: readonly { text: string }[]): boolean {
  return (
    words.some(({ text }) => RIGHT_TO_LEFT_CHARACTER.test(text)) &&
    words.some((word) => getDirection(word) === 'ltr')
  );
}

/** The direction of the words at both ends if they agree, or else of most of the words. */
function getBaseDirection(words: readonly { text: string }[]): Direction {
  const directions = words.flatMap((word) => getDirection(word) ?? []);
  if (directions[0] === directions.at(-1)) return directions[0] ?? 'ltr';
  const rightToLeftCount = directions.filter((direction) => direction === 'rtl').length;
  return rightToLeftCount * 2 >= directions.length ? 'rtl' : 'ltr';
}

/**
 * Returns the words of one line, given from left to right, in reading order. PDFium reverses every
 * word of a mixed line, the left-to-right phrases included.
 */
export function sortInReadingOrder<Word extends { text: string }>(words: readonly Word[]): Word[] {
  const baseDirection = getBaseDirection(words);
  const sorted = baseDirection === 'rtl' ? [...words].reverse() : words;
  const readingOrder: Word[] = [];
  /** Words since the last one in the base direction, starting with one against it. */
  let phrase: Word[] = [];
  const closePhrase = () => {
    const end = phrase.map((word) => getDirection(word) !== undefined).lastIndexOf(true) + 1;
    readingOrder.push(...phrase.slice(0, end).reverse(), ...phrase.slice(end));
    phrase = [];
  };
  for (const word of sorted) {
    const direction = getDirection(word);
    if (direction === baseDirection) closePhrase();
    const isInPhrase = direction ? direction !== baseDirection : phrase.length > 0;
    (isInPhrase ? phrase : readingOrder).push(word);
  }
  closePhrase();
  return readingOrder;
}

import { sortBy } from 'es-toolkit/array';

import { getQuadWidth, sliceQuad } from '../core/quads';
import { CJK_CHARACTER } from '../core/scripts';
import { splitBetween } from '../core/splitBetween';
import type { ScanWord } from './mosaic';
import { getStripLength, getWordOffset, type Strip } from './strips';
import { mergeReadings } from './voting';

const MIN_SETTLED_CONFIDENCE = 0.85;
const MIN_SETTLED_FIGURE_CONFIDENCE = 0.92;
/** Limits the time spent on a page that is hard to read. In multiples of the letter height. */
const MAX_TOTAL_LENGTH = 400;

/** Each gives the engine another chance: with wider letters, joined strokes or crisper edges. */
const VARIANTS: Pick<Strip, 'stretch' | 'filter'>[] = [
  { stretch: 1.2, filter: 'sharpen' },
  { stretch: 1.05, filter: 'smooth' },
];

export type StripReader = (strips: Strip[]) => Promise<ScanWord[][]>;

/** Consecutive words of a strip, and the part of the strip that shows them. */
interface Passage {
  strip: Strip;
  words: ScanWord[];
  isSettled: boolean;
}

/** No dictionary helps with figures, so they must be read with more confidence than words. */
function isConvincing({ text, confidence }: ScanWord): boolean {
  return confidence >= (/\d/.test(text) ? MIN_SETTLED_FIGURE_CONFIDENCE : MIN_SETTLED_CONFIDENCE);
}

/** Splits a strip into settled passages, and doubtful ones with a word of context on each side. */
function splitIntoPassages(strip: Strip, words: ScanWord[]): Passage[] {
  if (words.length === 0) return [{ strip, words, isSettled: strip.isDoubtful }];
  // The boxes of CJK words are too inexact to cut between.
  if (words.some(({ text }) => CJK_CHARACTER.test(text))) {
    return [{ strip, words, isSettled: true }];
  }
  const isSettled = (index: number) =>
    words.slice(Math.max(0, index - 1), index + 2).every(isConvincing);
  /** The middle of the space before a word, as a fraction of the strip's width. */
  const getBoundary = (index: number) => {
    if (index === 0 || index === words.length) return index / words.length;
    return (
      (getWordOffset(strip, words[index - 1]!, 1) + getWordOffset(strip, words[index]!, 0)) /
      2 /
      getQuadWidth(strip.quad)
    );
  };
  const runs = splitBetween(
    [...words.keys()],
    (previous, next) => isSettled(previous) !== isSettled(next),
  );
  return runs.map((indexes) => {
    const [first, end] = [indexes[0]!, indexes.at(-1)! + 1];
    const quad = sliceQuad(strip.quad, getBoundary(first), getBoundary(end));
    return {
      strip: { ...strip, quad },
      words: words.slice(first, end),
      isSettled: isSettled(first) || getBoundary(end) <= getBoundary(first),
    };
  });
}

/** Reads the doubtful words again, drawn differently, and keeps the best supported reading. */
export async function rereadDoubtfulWords(
  strips: readonly Strip[],
  wordsByStrip: readonly ScanWord[][],
  readStrips: StripReader,
): Promise<ScanWord[][]> {
  const passagesByStrip = strips.map((strip, index) =>
    splitIntoPassages(strip, wordsByStrip[index] ?? []),
  );
  let remainingLength = MAX_TOTAL_LENGTH;
  const doubtful = sortBy(
    passagesByStrip.flat().filter(({ isSettled }) => !isSettled),
    [
      ({ strip }) => Number(strip.isDoubtful),
      ({ words }) => Math.min(...words.map(({ confidence }) => confidence), 1),
    ],
  ).filter(({ strip }) => (remainingLength -= getStripLength(strip)) >= 0);

  const readings = await readStrips(
    VARIANTS.flatMap(({ stretch, filter }) =>
      doubtful.map(({ strip, words }) => ({
        ...strip,
        stretch: strip.stretch * stretch,
        filter,
        opensZeros: words.some(({ text }) => /\d/.test(text)),
      })),
    ),
  );
  doubtful.forEach((passage, index) => {
    const others = VARIANTS.map(
      (_, variantIndex) => readings[variantIndex * doubtful.length + index] ?? [],
    );
    passage.words = mergeReadings(passage.strip, [passage.words, ...others]);
  });
  return passagesByStrip.map((passages) => passages.flatMap(({ words }) => words));
}

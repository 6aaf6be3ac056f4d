import { maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { getDistance } from '../core/geometry';
import { getQuadPoint, getQuadWidth, sliceQuad } from '../core/quads';
import { CJK_CHARACTER } from '../core/scripts';
import { splitBetween } from '../core/splitBetween';
import { getMeanConfidence } from './cleanLine';
import type { ScanWord } from './mosaic';
import { getStripLength, type Strip } from './strips';

const MIN_SETTLED_CONFIDENCE = 0.85;
const MIN_SETTLED_FIGURE_CONFIDENCE = 0.92;
/** Limits the time spent on a page that is hard to read. In multiples of the letter height. */
const MAX_TOTAL_LENGTH = 400;

const MIN_AGREED_CONFIDENCE = 0.7;
const BASE_VOTE_WEIGHT = 0.15;
/** A space between letters, or punctuation between digits. */
const INNER_SEPARATOR = /\p{L} (?=\p{L})|\d[.,/:-](?=\d)/gu;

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
  if (words.some(({ text }) => CJK_CHARACTER.test(text)))
    return [{ strip, words, isSettled: true }];
  const isSettled = (index: number) =>
    words.slice(Math.max(0, index - 1), index + 2).every(isConvincing);
  const start = getQuadPoint(strip.quad, { x: 0, y: 0.5 });
  const getOffset = ({ quad }: ScanWord, x: number) =>
    getDistance(start, getQuadPoint(quad, { x, y: 0.5 }));
  /** The middle of the space before a word, as a fraction of the strip's width. */
  const getBoundary = (index: number) => {
    if (index === 0 || index === words.length) return index / words.length;
    return (
      (getOffset(words[index - 1]!, 1) + getOffset(words[index]!, 0)) / 2 / getQuadWidth(strip.quad)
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

/** Splits the readings of one passage wherever all of them have a space. */
function alignReadings(strip: Strip, readings: ScanWord[][]): ScanWord[][][] {
  const start = getQuadPoint(strip.quad, { x: 0, y: 0.5 });
  const spans = readings.flatMap((words, readingIndex) =>
    words.map((word) => {
      const getOffset = (x: number) => getDistance(start, getQuadPoint(word.quad, { x, y: 0.5 }));
      const inset = Math.min(0.3, (0.35 * strip.letterHeight) / getQuadWidth(word.quad));
      return { word, readingIndex, from: getOffset(inset), to: getOffset(1 - inset) };
    }),
  );
  let reach = 0;
  const groups = splitBetween(sortBy(spans, [({ from }) => from]), (previous, next) => {
    reach = Math.max(reach, previous.to);
    return next.from > reach;
  });
  return groups.map((group) =>
    readings.map((_, index) =>
      group.filter(({ readingIndex }) => readingIndex === index).map(({ word }) => word),
    ),
  );
}

const getText = (words: readonly ScanWord[]) => words.map(({ text }) => text).join(' ');

/**
 * Chooses the letters and digits that the most confidence stands behind. Among the readings that
 * agree on them, it prefers the most separators: the engine drops more than it invents.
 */
function vote(readings: ScanWord[][]): ScanWord[] {
  const getKey = (words: ScanWord[]) => getText(words).replace(/[^\p{L}\p{N}]/gu, '');
  const getWeight = (words: ScanWord[]) => BASE_VOTE_WEIGHT + getMeanConfidence(words) ** 2;
  const countSeparators = (words: ScanWord[]) => getText(words).match(INNER_SEPARATOR)?.length ?? 0;
  const groups = [...new Set(readings.map(getKey))].map((key) =>
    readings.filter((words) => getKey(words) === key),
  );
  const winners = maxBy(groups, (group) => sumBy(group, getWeight)) ?? [];
  const best = maxBy(winners, (words) => countSeparators(words) + getMeanConfidence(words)) ?? [];
  // Agreement says more about a word than the engine's confidence in any one reading.
  const agreement = winners.length / readings.length;
  return best.map((word) => ({
    ...word,
    confidence: word.confidence * Math.sqrt(agreement),
    isUncertain: agreement < 1 || word.confidence < MIN_AGREED_CONFIDENCE,
  }));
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
    const aligned = alignReadings(passage.strip, [passage.words, ...others]);
    passage.words = aligned.flatMap(vote);
  });
  return passagesByStrip.map((passages) => passages.flatMap(({ words }) => words));
}

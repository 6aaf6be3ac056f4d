import { maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { getQuadWidth } from '../core/quads';
import { splitBetween } from '../core/splitBetween';
import { getMeanConfidence } from './cleanLine';
import type { ScanWord } from './mosaic';
import { getWordOffset, type Strip } from './strips';

/** Word boxes are inexact, so this share of a letter's height is ignored at each end. */
const INSET = 0.35;
const MAX_INSET_SHARE = 0.3;
const MIN_AGREED_CONFIDENCE = 0.7;
const BASE_VOTE_WEIGHT = 0.15;
/** A space between letters, or punctuation between digits. */
const INNER_SEPARATOR = /\p{L} (?=\p{L})|\d[.,/:-](?=\d)/gu;

/** Splits the readings of one passage wherever all of them have a space. */
function alignReadings(strip: Strip, readings: ScanWord[][]): ScanWord[][][] {
  const spans = readings.flatMap((words, readingIndex) =>
    words.map((word) => {
      const inset = Math.min(
        MAX_INSET_SHARE,
        (INSET * strip.letterHeight) / getQuadWidth(word.quad),
      );
      return {
        word,
        readingIndex,
        from: getWordOffset(strip, word, inset),
        to: getWordOffset(strip, word, 1 - inset),
      };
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
function selectByVote(readings: ScanWord[][]): ScanWord[] {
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

/** Combines several readings of `strip` word by word. */
export function mergeReadings(strip: Strip, readings: ScanWord[][]): ScanWord[] {
  return alignReadings(strip, readings).flatMap(selectByVote);
}

import createBidi from 'bidi-js';

import type { GlyphRun } from './model';

const bidi = createBidi();

/** Right-to-left letters, Arabic digits and the controls that start right-to-left text. */
const MAY_REORDER = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * bidi-js reads UTF-16 code units, so it takes the surrogates of emoji for left-to-right letters.
 * A line break within a paragraph must not restart the direction either.
 */
const NEUTRAL_CODE_UNITS = /[\ud83c-\ud83e][\udc00-\udfff]|\n/g;

export interface BidiParagraph {
  isRightToLeft: boolean;
  /** One level per UTF-16 code unit; null when the whole text is at level 0. */
  levels: Uint8Array | null;
}

export function resolveLevels(text: string): BidiParagraph {
  if (!MAY_REORDER.test(text)) return { isRightToLeft: false, levels: null };
  const { levels, paragraphs } = bidi.getEmbeddingLevels(
    text.replace(NEUTRAL_CODE_UNITS, (match) => '*'.repeat(match.length)),
  );
  return { isRightToLeft: paragraphs[0]?.level === 1, levels };
}

/** Sorts the runs of one line from logical order into left-to-right order. */
export function reorderRuns(runs: GlyphRun[], paragraph: BidiParagraph): GlyphRun[] {
  if (!paragraph.levels) return runs;
  // Each run stands in as one letter.
  const indices = bidi.getReorderedIndices('x'.repeat(runs.length), {
    levels: Uint8Array.from(runs, (run) => run.level),
    paragraphs: [{ start: 0, end: runs.length - 1, level: Number(paragraph.isRightToLeft) }],
  });
  return indices.flatMap((index) => runs[index] ?? []);
}

/** Swaps brackets and other mirrored characters, as right-to-left text displays them. */
export function getMirroredText(text: string): string {
  return Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join(
    '',
  );
}

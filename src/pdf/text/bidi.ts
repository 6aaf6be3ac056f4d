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

/** An embedding, override or isolate, which can reach across any distance. */
const EXPLICIT_CONTROL = /[\u202a-\u202e\u2066-\u2069]/;
/** Latin, Hebrew and Arabic letters, whose direction does not depend on the text around them. */
const STRONG_LETTER = /[A-Za-z\u05d0-\u05ea\u0621-\u064a]/g;
/** About 10 ms on Hermes. */
const MIN_SECTION_LENGTH = 5000;

export interface BidiParagraph {
  isRightToLeft: boolean;
  /** One level per UTF-16 code unit; null when the whole text is at level 0. */
  levels: Uint8Array | null;
  /** Fills in `levels` up to at least the offset `end`. */
  resolveUpTo(end: number): void;
}

/** Returns the offset after the letter that ends the section that begins at `start`. */
function findSectionEnd(text: string, start: number): number {
  STRONG_LETTER.lastIndex = start + MIN_SECTION_LENGTH;
  return STRONG_LETTER.test(text) ? STRONG_LETTER.lastIndex : text.length;
}

/**
 * A long paragraph is resolved in sections, each of which starts with the last letter of the one
 * before. The only difference is that brackets in different sections are not paired.
 */
export function resolveLevels(text: string): BidiParagraph {
  if (!MAY_REORDER.test(text)) return { isRightToLeft: false, levels: null, resolveUpTo() {} };
  const hasControls = EXPLICIT_CONTROL.test(text);
  const levels = new Uint8Array(text.length);
  let resolvedEnd = 0;

  function resolveSection(direction?: 'ltr' | 'rtl') {
    const start = Math.max(resolvedEnd - 1, 0);
    resolvedEnd = hasControls ? text.length : findSectionEnd(text, start);
    const section = text
      .slice(start, resolvedEnd)
      .replace(NEUTRAL_CODE_UNITS, (match) => '*'.repeat(match.length));
    const result = bidi.getEmbeddingLevels(section, direction);
    levels.set(result.levels, start);
    return result;
  }

  const isRightToLeft = resolveSection().paragraphs[0]?.level === 1;
  return {
    isRightToLeft,
    levels,
    resolveUpTo(end) {
      while (resolvedEnd < end) resolveSection(isRightToLeft ? 'rtl' : 'ltr');
    },
  };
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

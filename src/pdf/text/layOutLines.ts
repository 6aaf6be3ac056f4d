import { reorderRuns, resolveLevels } from './bidi';
import { normalizeCharacters } from './characters';
import { findLineBreaks } from './lineBreaks';
import {
  ASCENT,
  createRun,
  DESCENT,
  type GlyphRun,
  sumWidths,
  type TextLine,
  type TextSpan,
  UNITS_PER_EM,
} from './model';
import type { TextShaper } from './shaper';

export interface LineOptions {
  fontSize: number;
  /** In points. Without it, only `\n` ends a line. */
  maxWidth?: number;
}

/** Returns a function that shapes consecutive ranges of the spans' joined text. */
function createRangeShaper(shaper: TextShaper, spans: TextSpan[], levels: Uint8Array | null) {
  let spanIndex = 0;
  let spanStart = 0;
  return (rangeStart: number, rangeEnd: number): GlyphRun[] => {
    const runs: GlyphRun[] = [];
    let start = rangeStart;
    for (let span = spans[spanIndex]; span && start < rangeEnd; span = spans[spanIndex]) {
      const spanEnd = spanStart + span.text.length;
      if (start >= spanEnd) {
        spanIndex += 1;
        spanStart = spanEnd;
        continue;
      }
      const level = levels?.[start] ?? 0;
      const limit = Math.min(rangeEnd, spanEnd);
      let end = levels ? start + 1 : limit;
      while (end < limit && levels?.[end] === level) end += 1;
      const word = span.text.slice(start - spanStart, end - spanStart);
      for (const run of shaper.shapeWord(word, span, level)) runs.push(run);
      start = end;
    }
    return runs;
  };
}

function splitIntoClusters({ font, level, clusters }: GlyphRun): GlyphRun[] {
  return clusters.map((cluster) => createRun(font, level, [cluster]));
}

/** Returns `end` moved back over the spaces and line break that may hang past the margin. */
function findWordEnd(text: string, start: number, end: number): number {
  let wordEnd = end;
  while (wordEnd > start && (text[wordEnd - 1] === ' ' || text[wordEnd - 1] === '\n')) wordEnd -= 1;
  return wordEnd;
}

/**
 * Breaks one paragraph into lines, of which there is at least one. A word that is wider than
 * `maxWidth` is broken between clusters. Call `shaper.loadFonts(spans)` first.
 */
export function* layOutLines(
  shaper: TextShaper,
  paragraphSpans: readonly TextSpan[],
  { fontSize, maxWidth = Infinity }: LineOptions,
): Generator<TextLine, void> {
  const spans = paragraphSpans.map((span) => ({ ...span, text: normalizeCharacters(span.text) }));
  const text = spans.map((span) => span.text).join('');
  const paragraph = resolveLevels(text);
  const shapeRange = createRangeShaper(shaper, spans, paragraph.levels);
  const scale = fontSize / UNITS_PER_EM;
  const maxLineWidth = maxWidth / scale;

  let runs: GlyphRun[] = [];
  let lineWidth = 0;
  let spaces: GlyphRun[] = [];

  const isOverflowing = (width: number) => {
    const usedWidth = lineWidth + sumWidths(spaces);
    return usedWidth > 0 && usedWidth + width > maxLineWidth;
  };
  const appendRun = (run: GlyphRun) => {
    for (const space of spaces) runs.push(space);
    runs.push(run);
    lineWidth += sumWidths(spaces) + run.width;
    spaces = [];
  };
  const finishLine = (): TextLine => {
    const line = {
      runs: reorderRuns(runs, paragraph),
      fontSize,
      width: lineWidth * scale,
      ascent: ASCENT * scale,
      descent: DESCENT * scale,
      isRightToLeft: paragraph.isRightToLeft,
    };
    runs = [];
    lineWidth = 0;
    spaces = [];
    return line;
  };

  let start = 0;
  for (const end of findLineBreaks(text, shaper.splitThaiWords)) {
    paragraph.resolveUpTo(end);
    const wordEnd = findWordEnd(text, start, end);
    const word = shapeRange(start, wordEnd);
    const wordWidth = sumWidths(word);
    if (wordWidth > maxLineWidth) {
      for (const cluster of word.flatMap(splitIntoClusters)) {
        if (isOverflowing(cluster.width)) yield finishLine();
        appendRun(cluster);
      }
    } else if (word.length > 0) {
      if (isOverflowing(wordWidth)) yield finishLine();
      word.forEach(appendRun);
    }
    if (text[end - 1] === '\n') yield finishLine();
    else spaces = spaces.concat(shapeRange(wordEnd, end));
    start = end;
  }
  yield finishLine();
}

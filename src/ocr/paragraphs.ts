import { median } from 'es-toolkit/math';

import { getQuadWidth } from '../core/quads';
import { joinWordTexts, needsSpaceBetween } from '../core/scripts';
import { splitBetween } from '../core/splitBetween';
import { groupWords, type LayerWord } from '../pdf/text-layer/model';
import type { TextLine } from './textLines';

/** Multiples of the height of the text. */
const MAX_LINE_PITCH = 2.6;
const MIN_INDENT = 0.7;
const FIT_TOLERANCE = 1.2;
const MIN_PROSE_WIDTH = 10;

const MAX_PITCH_GROWTH = 1.25;
const MAX_HEIGHT_RATIO = 1.35;
/** How many lines before and after a line give the edges of its column. */
const NEIGHBOR_COUNT = 3;
const LIST_MARKER = /^([•·▪◦*–-]|\(?\d{1,2}[.)]|\(?[a-z]\))$/;
const SENTENCE_END = /[.!?:。！？]["'”’»)]?$/;

function getPitch(upper: TextLine, lower: TextLine): number {
  return (lower.centerY - upper.centerY) / upper.height;
}

/** A writer ended `line` early if the first word of `next` would have fitted on it. */
function isEndedEarly(line: TextLine, next: TextLine, neighbors: readonly TextLine[]): boolean {
  const column = neighbors.filter((other) => other.left < line.right && line.left < other.right);
  const columnRight = Math.max(line.right, ...column.map(({ right }) => right));
  const room = columnRight - line.right - FIT_TOLERANCE * line.height;
  return (
    room > getQuadWidth(next.words[0]!.quad) ||
    columnRight - line.left < MIN_PROSE_WIDTH * line.height
  );
}

/** Tells a table's row from a loosely justified line, which has wide gaps too. */
function hasFigures({ words }: TextLine): boolean {
  return words.some(({ text }) => /\d/.test(text));
}

/** Groups lines that are in reading order. */
export function splitParagraphs<Line extends TextLine>(lines: readonly Line[]): Line[][] {
  const pitches = lines.slice(1).map((line, index) => getPitch(lines[index]!, line));
  const usualPitch = median(pitches.filter((pitch) => pitch > 0 && pitch < MAX_LINE_PITCH)) || 1;

  return splitBetween(lines, (line, next) => {
    const index = lines.indexOf(line);
    const neighbors = lines.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1);
    const pitch = getPitch(line, next);
    const endsSentence = SENTENCE_END.test(line.words.at(-1)!.text);
    const isMidSentence = !endsSentence && /^\p{Ll}/u.test(next.words[0]!.text);
    const hasOtherSize =
      Math.max(line.height, next.height) > MAX_HEIGHT_RATIO * Math.min(line.height, next.height);
    const startsColumn = pitch <= 0;
    const isIndented = next.left - line.left > MIN_INDENT * next.height;
    return (
      [line, next].some((row) => row.isRow && (!isMidSentence || hasFigures(row))) ||
      pitch > MAX_PITCH_GROWTH * usualPitch ||
      LIST_MARKER.test(next.words[0]!.text) ||
      (endsSentence && (startsColumn || isIndented)) ||
      (!isMidSentence && (hasOtherSize || isEndedEarly(line, next, neighbors)))
    );
  });
}

export function groupParagraphs(words: readonly LayerWord[]): LayerWord[][] {
  return groupWords(words, 'paragraphIndex');
}

/** A hyphen at the end of a line is dropped before a lowercase letter, and kept in "Anglo-Saxon". */
function appendLine(text: string, line: string): string {
  if (/\p{L}-$/u.test(text.slice(-3)))
    return (/^\p{Ll}/u.test(line) ? text.slice(0, -1) : text) + line;
  return text + (needsSpaceBetween(text.slice(-2), line) ? ' ' : '') + line;
}

export interface Paragraph {
  text: string;
  /** The index in `pages` of the page on which it starts. */
  listIndex: number;
  /** Its words on that page. */
  words: LayerWord[];
}

/** A paragraph that a page break cuts in mid-sentence is rejoined. */
export function listParagraphs(pages: readonly (readonly LayerWord[])[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const [listIndex, page] of pages.entries()) {
    const words = page.filter(({ text }) => text.trim() !== '');
    groupParagraphs(words).forEach((paragraph, index) => {
      const text = groupWords(paragraph, 'lineIndex').map(joinWordTexts).reduce(appendLine);
      const previous = paragraphs.at(-1);
      const isContinued =
        index === 0 && previous && /[\p{L},-]$/u.test(previous.text) && /^\p{Ll}/u.test(text);
      if (isContinued) previous.text = appendLine(previous.text, text);
      else paragraphs.push({ text, listIndex, words: paragraph });
    });
  }
  return paragraphs;
}

/** Returns the text of each paragraph. */
export function joinParagraphs(pages: readonly (readonly LayerWord[])[]): string[] {
  return listParagraphs(pages).map(({ text }) => text);
}

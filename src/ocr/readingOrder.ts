import { sortBy } from 'es-toolkit/array';

import { mapQuad } from '../core/geometry';
import { RIGHT_TO_LEFT_CHARACTER } from '../core/scripts';
import { findTextLines, type PositionedWord, type TextLine } from './textLines';

/** Distances between the centres of lines, as multiples of their height. */
const MAX_PARAGRAPH_PITCH = 1.6;
const MAX_COLUMN_PITCH = 4;
const MAX_HEIGHT_ERROR = 1.4;

function sharesColumn(first: TextLine, second: TextLine): boolean {
  return first.left < second.right && second.left < first.right;
}

function sharesRow(first: TextLine, second: TextLine): boolean {
  return Math.abs(first.centerY - second.centerY) < (first.height + second.height) / 2;
}

function getPitch(upper: TextLine, lower: TextLine): number {
  // A line without ascenders measures low, so the larger height counts unless it is a heading's.
  const smaller = Math.min(upper.height, lower.height);
  const height = Math.min(Math.max(upper.height, lower.height), MAX_HEIGHT_ERROR * smaller);
  return (lower.centerY - upper.centerY) / height;
}

/** A line is read after those above it in its column, and after those to its left in its row. */
function isReadBefore(first: TextLine, second: TextLine): boolean {
  return sharesColumn(first, second)
    ? first.centerY < second.centerY
    : first.left < second.left && sharesRow(first, second);
}

function isJustAbove(upper: TextLine, lower: TextLine): boolean {
  return (
    sharesColumn(upper, lower) &&
    upper.centerY < lower.centerY &&
    getPitch(upper, lower) <= MAX_PARAGRAPH_PITCH
  );
}

/** Text that flows around a picture or a caption is followed to the end of its column. */
function continuesRun(
  run: readonly TextLine[],
  below: TextLine,
  unread: readonly TextLine[],
): boolean {
  const previous = run.at(-1)!;
  const startsEarlierColumn = (line: TextLine) =>
    line.right <= below.left && sharesRow(line, below) && sharesColumn(previous, line);
  const isRival = (line: TextLine) =>
    line.words.length > 1 && (isJustAbove(line, below) || startsEarlierColumn(line));
  const isWithinRun = run.some(({ right }) => below.right <= right + 2 * below.height);
  return isJustAbove(previous, below) && isWithinRun && !unread.some(isRival);
}

/** `run` is the latest lines that followed each other closely. `unread` is sorted from the top. */
function chooseNext<Line extends TextLine>(run: readonly Line[], unread: readonly Line[]): Line {
  const isReady = (line: Line) => !unread.some((other) => isReadBefore(other, line));
  const previous = run.at(-1);
  const below =
    previous &&
    unread.find((line) => sharesColumn(previous, line) && line.centerY > previous.centerY);
  if (previous && below) {
    if (continuesRun(run, below, unread)) return below;
    const isInColumn =
      getPitch(previous, below) <= MAX_COLUMN_PITCH ||
      unread.some((line) => line !== below && sharesRow(line, below));
    if (isInColumn && isReady(below)) return below;
  }
  return unread.find(isReady) ?? unread[0]!;
}

function orderLines<Line extends TextLine>(lines: readonly Line[]): Line[] {
  const unread = sortBy(lines, [({ centerY }) => centerY, ({ left }) => left]);
  const runs: Line[][] = [];
  while (unread.length > 0) {
    const run = runs.at(-1) ?? [];
    const next = chooseNext(run, unread);
    unread.splice(unread.indexOf(next), 1);
    if (run.length > 0 && isJustAbove(run.at(-1)!, next)) run.push(next);
    else runs.push([next]);
  }
  return runs.flat();
}

/**
 * Returns the lines in reading order, from geometry alone: columns one after another, headings
 * before the columns that they span, and tables row by row. For right-to-left text, the edges of
 * the returned lines are mirrored, so `left` is always where a line starts.
 */
export function orderWords<Word extends PositionedWord>(words: readonly Word[]): TextLine<Word>[] {
  const isRightToLeft =
    words.filter(({ text }) => RIGHT_TO_LEFT_CHARACTER.test(text)).length > words.length / 2;
  const items = words.map((word) => ({
    word,
    text: word.text,
    quad: isRightToLeft ? mapQuad(word.quad, ({ x, y }) => ({ x: -x, y })) : word.quad,
  }));
  return orderLines(findTextLines(items)).map((line) => ({
    ...line,
    words: line.words.map(({ word }) => word),
  }));
}

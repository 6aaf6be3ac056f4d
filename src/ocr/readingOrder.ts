import { sortBy } from 'es-toolkit/array';

import { mapQuad } from '../core/geometry';
import { RIGHT_TO_LEFT_CHARACTER } from '../core/scripts';
import { findTextLines, type PositionedWord, type TextLine } from './textLines';

/** Distances between the centres of lines, as multiples of their height. */
const MAX_PARAGRAPH_PITCH = 1.6;
const MAX_COLUMN_PITCH = 4;

function sharesColumn(first: TextLine, second: TextLine): boolean {
  return first.left < second.right && second.left < first.right;
}

function sharesRow(first: TextLine, second: TextLine): boolean {
  return Math.abs(first.centerY - second.centerY) < (first.height + second.height) / 2;
}

function getPitch(upper: TextLine, lower: TextLine): number {
  return (lower.centerY - upper.centerY) / Math.min(upper.height, lower.height);
}

/** A line is read after those above it in its column, and after those to its left in its row. */
function precedes(first: TextLine, second: TextLine): boolean {
  return sharesColumn(first, second)
    ? first.centerY < second.centerY
    : first.left < second.left && sharesRow(first, second);
}

/** `unread` is sorted from the top down. */
function chooseNext<Line extends TextLine>(previous: Line | undefined, unread: Line[]): Line {
  const isReady = (line: Line) => !unread.some((other) => precedes(other, line));
  const below =
    previous &&
    unread.find((line) => sharesColumn(previous, line) && line.centerY > previous.centerY);
  if (previous && below) {
    const isJustAbove = (line: Line) =>
      sharesColumn(line, below) &&
      line.centerY < below.centerY &&
      getPitch(line, below) <= MAX_PARAGRAPH_PITCH;
    const isBesideAndAbove = (line: Line) =>
      line !== below &&
      sharesColumn(line, below) &&
      line.centerY < below.centerY &&
      line.right - line.left > (previous.right - previous.left) * 0.8;
    // A paragraph that flows around a picture or a caption is followed to its end.
    if (isJustAbove(previous) && !unread.some(isJustAbove) && !unread.some(isBesideAndAbove))
      return below;
    const isInColumn =
      getPitch(previous, below) <= MAX_COLUMN_PITCH ||
      unread.some((line) => line !== below && sharesRow(line, below));
    if (isInColumn && isReady(below)) return below;
  }
  return unread.find(isReady) ?? unread[0]!;
}

function orderLines<Line extends TextLine>(lines: readonly Line[]): Line[] {
  const unread = sortBy(lines, [({ centerY }) => centerY, ({ left }) => left]);
  const ordered: Line[] = [];
  while (unread.length > 0) {
    ordered.push(...unread.splice(unread.indexOf(chooseNext(ordered.at(-1), unread)), 1));
  }
  return ordered;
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

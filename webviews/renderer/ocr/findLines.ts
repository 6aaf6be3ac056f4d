import { minBy, sortBy } from 'es-toolkit/array';

import type { ScanLine } from '../../../src/services/ocrImageCalls';
import { chainLetters } from './chainLetters';
import { type Blob, getDensity } from './ink';
import {
  compareLineShapes,
  convertToScanLine,
  createLineShape,
  type LineShape,
  isBent,
  isNear,
  mergeLineShapes,
  splitBentLine,
} from './lineShape';

/** Multiples of the page's glyph size. */
const MIN_MARK_SIDE = 0.12;
const MIN_LETTER_HEIGHT = 0.55;
const MAX_LETTER_HEIGHT = 14;
const MAX_SPARSE_HEIGHT = 2.5;
const MIN_LONE_HEIGHT = 0.8;
const MAX_LONE_HEIGHT = 4;

/** A blob that fills less of its box is a frame, an arrow or a drawing. */
const MIN_LETTER_DENSITY = 0.17;
const MAX_LONE_LETTER_COUNT = 2;

/** Multiples of a line's height. */
const MAX_ALIGNED_GAP = 1.4;
const MAX_BASELINE_OFFSET = 0.2;
const MAX_MARK_GAP = 0.6;
const MAX_MARK_HEIGHT = 0.65;
const MAX_MARK_OVERHANG = 0.45;
const MIN_INSIDE_OVERLAP = 0.8;
const MIN_ALIGNED_OVERLAP = 0.5;
const MIN_UNALIGNED_OVERLAP = 0.7;
const TOUCHING_LETTERS = { maxGap: 0.3, minOverlap: 0.6, minHeight: 1.3, maxHeight: 3 };

const MAX_ATTACHED_LETTER_COUNT = 4;

/** A picture breaks up into a few large blobs among many specks. */
const MAX_MARKS_PER_HEIGHT = 3;

const SMALL_PRINT_RATIO = 0.35;
const MIN_SMALL_GLYPH_SIZE_PX = 6;
const MIN_SMALL_LINE_LETTER_COUNT = 5;

const getWidth = ({ left, right }: LineShape) => right - left;

function isSameLine(line: LineShape, part: LineShape): boolean {
  const { gap, overlap, partHeight, baselineOffset } = compareLineShapes(line, part);
  const isInside = gap < 0 && overlap >= MIN_INSIDE_OVERLAP * partHeight;
  if (isInside && partHeight > MAX_MARK_HEIGHT) return true;
  const sharedHeight = overlap / Math.max(1, partHeight);
  return baselineOffset <= MAX_BASELINE_OFFSET
    ? gap <= MAX_ALIGNED_GAP && sharedHeight >= MIN_ALIGNED_OVERLAP
    : gap <= MAX_MARK_GAP && sharedHeight > MIN_UNALIGNED_OVERLAP;
}

/** Joins the parts that wide spaces, punctuation or odd letters have separated. */
function joinParts(parts: readonly LineShape[]): LineShape[] {
  const lines: LineShape[] = [];
  for (let line of sortBy(parts, [(part) => -getWidth(part)])) {
    for (let index = lines.length - 1; index >= 0; index--) {
      const other = lines[index]!;
      if (!isNear(other, line)) continue;
      const [longer, shorter] = getWidth(other) > getWidth(line) ? [other, line] : [line, other];
      if (!isSameLine(longer, shorter)) continue;
      const merged = mergeLineShapes(longer, shorter);
      if (isBent(merged) && compareLineShapes(longer, shorter).gap > 0) continue;
      line = merged;
      lines.splice(index, 1);
    }
    lines.push(line);
  }
  return lines;
}

function extendLine(line: LineShape, part: LineShape): void {
  line.left = Math.min(line.left, part.left);
  line.right = Math.max(line.right, part.right);
}

/** Adds an accent or punctuation to the nearest line, and returns whether there is one. */
function attachMark(lines: readonly LineShape[], mark: LineShape): boolean {
  const candidates = lines.filter((line) => {
    if (!isNear(line, mark)) return false;
    const { gap, overhang, overlap, partHeight } = compareLineShapes(line, mark);
    return (
      gap <= (overlap > 0 ? MAX_MARK_GAP : 0) &&
      partHeight <= MAX_MARK_HEIGHT &&
      overhang <= MAX_MARK_OVERHANG
    );
  });
  const line = minBy(candidates, (candidate) => {
    const { gap, overhang } = compareLineShapes(candidate, mark);
    return Math.max(gap, 0) + Math.max(overhang, 0);
  });
  if (!line) return false;
  extendLine(line, mark);
  line.marks.push(...mark.letters);
  return true;
}

/** Letters of two lines that touch form one blob. It lengthens both lines, not their height. */
function attachTouchingLetters(lines: readonly LineShape[], part: LineShape): boolean {
  const touchedLines = lines.filter((line) => {
    if (!isNear(line, part)) return false;
    const { gap, overlap, partHeight } = compareLineShapes(line, part);
    const { maxGap, minOverlap, minHeight, maxHeight } = TOUCHING_LETTERS;
    return gap < maxGap && overlap > minOverlap && partHeight > minHeight && partHeight < maxHeight;
  });
  for (const line of touchedLines) extendLine(line, part);
  return touchedLines.length > 0;
}

function isPlausible(
  { letters, marks, top, bottom, ...line }: LineShape,
  glyphSize: number,
): boolean {
  const height = bottom - top;
  if (marks.length > MAX_MARKS_PER_HEIGHT * (1 + (line.right - line.left) / height)) return false;
  return (
    letters.length > MAX_LONE_LETTER_COUNT ||
    (height >= MIN_LONE_HEIGHT * glyphSize &&
      height <= MAX_LONE_HEIGHT * glyphSize &&
      letters.every((letter) => getDensity(letter) >= MIN_LETTER_DENSITY))
  );
}

function findLinesOfSize(blobs: readonly Blob[], glyphSize: number): LineShape[] {
  const letters = blobs.filter(
    (blob) =>
      blob.height >= MIN_LETTER_HEIGHT * glyphSize &&
      blob.height <= MAX_LETTER_HEIGHT * glyphSize &&
      (blob.height <= MAX_SPARSE_HEIGHT * glyphSize || getDensity(blob) >= MIN_LETTER_DENSITY),
  );
  const parts = joinParts(chainLetters(letters).map(createLineShape).flatMap(splitBentLine));
  // Long, low parts come first, so that a short or tall one finds the line that it belongs to.
  const getRank = (part: LineShape) => -getWidth(part) / Math.sqrt(part.bottom - part.top);
  const lines: LineShape[] = [];
  for (const part of sortBy(parts, [getRank])) {
    const isAttached =
      part.letters.length <= MAX_ATTACHED_LETTER_COUNT &&
      (attachMark(lines, part) || attachTouchingLetters(lines, part));
    if (!isAttached) lines.push(part);
  }

  const marks = blobs
    .filter(
      ({ height, area }) =>
        height < MIN_LETTER_HEIGHT * glyphSize && area >= (MIN_MARK_SIDE * glyphSize) ** 2,
    )
    .map((blob) => createLineShape([blob]));
  // A run of marks is attached from the inside out: rightwards first, then leftwards.
  const unattached = sortBy(marks, [({ left }) => left]).filter((mark) => !attachMark(lines, mark));
  for (const mark of unattached.reverse()) attachMark(lines, mark);

  return joinParts(lines).filter((line) => isPlausible(line, glyphSize));
}

/** Groups the blobs of a page whose print is roughly horizontal into lines. */
export function findLines(blobs: readonly Blob[], glyphSize: number): ScanLine[] {
  const lines = findLinesOfSize(blobs, glyphSize);
  // Under large print, such as a slide's, the letters of a footnote are as small as marks.
  const smallGlyphSize = SMALL_PRINT_RATIO * glyphSize;
  if (smallGlyphSize < MIN_SMALL_GLYPH_SIZE_PX) return lines.map(convertToScanLine);
  const used = new Set(lines.flatMap(({ letters, marks }) => [...letters, ...marks]));
  const unused = blobs.filter((blob) => !used.has(blob) && blob.height < glyphSize);
  const smallLines = findLinesOfSize(unused, smallGlyphSize).filter(
    ({ letters }) => letters.length >= MIN_SMALL_LINE_LETTER_COUNT,
  );
  return [...lines, ...smallLines].map(convertToScanLine);
}

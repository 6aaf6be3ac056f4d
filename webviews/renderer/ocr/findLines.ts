import { median, percentile, sumBy } from 'es-toolkit/math';

import type { ScanLine } from '../../../src/services/ocrImageCalls';
import type { Blob } from './ink';

/** Multiples of the page's glyph size. */
const MIN_LETTER_HEIGHT = 0.55;
const MAX_LETTER_HEIGHT = 14;
/** A larger blob that is mostly empty is a frame or a drawing. */
const MAX_SPARSE_HEIGHT = 2.5;
const MIN_LETTER_DENSITY = 0.13;

/** Multiples of the height of the letters involved. */
const MAX_LETTER_GAP = 1.3;
const MAX_HEIGHT_RATIO = 2.1;
const MAX_PART_GAP = 1.1;
const MAX_MARK_OVERHANG = 0.4;
const PADDING = 0.12;

/** How fast a chain's vertical extent follows its latest letter. */
const TRACKING_RATE = 0.3;
const MIN_SLOPE_LETTER_COUNT = 8;

interface Chain {
  letters: Blob[];
  right: number;
  top: number;
  bottom: number;
}

interface Line {
  letters: Blob[];
  left: number;
  right: number;
  slope: number;
  /** The y of the letters' edges, and of the edges of accents and punctuation, at x = 0. */
  top: number;
  bottom: number;
  outerTop: number;
  outerBottom: number;
}

const getCenterX = ({ left, right }: Pick<Blob, 'left' | 'right'>) => (left + right) / 2;

/** Links each letter to the chain on its left that it overlaps most. */
function chainLetters(letters: readonly Blob[]): Blob[][] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];
  for (const letter of [...letters].sort((first, second) => first.left - second.left)) {
    openChains = openChains.filter(
      ({ right, top, bottom }) => letter.left - right <= MAX_LETTER_GAP * (bottom - top),
    );
    let [best, bestScore] = [undefined as Chain | undefined, 0];
    for (const chain of openChains) {
      const height = chain.bottom - chain.top;
      const [smaller, larger] = [Math.min(height, letter.height), Math.max(height, letter.height)];
      const overlap = Math.min(chain.bottom, letter.bottom) - Math.max(chain.top, letter.top);
      if (overlap < 0.65 * smaller || larger > MAX_HEIGHT_RATIO * smaller) continue;
      if (overlap / larger > bestScore) [best, bestScore] = [chain, overlap / larger];
    }
    if (best) {
      best.letters.push(letter);
      best.right = Math.max(best.right, letter.right);
      best.top += TRACKING_RATE * (letter.top - best.top);
      best.bottom += TRACKING_RATE * (letter.bottom - best.bottom);
    } else {
      const chain = {
        letters: [letter],
        right: letter.right,
        top: letter.top,
        bottom: letter.bottom,
      };
      chains.push(chain);
      openChains.push(chain);
    }
  }
  return chains.map((chain) => chain.letters);
}

/** The median slope between letters half a line apart, which descenders do not disturb. */
function fitSlope(letters: readonly Blob[]): number {
  if (letters.length < MIN_SLOPE_LETTER_COUNT) return 0;
  const offset = Math.floor(letters.length / 2);
  const slopes = letters.slice(offset).map((letter, index) => {
    const other = letters[index]!;
    return (
      (letter.bottom - other.bottom) /
      Math.max(getCenterX(letter) - getCenterX(other), letter.height)
    );
  });
  return median(slopes);
}

function getEdges(letters: readonly Blob[], slope: number, edge: 'top' | 'bottom'): number[] {
  return letters.map((letter) => letter[edge] - slope * getCenterX(letter));
}

function createLine(unsortedLetters: readonly Blob[]): Line {
  const letters = [...unsortedLetters].sort((first, second) => first.left - second.left);
  const slope = fitSlope(letters);
  const top = Math.min(...getEdges(letters, slope, 'top'));
  const bottom = Math.max(...getEdges(letters, slope, 'bottom'));
  const right = Math.max(...letters.map((letter) => letter.right));
  return {
    letters,
    left: letters[0]!.left,
    right,
    slope,
    top,
    bottom,
    outerTop: top,
    outerBottom: bottom,
  };
}

/** Describes how `part` lies relative to `line`, in the line's own coordinates. */
function compare(line: Line, part: Line) {
  const shift = (part.slope - line.slope) * getCenterX(part);
  const [top, bottom] = [part.top + shift, part.bottom + shift];
  return {
    top,
    bottom,
    gap: Math.max(part.left - line.right, line.left - part.right),
    overlap: Math.min(bottom, line.bottom) - Math.max(top, line.top),
    height: line.bottom - line.top,
    partHeight: bottom - top,
  };
}

function isSameLine(line: Line, part: Line): boolean {
  const { gap, overlap, height, partHeight } = compare(line, part);
  const isAlike = overlap >= 0.6 * Math.max(height, partHeight);
  return gap <= MAX_PART_GAP * height && (isAlike || (gap < 0 && overlap >= 0.8 * partHeight));
}

/** Joins the chains that wide spaces, punctuation or odd letters have separated. */
function joinChains(chains: readonly Line[]): Line[] {
  const lines: Line[] = [];
  for (const chain of [...chains].sort(
    (first, second) => second.letters.length - first.letters.length,
  )) {
    let line = chain;
    for (let index = lines.length - 1; index >= 0; index--) {
      const other = lines[index]!;
      const isLonger = other.right - other.left > line.right - line.left;
      if (!(isLonger ? isSameLine(other, line) : isSameLine(line, other))) continue;
      line = createLine([...other.letters, ...line.letters]);
      lines.splice(index, 1);
    }
    lines.push(line);
  }
  return lines;
}

/**
 * Extends the lines that `mark` belongs to, and returns whether there are any. A mark is an
 * accent, punctuation, or letters of two lines that touch.
 */
function attachMark(lines: readonly Line[], mark: Line): boolean {
  let isAttached = false;
  for (const line of lines) {
    const { top, bottom, gap, overlap, height, partHeight } = compare(line, mark);
    const overhang = MAX_MARK_OVERHANG * height;
    if (gap > 0.6 * height || overlap < -overhang) continue;
    const isSmall =
      partHeight < 0.7 * height && top >= line.top - overhang && bottom <= line.bottom + overhang;
    const isTouching =
      partHeight > 1.3 * height &&
      partHeight < 3 * height &&
      overlap > 0.6 * height &&
      gap < 0.3 * height;
    if (!isSmall && !isTouching) continue;
    isAttached = true;
    line.left = Math.min(line.left, mark.left);
    line.right = Math.max(line.right, mark.right);
    if (isSmall) line.outerTop = Math.min(line.outerTop, top);
    if (isSmall && overlap > 0) line.outerBottom = Math.max(line.outerBottom, bottom);
  }
  return isAttached;
}

function describeLine({ letters, slope, outerTop, outerBottom, ...line }: Line): ScanLine {
  const [tops, bottoms] = [getEdges(letters, slope, 'top'), getEdges(letters, slope, 'bottom')];
  const [bodyTop, bodyBottom] = [median(tops), median(bottoms)];
  // The ascenders point down if the page is upside down.
  const letterHeight = Math.max(
    bodyBottom - percentile(tops, 10),
    percentile(bottoms, 90) - bodyTop,
  );
  const padding = PADDING * letterHeight;
  const [left, right] = [line.left - 2 * padding, line.right + 2 * padding];
  const [top, bottom] = [outerTop - padding, outerBottom + padding];
  const getPoint = (x: number, y: number) => ({ x, y: y + slope * x });
  return {
    quad: [
      getPoint(left, top),
      getPoint(right, top),
      getPoint(right, bottom),
      getPoint(left, bottom),
    ],
    letterHeight,
    bodyTop: bodyTop - top,
    bodyBottom: bodyBottom - top,
  };
}

/** Groups the blobs of a page whose print is roughly horizontal into lines. */
export function findLines(blobs: readonly Blob[], glyphSize: number): ScanLine[] {
  const isLetter = ({ width, height, area }: Blob) =>
    height >= MIN_LETTER_HEIGHT * glyphSize &&
    height <= MAX_LETTER_HEIGHT * glyphSize &&
    (height <= MAX_SPARSE_HEIGHT * glyphSize || area >= MIN_LETTER_DENSITY * width * height);
  const isMark = ({ height, area }: Blob) =>
    height < MIN_LETTER_HEIGHT * glyphSize && area >= (glyphSize / 8) ** 2;

  const candidates = joinChains(chainLetters(blobs.filter(isLetter)).map(createLine));
  const getLength = ({ letters }: Line) => sumBy(letters, ({ width, height }) => width / height);
  const lines: Line[] = [];
  for (const candidate of candidates.sort(
    (first, second) => getLength(second) - getLength(first),
  )) {
    if (candidate.letters.length > 3 || !attachMark(lines, candidate)) lines.push(candidate);
  }
  for (const mark of blobs.filter(isMark)) attachMark(lines, createLine([mark]));
  return lines.map(describeLine);
}

import { convertRectToQuad, getBoundingRect, type Rect } from '../../core/geometry';
import { getHorizontalOverlap, getVerticalOverlap } from '../../core/overlap';
import { splitBetween } from '../../core/splitBetween';

export interface Word {
  text: string;
  rect: Rect;
  hasSpaceAfter: boolean;
}

/** Adjacent words of one line: a candidate for a field's label. */
export interface Phrase {
  text: string;
  rect: Rect;
}

/** A wider gap, as a share of the line height, separates two phrases. */
const MAX_WORD_GAP = 0.7;
/** A line continues the one above if the gap between them is less than this share of a line. */
const MAX_LEADING = 0.3;
const MAX_WRAPPED_LINE_COUNT = 3;
/** The printed dots or underscores that mark a blank, and symbols that point at one. */
const BLANK_PATTERN = /[._…]{3,}|_{2}|…+|^\.+$|[\u2190-\u21ff\u25a0-\u27bf\ue000-\uf8ff]+/g;

export function isOnSameLine(first: Rect, second: Rect): boolean {
  return getVerticalOverlap(first, second) > Math.min(first.height, second.height) / 2;
}

/** Splits "Name......" or "from____to" at the blanks, and estimates the box of each part. */
function splitAtBlanks(word: Word): (Word | null)[] {
  const { text, rect } = word;
  const blanks = [...text.matchAll(BLANK_PATTERN)];
  if (blanks.length === 0) return [word];
  const getX = (offset: number) => rect.x + (rect.width * offset) / text.length;
  const slicePart = (start: number, end: number): Word[] => {
    const partRect = { ...rect, x: getX(start), width: getX(end) - getX(start) };
    return start < end ? [{ ...word, text: text.slice(start, end), rect: partRect }] : [];
  };
  const parts: (Word | null)[] = [];
  let offset = 0;
  for (const blank of blanks) {
    parts.push(...slicePart(offset, blank.index), null);
    offset = blank.index + blank[0].length;
  }
  return [...parts, ...slicePart(offset, text.length)];
}

function isAdjacent(previous: Rect, next: Rect): boolean {
  const gap = -getHorizontalOverlap(previous, next);
  return (
    isOnSameLine(previous, next) && gap < MAX_WORD_GAP * Math.max(previous.height, next.height)
  );
}

function createPhrase(words: Word[]): Phrase {
  return {
    text: words.map(({ text, hasSpaceAfter }) => (hasSpaceAfter ? `${text} ` : text)).join(''),
    rect: getBoundingRect(words.flatMap(({ rect }) => convertRectToQuad(rect))),
  };
}

function continuesPhrase(previous: Phrase, next: Phrase): boolean {
  const lineHeight = next.rect.height;
  return (
    /^\p{Ll}/u.test(next.text) &&
    !/[:.?]\s*$/.test(previous.text) &&
    next.rect.y > previous.rect.y + lineHeight / 2 &&
    -getVerticalOverlap(previous.rect, next.rect) < MAX_LEADING * lineHeight &&
    Math.abs(next.rect.x - previous.rect.x) < 2 * lineHeight
  );
}

/** Gives each line of a wrapped label the whole text, since any of them can be nearest. */
function joinWrappedLines(lines: Phrase[]): Phrase[] {
  const blocks = splitBetween(lines, (previous, next) => !continuesPhrase(previous, next));
  return blocks.flatMap((block) => {
    if (block.length > MAX_WRAPPED_LINE_COUNT) return block;
    const text = block.map((line) => line.text.trim()).join(' ');
    return block.map(({ rect }) => ({ text, rect }));
  });
}

/** Groups `words`, which are in reading order, into phrases. */
export function groupPhrases(words: readonly Word[]): Phrase[] {
  const groups: Word[][] = [];
  let previousWord: Word | null = null;
  for (const word of words.flatMap(splitAtBlanks)) {
    if (word && previousWord && isAdjacent(previousWord.rect, word.rect)) groups.at(-1)?.push(word);
    else if (word) groups.push([word]);
    previousWord = word;
  }
  return joinWrappedLines(groups.map(createPhrase));
}

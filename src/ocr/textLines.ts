import { minBy, sortBy } from 'es-toolkit/array';
import { median, medianBy } from 'es-toolkit/math';

import { interpolatePoint, type Quad } from '../core/geometry';
import { getQuadCenter, getQuadHeight } from '../core/quads';
import { CJK_CHARACTER, RIGHT_TO_LEFT_CHARACTER } from '../core/scripts';
import { splitBetween } from '../core/splitBetween';

/** Multiples of the height of the text. */
const MAX_ROW_OFFSET = 0.5;
const MIN_WIDE_GAP = 0.75;
const GUTTER_SEARCH_DISTANCE = 40;
const MIN_PROSE_WIDTH = 6;
const MIN_LONG_PROSE_WIDTH = 18;

const MAX_HEIGHT_RATIO = 2;
/** A wide gap is also this many times the page's usual space, which is large in monospaced text. */
const MIN_WIDE_GAP_SPACES = 1.7;
const MIN_PROSE_PHRASE_COUNT = 2;
const MIN_BORDERING_PHRASE_COUNT = 6;
const MIN_CELL_GAP_RATIO = 3;
const MIN_LOWERCASE_START_SHARE = 0.25;

export interface PositionedWord {
  text: string;
  /** The text is upright, and its lines are close to horizontal. */
  quad: Quad;
}

export interface TextLine<Word extends PositionedWord = PositionedWord> {
  words: Word[];
  left: number;
  right: number;
  centerY: number;
  /** The middle of its left and right ends, which differ if the line slopes or bends. */
  startY: number;
  endY: number;
  height: number;
  /** It has wide gaps, like a table's row. */
  isRow: boolean;
}

interface Channel {
  left: number;
  right: number;
}

/** Returns a line of one word. */
function createCell<Word extends PositionedWord>(word: Word): TextLine<Word> {
  const { quad } = word;
  const first = interpolatePoint(quad[0], quad[3], 0.5);
  const second = interpolatePoint(quad[1], quad[2], 0.5);
  const start = first.x <= second.x ? first : second;
  const end = start === first ? second : first;
  return {
    words: [word],
    left: start.x,
    right: end.x,
    startY: start.y,
    endY: end.y,
    centerY: getQuadCenter(quad).y,
    height: getQuadHeight(quad),
    isRow: false,
  };
}

/** Chains words from left to right, however far apart, so a row can cross several columns. */
function chainRows<Word extends PositionedWord>(words: readonly Word[]): TextLine<Word>[][] {
  const rows: TextLine<Word>[][] = [];
  const cells = words.map(createCell);
  for (const cell of sortBy(cells, [({ left }) => left])) {
    const candidates = rows.filter((row) => {
      const { endY, height } = row[row.length - 1]!;
      // Comparisons, because this runs for every pair of a word and a row, and `Math` calls are slow.
      const smaller = height < cell.height ? height : cell.height;
      const offset = endY < cell.startY ? cell.startY - endY : endY - cell.startY;
      return (
        offset <= MAX_ROW_OFFSET * smaller &&
        Math.max(height, cell.height) <= MAX_HEIGHT_RATIO * smaller
      );
    });
    const row = minBy(candidates, (candidate) => cell.left - candidate.at(-1)!.right);
    if (row) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

function mergeLines<Word extends PositionedWord>(
  parts: TextLine<Word>[],
  isRow = false,
): TextLine<Word> {
  const [first, last] = [parts[0]!, parts.at(-1)!];
  if (parts.length === 1) return first;
  const words = parts.flatMap((part) => part.words);
  return {
    words,
    left: first.left,
    right: last.right,
    startY: first.startY,
    endY: last.endY,
    centerY: medianBy(words, ({ quad }) => getQuadCenter(quad).y),
    height: medianBy(words, ({ quad }) => getQuadHeight(quad)),
    isRow,
  };
}

/** Follows the white space of `gap` past `phrases`, nearest first, and returns those beside it. */
function followChannel(gap: Channel, phrases: readonly TextLine[], minWidth: number): TextLine[] {
  let { left, right } = gap;
  const passed: TextLine[] = [];
  for (const phrase of phrases) {
    if (phrase.right > left && phrase.left < right) {
      // A column's left edge is straight, so the channel keeps to the right where it can.
      if (right - phrase.right >= minWidth) left = phrase.right;
      else right = phrase.left;
      if (right - left < minWidth) {
        // The row that closes the channel is not beside it.
        return passed.filter(
          ({ centerY, height }) => Math.abs(centerY - phrase.centerY) > height / 2,
        );
      }
    }
    passed.push(phrase);
  }
  return passed;
}

/** Returns the phrase nearest to `x` of each row. `phrases` lie on one side, from the top down. */
function selectBordering(phrases: readonly TextLine[], x: number): TextLine[] {
  const rows = splitBetween(
    phrases,
    (previous, next) => next.centerY - previous.centerY > MAX_ROW_OFFSET * next.height,
  );
  return rows.map((row) => minBy(row, ({ left, right }) => Math.abs((left + right) / 2 - x))!);
}

const getRelativeWidth = ({ left, right, height }: TextLine) => (right - left) / height;
const isProse = (phrase: TextLine) => getRelativeWidth(phrase) >= MIN_PROSE_WIDTH;

/** Running text has long lines, many of which start in the middle of a sentence. Cells do not. */
function isRunningText(phrases: readonly TextLine[]): boolean {
  const prose = phrases.filter(isProse);
  const continuations = prose.filter(({ words }) => {
    const { text } = words[0]!;
    return /^\p{Ll}/u.test(text) || CJK_CHARACTER.test(text) || RIGHT_TO_LEFT_CHARACTER.test(text);
  });
  return (
    prose.length >= Math.max(MIN_PROSE_PHRASE_COUNT, phrases.length / 3) &&
    (continuations.length >= MIN_LOWERCASE_START_SHARE * prose.length ||
      medianBy(prose, getRelativeWidth) >= MIN_LONG_PROSE_WIDTH)
  );
}

/** The phrases of a page from the top down, and those of them that are as long as prose. */
interface PagePhrases {
  all: readonly TextLine[];
  prose: readonly TextLine[];
}

/** True if the gap between two phrases of a row separates columns of text, not cells of a table. */
function isGutter(
  first: TextLine,
  second: TextLine,
  phrases: PagePhrases,
  wideGap: number,
): boolean {
  const gap = { left: first.right, right: second.left };
  const minWidth = wideGap * first.height;
  const x = gap.right - minWidth;
  const isOnLeft = ({ left, right }: TextLine) => left + right < 2 * x;
  // This settles the many gaps of a table without following each past all of its cells.
  const leftProseCount = phrases.prose.filter(isOnLeft).length;
  const rightProseCount = phrases.prose.length - leftProseCount;
  if (Math.min(leftProseCount, rightProseCount) < MIN_PROSE_PHRASE_COUNT) return false;

  const near = phrases.all.filter(
    ({ centerY }) => Math.abs(centerY - first.centerY) <= GUTTER_SEARCH_DISTANCE * first.height,
  );
  const index = near.indexOf(first);
  const passed = [
    ...followChannel(gap, near.slice(0, index).reverse(), minWidth).reverse(),
    ...followChannel(gap, near.slice(index), minWidth),
  ];
  const leftSide = selectBordering(passed.filter(isOnLeft), x);
  const rightSide = selectBordering(
    passed.filter((phrase) => !isOnLeft(phrase)),
    x,
  );
  return (
    leftSide.length + rightSide.length >= MIN_BORDERING_PHRASE_COUNT &&
    isRunningText(leftSide) &&
    isRunningText(rightSide)
  );
}

/** Groups words into lines. A table's row is one line; the columns of an article are not. */
export function findTextLines<Word extends PositionedWord>(
  words: readonly Word[],
): TextLine<Word>[] {
  const getGap = (first: TextLine, second: TextLine) => (second.left - first.right) / first.height;
  const wordRows = chainRows(words);
  const spaces = wordRows
    .flatMap((row) => row.slice(1).map((cell, index) => getGap(row[index]!, cell)))
    .filter((gap) => gap < 1);
  const wideGap = Math.max(MIN_WIDE_GAP, MIN_WIDE_GAP_SPACES * (median(spaces) || 0));
  const phraseRows = wordRows.map((row) =>
    splitBetween(row, (first, second) => getGap(first, second) >= wideGap).map((cells) =>
      mergeLines(cells),
    ),
  );
  const all = sortBy(phraseRows.flat(), [({ centerY }) => centerY]);
  const phrases = { all, prose: all.filter(isProse) };
  return phraseRows.flatMap((row) =>
    splitBetween(row, (first, second) => isGutter(first, second, phrases, wideGap)).map((parts) =>
      mergeLines(
        parts,
        parts.some(
          (part, index) =>
            index > 0 && getGap(parts[index - 1]!, part) > MIN_CELL_GAP_RATIO * wideGap,
        ),
      ),
    ),
  );
}

import { mapQuad, type Point, rotatePoint, type Size } from '../../../src/core/geometry';
import type { PageWord } from '../../../src/core/pageWords';
import { CJK_CHARACTER } from '../../../src/core/scripts';
import { hasMixedDirections, sortInReadingOrder } from './bidiOrder';

/** One character in user space, where y grows upwards. */
export interface PageCharacter {
  text: string;
  hasSpaceBefore: boolean;
  /** Direction of the baseline, in radians. */
  angle: number;
  /** The character's cell: its advance by its line height. */
  center: Point;
  size: Size;
}

/** A box in a frame whose x axis is the baseline. */
interface Cell {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** `column` is a gap on one baseline that is wide enough to end a line. */
type Boundary = 'none' | 'character' | 'space' | 'column' | 'baseline';

interface BaselineWord extends Pick<PageWord, 'text' | 'quad' | 'characterEdges'> {
  /** Position along the baseline. */
  left: number;
  boundaryAfter: Boundary;
}

// Distances are in line heights.
const MIN_SPACE_GAP = 0.2;
const MIN_COLUMN_GAP = 3;
const MAX_BASELINE_SHIFT = 0.5;
const MAX_ANGLE_CHANGE = Math.PI / 12;

/** Recovers a character's cell from the axis-aligned box around it. `origin` is on the baseline. */
export function getCellSize(boundingSize: Size, center: Point, origin: Point, angle: number): Size {
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const determinant = cosine * cosine - sine * sine;
  // Near 45 degrees the box is square for any cell, and the origin gives the width instead.
  const width =
    Math.abs(determinant) > 0.5
      ? (boundingSize.width * cosine - boundingSize.height * sine) / determinant
      : 2 * Math.abs(rotatePoint({ x: center.x - origin.x, y: center.y - origin.y }, -angle).x);
  return { width, height: (boundingSize.width + boundingSize.height) / (cosine + sine) - width };
}

/** Most text is horizontal, and this runs several times for each character. */
function turnPoint(point: Point, angle: number): Point {
  return angle === 0 ? point : rotatePoint(point, angle);
}

function getCell({ center, size: { width, height } }: PageCharacter, frameAngle: number): Cell {
  const { x, y } = turnPoint(center, -frameAngle);
  return { left: x - width / 2, right: x + width / 2, bottom: y - height / 2, top: y + height / 2 };
}

function getBoundary(previous: PageCharacter, next: PageCharacter): Boundary {
  const angleChange = next.angle - previous.angle;
  if (angleChange !== 0 && Math.cos(angleChange) < Math.cos(MAX_ANGLE_CHANGE)) return 'baseline';
  const first = getCell(previous, previous.angle);
  const second = getCell(next, previous.angle);
  const lineHeight = Math.max(first.top - first.bottom, second.top - second.bottom);
  const shift = Math.abs(second.top + second.bottom - first.top - first.bottom) / 2;
  const gap = Math.max(second.left - first.right, first.left - second.right);
  if (shift > lineHeight * MAX_BASELINE_SHIFT) return 'baseline';
  if (gap > lineHeight * MIN_COLUMN_GAP) return 'column';
  if (next.hasSpaceBefore) return 'space';
  if (CJK_CHARACTER.test(previous.text) || CJK_CHARACTER.test(next.text)) return 'character';
  return gap > lineHeight * MIN_SPACE_GAP ? 'space' : 'none';
}

function createWord(
  characters: readonly PageCharacter[],
  angle: number,
  boundaryAfter: Boundary,
): BaselineWord {
  const cells = characters.map((character) => getCell(character, angle));
  let [left, right, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const cell of cells) {
    left = Math.min(left, cell.left);
    right = Math.max(right, cell.right);
    bottom = Math.min(bottom, cell.bottom);
    top = Math.max(top, cell.top);
  }
  const isRightToLeft = (cells.at(-1)?.right ?? 0) < (cells[0]?.right ?? 0);
  const characterEdges: number[] = [];
  let text = '';
  cells.forEach((cell, index) => {
    const fraction = ((isRightToLeft ? cell.right : cell.left) - left) / (right - left || 1);
    text += characters[index]!.text;
    // A surrogate pair has two edges.
    while (characterEdges.length < text.length)
      characterEdges.push(Math.round(fraction * 100) / 100);
  });
  characterEdges.push(isRightToLeft ? 0 : 1);
  return {
    text,
    quad: mapQuad(
      [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ],
      (corner) => turnPoint(corner, angle),
    ),
    characterEdges,
    left,
    boundaryAfter,
  };
}

function splitBaselines(characters: readonly PageCharacter[]): BaselineWord[][] {
  const baselines: BaselineWord[][] = [[]];
  let wordStartIndex = 0;
  characters.forEach((character, index) => {
    const next = characters[index + 1];
    const boundary = next ? getBoundary(character, next) : 'baseline';
    if (boundary === 'none') return;
    const wordCharacters = characters.slice(wordStartIndex, index + 1);
    baselines.at(-1)?.push(createWord(wordCharacters, character.angle, boundary));
    wordStartIndex = index + 1;
    if (boundary === 'baseline') baselines.push([]);
  });
  return baselines;
}

function reorderMixedLine(words: readonly BaselineWord[]): BaselineWord[] {
  const sorted = sortInReadingOrder([...words].sort((first, second) => first.left - second.left));
  return sorted.map((word, index) => ({
    ...word,
    boundaryAfter: index === sorted.length - 1 ? 'baseline' : 'space',
  }));
}

/** Groups characters into words and lines. `convertPoint` is applied to the corners of each quad. */
export function groupWords(
  characters: readonly PageCharacter[],
  convertPoint: (point: Point) => Point,
): PageWord[] {
  const pageWords: PageWord[] = [];
  let lineIndex = 0;
  for (const words of splitBaselines(characters)) {
    const orderedWords = hasMixedDirections(words) ? reorderMixedLine(words) : words;
    for (const { text, quad, characterEdges, boundaryAfter } of orderedWords) {
      const hasSpaceAfter = boundaryAfter !== 'character';
      pageWords.push({
        text,
        quad: mapQuad(quad, convertPoint),
        characterEdges,
        lineIndex,
        hasSpaceAfter,
      });
      if (boundaryAfter === 'column' || boundaryAfter === 'baseline') lineIndex++;
    }
  }
  return pageWords;
}

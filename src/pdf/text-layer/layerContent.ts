import { PDFDict, PDFNumber, type PDFObject } from '@cantoo/pdf-lib';
import { median } from 'es-toolkit/math';

import { getDistance, interpolatePoint, mapQuad, type Quad } from '../../core/geometry';
import { needsSpaceBetween, RIGHT_TO_LEFT_CHARACTER } from '../../core/scripts';
import { formatHex } from '../cidFont';
import { parseContentStream } from '../contentStream';
import { IDENTITY_MATRIX, invertMatrix, type Matrix, transformPoint } from '../matrix';
import { formatOperand, formatOperands } from '../numberFormat';
import { getBoolean, getNumber, isString } from '../objects';
import { measureText } from './glyphlessFont';
import { ASCENT, DESCENT, groupWords, type LayerWord } from './model';

/*
 * The content stream is the only record of the words, so a tool that redacts them leaves no copy.
 * In this file, quads are in user space.
 */

export const FONT_RESOURCE_NAME = 'Glyphless';
const MIN_LENGTH = 0.5;
/** Some readers ignore space characters and look for a gap of this share of the font size. */
const MIN_SPACE_GAP = 0.19;
/** Readers split a line whose baseline or size varies, so small variations are evened out. */
const MAX_EVENED_SHARE = 0.2;

/** PDF stores right-to-left text in visual order. This function is its own inverse. */
function reverseIfRightToLeft(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? Array.from(text).reverse().join('') : text;
}

function getBaseline([topLeft, topRight, bottomRight, bottomLeft]: Quad) {
  return {
    start: interpolatePoint(bottomLeft, topLeft, DESCENT),
    end: interpolatePoint(bottomRight, topRight, DESCENT),
  };
}

/** Returns the text matrix at the first word's origin, along the mean direction of the words. */
function getLineMatrix(line: readonly LayerWord[]): Matrix {
  const baselines = line.map(({ quad }) => getBaseline(quad));
  const sumAlong = (axis: 'x' | 'y') =>
    baselines.reduce((sum, { start, end }) => sum + end[axis] - start[axis], 0);
  const angle = Math.atan2(sumAlong('y'), sumAlong('x'));
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const { x, y } = baselines[0]!.start;
  return [cosine, sine, -sine, cosine, x, y];
}

function formatProperties({ confidence, isUncertain, isCorrected }: LayerWord): string {
  const flags = (isUncertain ? '/Uncertain true' : '') + (isCorrected ? '/Corrected true' : '');
  return `/Word<</Confidence ${Math.round(100 * confidence)}${flags}>>DP`;
}

function formatLine(line: readonly LayerWord[], encodeText: (text: string) => string): string[] {
  const matrix = getLineMatrix(line);
  const inverse = invertMatrix(matrix);
  const cells = line.map(({ quad }) => {
    const localQuad = mapQuad(quad, (point) => transformPoint(inverse, point));
    const { start, end } = getBaseline(localQuad);
    const size = Math.max(Math.abs(localQuad[0].y - localQuad[3].y), MIN_LENGTH);
    return { x: start.x, y: start.y, width: getDistance(start, end), size };
  });
  const lineSize = median(cells.map(({ size }) => size));
  const isClose = (first: number, second: number) =>
    Math.abs(first - second) <= MAX_EVENED_SHARE * lineSize;
  const roundToTenth = (value: number) => Math.round(10 * value) / 10;

  const operations = [
    `${formatOperands(matrix.slice(0, 4), 4)} ${formatOperands(matrix.slice(4), 1)} Tm`,
  ];
  let previous = { x: 0, y: 0, size: 0 };
  line.forEach((word, index) => {
    const [cell, nextCell] = [cells[index]!, cells[index + 1]];
    const x = roundToTenth(cell.x);
    const y = isClose(cell.y, previous.y) ? previous.y : roundToTenth(cell.y);
    const size = roundToTenth(isClose(cell.size, lineSize) ? lineSize : cell.size);
    const hasSpace = needsSpaceBetween(word.text, line[index + 1]?.text ?? '');
    // Readers take any gap for a space, so a CJK word extends to the next one.
    const isJoined = nextCell && !hasSpace && nextCell.x - cell.x - cell.width < size;
    const room = nextCell && nextCell.x > cell.x ? nextCell.x - cell.x : Infinity;
    const spacedWidth = Math.min(cell.width, Math.max(room - MIN_SPACE_GAP * size, room / 2));
    const width = Math.max(isJoined && room < Infinity ? room : spacedWidth, MIN_LENGTH);
    const scale = (100 * width) / (size * measureText(word.text));
    if (size !== previous.size) operations.push(`/${FONT_RESOURCE_NAME} ${size} Tf`);
    operations.push(
      `${formatProperties(word)} ${formatOperands([x - previous.x, y - previous.y], 1)} Td ` +
        `${formatOperand(scale, scale < 50 ? 2 : 0)} Tz` +
        `<${encodeText(reverseIfRightToLeft(word.text) + (hasSpace ? ' ' : ''))}>Tj`,
    );
    previous = { x, y, size };
  });
  return operations;
}

/** `characters` lists the font's characters in the order of their CIDs. */
export function formatLayerContent(
  words: readonly LayerWord[],
  characters: readonly string[],
): string {
  const codes = new Map(characters.map((character, index) => [character, formatHex(index + 1)]));
  const encodeText = (text: string) =>
    Array.from(text, (character) => codes.get(character)).join('');
  const operations = groupWords(words, 'paragraphIndex').flatMap((paragraph) => [
    '/Paragraph MP',
    ...groupWords(paragraph, 'lineIndex').flatMap((line) => formatLine(line, encodeText)),
  ]);
  return ['BT 3 Tr', ...operations, 'ET'].join('\n');
}

function decodeText(operand: PDFObject | undefined, characters: readonly string[]): string {
  const bytes = isString(operand) ? operand.asBytes() : [];
  let text = '';
  for (let index = 0; index + 1 < bytes.length; index += 2) {
    text += characters[bytes[index]! * 256 + bytes[index + 1]! - 1] ?? '';
  }
  return reverseIfRightToLeft(text.trim());
}

export function parseLayerContent(content: Uint8Array, characters: readonly string[]): LayerWord[] {
  const words: LayerWord[] = [];
  let matrix = IDENTITY_MATRIX;
  let properties: PDFDict | undefined;
  let [x, y, size, scale, lineIndex, paragraphIndex] = [0, 0, 0, 1, -1, -1];

  function createWord(text: string): LayerWord {
    const right = x + measureText(text) * size * scale;
    const [top, bottom] = [y + ASCENT * size, y - DESCENT * size];
    const quad: Quad = [
      { x, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x, y: bottom },
    ];
    return {
      text,
      quad: mapQuad(quad, (point) => transformPoint(matrix, point)),
      confidence: (getNumber(properties, 'Confidence') ?? 100) / 100,
      isUncertain: getBoolean(properties, 'Uncertain') ?? false,
      isCorrected: getBoolean(properties, 'Corrected') ?? false,
      lineIndex,
      paragraphIndex,
    };
  }

  for (const { operator, operands } of parseContentStream(content)) {
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = operands.map((operand) =>
      operand instanceof PDFNumber ? operand.asNumber() : 0,
    );
    if (operator === 'MP') paragraphIndex += 1;
    else if (operator === 'DP') properties = operands.find((item) => item instanceof PDFDict);
    else if (operator === 'Tm')
      [matrix, x, y, lineIndex] = [[a, b, c, d, e, f], 0, 0, lineIndex + 1];
    else if (operator === 'Td') [x, y] = [x + a, y + b];
    else if (operator === 'Tf') size = b;
    else if (operator === 'Tz') scale = a / 100;
    else if (operator === 'Tj') words.push(createWord(decodeText(operands[0], characters)));
  }
  return words.filter(({ text }) => text !== '');
}

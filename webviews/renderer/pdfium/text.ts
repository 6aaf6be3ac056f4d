import { convertToDegrees, normalizeRotation, type Point } from '../../../src/core/geometry';
import type { PageWord } from '../../../src/core/pageWords';
import type { PdfiumPage } from './document';
import { getHeap, type Pdfium, readValue, withMemory } from './library';
import { isWatermarkObject } from './watermark';
import { getCellSize, groupWords, type PageCharacter } from './wordGrouping';

/** Room for an FS_MATRIX, the largest output struct. */
const OUTPUT_FLOAT_COUNT = 6;
const SPACE = 0x20;
const WHITESPACE = /\s/;
const LINE_BREAK = /[\r\n]/;
const NON_PRINTING_CHARACTER = /[\s\p{Cc}\ufffe\uffff]/u;

/** The package's wrappers cost ten times as much as these functions, which run per character. */
type TextExports = Pick<
  Pdfium,
  | 'FPDFText_GetCharOrigin'
  | 'FPDFText_GetLooseCharBox'
  | 'FPDFText_GetMatrix'
  | 'FPDFText_GetTextObject'
  | 'FPDFText_GetUnicode'
  | 'FPDFText_IsHyphen'
>;

/** What the characters of one text object share. */
interface TextRun {
  textObject: number;
  isWatermark: boolean;
  /** Read at the first printing character, because a generated space has no direction. */
  angle: number | undefined;
}

function readCharacters(pdfium: Pdfium, textPage: number, output: number): PageCharacter[] {
  const wasm = pdfium.pdfium.wasmExports as unknown as TextExports;
  let floats = new Float32Array();

  /** Returns the output struct. A view is emptied when the heap grows. */
  function getFloats(): Float32Array {
    if (floats.length === 0) {
      floats = new Float32Array(getHeap(pdfium).buffer as ArrayBuffer, output, OUTPUT_FLOAT_COUNT);
    }
    return floats;
  }

  function readAngle(index: number): number {
    wasm.FPDFText_GetMatrix(textPage, index, output);
    return Math.atan2(getFloats()[1]!, getFloats()[0]!);
  }

  function readText(index: number): string {
    const codePoint = wasm.FPDFText_GetUnicode(textPage, index) >>> 0;
    // PDFium replaces a hyphen at the end of a line with a control character.
    if (codePoint < SPACE && wasm.FPDFText_IsHyphen(textPage, index) === 1) return '-';
    return String.fromCodePoint(Math.min(codePoint, 0x10ffff));
  }

  function readOrigin(index: number): Point {
    wasm.FPDFText_GetCharOrigin(textPage, index, output, output + 8);
    return { x: readValue(pdfium, output, 'double'), y: readValue(pdfium, output, 'double', 1) };
  }

  function readCharacter(index: number, text: string, angle: number, hasSpaceBefore: boolean) {
    wasm.FPDFText_GetLooseCharBox(textPage, index, output);
    const box = getFloats();
    const [left, top, right, bottom] = [box[0]!, box[1]!, box[2]!, box[3]!];
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const boundingSize = { width: Math.abs(right - left), height: Math.abs(top - bottom) };
    const size =
      angle === 0 ? boundingSize : getCellSize(boundingSize, center, readOrigin(index), angle);
    return { text, hasSpaceBefore, angle, center, size };
  }

  const characters: PageCharacter[] = [];
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  let run: TextRun | undefined;
  let hasSpaceBefore = false;
  for (let index = 0; index < characterCount; index++) {
    const textObject = wasm.FPDFText_GetTextObject(textPage, index);
    if (run?.textObject !== textObject) {
      run = { textObject, isWatermark: isWatermarkObject(pdfium, textObject), angle: undefined };
    }
    if (run.isWatermark) continue;
    const text = readText(index);
    if (!NON_PRINTING_CHARACTER.test(text)) {
      run.angle ??= readAngle(index);
      characters.push(readCharacter(index, text, run.angle, hasSpaceBefore));
      hasSpaceBefore = false;
    } else if (WHITESPACE.test(text)) {
      // PDFium also generates line breaks inside rotated lines, so geometry decides those.
      hasSpaceBefore ||= !LINE_BREAK.test(text);
    }
  }
  return characters;
}

function loadCharacters({ pdfium, handle }: PdfiumPage): PageCharacter[] {
  const textPage = pdfium.FPDFText_LoadPage(handle);
  try {
    return withMemory(pdfium, 4 * OUTPUT_FLOAT_COUNT, (output) =>
      readCharacters(pdfium, textPage, output),
    );
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

/** Returns the page rotation, in quarter turns, that makes most of the characters upright. */
function findUprightRotation(characters: readonly PageCharacter[]): number {
  const counts = [0, 0, 0, 0];
  for (const { angle } of characters) {
    counts[angle === 0 ? 0 : normalizeRotation(convertToDegrees(angle)) / 90]!++;
  }
  return counts.indexOf(Math.max(...counts));
}

/** PDFium orders text by its displayed position, which is right only for upright text. */
function loadCharactersInReadingOrder(page: PdfiumPage): PageCharacter[] {
  const { pdfium, handle } = page;
  const characters = loadCharacters(page);
  const rotation = pdfium.FPDFPage_GetRotation(handle);
  const uprightRotation = findUprightRotation(characters);
  if (characters.length === 0 || uprightRotation === rotation) return characters;
  pdfium.FPDFPage_SetRotation(handle, uprightRotation);
  try {
    return loadCharacters(page);
  } finally {
    pdfium.FPDFPage_SetRotation(handle, rotation);
  }
}

/** Returns the words inside the page's CropBox, except watermarks, in displayed coordinates. */
export function readPageWords(page: PdfiumPage): PageWord[] {
  const { width, height } = page.size;
  return groupWords(loadCharactersInReadingOrder(page), page.convertToDisplayed).filter(
    ({ quad }) => quad.some(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height),
  );
}

import { convertToDegrees, normalizeRotation } from '../../../src/core/geometry';
import type { PageWord } from '../../../src/core/pageWords';
import type { PdfiumPage } from './document';
import { type Pdfium, readValue, withMemory } from './library';
import { isWatermarkObject } from './watermark';
import { getCellSize, groupWords, type PageCharacter } from './wordGrouping';

/** Room for an FS_MATRIX, the largest output struct. */
const OUTPUT_BYTE_COUNT = 24;
const WHITESPACE = /\s/;
const LINE_BREAK = /[\r\n]/;
const CONTROL_CHARACTER = /[\p{Cc}\ufffe\uffff]/u;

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

function readCharacters(pdfium: Pdfium, textPage: number, output: number): PageCharacter[] {
  const wasm = pdfium.pdfium.wasmExports as unknown as TextExports;
  const readFloat = (fieldIndex: number) => readValue(pdfium, output, 'float', fieldIndex);

  function readText(index: number): string {
    // PDFium replaces a hyphen at the end of a line with a control character.
    if (wasm.FPDFText_IsHyphen(textPage, index) === 1) return '-';
    return String.fromCodePoint(
      Math.min(wasm.FPDFText_GetUnicode(textPage, index) >>> 0, 0x10ffff),
    );
  }

  function readCharacter(index: number, text: string, hasSpaceBefore: boolean): PageCharacter {
    wasm.FPDFText_GetLooseCharBox(textPage, index, output);
    const [left, top, right, bottom] = [readFloat(0), readFloat(1), readFloat(2), readFloat(3)];
    wasm.FPDFText_GetMatrix(textPage, index, output);
    const angle = Math.atan2(readFloat(1), readFloat(0));
    wasm.FPDFText_GetCharOrigin(textPage, index, output, output + 8);
    const origin = {
      x: readValue(pdfium, output, 'double'),
      y: readValue(pdfium, output, 'double', 1),
    };
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const boundingSize = { width: Math.abs(right - left), height: Math.abs(top - bottom) };
    return {
      text,
      hasSpaceBefore,
      angle,
      center,
      size: getCellSize(boundingSize, center, origin, angle),
    };
  }

  const characters: PageCharacter[] = [];
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const watermarkFlags = new Map<number, boolean>();
  let hasSpaceBefore = false;
  for (let index = 0; index < characterCount; index++) {
    const textObject = wasm.FPDFText_GetTextObject(textPage, index);
    if (!watermarkFlags.has(textObject))
      watermarkFlags.set(textObject, isWatermarkObject(pdfium, textObject));
    if (watermarkFlags.get(textObject)) continue;
    const text = readText(index);
    if (WHITESPACE.test(text)) {
      // PDFium also generates line breaks inside rotated lines, so geometry decides those.
      hasSpaceBefore ||= !LINE_BREAK.test(text);
    } else if (!CONTROL_CHARACTER.test(text)) {
      characters.push(readCharacter(index, text, hasSpaceBefore));
      hasSpaceBefore = false;
    }
  }
  return characters;
}

function loadCharacters({ pdfium, handle }: PdfiumPage): PageCharacter[] {
  const textPage = pdfium.FPDFText_LoadPage(handle);
  try {
    return withMemory(pdfium, OUTPUT_BYTE_COUNT, (output) =>
      readCharacters(pdfium, textPage, output),
    );
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

/** Returns the page rotation, in quarter turns, that makes most of the characters upright. */
function findUprightRotation(characters: readonly PageCharacter[]): number {
  const rotations = characters.map(({ angle }) => normalizeRotation(convertToDegrees(angle)) / 90);
  const counts = [0, 1, 2, 3].map((turns) => rotations.filter((other) => other === turns).length);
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

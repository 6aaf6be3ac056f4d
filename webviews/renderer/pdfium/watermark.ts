import { type Pdfium, withMemory } from './library';

const STRING_BYTE_COUNT = 64;

/** Reads a short UTF-16 string from a function that takes a buffer, its size and a length output. */
function readString(
  pdfium: Pdfium,
  read: (buffer: number, byteCount: number, lengthOutput: number) => boolean,
): string {
  return withMemory(pdfium, STRING_BYTE_COUNT + 4, (buffer) => {
    // PDFium leaves the buffer unchanged if the string does not fit.
    pdfium.pdfium.setValue(buffer, 0, 'i32');
    read(buffer, STRING_BYTE_COUNT, buffer + STRING_BYTE_COUNT);
    return pdfium.pdfium.UTF16ToString(buffer);
  });
}

/** True for an FPDF_PAGEOBJECT inside marked content `/Artifact << /Subtype /Watermark >>`. */
export function isWatermarkObject(pdfium: Pdfium, pageObject: number): boolean {
  const markCount = pageObject ? pdfium.FPDFPageObj_CountMarks(pageObject) : 0;
  for (let index = 0; index < markCount; index++) {
    const mark = pdfium.FPDFPageObj_GetMark(pageObject, index);
    const subtype = readString(pdfium, (...output) =>
      pdfium.FPDFPageObjMark_GetParamStringValue(mark, 'Subtype', ...output),
    );
    if (subtype === 'Watermark') return true;
  }
  return false;
}

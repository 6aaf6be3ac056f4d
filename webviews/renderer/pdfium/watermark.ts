import type { Pdfium } from './library';

/** The app writes this key next to `/Subtype /Watermark`, a name that PDFium's API cannot read. */
const WATERMARK_KEY = 'SheafWatermark';
const FPDF_OBJECT_UNKNOWN = 0;

/** True for an FPDF_PAGEOBJECT that the Watermark tool drew. */
export function isWatermarkObject(pdfium: Pdfium, pageObject: number): boolean {
  const markCount = pageObject ? pdfium.FPDFPageObj_CountMarks(pageObject) : 0;
  for (let index = 0; index < markCount; index++) {
    const mark = pdfium.FPDFPageObj_GetMark(pageObject, index);
    if (pdfium.FPDFPageObjMark_GetParamValueType(mark, WATERMARK_KEY) !== FPDF_OBJECT_UNKNOWN) {
      return true;
    }
  }
  return false;
}

import { buildContentPdf, buildTextPdf } from '../pdf/fixtures';

const SENTENCES = [
  'The tenant agrees to pay a deposit of 1,200 before moving in.',
  'Rent is due on the first day of each month, by bank transfer.',
  "Repairs to the roof, heating and plumbing are the landlord's cost.",
  'Either party may end this agreement with two months of notice.',
];

export function buildNumberedPdf(pageCount: number): Uint8Array {
  return buildTextPdf(Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}`));
}

/** Returns pages that look like a letter in a thumbnail. */
export function buildLetterPdf(title: string, pageCount: number): Uint8Array {
  const paragraph = `${SENTENCES.map((sentence) => `(${sentence}) Tj T*`).join(' ')} T*`;
  const contents = Array.from({ length: pageCount }, (_, pageIndex) => {
    const heading = pageIndex === 0 ? title : `Schedule ${pageIndex}`;
    const body = paragraph.repeat(4 - (pageIndex % 3));
    return `BT /F1 34 Tf 25 TL 60 750 Td (${heading}) Tj T* T* /F1 16 Tf ${body} ET`;
  });
  return buildContentPdf(contents);
}

/** Returns a page without text, like a scan that has not been recognized. */
export function buildDrawingPdf(): Uint8Array {
  return buildContentPdf(['.93 .9 .82 rg 0 0 595 842 re f .3 .45 .6 rg 90 380 415 330 re f']);
}

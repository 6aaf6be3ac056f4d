/** Page numbers as the user sees them: from 1, and inclusive. */
export interface PageRange {
  pageFrom: number;
  pageTo: number;
}

export type PageRangeResult =
  { range: PageRange } | { field: keyof PageRange; problem: 'outOfRange' | 'reversed' };

/** Number pads type these digits in Arabic, Persian, Hindi, Thai and East Asian locales. */
const DIGIT_ZERO_CODES = [0x660, 0x6f0, 0x966, 0xe50, 0xff10];

function convertDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = DIGIT_ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns undefined unless `text` is a whole number from 1 to `pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | undefined {
  const digits = Array.from(text.trim(), convertDigit).join('');
  const pageNumber = Number(digits);
  return /^\d+$/.test(digits) && pageNumber >= 1 && pageNumber <= pageCount
    ? pageNumber
    : undefined;
}

export function parsePageRange(
  fromText: string,
  toText: string,
  pageCount: number,
): PageRangeResult {
  const pageFrom = parsePageNumber(fromText, pageCount);
  const pageTo = parsePageNumber(toText, pageCount);
  if (pageFrom === undefined) return { field: 'pageFrom', problem: 'outOfRange' };
  if (pageTo === undefined) return { field: 'pageTo', problem: 'outOfRange' };
  if (pageTo < pageFrom) return { field: 'pageTo', problem: 'reversed' };
  return { range: { pageFrom, pageTo } };
}

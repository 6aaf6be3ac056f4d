import { LineBreaker } from 'linebreak';

/** Splits Thai text, which has no spaces between words. */
export type ThaiWordSplitter = (text: string) => string[];

/** The length limit lets a long paragraph yield between parts. */
const THAI_TEXT = /[\u0e01-\u0e5b]{1,1000}/g;
/** Marks and following vowels, which cannot start a line. */
const THAI_NON_STARTER = /[\u0e2f-\u0e3a\u0e45-\u0e4e]/;

export function hasThaiText(text: string): boolean {
  return text.search(THAI_TEXT) >= 0;
}

export async function loadThaiWordSplitter(): Promise<ThaiWordSplitter> {
  const parser = (await import('budoux')).loadDefaultThaiParser();
  return (text) => parser.parse(text);
}

/** Yields each offset at which a line may end (UAX #14), up to and including `text.length`. */
export function* findLineBreaks(text: string, splitThai?: ThaiWordSplitter): Generator<number> {
  const breaker = new LineBreaker(text);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (splitThai) yield* findThaiBreaks(text.slice(start, next.position), start, splitThai);
    start = next.position;
    yield start;
  }
}

function* findThaiBreaks(segment: string, segmentStart: number, splitThai: ThaiWordSplitter) {
  for (const match of segment.matchAll(THAI_TEXT)) {
    let offset = match.index;
    for (const word of splitThai(match[0]).slice(0, -1)) {
      offset += word.length;
      if (!THAI_NON_STARTER.test(segment.charAt(offset))) yield segmentStart + offset;
    }
  }
}

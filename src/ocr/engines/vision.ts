import { getDistance, type Quad, type Size } from '../../core/geometry';
import { RIGHT_TO_LEFT_CHARACTER } from '../../core/scripts';
import type { Ocr, OcrResult } from '../../services/ocr';
import { convertLocaleToLanguage } from '../languages';
import { sliceQuad, turnQuad } from '../../core/quads';
import { createOcrResult, type EngineWord, runEngineCall } from './ocrResult';

/** Vision's confidences are coarse: correct lines often score 0.5, and misread ones 0.3. */
const MIN_CERTAIN_CONFIDENCE = 0.45;

/**
 * x and y of the top left, top right, bottom right and bottom left corners, as fractions of the
 * image's size from its bottom left corner.
 */
type VisionCorners = number[];

export interface VisionLine {
  confidence: number;
  corners: VisionCorners;
  /** The line's text split at whitespace. `corners` is empty if Vision gave no box. */
  words: { text: string; corners: VisionCorners }[];
}

export interface VisionEngine {
  listLocales(): Promise<string[]>;
  recognize(imageBase64: string, locales: readonly string[]): Promise<VisionLine[]>;
  cancel(): void;
}

/** Returns null for a missing or empty box. */
function convertCorners(corners: VisionCorners, { width, height }: Size): Quad | null {
  if (corners.length !== 8) return null;
  const getPoint = (index: number) => ({
    x: corners[2 * index]! * width,
    y: (1 - corners[2 * index + 1]!) * height,
  });
  const quad: Quad = [getPoint(0), getPoint(1), getPoint(2), getPoint(3)];
  return getDistance(quad[0], quad[1]) >= 1 && getDistance(quad[0], quad[3]) >= 1 ? quad : null;
}

/**
 * Vision may label the corners of upside-down text as if it were upright. The words then run
 * against their own boxes.
 */
function alignWithWordOrder(words: EngineWord[]): EngineWord[] {
  const [first, last] = [words[0]?.quad, words.at(-1)?.quad];
  if (!first || !last || words.some(({ text }) => RIGHT_TO_LEFT_CHARACTER.test(text))) return words;
  const agreement =
    (first[1].x - first[0].x) * (last[0].x - first[0].x) +
    (first[1].y - first[0].y) * (last[0].y - first[0].y);
  return agreement < 0 ? words.map((word) => ({ ...word, quad: turnQuad(word.quad, 180) })) : words;
}

function convertLine({ confidence, corners, words }: VisionLine, imageSize: Size): EngineWord[] {
  const lineQuad = convertCorners(corners, imageSize);
  if (!lineQuad) return [];
  const lineLength = words.map(({ text }) => text).join(' ').length;
  let offset = 0;
  return words.map(({ text, corners: wordCorners }) => {
    const start = offset;
    offset += text.length + 1;
    // Some systems answer every word's range with the box of the whole line.
    const hasOwnBox = words.length === 1 || String(wordCorners) !== String(corners);
    const quad =
      (hasOwnBox ? convertCorners(wordCorners, imageSize) : null) ??
      sliceQuad(lineQuad, start / lineLength, (start + text.length) / lineLength);
    return { text, quad, confidence, isUncertain: confidence < MIN_CERTAIN_CONFIDENCE };
  });
}

export function convertVisionLines(lines: readonly VisionLine[], imageSize: Size): OcrResult {
  return createOcrResult(lines.map((line) => alignWithWordOrder(convertLine(line, imageSize))));
}

export function createVisionOcr(engine: VisionEngine): Ocr {
  return {
    inputLayout: 'page',
    listLanguages: async () => [
      ...new Set((await engine.listLocales()).map(convertLocaleToLanguage)),
    ],
    async recognize(pageImage, { languages, signal }) {
      const supportedLocales = await runEngineCall(signal, () => engine.listLocales());
      const locales = languages.flatMap((language) =>
        supportedLocales.filter((locale) => convertLocaleToLanguage(locale) === language),
      );
      const lines = await runEngineCall(
        signal,
        () => engine.recognize(pageImage.base64, locales),
        () => engine.cancel(),
      );
      return convertVisionLines(lines, { width: pageImage.widthPx, height: pageImage.heightPx });
    },
  };
}

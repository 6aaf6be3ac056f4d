import { convertRectToQuad } from '../../src/core/geometry';
import { createOcrResult, runEngineCall } from '../../src/ocr/engines/ocrResult';
import type { Ocr, OcrResult } from '../../src/services/ocr';

export const FIXED_LINES = ['The tenant pays a deposit of 1,2OO', 'on the flrst day of the month.'];
const UNCERTAIN_WORDS = ['1,2OO', 'flrst'];
const COLUMN_COUNT = 40;

/** Sets `FIXED_LINES` in a monospaced grid at the top of the image. */
function createFixedResult(widthPx: number): OcrResult {
  const cellWidth = widthPx / COLUMN_COUNT;
  return createOcrResult(
    FIXED_LINES.map((line, lineIndex) =>
      Array.from(line.matchAll(/\S+/g), ({ 0: text, index }) => {
        const isUncertain = UNCERTAIN_WORDS.includes(text);
        const quad = convertRectToQuad({
          x: (index + 2) * cellWidth,
          y: (2.5 * lineIndex + 1) * cellWidth,
          width: text.length * cellWidth,
          height: 2 * cellWidth,
        });
        return { text, quad, confidence: isUncertain ? 0.6 : 0.95, isUncertain };
      }),
    ),
  );
}

const SCENARIOS = {
  fixed: async (widthPx: number) => createFixedResult(widthPx),
  empty: async () => createOcrResult([]),
  failing: () => Promise.reject(new Error('scripted failure')),
  hanging: () => new Promise<never>(() => {}),
};

export type OcrScenario = keyof typeof SCENARIOS;

export function isOcrScenario(name: string | null): name is OcrScenario {
  return name !== null && Object.keys(SCENARIOS).includes(name);
}

export function createFakeOcr(scenario: OcrScenario = 'fixed'): Ocr {
  return {
    inputLayout: 'page',
    listLanguages: async () => ['de', 'en', 'fr', 'ja'],
    recognize: ({ widthPx }, { signal }) =>
      runEngineCall(signal, () => SCENARIOS[scenario](widthPx)),
  };
}

import { convertRectToQuad } from '../../src/core/geometry';
import type { Strip } from '../../src/ocr/strips';
import type { LayerWord } from '../../src/pdf/text-layer/model';

const CHARACTER_WIDTH = 5;
const TEXT_HEIGHT = 10;
export const LINE_PITCH = 13;

/** Sets `text` in fixed-width characters, starting at (`x`, `y`). Runs of spaces become gaps. */
export function typesetLine(text: string, x: number, y: number, scale = 1): LayerWord[] {
  const width = scale * CHARACTER_WIDTH;
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word,
    // Spaces are narrower than letters, as in proportional type.
    quad: convertRectToQuad({
      x: x + index * width,
      y,
      width: (word.length + 0.4) * width,
      height: scale * TEXT_HEIGHT,
    }),
    confidence: 0.95,
    isUncertain: false,
    isCorrected: false,
    lineIndex: 0,
    paragraphIndex: 0,
  }));
}

export function typesetBlock(lines: string[], x = 50, y = 50): LayerWord[] {
  return lines.flatMap((line, lineIndex) =>
    typesetLine(line, x, y + lineIndex * LINE_PITCH).map((word) => ({ ...word, lineIndex })),
  );
}

/** Returns the strip that shows the result of `typesetLine(text, 0, y)`. */
export function createStrip(text: string, y = 0): Strip {
  return {
    quad: convertRectToQuad({
      x: 0,
      y,
      width: (text.length + 0.4) * CHARACTER_WIDTH,
      height: TEXT_HEIGHT,
    }),
    baseline: 8,
    letterHeight: 7,
    stretch: 1,
    filter: 'contrast',
    isDoubtful: false,
  };
}

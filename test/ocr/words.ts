import { convertRectToQuad } from '../../src/core/geometry';
import type { LayerWord } from '../../src/pdf/text-layer/model';

export const CHARACTER_WIDTH = 5;
export const TEXT_HEIGHT = 10;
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

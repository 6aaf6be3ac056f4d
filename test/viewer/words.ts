import { convertRectToQuad } from '../../src/core/geometry';
import type { PageWord } from '../../src/core/pageWords';

/** Lays out monospaced text: a character is 10 by 12 points, and lines are 20 points apart. */
export function layOutWords(text: string, { x = 0, firstLineIndex = 0 } = {}): PageWord[] {
  return text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      quad: convertRectToQuad({
        x: x + index * 10,
        y: row * 20,
        width: word.length * 10,
        height: 12,
      }),
      lineIndex: firstLineIndex + row,
      hasSpaceAfter: true,
    })),
  );
}

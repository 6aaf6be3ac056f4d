import fc from 'fast-check';

import { createStrip } from '../../test/ocr/words';
import { convertRectToQuad, getBoundingRect } from '../core/geometry';
import { createOcrResult } from './engines/ocrResult';
import { arrangeStrips, arrangeWholeScan, locateWords } from './mosaic';

function createWords(text, rect) {
  const quad = convertRectToQuad(rect);
  return createOcrResult([[{ text, quad, confidence: 0.9, isUncertain: false }]]).words;
}

const isOverlapping = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

test('every strip gets a tile of its own inside a mosaic, in order', () => {
  const strip = fc
    .tuple(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 2, max: 10 }), fc.boolean())
    .map(([length, letterHeight, isDoubtful]) => ({
      ...createStrip('a'.repeat(length)),
      letterHeight,
      isDoubtful,
    }));

  fc.assert(
    fc.property(fc.array(strip, { maxLength: 120, size: 'max' }), (strips) => {
      const mosaics = arrangeStrips(strips);

      expect(mosaics.flatMap(({ tiles }) => tiles.map(({ source }) => source))).toEqual(
        strips.map(({ quad }) => quad),
      );
      for (const { size, tiles } of mosaics) {
        const targets = tiles.map(({ target }) => target);
        const outline = convertRectToQuad({ x: 0, y: 0, ...size });
        expect(getBoundingRect([...outline, ...targets.flatMap(convertRectToQuad)])).toEqual({
          x: 0,
          y: 0,
          ...size,
        });
        expect(
          targets.some((target, index) =>
            targets.slice(index + 1).some((other) => isOverlapping(target, other)),
          ),
        ).toBe(false);
      }
    }),
    { numRuns: 30 },
  );
});

test('a word that fills a tile maps back to its strip', () => {
  const strips = [createStrip('first line of the page'), createStrip('second', 40)];
  const [mosaic] = arrangeStrips(strips);

  const wordsByTile = locateWords(mosaic, createWords('second', mosaic.tiles[1].target));

  expect(wordsByTile).toMatchObject([[], [{ text: 'second', quad: strips[1].quad }]]);
});

test('digits of separate cells that were read as one number are separated again', () => {
  const [mosaic] = arrangeStrips(
    ['6', '24', '3'].map((text, index) => createStrip(text, 20 * index)),
  );
  const row = getBoundingRect(mosaic.tiles.flatMap(({ target }) => convertRectToQuad(target)));

  const wordsByTile = locateWords(mosaic, createWords('6243', row));

  expect(wordsByTile.map(([word]) => word.text)).toEqual(['6', '24', '3']);
});

test('a scan whose text runs downwards is turned to run across', () => {
  const mosaic = arrangeWholeScan({ width: 100, height: 200 }, 90);

  const [[{ quad }]] = locateWords(
    mosaic,
    createWords('word', { x: 0, y: 0, width: 50, height: 10 }),
  );

  expect(mosaic.size).toEqual({ width: 200, height: 100 });
  expect(quad.slice(0, 2)).toEqual([
    { x: 100, y: 0 },
    { x: 100, y: 50 },
  ]);
});

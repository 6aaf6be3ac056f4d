import { getQuadDegrees } from '../../core/quads';
import { convertVisionLines } from './vision';

const IMAGE_SIZE = { width: 1000, height: 2000 };

const getCorners = (left, right) => [left, 0.75, right, 0.75, right, 0.5, left, 0.5];

function convertLine(words, confidence = 1) {
  return convertVisionLines([{ confidence, corners: getCorners(0, 0.9), words }], IMAGE_SIZE).words;
}

test('fractions from the bottom left become pixels from the top left', () => {
  const [{ box }] = convertLine([{ text: 'Lease', corners: getCorners(0.1, 0.3) }]);

  expect(box).toEqual({ x: 100, y: 500, width: 200, height: 500 });
});

test.each([
  ['no box', []],
  ['an empty box', [0, 0, 0, 0, 0, 0, 0, 0]],
  ["its line's box", getCorners(0, 0.9)],
])('a word with %s gets its share of the line', (_title, corners) => {
  const [, { box }] = convertLine([
    { text: 'ab', corners },
    { text: 'cdefgh', corners },
  ]);

  expect(box).toMatchObject({ x: expect.closeTo(300), width: expect.closeTo(600) });
});

test.each([
  [0.3, true],
  [0.5, false],
])('confidence %d gives isUncertain %s', (confidence, isUncertain) => {
  expect(convertLine([{ text: 'a', corners: [] }], confidence)).toMatchObject([{ isUncertain }]);
});

test.each([
  ['Latin words that run leftwards are upside down', ['one', 'two'], 180],
  ['Arabic words that run leftwards are upright', ['مرحبا', 'بكم'], 0],
])('%s', (_title, [first, second], expectedDegrees) => {
  const words = convertLine([
    { text: first, corners: getCorners(0.5, 0.9) },
    { text: second, corners: getCorners(0, 0.4) },
  ]);

  expect(words.map(({ quad }) => Math.abs(getQuadDegrees(quad)))).toEqual([
    expectedDegrees,
    expectedDegrees,
  ]);
});

import { formatImageNames } from './imageNames';

const IMAGES = [{ fileName: 'Receipt.png' }, { fileName: `${'x'.repeat(120)}.png` }, {}];

test.each([
  [[0], 'Image 1 (Receipt.png)'],
  [[1], 'Image 2'],
  [[2], 'Image 3'],
  [[0, 1, 2], 'Images 1, 2 and 3'],
  [[0, 1, 2, 3, 4, 5, 6], 'Images 1, 2, 3, 4, 5 and 2 more'],
])('indexes %j are named "%s"', (indexes, expectedText) => {
  expect(formatImageNames(IMAGES, indexes)).toBe(expectedText);
});

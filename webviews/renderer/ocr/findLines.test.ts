import { getBoundingRect } from '../../../src/core/geometry';
import { dropTexture } from './dropTexture';
import { findLines } from './findLines';

const GLYPH_SIZE = 16;

function createBlob(left, top, width, height) {
  return {
    label: 0,
    left,
    top,
    right: left + width,
    bottom: top + height,
    width,
    height,
    area: (width * height) / 2,
  };
}

/** Every third letter has an ascender, and every fifth is followed by a space. */
function createLetters(count, left, getBaseline) {
  return Array.from({ length: count }, (_, index) => {
    const x = left + 16 * index + 8 * Math.floor(index / 5);
    const height = index % 3 === 0 ? 23 : GLYPH_SIZE;
    return createBlob(x, getBaseline(x) - height, 13, height);
  });
}

const findBounds = (blobs) => findLines(blobs, GLYPH_SIZE).map(({ quad }) => getBoundingRect(quad));

test('rows and columns give separate lines', () => {
  const blobs = [0, 500].flatMap((left) =>
    [100, 130].flatMap((y) => createLetters(20, left, () => y)),
  );

  expect(findLines(blobs, GLYPH_SIZE).map(({ blobCount }) => blobCount)).toEqual([20, 20, 20, 20]);
});

test('a line takes in its accents and its full stop', () => {
  const [bounds, ...others] = findBounds([
    ...createLetters(5, 0, () => 100),
    createBlob(2, 70, 8, 4),
    createBlob(81, 96, 4, 4),
  ]);

  expect(others).toEqual([]);
  expect(bounds.y).toBeLessThan(70);
  expect(bounds.x + bounds.width).toBeGreaterThan(85);
});

test('letters that touch across two lines do not merge the lines', () => {
  const blobs = [
    ...[100, 126].flatMap((y) => createLetters(10, 0, () => y)),
    createBlob(168, 77, 13, 49),
  ];

  const bounds = findBounds(blobs);

  expect(bounds.map(({ height }) => height < 30)).toEqual([true, true]);
  expect(bounds.map(({ x, width }) => x + width > 180)).toEqual([true, true]);
});

test('a sloping line has a sloping quad', () => {
  const [{ quad }] = findLines(
    createLetters(30, 0, (x) => 100 + 0.05 * x),
    GLYPH_SIZE,
  );

  expect((quad[1].y - quad[0].y) / (quad[1].x - quad[0].x)).toBeCloseTo(0.05);
});

test('a bent line is cut into parts that are each about one line high', () => {
  const lines = findLines(
    createLetters(60, 0, (x) => 100 + (x / 160) ** 2),
    GLYPH_SIZE,
  );

  expect(lines.reduce((sum, { blobCount }) => sum + blobCount, 0)).toBe(60);
  expect(Math.max(...lines.map(({ quad }) => quad[3].y - quad[0].y))).toBeLessThan(36);
});

test('the dots of a tinted box are dropped, and the letters on it are kept', () => {
  const letters = createLetters(10, 0, () => 100);
  const dots = Array.from({ length: 2500 }, (_, index) =>
    createBlob(4 * (index % 50), 4 * Math.floor(index / 50), 2, 2),
  );

  expect(new Set(dropTexture([...dots, ...letters], { width: 1700, height: 2400 }))).toEqual(
    new Set(letters),
  );
});

import fc from 'fast-check';

import { centerRect, dragCorner, getInitialSize, moveRect, scaleRect } from './placement';

const PAGE = { width: 600, height: 800 };
const RECT = { x: 100, y: 200, width: 200, height: 50 };

test('a move stops at the edges of the page', () => {
  expect(moveRect(RECT, { x: 900, y: -900 }, PAGE)).toEqual({ ...RECT, x: 400, y: 0 });
});

test('the dragged corner follows the finger while the opposite corner stays', () => {
  expect(dragCorner(RECT, { x: 100, y: 25 }, PAGE)).toEqual({ ...RECT, width: 300, height: 75 });
});

test('dragging the corner past the opposite one leaves the minimum size', () => {
  expect(dragCorner(RECT, { x: -500, y: -500 }, PAGE)).toEqual({ ...RECT, width: 24, height: 6 });
});

test('a signature moved to a smaller page shrinks to fit', () => {
  const rect = centerRect(RECT, { x: 50, y: 50 }, { width: 100, height: 100 });

  expect(rect).toEqual({ x: 0, y: 37.5, width: 100, height: 25 });
});

test('any sequence of edits keeps the proportions and stays inside the page', () => {
  const createSizeArbitrary = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  const coordinate = fc.integer({ min: -3000, max: 3000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const edit = fc.oneof(
    point.map((offset) => (rect, page) => moveRect(rect, offset, page)),
    point.map((offset) => (rect, page) => dragCorner(rect, offset, page)),
    point.map((center) => (rect, page) => centerRect(rect, center, page)),
    fc.nat(40).map((tenths) => (rect, page) => scaleRect(rect, tenths / 10, page)),
  );

  fc.assert(
    fc.property(
      createSizeArbitrary(4, 400),
      createSizeArbitrary(20, 5000),
      point,
      fc.array(edit),
      (ink, page, center, edits) => {
        const initialRect = centerRect(getInitialSize(ink, page), center, page);
        const rect = edits.reduce((current, applyEdit) => applyEdit(current, page), initialRect);

        expect(rect.width / rect.height).toBeCloseTo(ink.width / ink.height);
        expect(Math.min(rect.x, rect.y)).toBeGreaterThan(-1e-6);
        expect(rect.x + rect.width).toBeLessThan(page.width + 1e-6);
        expect(rect.y + rect.height).toBeLessThan(page.height + 1e-6);
      },
    ),
  );
});

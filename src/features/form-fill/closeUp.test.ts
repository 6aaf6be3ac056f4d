import fc from 'fast-check';

import { getCloseUp, getCloseUpScale } from './closeUp';

const PAGE = { width: 595, height: 842 };
const VIEWPORT = { width: 272, height: 148 };

function isPointShown({ x, y }, { zoom, offset }) {
  const scale = zoom * getCloseUpScale(PAGE);
  const [left, top] = [x * scale - offset.x, y * scale - offset.y];
  return left >= 0 && left <= VIEWPORT.width && top >= 0 && top <= VIEWPORT.height;
}

test('the view zooms out to show a wide field with its label', () => {
  const label = { x: 72, y: 402, width: 50, height: 11 };

  const closeUp = getCloseUp({ x: 190, y: 400, width: 200, height: 20 }, label, PAGE, VIEWPORT);

  expect([label, { x: 390, y: 420 }].map((point) => isPointShown(point, closeUp))).toEqual([
    true,
    true,
  ]);
});

test('the start of any field shows, wherever its label is', () => {
  const length = fc.integer({ min: 1, max: 500 });
  const rect = fc.record({ x: fc.nat(590), y: fc.nat(840), width: length, height: length });
  fc.assert(
    fc.property(rect, fc.option(rect, { nil: undefined }), (field, label) => {
      expect(isPointShown(field, getCloseUp(field, label, PAGE, VIEWPORT))).toBe(true);
    }),
  );
});

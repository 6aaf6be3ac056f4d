import fc from 'fast-check';

import {
  computeGridLayout,
  getAutoScrollSpeed,
  getCellIndex,
  getCellOrigin,
  listMountedItems,
} from './gridLayout';
import { createOrganizerState, reduceOrganizer } from './organizerState';

const layout = computeGridLayout({ width: 390, height: 600 }, 1000);

test('finds every cell at the center of its thumbnail', () => {
  fc.assert(
    fc.property(fc.integer({ min: 320, max: 1366 }), fc.nat(999), (width, index) => {
      const grid = computeGridLayout({ width, height: 600 }, 1000);
      const { x, y } = getCellOrigin(grid, index);
      const center = { x: x + grid.thumbnail.width / 2, y: y + grid.thumbnail.height / 2 };
      expect(getCellIndex(grid, center)).toBe(index);
    }),
  );
});

test('mounts the visible cells and few others', () => {
  const indexes = listMountedItems(layout, 100, null).map(({ cellIndex }) => cellIndex);
  const bottomRight = { x: 389, y: 101 * layout.rowPitch + 599 };
  expect(indexes).toEqual(expect.arrayContaining([300, getCellIndex(layout, bottomRight)]));
  expect(indexes.length).toBeLessThan(30);
});

test('mounts the last cells when the content has shrunk above the scroll offset', () => {
  expect(listMountedItems({ ...layout, itemCount: 5 }, 100, null)).toHaveLength(5);
});

test('previews a drag in the order that dropping produces', () => {
  fc.assert(
    fc.property(fc.nat(7), fc.nat(7), (fromIndex, toIndex) => {
      const move = { type: 'movePage', fromIndex, toIndex };
      const { pages } = reduceOrganizer(createOrganizerState(8), move);
      for (const { cellIndex, itemIndex } of listMountedItems(
        { ...layout, itemCount: 8 },
        0,
        move,
      )) {
        expect(pages[cellIndex].sourceIndex).toBe(itemIndex);
      }
    }),
  );
});

test('keeps the dragged item mounted when its cell is out of view', () => {
  const items = listMountedItems(layout, 100, { fromIndex: 0, toIndex: 900 });
  expect(items).toContainEqual({ itemIndex: 0, cellIndex: 900 });
});

test('scrolls towards the edge that the finger is near', () => {
  const speeds = [10, 300, 590].map((pointerY) => getAutoScrollSpeed(layout, pointerY, 0));
  expect(speeds.map(Math.sign)).toEqual([-1, 0, 1]);
});

import fc from 'fast-check';

import {
  createPageLayout,
  findCurrentPageIndex,
  findPagePosition,
  getMaxOffset,
  getViewportForPage,
  getViewportForRect,
  getVisibleRegion,
  MAX_ZOOM,
  zoomViewport,
} from './pageLayout';

const VIEWPORT_SIZE = { width: 390, height: 640 };
const TOP = { x: 0, y: 0, zoom: 1 };
const A4 = { width: 595, height: 842 };

const side = fc.integer({ min: 200, max: 1200 });
const layouts = fc
  .array(fc.record({ width: side, height: side }), { minLength: 1, maxLength: 12 })
  .map((pageSizes) => createPageLayout(pageSizes, VIEWPORT_SIZE));
const zooms = fc.double({ min: 1, max: MAX_ZOOM, noNaN: true });

test('zooming keeps the same page position under the fingers', () => {
  const focalPoints = fc.record({ x: fc.nat(390), y: fc.nat(640) });
  const layout = createPageLayout([A4, A4, A4], VIEWPORT_SIZE);
  fc.assert(
    fc.property(zooms, focalPoints, (zoom, focalPoint) => {
      const viewport = { x: 0, y: 300, zoom: 1 };
      const before = findPagePosition(layout, viewport, focalPoint);
      const after = findPagePosition(layout, zoomViewport(viewport, zoom, focalPoint), focalPoint);
      expect(after.pageIndex).toBe(before.pageIndex);
      expect(after.point.x).toBeCloseTo(before.point.x);
      expect(after.point.y).toBeCloseTo(before.point.y);
    }),
  );
});

test('the zoom stays within its limits', () => {
  expect(zoomViewport(TOP, 0.2, TOP).zoom).toBe(1);
  expect(zoomViewport(TOP, 50, TOP).zoom).toBe(MAX_ZOOM);
});

test('scrolling from top to bottom makes each page current, in order', () => {
  fc.assert(
    fc.property(layouts, (layout) => {
      const maxY = getMaxOffset(layout.contentHeight, VIEWPORT_SIZE, 1).y;
      fc.pre(maxY > VIEWPORT_SIZE.height);
      const pageIndexes = Array.from({ length: 1001 }, (_, step) =>
        findCurrentPageIndex(layout, { ...TOP, y: (maxY * step) / 1000 }),
      );
      expect([...new Set(pageIndexes)]).toEqual(layout.frames.map((_, pageIndex) => pageIndex));
    }),
    { numRuns: 30 },
  );
});

test('a rectangle is visible after scrolling to it', () => {
  fc.assert(
    fc.property(layouts, zooms, fc.nat(), fc.nat(180), (layout, zoom, choice, offset) => {
      const pageIndex = choice % layout.frames.length;
      const rect = { x: offset, y: offset, width: 15, height: 10 };
      const viewport = getViewportForRect(layout, { ...TOP, zoom }, pageIndex, rect);
      const region = getVisibleRegion(layout, viewport, pageIndex);
      expect(region.x).toBeLessThanOrEqual(rect.x);
      expect(region.y).toBeLessThanOrEqual(rect.y);
      expect(region.x + region.width).toBeGreaterThanOrEqual(rect.x + rect.width);
      expect(region.y + region.height).toBeGreaterThanOrEqual(rect.y + rect.height);
    }),
  );
});

test('a rectangle that is already visible causes no scrolling', () => {
  const layout = createPageLayout([A4, A4], VIEWPORT_SIZE);
  expect(getViewportForRect(layout, TOP, 0, { x: 80, y: 700, width: 50, height: 12 })).toEqual(TOP);
});

test('reaches a page near the end of 5,000', () => {
  const layout = createPageLayout(Array(5000).fill(A4), VIEWPORT_SIZE);
  expect(findCurrentPageIndex(layout, getViewportForPage(layout, TOP, 4990))).toBe(4990);
});

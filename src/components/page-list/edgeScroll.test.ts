import { scrollAtEdge } from './edgeScroll';
import { createPageLayout } from './pageLayout';

/** A point is one pixel. The second page spans y 824 to 1,624. */
const layout = createPageLayout(Array(3).fill({ width: 600, height: 800 }), {
  width: 624,
  height: 400,
});
const VIEWPORT = { x: 0, y: 1000, zoom: 1 };

function getOffsetAfterDrag(startY, y, elapsedMs = 100) {
  const drag = { pageIndex: 1, startPoint: { x: 300, y: startY }, point: { x: 300, y } };
  return scrollAtEdge(layout, VIEWPORT, drag, elapsedMs).y;
}

test.each([
  ['in the middle does not scroll', 200, 250, 1000],
  ['at the bottom edge scrolls down', 200, 400, 1060],
  ['halfway into the top edge scrolls up at half the speed', 200, 24, 970],
  ['along the last visible line does not scroll', 380, 385, 1000],
])('a drag %s', (_, startY, y, expectedOffset) => {
  expect(getOffsetAfterDrag(startY, y)).toBe(expectedOffset);
});

test('scrolling stops at either end of the dragged page', () => {
  expect(getOffsetAfterDrag(200, 0, 60_000)).toBe(812);
  expect(getOffsetAfterDrag(200, 400, 60_000)).toBe(1236);
});

test('a zoomed page also scrolls sideways', () => {
  const drag = { pageIndex: 0, startPoint: { x: 300, y: 200 }, point: { x: 624, y: 200 } };
  expect(scrollAtEdge(layout, { x: 0, y: 0, zoom: 2 }, drag, 100)).toEqual({
    x: 60,
    y: 0,
    zoom: 2,
  });
});

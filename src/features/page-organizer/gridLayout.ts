import { clamp, type Point, type Size } from '../../core/geometry';

const GUTTER = 12;
const MIN_COLUMN_COUNT = 3;
const MAX_THUMBNAIL_WIDTH = 180;
const THUMBNAIL_HEIGHT_RATIO = Math.SQRT2;
/** The space under a thumbnail that holds its page number. */
const LABEL_HEIGHT = 32;
const OVERSCAN_ROW_COUNT = 2;
const AUTO_SCROLL_EDGE_HEIGHT = 80;
/** In points per second. */
const AUTO_SCROLL_BASE_SPEED = 700;
const AUTO_SCROLL_MAX_BOOST = 8;

export interface GridLayout {
  viewport: Size;
  thumbnail: Size;
  itemCount: number;
  columnCount: number;
  columnPitch: number;
  rowPitch: number;
  contentHeight: number;
}

export function computeGridLayout(viewport: Size, itemCount: number): GridLayout {
  const usableWidth = viewport.width - GUTTER;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(usableWidth / (MAX_THUMBNAIL_WIDTH + GUTTER)),
  );
  const columnPitch = usableWidth / columnCount;
  const width = columnPitch - GUTTER;
  const thumbnail = { width, height: Math.round(width * THUMBNAIL_HEIGHT_RATIO) };
  const rowPitch = thumbnail.height + LABEL_HEIGHT;
  const contentHeight = Math.ceil(itemCount / columnCount) * rowPitch;
  return { viewport, thumbnail, itemCount, columnCount, columnPitch, rowPitch, contentHeight };
}

/** Returns the top left corner of a cell, relative to the scrolled content. */
export function getCellOrigin({ columnCount, columnPitch, rowPitch }: GridLayout, index: number) {
  'worklet';
  return {
    x: GUTTER + (index % columnCount) * columnPitch,
    y: Math.floor(index / columnCount) * rowPitch,
  };
}

/** Returns the cell position under `point`, which is past the last item in an empty area. */
export function getCellIndex(layout: GridLayout, point: Point): number {
  'worklet';
  const column = Math.floor((point.x - GUTTER / 2) / layout.columnPitch);
  const row = Math.max(0, Math.floor(point.y / layout.rowPitch));
  return row * layout.columnCount + clamp(column, 0, layout.columnCount - 1);
}

function listCellIndexes(layout: GridLayout, firstVisibleRow: number): number[] {
  const visibleRowCount = Math.ceil(layout.viewport.height / layout.rowPitch) + 1;
  // Deleting pages can leave the scroll offset past the last row until the next scroll event.
  const rowCount = Math.ceil(layout.itemCount / layout.columnCount);
  const topRow = Math.min(firstVisibleRow, rowCount - visibleRowCount + 1);
  const start = Math.max(0, topRow - OVERSCAN_ROW_COUNT) * layout.columnCount;
  const end = (firstVisibleRow + visibleRowCount + OVERSCAN_ROW_COUNT) * layout.columnCount;
  return Array.from({ length: Math.min(end, layout.itemCount) - start }, (_, n) => start + n);
}

export interface GridMove {
  fromIndex: number;
  toIndex: number;
}

/** Returns the index of the item that is shown in `cellIndex` while `move` is previewed. */
function getItemIndex(cellIndex: number, { fromIndex, toIndex }: GridMove): number {
  if (cellIndex === toIndex) return fromIndex;
  if (cellIndex >= fromIndex && cellIndex < toIndex) return cellIndex + 1;
  if (cellIndex <= fromIndex && cellIndex > toIndex) return cellIndex - 1;
  return cellIndex;
}

/**
 * Returns the items near the viewport with the cells that show them. A touch ends when its view is
 * unmounted or moved among its siblings, so the dragged item is always listed, and in item order.
 */
export function listMountedItems(
  layout: GridLayout,
  firstVisibleRow: number,
  move: GridMove | null,
) {
  const cellIndexes = new Set(listCellIndexes(layout, firstVisibleRow));
  if (move) cellIndexes.add(move.toIndex);
  return [...cellIndexes]
    .map((cellIndex) => ({
      cellIndex,
      itemIndex: move ? getItemIndex(cellIndex, move) : cellIndex,
    }))
    .sort((first, second) => first.itemIndex - second.itemIndex);
}

/**
 * Returns the signed scroll speed in points per second for a finger at `pointerY` in the viewport.
 * It grows with the time spent at the edge, so that a drag can cross a long document.
 */
export function getAutoScrollSpeed(layout: GridLayout, pointerY: number, edgeSeconds: number) {
  'worklet';
  const topDepth = Math.max(0, AUTO_SCROLL_EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - layout.viewport.height + AUTO_SCROLL_EDGE_HEIGHT);
  const direction = clamp((bottomDepth - topDepth) / AUTO_SCROLL_EDGE_HEIGHT, -1, 1);
  return direction * AUTO_SCROLL_BASE_SPEED * clamp(edgeSeconds, 1, AUTO_SCROLL_MAX_BOOST);
}

/** Returns the scroll offset nearest to `scrollOffset` at which the whole cell is visible. */
export function getRevealingOffset(layout: GridLayout, cellIndex: number, scrollOffset: number) {
  const { y } = getCellOrigin(layout, cellIndex);
  return clamp(scrollOffset, y + layout.rowPitch - layout.viewport.height, y);
}

import type { Rect } from '../../core/geometry';
import { getHorizontalOverlap, getVerticalOverlap } from '../../core/overlap';
import { isOnSameLine, type Phrase } from './phrases';

// Distances are in points, on a page turned so that its text is upright.

/** No search looks further above or below a field than this. */
export const MAX_VERTICAL_GAP = 40;
/** Word boxes and field boxes often overlap by this much. */
const MAX_HORIZONTAL_OVERLAP = 10;
const MAX_VERTICAL_OVERLAP = 5;

export type Side = 'left' | 'right' | 'above' | 'below';

export interface PageLayout {
  phrases: readonly Phrase[];
  widgets: readonly { rect: Rect }[];
}

/** Returns the part of `layout` that is near `rect`, which keeps searches on a dense page short. */
export function getSurroundings({ phrases, widgets }: PageLayout, rect: Rect): PageLayout {
  const isNear = (item: { rect: Rect }) => getVerticalOverlap(item.rect, rect) >= -MAX_VERTICAL_GAP;
  return { phrases: phrases.filter(isNear), widgets: widgets.filter(isNear) };
}

/** Returns the distance from `origin` to `target`, or Infinity if it is not on that `side`. */
export function getGap(origin: Rect, target: Rect, side: Side): number {
  const isBefore = side === 'left' || side === 'above';
  const first = isBefore ? target : origin;
  const second = isBefore ? origin : target;
  if (side === 'left' || side === 'right') {
    const gap = second.x - first.x - first.width;
    const isBeside = first.x < second.x && gap > -MAX_HORIZONTAL_OVERLAP;
    return isBeside && isOnSameLine(first, second) ? Math.max(gap, 0) : Infinity;
  }
  const gap = second.y - first.y - first.height;
  const isAligned = getHorizontalOverlap(first, second) > Math.min(first.width, second.width) / 3;
  return isAligned && first.y < second.y && gap > -MAX_VERTICAL_OVERLAP
    ? Math.max(gap, 0)
    : Infinity;
}

export function findNearest<Item extends { rect: Rect }>(
  items: readonly Item[],
  rect: Rect,
  side: Side,
  maxGap = Infinity,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestGap = Infinity;
  for (const item of items) {
    const gap = getGap(rect, item.rect, side);
    if (gap < nearestGap && gap <= maxGap) {
      nearestItem = item;
      nearestGap = gap;
    }
  }
  return nearestItem;
}

/** Returns the nearest phrase on `side` that has no widget between it and `rect`. */
export function findNeighbor(layout: PageLayout, rect: Rect, side: Side, maxGap = Infinity) {
  const widget = findNearest(layout.widgets, rect, side, maxGap);
  return findNearest(layout.phrases, rect, side, widget ? getGap(rect, widget.rect, side) : maxGap);
}

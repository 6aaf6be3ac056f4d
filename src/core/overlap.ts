import type { Rect } from './geometry';

// A negative overlap is the gap between the rectangles.

export function getHorizontalOverlap(first: Rect, second: Rect): number {
  return Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
}

export function getVerticalOverlap(first: Rect, second: Rect): number {
  return Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
}

export function isOverlapping(first: Rect, second: Rect): boolean {
  return getHorizontalOverlap(first, second) > 0 && getVerticalOverlap(first, second) > 0;
}

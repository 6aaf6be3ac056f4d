import type { Rect } from '../../core/geometry';
import { getHorizontalOverlap, getVerticalOverlap, isOnSameLine, type Phrase } from './phrases';

// Distances are in points, on a page turned so that its text is upright.

/** Text this close belongs to the field, even if there is other text on its line. */
const MAX_ADJACENT_GAP = 16;
const MAX_CAPTION_GAP = 8;
const MAX_HEADING_GAP = 40;
/** Word boxes and field boxes often overlap by this much. */
const OVERLAP_TOLERANCE = 5;

type Side = 'left' | 'right' | 'above' | 'below';

export interface PageLayout {
  phrases: readonly Phrase[];
  fieldRects: readonly Rect[];
}

interface Neighbor extends Phrase {
  gap: number;
}

/** Returns the distance from `origin` to `target`, or undefined if it is not on that `side`. */
function getGap(origin: Rect, target: Rect, side: Side): number | undefined {
  const isHorizontal = side === 'left' || side === 'right';
  const isAligned = isHorizontal
    ? isOnSameLine(origin, target)
    : getHorizontalOverlap(origin, target) > Math.min(origin.width, target.width) / 3;
  if (!isAligned) return undefined;
  const [first, second] = side === 'left' || side === 'above' ? [target, origin] : [origin, target];
  const gap = isHorizontal ? second.x - first.x - first.width : second.y - first.y - first.height;
  const isInOrder = isHorizontal ? first.x < second.x : first.y < second.y;
  const tolerance = isHorizontal ? 2 * OVERLAP_TOLERANCE : OVERLAP_TOLERANCE;
  return isInOrder && gap > -tolerance ? Math.max(gap, 0) : undefined;
}

/** Returns the nearest phrase on `side` within `maxGap`, with no field in between. */
function findNeighbor(layout: PageLayout, rect: Rect, side: Side, maxGap: number) {
  let limit = maxGap;
  for (const fieldRect of layout.fieldRects) {
    limit = Math.min(limit, getGap(rect, fieldRect, side) ?? limit);
  }
  return findNearestPhrase(layout, rect, side, limit);
}

function findNearestPhrase({ phrases }: PageLayout, rect: Rect, side: Side, maxGap: number) {
  let nearest: Neighbor | undefined;
  for (const phrase of phrases) {
    const gap = getGap(rect, phrase.rect, side);
    if (gap !== undefined && gap <= maxGap && (!nearest || gap < nearest.gap)) {
      nearest = { ...phrase, gap };
    }
  }
  return nearest;
}

/** Returns a caption above or below the field, unless it has a field beside it to label. */
function findCaption(layout: PageLayout, rect: Rect, side: 'above' | 'below') {
  const caption = findNeighbor(layout, rect, side, MAX_CAPTION_GAP);
  const labelsAnotherField = (phrase: Phrase) =>
    layout.fieldRects.some(
      (fieldRect) => (getGap(phrase.rect, fieldRect, 'right') ?? Infinity) <= MAX_ADJACENT_GAP,
    );
  return caption && !labelsAnotherField(caption) ? caption : undefined;
}

function findTextInside({ phrases }: PageLayout, rect: Rect): Phrase | undefined {
  return phrases.find(
    (phrase) =>
      getVerticalOverlap(rect, phrase.rect) > 0.7 * phrase.rect.height &&
      getHorizontalOverlap(rect, phrase.rect) > 0.7 * phrase.rect.width,
  );
}

function findNearest(...neighbors: (Neighbor | undefined)[]): Neighbor | undefined {
  return neighbors
    .filter((neighbor) => neighbor !== undefined)
    .sort((first, second) => first.gap - second.gap)[0];
}

/** Returns the text that labels a text box, a dropdown or a list. */
export function findBoxLabel(layout: PageLayout, rect: Rect): Phrase | undefined {
  return (
    findNeighbor(layout, rect, 'left', MAX_ADJACENT_GAP) ??
    findTextInside(layout, rect) ??
    findNeighbor(layout, rect, 'left', Infinity) ??
    findNearest(findCaption(layout, rect, 'above'), findCaption(layout, rect, 'below')) ??
    findNearestPhrase(layout, rect, 'left', Infinity) ??
    findNeighbor(layout, rect, 'above', MAX_HEADING_GAP)
  );
}

/** Returns the text that labels one checkbox or radio button. */
export function findButtonLabel(layout: PageLayout, rect: Rect): Phrase | undefined {
  return (
    findNearest(
      findNeighbor(layout, rect, 'right', MAX_ADJACENT_GAP),
      findNeighbor(layout, rect, 'left', MAX_ADJACENT_GAP),
    ) ?? findBoxLabel(layout, rect)
  );
}

/** Returns the question that the radio buttons inside `rect` answer. */
export function findGroupLabel(layout: PageLayout, rect: Rect): Phrase | undefined {
  return (
    findNeighbor(layout, rect, 'left', Infinity) ??
    findNeighbor(layout, rect, 'above', MAX_HEADING_GAP)
  );
}

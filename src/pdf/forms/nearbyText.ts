import type { Rect } from '../../core/geometry';
import { getHorizontalOverlap, getVerticalOverlap } from '../../core/overlap';
import { hasWord } from './labelText';
import {
  findNearest,
  findNeighbor,
  getGap,
  getSurroundings,
  MAX_VERTICAL_GAP,
  type PageLayout,
} from './neighbors';
import type { Phrase } from './phrases';

/** Text this close beside a field belongs to it, whatever else is around. In points. */
const MAX_ADJACENT_GAP = 16;
const MAX_CAPTION_GAP = 8;
/** Edges this close count as aligned. */
const ALIGNMENT_TOLERANCE = 6;
/** Text is inside a field if the field covers this share of its width and of its height. */
const MIN_INSIDE_FRACTION = 0.7;

const LINE_NUMBER_PATTERN = /^\d{0,2}[a-z]? ?$/;

type CaptionSide = 'above' | 'below';

interface LabeledBox {
  rect: Rect;
  label: Phrase | undefined;
  /** A label printed above or below, which the rest of a table column shares. */
  heading?: Phrase;
}

function isAligned(first: number, second: number): boolean {
  return Math.abs(first - second) <= ALIGNMENT_TOLERANCE;
}

function isInside(inner: Rect, outer: Rect): boolean {
  return (
    getVerticalOverlap(inner, outer) > MIN_INSIDE_FRACTION * inner.height &&
    getHorizontalOverlap(inner, outer) > MIN_INSIDE_FRACTION * inner.width
  );
}

/** Ignores text that has a field of its own beside it. */
function findCaption(layout: PageLayout, rect: Rect, side: CaptionSide): Phrase | undefined {
  const caption = findNeighbor(layout, rect, side, MAX_CAPTION_GAP);
  const isTaken = caption && findNearest(layout.widgets, caption.rect, 'right', MAX_ADJACENT_GAP);
  return isTaken ? undefined : caption;
}

function findAlignedCaption(layout: PageLayout, rect: Rect, side: CaptionSide) {
  const caption = findCaption(layout, rect, side);
  return caption && isAligned(caption.rect.x, rect.x) ? caption : undefined;
}

/** A caption between two fields could belong to either, so the page's other captions decide. */
function findCaptionSide(layout: PageLayout): CaptionSide {
  let balance = 0;
  for (const { rect } of layout.widgets) {
    const surroundings = getSurroundings(layout, rect);
    if (findAlignedCaption(surroundings, rect, 'above')) balance += 1;
    if (findAlignedCaption(surroundings, rect, 'below')) balance -= 1;
  }
  return balance < 0 ? 'below' : 'above';
}

/** Finds the printed text that labels the widgets of one page. Ask from top to bottom. */
export function createLabelFinder(page: PageLayout) {
  // Numbers and single letters can name an option, but beside a box they only number its line.
  const wordLayout = { ...page, phrases: page.phrases.filter(({ text }) => hasWord(text)) };
  const captionSide = findCaptionSide(wordLayout);
  const labeledBoxes: LabeledBox[] = [];

  function findBoxAbove(rect: Rect): LabeledBox | undefined {
    const box = findNearest(labeledBoxes, rect, 'above', MAX_CAPTION_GAP);
    const isSameColumn =
      box && isAligned(box.rect.x, rect.x) && isAligned(box.rect.width, rect.width);
    return isSameColumn ? box : undefined;
  }

  function labelBox(rect: Rect): LabeledBox {
    const layout = getSurroundings(wordLayout, rect);
    const adjacentText =
      findNeighbor(layout, rect, 'left', MAX_ADJACENT_GAP) ??
      layout.phrases.find((phrase) => isInside(phrase.rect, rect));
    if (adjacentText) return { rect, label: adjacentText };

    const boxAbove = findBoxAbove(rect);
    const rowText = findNeighbor(layout, rect, 'left');
    const caption =
      findAlignedCaption(layout, rect, captionSide) ??
      boxAbove?.heading ??
      (rowText ? undefined : findCaption(layout, rect, 'above'));
    const label =
      caption ??
      rowText ??
      findNearest(layout.phrases, rect, 'left') ??
      boxAbove?.label ??
      findCaption(layout, rect, 'below') ??
      findNeighbor(layout, rect, 'above', MAX_VERTICAL_GAP);
    return { rect, label, heading: caption };
  }

  function findBoxLabel(rect: Rect): Phrase | undefined {
    const box = labelBox(rect);
    labeledBoxes.push(box);
    return box.label;
  }

  function findCheckboxLabel(rect: Rect): Phrase | undefined {
    const [phrase] = findButtonLabels([rect]);
    return phrase && !LINE_NUMBER_PATTERN.test(phrase.text) ? phrase : findBoxLabel(rect);
  }

  /** Returns a label for each button. Those of one group are all on the same side. */
  function findButtonLabels(rects: Rect[]): (Phrase | undefined)[] {
    const findLabels = (side: 'left' | 'right') => {
      const phrases = rects.map((rect) => findNeighbor(page, rect, side, MAX_ADJACENT_GAP));
      const gaps = phrases.flatMap((phrase, index) =>
        phrase ? getGap(rects[index]!, phrase.rect, side) : [],
      );
      return { phrases, count: gaps.length, maxGap: Math.max(...gaps) };
    };
    const [left, right] = [findLabels('left'), findLabels('right')];
    const isLeftNearer =
      left.count === right.count && left.maxGap + ALIGNMENT_TOLERANCE < right.maxGap;
    return left.count > right.count || isLeftNearer ? left.phrases : right.phrases;
  }

  /** Returns the question that the radio buttons in `rect` answer. */
  function findGroupLabel(rect: Rect, optionLabels: (Phrase | undefined)[]): Phrase | undefined {
    const phrases = wordLayout.phrases.filter((phrase) => !optionLabels.includes(phrase));
    const layout = { ...page, phrases };
    return (
      findNeighbor(layout, rect, 'left') ?? findNeighbor(layout, rect, 'above', MAX_VERTICAL_GAP)
    );
  }

  return { findBoxLabel, findCheckboxLabel, findButtonLabels, findGroupLabel };
}

import { partition, sortBy } from 'es-toolkit/array';
import { medianBy } from 'es-toolkit/math';

import type { Imaging, Mat } from '../imaging/imaging';
import { type Blob, getDensity, MIN_DOT_DENSITY } from './ink';

/** Multiples of the glyph size. */
const MAX_DOT_THICKNESS = 0.42;
const MAX_DOT_GAP = 0.9;
const MAX_DOT_OFFSET = 0.2;
const MIN_RULE_LENGTH = 5;
const MIN_DOT_COUNT = 7;
const HALO_PX = 1;

/** A blob measured along and across the direction of a rule. */
interface Dot {
  blob: Blob;
  start: number;
  end: number;
  position: number;
  thickness: number;
}

function measureHorizontally(blob: Blob): Dot {
  return {
    blob,
    start: blob.left,
    end: blob.right,
    position: (blob.top + blob.bottom) / 2,
    thickness: blob.height,
  };
}

function measureVertically(blob: Blob): Dot {
  return {
    blob,
    start: blob.top,
    end: blob.bottom,
    position: (blob.left + blob.right) / 2,
    thickness: blob.width,
  };
}

function findRuleDots(dots: readonly Dot[], glyphSize: number): Blob[] {
  const rules: Dot[][] = [];
  let openRules: Dot[][] = [];
  const thinDots = dots.filter(({ thickness }) => thickness <= MAX_DOT_THICKNESS * glyphSize);
  for (const dot of sortBy(thinDots, [({ start }) => start])) {
    openRules = openRules.filter((rule) => dot.start - rule.at(-1)!.end <= MAX_DOT_GAP * glyphSize);
    const rule = openRules.find(
      (other) => Math.abs(other.at(-1)!.position - dot.position) <= MAX_DOT_OFFSET * glyphSize,
    );
    if (rule) rule.push(dot);
    else openRules.push(rules[rules.push([dot]) - 1]!);
  }
  return rules
    .filter(
      (rule) =>
        rule.length >= MIN_DOT_COUNT &&
        rule.at(-1)!.end - rule[0]!.start >= MIN_RULE_LENGTH * glyphSize,
    )
    .map((rule) => rule.map(({ blob }) => blob))
    .filter((blobs) => medianBy(blobs, getDensity) >= MIN_DOT_DENSITY)
    .flat();
}

/** Erases dotted and dashed rules and leaders from `image`, and returns the other blobs. */
export function eraseDottedRules(
  { cv }: Imaging,
  image: Mat,
  blobs: readonly Blob[],
  glyphSize: number,
): Blob[] {
  // A column of the letters "l" or "1" is thin too, but each is longer than a dash.
  const shortBlobs = blobs.filter(({ height }) => height < glyphSize);
  const ruleDots = new Set([
    ...findRuleDots(blobs.map(measureHorizontally), glyphSize),
    ...findRuleDots(shortBlobs.map(measureVertically), glyphSize),
  ]);
  const [dots, others] = partition(blobs, (blob) => ruleDots.has(blob));
  for (const { left, top, right, bottom } of dots) {
    const corner = new cv.Point(left - HALO_PX, top - HALO_PX);
    const oppositeCorner = new cv.Point(right + HALO_PX - 1, bottom + HALO_PX - 1);
    cv.rectangle(image, corner, oppositeCorner, new cv.Scalar(255), cv.FILLED);
  }
  return others;
}

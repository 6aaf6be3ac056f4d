import type { Locator, Page } from '@playwright/test';

import { getRectCenter, interpolatePoint, type Point, type Rect } from '../../src/core/geometry';

const FRAME_MS = 16;
const PINCH_STEP_COUNT = 10;

export async function getBox(locator: Locator): Promise<Rect> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} is not visible`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  return getRectCenter(await getBox(locator));
}

interface DragOptions {
  /** How long the finger rests on the first point. */
  holdMs?: number;
  /** Touch moves between two points of the path. */
  stepCount?: number;
  /** Runs before the finger lifts. */
  beforeRelease?: () => Promise<unknown>;
}

/** Moves one finger through `path` with real touch events. A single point is a long press. */
export async function dragTouch(
  page: Page,
  path: [Point, ...Point[]],
  { holdMs = 0, stepCount = 10, beforeRelease }: DragOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let [previousPoint] = path;
  await dispatchTouch('touchStart', [previousPoint]);
  // On the page's own clock, so that its long-press timer fires first even when it is busy.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
  for (const point of path.slice(1)) {
    for (let step = 1; step <= stepCount; step++) {
      await dispatchTouch('touchMove', [interpolatePoint(previousPoint, point, step / stepCount)]);
      await page.waitForTimeout(FRAME_MS);
    }
    previousPoint = point;
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

/** Moves two fingers apart or together horizontally, from one distance to another. */
export async function pinchTouch(page: Page, center: Point, from: number, to: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius = (from + ((to - from) * step) / PINCH_STEP_COUNT) / 2;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: center.x + side * radius, y: center.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

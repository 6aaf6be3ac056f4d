import type { Page } from '@playwright/test';

import type { Point } from '../../src/core/geometry';
import { dragTouch, getBox } from './touch';

/** Draws one stroke on the signature pad. Coordinates are fractions of the pad's size. */
export async function drawStroke(
  page: Page,
  [start, ...rest]: [Point, ...Point[]],
  stepCount?: number,
) {
  const pad = await getBox(page.getByRole('img', { name: 'Signature pad' }));
  const toScreen = ({ x, y }: Point) => ({ x: pad.x + x * pad.width, y: pad.y + y * pad.height });
  await dragTouch(page, [toScreen(start), ...rest.map(toScreen)], { stepCount });
}

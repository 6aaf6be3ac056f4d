import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../src/core/geometry';
import { buildPhotoPdf, createJpegPhoto } from '../../test/pages/photoPdf';
import { getButton, openAppWithDocument, openTab, tapButton } from './app';
import { dragTouch, getCenter } from './touch';

export const HOLD_MS = 800;
const PHOTO_SIZE = { width: 2400, height: 1800 };

export function getCheckbox(page: Page, label: string): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${label}(,|$)`) });
}

export async function openOrganizer(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await openAppWithDocument(page, name, bytes);
  await tapButton(page, 'Pages');
  await getCheckbox(page, 'Page 1').locator('img').first().waitFor();
}

/** Holds a page until it lifts, then drags it to `to`. */
export async function dragPage(
  page: Page,
  label: string,
  to: Point,
  beforeRelease?: () => Promise<unknown>,
) {
  const from = await getCenter(getCheckbox(page, label));
  await dragTouch(page, [from, to], { holdMs: HOLD_MS, beforeRelease });
}

/** Selects the documents in Files, starting with a long press, and opens the Merge screen. */
export async function openMerge(page: Page, [first, ...others]: [string, ...string[]]) {
  await openTab(page, 'Files');
  await getButton(page, `Options for ${first}`).waitFor();
  await dragTouch(page, [await getCenter(getButton(page, first))], { holdMs: HOLD_MS });
  for (const name of others) await getCheckbox(page, name).tap();
  await tapButton(page, 'Merge');
  await page.getByRole('heading', { name: 'Merge PDFs' }).waitFor();
}

/** Returns "Fit to image" pages of about 1.8 MB each. */
export async function buildLargePhotoPdf(pageCount: number): Promise<Uint8Array> {
  const pages = Array.from({ length: pageCount }, async (_, seed) => ({
    image: await createJpegPhoto(seed, PHOTO_SIZE, 5),
    size: PHOTO_SIZE,
  }));
  return buildPhotoPdf(await Promise.all(pages));
}

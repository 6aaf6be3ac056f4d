import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { getRectCenter, type Point, type Rect } from '../../src/core/geometry';
import { readWordBoxes, type WordBox } from '../../test/pdf/readers';
import { dragTouch, getBox } from './touch';

const A4_WIDTH = 595;

/** A page of the list that is on screen; screens below it keep their own lists. */
export function getListedPage(page: Page, pageIndex: number): Locator {
  return page.getByTestId(`page-${pageIndex}`).filter({ visible: true });
}

export async function waitForPageImage(page: Page, pageIndex = 0): Promise<void> {
  await getListedPage(page, pageIndex).locator('img').first().waitFor();
}

export async function waitForPageWords(page: Page, pageIndex = 0): Promise<void> {
  await page.getByTestId(`page-words-${pageIndex}`).waitFor();
}

/** Returns poppler's box of the first word on the page that starts with `text`. */
export function findWordBox(bytes: Uint8Array, text: string, pageIndex = 0): WordBox {
  const box = readWordBoxes(bytes)[pageIndex]?.find((word) => word.text.startsWith(text));
  if (!box) throw new Error(`pageIndex ${pageIndex} has no word ${text}`);
  return box;
}

/** Converts a box on an A4 page, in displayed coordinates, to the screen. */
export async function getScreenBox(page: Page, box: Rect, pageIndex = 0): Promise<Rect> {
  const frame = await getBox(getListedPage(page, pageIndex));
  const scale = frame.width / A4_WIDTH;
  return {
    x: frame.x + box.x * scale,
    y: frame.y + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

/** Returns the screen position of the centre of a word on the first page. */
export async function getWordCenter(page: Page, bytes: Uint8Array, text: string): Promise<Point> {
  return getRectCenter(await getScreenBox(page, findWordBox(bytes, text)));
}

export async function dragAcrossWords(page: Page, bytes: Uint8Array, first: string, last: string) {
  await dragTouch(page, [
    await getWordCenter(page, bytes, first),
    await getWordCenter(page, bytes, last),
  ]);
}

/** Returns the colour of the screen at `point`. */
export async function getScreenColor(page: Page, point: Point): Promise<number[]> {
  const screenshot = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
  return [...(await sharp(screenshot).removeAlpha().raw().toBuffer()).subarray(0, 3)];
}

import { getDistance } from '../src/core/geometry';
import { scanPdf } from '../test/ocr/scanPdf';
import { checkPdf, renderPage } from '../test/pdf/readers';
import { readHighlightAnnotations } from '../test/viewer/annotations';
import { buildLeasePdf } from '../test/viewer/fixtures';
import { getButton, openAppWithDocument, tapButton } from './support/app';
import { waitForRecognition } from './support/ocr';
import {
  dragAcrossWords,
  findWordBox,
  getListedPage,
  getWordCenter,
  waitForPageWords,
} from './support/pages';
import { readDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getBox, pinchTouch } from './support/touch';

const EDGE_TOLERANCE_PT = 1;
const lease = buildLeasePdf(2);

async function openHighlight(page, bytes = lease) {
  await openAppWithDocument(page, 'Lease', bytes);
  await tapButton(page, 'Highlight');
  await waitForPageWords(page);
}

async function saveHighlights(page) {
  await tapButton(page, 'Save');
  await getButton(page, 'Share').waitFor();
  return readDocument(page, 'Lease.pdf');
}

async function tapWord(page, text) {
  const { x, y } = await getWordCenter(page, lease, text);
  await page.touchscreen.tap(x, y);
}

/** Asserts one highlight of one quad, whose sides match poppler's boxes of the two words. */
function expectHighlightOnWords(bytes, firstText, lastText) {
  checkPdf(bytes);
  const annotations = readHighlightAnnotations(bytes);
  expect(annotations).toHaveLength(1);
  const quadPoints = annotations[0]['/QuadPoints'];
  expect(quadPoints).toHaveLength(8);
  const [firstBox, lastBox] = [findWordBox(bytes, firstText), findWordBox(bytes, lastText)];
  const xValues = quadPoints.filter((_, index) => index % 2 === 0);
  expect(Math.abs(Math.min(...xValues) - firstBox.x)).toBeLessThan(EDGE_TOLERANCE_PT);
  expect(Math.abs(Math.max(...xValues) - lastBox.x - lastBox.width)).toBeLessThan(
    EDGE_TOLERANCE_PT,
  );

  const { getPixel } = renderPage(bytes, 0, { dpi: 72 });
  const spaceX = Math.round((firstBox.x + firstBox.width + lastBox.x) / 2);
  const [red, , blue] = getPixel(spaceX, Math.round(firstBox.y + firstBox.height / 2));
  expect(red - blue).toBeGreaterThan(60);
}

test('acceptance 7: a drag across two words highlights exactly those words', async ({ page }) => {
  await openHighlight(page);
  await dragAcrossWords(page, lease, 'before', 'moving');
  expectHighlightOnWords(await saveHighlights(page), 'before', 'moving');
});

test('a scan offers OCR, after which a drag highlights its recognized words', async ({ page }) => {
  await openHighlight(page, await scanPdf(buildLeasePdf(1)));
  await expect(page.getByText('No text on this page')).toBeVisible();
  await tapButton(page, 'Run OCR');
  await tapButton(page, 'Recognise and save to this file');
  await waitForRecognition(page);
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForPageWords(page);

  await dragAcrossWords(page, lease, 'moving', 'before');
  expectHighlightOnWords(await saveHighlights(page), 'before', 'moving');
});

test('highlights can be undone, and recoloured or removed after saving', async ({ page }) => {
  await openHighlight(page);
  await dragAcrossWords(page, lease, 'moving', 'held');
  await dragAcrossWords(page, lease, 'Rent', 'due');
  await dragAcrossWords(page, lease, 'Either', 'party');
  await tapButton(page, 'Undo');
  expect(readHighlightAnnotations(await saveHighlights(page))).toHaveLength(2);

  await tapButton(page, 'Highlight');
  await expect(page.getByTestId('highlight')).toHaveCount(2);
  await tapWord(page, 'Rent');
  await tapButton(page, 'Remove');
  await tapWord(page, 'held');
  await expect(getButton(page, 'Remove')).toBeEnabled();
  await page.getByRole('radio', { name: 'Pink' }).tap();

  const [annotation, ...others] = readHighlightAnnotations(await saveHighlights(page));
  expect(others).toEqual([]);
  expect(annotation['/SheafText']).toBe('u:moving in. The deposit is held');
  expect(annotation['/QuadPoints']).toHaveLength(16);
  expect(annotation['/C'].map((component) => Math.round(component * 255))).toEqual([255, 64, 129]);
});

test('two taps and Extend highlight a range without a drag', async ({ page }) => {
  await openHighlight(page);
  await tapWord(page, 'before');
  await tapButton(page, 'Extend');
  await tapWord(page, 'moving');
  await getButton(page, 'Extend').waitFor();

  expectHighlightOnWords(await saveHighlights(page), 'before', 'moving');
});

test('the zoom buttons scale the page and mark nothing', async ({ page }) => {
  await openHighlight(page);
  const getPageWidth = async () => (await getBox(getListedPage(page, 0))).width;
  const initialWidth = await getPageWidth();

  await tapButton(page, 'Zoom in');
  await expect.poll(getPageWidth).toBeCloseTo(initialWidth * 2, 0);
  await tapButton(page, 'Zoom out');
  await expect.poll(getPageWidth).toBeCloseTo(initialWidth, 0);
  await expect(page.getByTestId('highlight')).toHaveCount(0);
});

test('zooming and scrolling mark nothing, and leaving with a highlight asks first', async ({
  page,
}) => {
  await openHighlight(page);
  const focalPoint = await getWordCenter(page, lease, 'due');
  await pinchTouch(page, focalPoint, 40, 160);
  await expect.poll(async () => (await getBox(getListedPage(page, 0))).width).toBeGreaterThan(500);
  expect(getDistance(await getWordCenter(page, lease, 'due'), focalPoint)).toBeLessThan(15);

  const { y: pageY } = await getBox(getListedPage(page, 0));
  const start = await getWordCenter(page, lease, 'Either');
  await dragTouch(page, [start, { x: start.x, y: start.y - 100 }], {
    beforeRelease: () => page.waitForTimeout(300),
  });
  expect((await getBox(getListedPage(page, 0))).y).toBeLessThan(pageY - 50);
  await expect(page.getByTestId('highlight')).toHaveCount(0);

  await dragTouch(page, [
    { x: 100, y: 300 },
    { x: 100, y: 700 },
  ]);
  await expect.poll(async () => (await getBox(getListedPage(page, 0))).y).toBeGreaterThan(pageY);
  await dragAcrossWords(page, lease, 'Either', 'party');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await getButton(page, 'Share').waitFor();
  expect((await readDocument(page, 'Lease.pdf')).equals(lease)).toBe(true);
});

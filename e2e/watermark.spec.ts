import sharp from 'sharp';

import { buildContentPdf, buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPageTexts, renderPage } from '../test/pdf/readers';
import { compareInk } from '../test/text/compareInk';
import { getField, openAppWithDocument, tapButton } from './support/app';
import { readDocument } from './support/storage';
import { expect, test } from './support/test';
import { getBox } from './support/touch';

test.use({ deviceScaleFactor: 3 });

async function openWatermark(page, bytes) {
  await openAppWithDocument(page, 'Lease', bytes);
  await tapButton(page, 'Watermark');
}

async function applyWatermark(page) {
  await tapButton(page, 'Apply');
  await expect(page.getByText('Watermark added')).toBeVisible();
  return readDocument(page, 'Lease.pdf');
}

async function tapSlider(page, name, fraction) {
  const { x, y, width, height } = await getBox(page.getByRole('slider', { name }));
  await page.touchscreen.tap(x + width * fraction, y + height / 2);
}

/** Crops the page's edge and shrinks the rest, which evens out the two renderers' antialiasing. */
function reduceImage(image) {
  return image
    .resize(60, 45, { fit: 'fill' })
    .extract({ left: 2, top: 2, width: 56, height: 41 })
    .removeAlpha()
    .raw()
    .toBuffer();
}

test('the saved watermark equals the preview on a rotated, cropped page', async ({ page }) => {
  await openWatermark(page, buildContentPdf([''], '/Rotate 90 /CropBox [40 100 490 700]'));
  await getField(page, 'Text').fill('机密 2027');
  await tapSlider(page, 'Opacity', 0.7);
  await tapSlider(page, 'Rotation', 0.9);
  await expect(page.getByText(/^7[05]%$/)).toBeVisible();
  await expect(page.getByText(/^3[23]\d°$/)).toBeVisible();
  const preview = page.getByRole('img', { name: 'Watermark preview' });
  await expect(preview.locator('path')).toHaveCount(6);
  const previewImage = sharp(await preview.screenshot());

  const bytes = await applyWatermark(page);

  checkPdf(bytes);
  const { data, width, height } = renderPage(bytes, 0, { dpi: 144 });
  const savedImage = sharp(data, { raw: { width, height, channels: 3 } });
  expect(compareInk(await reduceImage(savedImage), await reduceImage(previewImage))).toBeLessThan(
    0.15,
  );
});

test('a range is validated, and only its pages are marked', async ({ page }) => {
  await openWatermark(page, buildTextPdf(['one', 'two', 'three']));
  await getField(page, 'Text').fill('X');
  await page.getByRole('radio', { name: 'Page range' }).tap();
  await getField(page, 'From page').fill('2');
  await getField(page, 'To page').fill('4');
  await expect(page.getByRole('alert')).toHaveText('Enter a page from 1 to 3');
  await tapButton(page, 'Apply');
  await expect(page.getByRole('status')).toHaveText('Enter a page from 1 to 3');
  await getField(page, 'To page').fill('2');

  const pageTexts = readPageTexts(await applyWatermark(page));

  expect(pageTexts.map((text) => text.includes('X'))).toEqual([false, true, false]);
});

test('leaving asks first and changes nothing', async ({ page }) => {
  const bytes = buildTextPdf(['one']);
  await openWatermark(page, bytes);
  await getField(page, 'Text').fill('');
  await expect(page.getByRole('alert')).toHaveText('Enter the text of the watermark');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeHidden();
  expect(await readDocument(page, 'Lease.pdf')).toEqual(Buffer.from(bytes));
});

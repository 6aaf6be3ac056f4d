import {
  COLORS,
  convertToPickedFile,
  createSolidImage,
  getColorName,
} from '../test/images/fixtures';
import { generatePagePhoto } from '../test/images/photos';
import { checkPdf, readPageTexts, readPdfInfo, renderPage } from '../test/pdf/readers';
import { getButton, openApp, pickFiles, tapButton } from './support/app';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

async function pickColors(page, colorNames) {
  const jpegs = await Promise.all(
    colorNames.map((name) => createSolidImage(COLORS[name]).jpeg().toBuffer()),
  );
  await pickFiles(page, 'Photos', jpegs.map(convertToPickedFile));
}

async function createPdf(page) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Result');
  await tapButton(page, 'Create PDF');
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  return readDocument(page, 'Result.pdf');
}

function readPageColors(pdf) {
  return Array.from({ length: Number(readPdfInfo(pdf).Pages) }, (_, pageIndex) => {
    const { width, height, getPixel } = renderPage(pdf, pageIndex, { dpi: 20 });
    return getColorName(getPixel(width >> 1, height >> 1));
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Images');
});

test('acceptance 4: four reordered photos become four pages in the chosen order', async ({
  page,
}) => {
  await pickColors(page, ['red', 'green', 'blue', 'yellow']);
  await expect(page.getByText('4 of 200 · hold to reorder')).toBeVisible();

  const from = await getCenter(getButton(page, 'Image 4'));
  const to = await getCenter(getButton(page, 'Image 2'));
  await dragTouch(page, [from, to, to], { holdMs: 800 });
  const pdf = await createPdf(page);

  checkPdf(pdf);
  expect(readPageColors(pdf)).toEqual(['red', 'yellow', 'green', 'blue']);
  await expect.poll(() => listFiles(page, 'temporary')).toEqual([]);
});

test('repeated picks, removal and Move decide the pages, and an unreadable file is left out', async ({
  page,
}) => {
  await pickColors(page, ['red', 'green']);
  await pickFiles(page, 'Photos', [convertToPickedFile(Buffer.from('<html>'))]);
  await expect(page.getByText('1 image cannot be read')).toBeVisible();
  await pickColors(page, ['blue']);
  await tapButton(page, 'Remove image 1');
  await tapButton(page, 'Image 3');
  await tapButton(page, 'Move');
  await tapButton(page, 'To start');
  await tapButton(page, 'Done');

  expect(readPageColors(await createPdf(page))).toEqual(['blue', 'green']);
});

test('scan cleanup: a skewed photo with an adjusted corner becomes a searchable page', async ({
  page,
}) => {
  const photo = await generatePagePhoto('dark', 3, { scale: 2, layout: 'note' });
  await pickFiles(page, 'Photos', [convertToPickedFile(photo.jpeg)]);
  await tapButton(page, 'Clean up');
  await page.getByRole('radio', { name: 'Fit to image' }).tap();
  await page.getByRole('switch', { name: 'Run text recognition' }).tap();

  await tapButton(page, 'Image 1');
  const handle = getButton(page, 'Bottom right corner');
  await handle.hover();
  const start = await getCenter(handle);
  await dragTouch(page, [start, { x: start.x - 6, y: start.y - 8 }], {
    beforeRelease: () => expect(page.getByTestId('magnifier')).toBeVisible(),
  });
  expect((await getCenter(handle)).y).toBeLessThan(start.y - 4);
  await tapButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Name' }).fill('Result');
  await tapButton(page, 'Create PDF');

  const readPdf = () => readDocument(page, 'Result.pdf');
  await expect
    .poll(() => readPdf().then(readPageTexts).then(String, String), { timeout: 90_000 })
    .toContain(photo.page.words.slice(0, 5).join(' '));
  const { width, height, getPixel } = renderPage(await readPdf(), 0, { dpi: 20 });
  expect(width / height).toBeCloseTo(photo.page.width / photo.page.height, 1);
  const cornerPixels = [3, width - 4].flatMap((x) => [getPixel(x, 3), getPixel(x, height - 4)]);
  expect(Math.min(...cornerPixels.flat())).toBeGreaterThan(245);
});

test('crossed corners cannot be saved', async ({ page }) => {
  await pickColors(page, ['red']);
  await tapButton(page, 'Image 1');
  const handle = getButton(page, 'Top left corner');
  await handle.hover();
  const opposite = await getCenter(getButton(page, 'Bottom right corner'));

  await dragTouch(page, [await getCenter(handle), { x: opposite.x - 30, y: opposite.y - 30 }], {
    // A finger that lifts while moving starts a fling, and Chromium drops the tap that ends it.
    beforeRelease: () => page.waitForTimeout(300),
  });

  await expect(page.getByRole('alert')).toContainText('The corners cross');
  await expect(getButton(page, 'Done')).toBeDisabled();
  await tapButton(page, 'Whole photo');
  await expect(getButton(page, 'Done')).toBeEnabled();
});

test('camera shots in a row become pages', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await tapButton(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);

  await tapButton(page, 'Take photo');
  await expect(page.getByText('1 photo')).toBeVisible();
  await tapButton(page, 'Take photo');
  await expect(page.getByText('2 photos')).toBeVisible();
  await tapButton(page, 'Done');

  expect(readPdfInfo(await createPdf(page)).Pages).toBe('2');
});

test('removing a camera shot asks first', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await tapButton(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tapButton(page, 'Take photo');
  await page.getByText('1 photo').waitFor();
  await tapButton(page, 'Done');

  await tapButton(page, 'Remove image 1');
  await expect(page.getByText('This shot is not saved anywhere else.')).toBeVisible();
  await tapButton(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'No images yet' })).toBeVisible();
});

test('a denied camera leaves Photos usable', async ({ page, context }) => {
  await context.grantPermissions([]);
  await tapButton(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  const jpeg = await createSolidImage(COLORS.green).jpeg().toBuffer();
  await pickFiles(page, 'Choose photos instead', [convertToPickedFile(jpeg)]);

  await expect(getButton(page, 'Image 1')).toBeVisible();
  expect(readPageColors(await createPdf(page))).toEqual(['green']);
});

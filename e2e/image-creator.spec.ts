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

function readPageColor(pdf, pageIndex) {
  const { width, height, getPixel } = renderPage(pdf, pageIndex, { dpi: 20 });
  return getColorName(getPixel(width >> 1, height >> 1));
}

function readPageColors(pdf) {
  const length = Number(readPdfInfo(pdf).Pages);
  return Array.from({ length }, (_, pageIndex) => readPageColor(pdf, pageIndex));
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
  await expect(page.getByText('Image 3 (IMG_0.jpeg) cannot be read')).toBeVisible();
  await pickColors(page, ['blue']);
  await tapButton(page, 'Remove image 1');
  await tapButton(page, 'Image 3');
  await tapButton(page, 'Move');
  await tapButton(page, 'To start');
  await tapButton(page, 'Done');

  expect(readPageColors(await createPdf(page))).toEqual(['blue', 'green']);
});

test('a damaged PNG is named and left out, and an intact one becomes a page', async ({ page }) => {
  const png = await createSolidImage(COLORS.blue).png({ compressionLevel: 0 }).toBuffer();
  const damagedPng = Buffer.from(png).fill(7, 2000, 2010);

  await pickFiles(page, 'Photos', [png, damagedPng].map(convertToPickedFile));

  await expect(page.getByText('Image 2 (IMG_1.jpeg) cannot be read')).toBeVisible();
  expect(readPageColors(await createPdf(page))).toEqual(['blue']);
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

test('a long batch mounts only the rows in view, and they can be reordered', async ({ page }) => {
  await pickColors(page, [...Array(58).fill('red'), 'green', 'blue']);
  await getButton(page, 'Image 1').waitFor();
  expect(await page.getByRole('button', { name: /^Image \d/ }).count()).toBeLessThan(36);

  await tapButton(page, 'Show options');
  await getButton(page, 'Image 60').hover();
  const from = await getCenter(getButton(page, 'Image 60'));
  const to = await getCenter(getButton(page, 'Image 59'));
  await dragTouch(page, [from, to, to], { holdMs: 800 });

  const pdf = await createPdf(page);
  expect([58, 59].map((pageIndex) => readPageColor(pdf, pageIndex))).toEqual(['blue', 'green']);
});

test('buttons move a corner without dragging', async ({ page }) => {
  await pickColors(page, ['red']);
  await tapButton(page, 'Image 1');

  await tapButton(page, 'Top left corner');
  await tapButton(page, 'Move top left corner down');
  await tapButton(page, 'Next corner');
  await page.getByRole('switch', { name: 'Big steps' }).tap();
  await tapButton(page, 'Move top right corner left');
  await tapButton(page, 'Move top right corner up');

  await expect(getButton(page, 'Top left corner')).toHaveAccessibleName(
    /0% from the left, 0.5% from the top/,
  );
  await expect(getButton(page, 'Top right corner')).toHaveAccessibleName(
    /95% from the left, 0% from the top/,
  );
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

import { buildContentPdf } from '../test/pdf/fixtures';
import { checkPdf, renderPage, transformWithQpdf } from '../test/pdf/readers';
import { findInkBounds, getEdgeError } from '../test/signature/ink';
import { getButton, openApp, openAppWithDocument, openTab, tapButton } from './support/app';
import { drawStroke } from './support/signature';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getBox, getCenter } from './support/touch';

async function saveLShape(page) {
  await drawStroke(page, [
    { x: 0.3, y: 0.3 },
    { x: 0.3, y: 0.6 },
    { x: 0.7, y: 0.6 },
  ]);
  await tapButton(page, 'Save signature');
}

async function placeLShape(page) {
  await tapButton(page, 'Sign');
  await tapButton(page, 'Draw your signature');
  await saveLShape(page);
  await expect(getButton(page, 'Signature 1 on page 1')).toBeVisible();
}

/** Returns where the preview shows a signature, in displayed coordinates. */
async function getPreviewRect(page, pageNumber, pageWidth) {
  const pageBox = await getBox(page.getByTestId(`page-${pageNumber - 1}`).last());
  const box = await getBox(getButton(page, `Signature 1 on page ${pageNumber}`));
  const scale = pageWidth / pageBox.width;
  return {
    x: (box.x - pageBox.x) * scale,
    y: (box.y - pageBox.y) * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

async function saveDocument(page, password) {
  await tapButton(page, 'Save');
  await expect(page.getByText('PDF signed')).toBeVisible();
  const bytes = await readDocument(page, 'Lease.pdf');
  checkPdf(bytes, { password });
  return bytes;
}

test('a signature resized and dragged to the corner of a rotated page is saved as previewed', async ({
  page,
}) => {
  await openAppWithDocument(page, 'Lease', buildContentPdf([''], '/Rotate 90'));
  await placeLShape(page);
  const signature = getButton(page, 'Signature 1 on page 1');
  const initialBox = await getBox(signature);

  const corner = { x: initialBox.x + initialBox.width, y: initialBox.y + initialBox.height };
  await dragTouch(page, [corner, { x: corner.x + 30, y: corner.y + 30 }]);
  const center = await getCenter(signature);
  await dragTouch(page, [center, { x: 385, y: center.y + 200 }]);
  expect((await getBox(signature)).width).toBeGreaterThan(initialBox.width + 20);
  const previewRect = await getPreviewRect(page, 1, 842);
  const renderedPage = renderPage(await saveDocument(page), 0);

  const { x, y, width, height } = findInkBounds(renderedPage);
  expect(getEdgeError({ x, y, width, height }, previewRect)).toBeLessThan(2);
  expect([x + width, y + height]).toEqual([842, 595]);
  const isInk = (left, top) => renderedPage.getPixel(left, top)[0] < 128;
  expect([isInk(x + 2, y + height / 2), isInk(x + width - 2, y + height / 2)]).toEqual([
    true,
    false,
  ]);
});

test('buttons alone sign two pages of a protected file', async ({ page }) => {
  const input = buildContentPdf(['', ''], '/CropBox [50 50 550 430]');
  await openAppWithDocument(
    page,
    'Lease',
    transformWithQpdf(input, ['--encrypt', 'abcd', 'abcd', '256', '--']),
  );
  await page.getByLabel('Password', { exact: true }).fill('abcd');
  await page.keyboard.press('Enter');
  await placeLShape(page);

  await tapButton(page, 'Larger');
  await tapButton(page, 'Move');
  await page.getByTestId('page-1').last().tap();
  await expect(getButton(page, 'Signature 1 on page 2')).toBeVisible();
  await tapButton(page, 'Move left');
  await tapButton(page, 'Done');
  await tapButton(page, 'Add signature 1');
  const previewRects = [await getPreviewRect(page, 1, 500), await getPreviewRect(page, 2, 500)];
  const output = await saveDocument(page, 'abcd');

  previewRects.forEach((previewRect, pageIndex) => {
    const inkBounds = findInkBounds(renderPage(output, pageIndex, { password: 'abcd' }));
    expect(getEdgeError(inkBounds, previewRect)).toBeLessThan(2);
  });
});

test('a signature drawn sideways is placed upright', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', buildContentPdf(['']));
  await tapButton(page, 'Sign');
  await tapButton(page, 'Draw your signature');
  await tapButton(page, 'Sign sideways');

  await drawStroke(page, [
    { x: 0.6, y: 0.1 },
    { x: 0.4, y: 0.1 },
    { x: 0.4, y: 0.9 },
  ]);
  await tapButton(page, 'Save signature');
  await expect(getButton(page, 'Signature 1 on page 1')).toBeVisible();
  const renderedPage = renderPage(await saveDocument(page), 0, { dpi: 144 });

  const { x, y, width, height } = findInkBounds(renderedPage);
  expect(width).toBeGreaterThan(3 * height);
  expect(renderedPage.getPixel(x + width / 2, y + height - 2)[0]).toBeLessThan(128);
  expect(renderedPage.getPixel(x + 2, y + height / 2)[0]).toBeLessThan(128);
});

test('leaving with a placed signature asks first and leaves the file unchanged', async ({
  page,
}) => {
  const input = buildContentPdf(['']);
  await openAppWithDocument(page, 'Lease', input);
  await placeLShape(page);

  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await expect(getButton(page, 'Watermark')).toBeVisible();
  expect((await readDocument(page, 'Lease.pdf')).equals(input)).toBe(true);
});

test('a signature and its image last across a restart until it is deleted', async ({ page }) => {
  const listImages = async () =>
    (await listFiles(page, 'private')).filter((name) => name.endsWith('.png'));
  async function openSignatures() {
    await openApp(page);
    await openTab(page, 'Settings');
    await tapButton(page, 'Saved signatures');
  }
  await openSignatures();
  await tapButton(page, 'Draw a signature');
  await saveLShape(page);
  await expect(page.getByText('Added to your signatures')).toBeVisible();

  await openSignatures();
  expect(await listImages()).toHaveLength(1);
  await tapButton(page, 'Delete signature 1');
  await tapButton(page, 'Delete');

  await expect(page.getByText('No signatures yet')).toBeVisible();
  await expect.poll(listImages).toEqual([]);
});

import { MAX_EDITABLE_PAGE_COUNT } from '../src/core/limits';
import { buildTextPdf } from '../test/pdf/fixtures';
import { buildLeasePdf } from '../test/viewer/fixtures';
import {
  getButton,
  openAppWithDocument,
  openRecentDocument,
  setAppState,
  tapButton,
} from './support/app';
import {
  dragAcrossWords,
  findWordBox,
  getListedPage,
  getScreenBox,
  getScreenColor,
  getWordCenter,
  waitForPageImage,
  waitForPageWords,
} from './support/pages';
import { openProtectedDocument } from './support/protect';
import { deleteDocument, writeDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getBox, getCenter } from './support/touch';

const lease = buildLeasePdf(6);

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const expectText = (page, text) => expect(page.getByText(text, { exact: true })).toBeVisible();

async function goToPage(page, pageNumber) {
  await tapButton(page, 'Go to page');
  await page.getByRole('textbox', { name: 'Page number' }).fill(String(pageNumber));
  await tapButton(page, 'Go');
}

async function returnToForeground(page) {
  await setAppState(page, 'background');
  await setAppState(page, 'active');
}

test('taps hide the bars, double taps zoom sharply, and drags and jumps change the page', async ({
  page,
}) => {
  await openAppWithDocument(page, 'Lease', lease);
  await waitForPageImage(page);

  await page.touchscreen.tap(200, 400);
  await expect(getButton(page, 'Share')).toBeHidden();
  await page.touchscreen.tap(200, 400);
  await expect(getButton(page, 'Share')).toBeVisible();

  await getListedPage(page, 0).dblclick();
  const detailImage = getListedPage(page, 0).locator('img').nth(1);
  await expect.poll(async () => Math.round((await getBox(getListedPage(page, 0))).width)).toBe(915);
  await expect.poll(() => detailImage.evaluate((image) => image.naturalWidth)).toBe(390);
  await page.mouse.dblclick(200, 400);
  await expect(detailImage).toBeHidden();

  await dragTouch(
    page,
    [
      { x: 200, y: 650 },
      { x: 200, y: 150 },
    ],
    {
      beforeRelease: () => expectText(page, 'Page 2 of 6'),
    },
  );

  await goToPage(page, 7);
  await expectText(page, 'Enter a number from 1 to 6');
  await page.getByRole('textbox', { name: 'Page number' }).fill('6');
  await tapButton(page, 'Go');
  await expectText(page, 'Page 6 of 6');
  await expect(getListedPage(page, 5)).toBeInViewport({ ratio: 1 });
});

test('search counts, marks and steps through matches, and returns to the page shown last', async ({
  page,
}) => {
  await openAppWithDocument(page, 'Lease', lease);
  await tapButton(page, 'Search');
  const field = page.getByRole('searchbox', { name: 'Search this PDF' });

  await field.fill('zebra');
  await expectText(page, '0 of 0');
  await expect(getButton(page, 'Next match')).toBeDisabled();
  await field.fill('WRITTEN notice, sent to the cafe');
  await expectText(page, '1 of 6');
  await field.fill('deposit');
  await expectText(page, '1 of 12');
  const markBox = await getBox(page.getByTestId('current-match').locator('div'));
  const wordBox = await getScreenBox(page, findWordBox(lease, 'deposit'));
  expect(markBox.x).toBeCloseTo(wordBox.x, 0);
  expect(markBox.width).toBeCloseTo(wordBox.width, 0);

  await tapButton(page, 'Next match');
  await expectText(page, '2 of 12');
  await tapButton(page, 'Previous match');
  await tapButton(page, 'Previous match');
  await expectText(page, '12 of 12');
  await expect(getListedPage(page, 5).getByTestId('current-match').locator('div')).toBeInViewport();

  await tapButton(page, 'Done');
  await expectText(page, 'Page 6 of 6');
  await expect(getListedPage(page, 5)).toBeInViewport({ ratio: 1 });
});

test('a handle extends a selection by whole words, and Copy copies them', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', lease);
  await tapButton(page, 'Select text');
  await waitForPageWords(page);
  await dragAcrossWords(page, lease, 'before', 'moving');
  await expectText(page, '2 words selected');

  const handle = await getCenter(page.getByTestId('selection-end-handle'));
  const [from, to] = [
    await getWordCenter(page, lease, 'moving'),
    await getWordCenter(page, lease, 'held'),
  ];
  await dragTouch(page, [handle, { x: to.x, y: handle.y + to.y - from.y }]);
  await tapButton(page, 'Copy');
  await expectText(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'before moving in.\nThe deposit is held',
  );
});

test('a selection that is dragged to the bottom edge scrolls to the last word', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 300 });
  await openAppWithDocument(page, 'Lease', lease);
  await tapButton(page, 'Select text');
  await waitForPageWords(page);
  const start = await getWordCenter(page, lease, 'Lease');
  await dragTouch(page, [start, { x: 340, y: 225 }], {
    holdMs: 500,
    beforeRelease: () => expectText(page, '85 words selected'),
  });
});

test("a sheet's focused field stays in view when a keyboard leaves less room than the sheet needs", async ({
  page,
}) => {
  await openAppWithDocument(page, 'Lease', lease);
  await tapButton(page, 'Go to page');
  const field = page.getByRole('textbox', { name: 'Page number' });
  await field.tap();
  await page.setViewportSize({ width: 390, height: 280 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('an edit saved to the same path is shown at once, on the same page', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', lease);
  await goToPage(page, 3);
  await tapButton(page, 'Highlight');
  await waitForPageWords(page, 2);
  const headingBox = findWordBox(lease, 'Schedule', 2);
  const { x, y, height } = await getScreenBox(page, headingBox, 2);
  await page.touchscreen.tap(x + 20, y + height / 2);
  await tapButton(page, 'Save');

  await expectText(page, 'Page 3 of 6');
  await expect(page.getByText('Highlights saved')).toBeHidden();
  await waitForPageImage(page, 2);
  const shownBox = await getScreenBox(page, headingBox, 2);
  const [red, , blue] = await getScreenColor(page, {
    x: shownBox.x + 20,
    y: shownBox.y + shownBox.height - 2,
  });
  expect(red - blue).toBeGreaterThan(60);
});

test('the password is forgotten when the Viewer closes', async ({ page }) => {
  await openProtectedDocument(page, 'Tax return', lease, 'abcd');
  await waitForPageImage(page);
  await tapButton(page, 'Back');
  await openRecentDocument(page, 'Tax return');
  await expectText(page, 'This PDF is protected');
});

test('follows a file that is replaced, damaged and removed outside the app', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', lease);
  await waitForPageImage(page);

  await writeDocument(page, 'Lease.pdf', buildLeasePdf(2));
  await returnToForeground(page);
  await expectText(page, 'Updated with changes made outside Sheaf');
  await expectText(page, 'Page 1 of 2');

  await writeDocument(page, 'Lease.pdf', lease.slice(0, 40));
  await returnToForeground(page);
  await expectText(page, 'This PDF is damaged');

  await deleteDocument(page, 'Lease.pdf');
  await returnToForeground(page);
  await expectText(page, 'This file is no longer here');
  await tapButton(page, 'Go back');
  await expect(page.getByRole('tab', { name: 'Create' })).toBeVisible();
});

test('a file past the page limit can be read, and its tools name the limit', async ({ page }) => {
  const pageCount = MAX_EDITABLE_PAGE_COUNT + 1;
  await openAppWithDocument(page, 'Archive', buildTextPdf(Array(pageCount).fill('Record')));
  await goToPage(page, pageCount);
  await expectText(page, 'Page 5,001 of 5,001');
  await waitForPageImage(page, pageCount - 1);
  expect(await page.getByTestId(/^page-\d+$/).count()).toBeLessThan(5);

  await tapButton(page, 'Highlight');
  await expectText(page, 'The limit is 5,000 pages per PDF');
});

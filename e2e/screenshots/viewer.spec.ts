import { MAX_EDITABLE_PAGE_COUNT } from '../../src/core/limits';
import { scanPdf } from '../../test/ocr/scanPdf';
import { buildTextPdf } from '../../test/pdf/fixtures';
import { encryptWithQpdf } from '../../test/pdf/readers';
import { buildLeasePdf } from '../../test/viewer/fixtures';
import { getButton, openAppWithDocument, setAppState, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { dragAcrossWords, waitForPageImage, waitForPageWords } from '../support/pages';
import { submitViewerPassword } from '../support/protect';
import { deleteDocument } from '../support/storage';
import { expect, test } from '../support/test';
import { pinchTouch } from '../support/touch';

const lease = buildLeasePdf(6);
const LONG_NAME = 'Lease agreement for the second-floor flat at 14 Harbour Road '
  .repeat(2)
  .slice(0, 120);

test('viewer, its modes and highlight @main', async ({ page }) => {
  await openAppWithDocument(page, 'Lease agreement', lease);
  await waitForPageImage(page);
  await captureScreen(page, 'viewer');

  await tapButton(page, 'Zoom in');
  await getButton(page, 'Zoom out').waitFor();
  await captureScreen(page, 'viewer-zoomed');
  await tapButton(page, 'Zoom out');

  await tapButton(page, 'Go to page');
  await captureScreen(page, 'viewer-go-to-page');
  await tapButton(page, 'Page 1');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search this PDF' }).fill('deposit');
  await expect(page.getByText('1 of 12', { exact: true })).toBeVisible();
  await captureScreen(page, 'viewer-search');
  await page.getByRole('searchbox', { name: 'Search this PDF' }).fill('giraffe');
  await captureScreen(page, 'viewer-search-no-matches');
  await tapButton(page, 'Done');

  await tapButton(page, 'Select text');
  await waitForPageWords(page);
  await captureScreen(page, 'viewer-select-text-empty');
  await dragAcrossWords(page, lease, 'agrees', 'length');
  await captureScreen(page, 'viewer-select-text');
  await tapButton(page, 'Extend');
  await captureScreen(page, 'viewer-select-text-extending');
  await tapButton(page, 'Done');

  await waitForPageImage(page);
  await page.touchscreen.tap(160, 300);
  await expect(page.getByRole('button', { name: 'Share' })).toBeHidden();
  await pinchTouch(page, { x: 120, y: 140 }, 60, 200);
  await captureScreen(page, 'viewer-zoomed-without-bars');
  await page.touchscreen.tap(160, 300);

  await tapButton(page, 'Highlight');
  await waitForPageWords(page);
  await waitForPageImage(page);
  await captureScreen(page, 'highlight-empty');
  for (const [first, last, colour] of [
    ['pay', 'held', 'Yellow'],
    ['Rent', 'month', 'Green'],
    ['Either', 'months', 'Blue'],
  ]) {
    await dragAcrossWords(page, lease, first, last);
    await page.getByRole('radio', { name: colour }).tap();
  }
  await captureScreen(page, 'highlight');
  await tapButton(page, 'Save');
  await page.getByText('Highlights saved').waitFor();
  await waitForPageImage(page);
  await captureScreen(page, 'highlight-saved');
});

test('scan with a long name @main', async ({ page }) => {
  await openAppWithDocument(page, LONG_NAME, await scanPdf(buildLeasePdf(1)));
  await waitForPageImage(page);
  await captureScreen(page, 'viewer-scan');
  await tapButton(page, 'Highlight');
  await page.getByText('No text on this page').waitFor();
  await captureScreen(page, 'highlight-scan');
});

test('password prompt @main', async ({ page }) => {
  await openAppWithDocument(page, 'Tax return', encryptWithQpdf(lease, 'abcd'));
  await submitViewerPassword(page, 'abce');
  await page.getByText('Incorrect password').waitFor();
  await captureScreen(page, 'viewer-password');
});

test('a file past the page limit', async ({ page }) => {
  const pageTexts = Array(MAX_EDITABLE_PAGE_COUNT + 1).fill('Record');
  await openAppWithDocument(page, 'Archive', buildTextPdf(pageTexts));
  await waitForPageImage(page);
  await tapButton(page, 'Highlight');
  await captureScreen(page, 'viewer-limit');
});

test('damaged and missing files', async ({ page }) => {
  await openAppWithDocument(page, 'Invoice', buildTextPdf(['Invoice']).slice(0, 40));
  await page.getByText('This PDF is damaged').waitFor();
  await captureScreen(page, 'viewer-damaged');
  await deleteDocument(page, 'Invoice.pdf');
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await page.getByText('This file is no longer here').waitFor();
  await captureScreen(page, 'viewer-missing');
});

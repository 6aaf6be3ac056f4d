import { buildScanPdf } from '../../test/ocr/scanPdf';
import { buildLeasePdf } from '../../test/viewer/fixtures';
import { openApp, openAppWithDocument, setAppState, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { startRecognition } from '../support/ocr';
import { waitForPageImage } from '../support/pages';
import { openMerge } from '../support/pageTools';
import { killWorkerAtRequest } from '../support/rendererFaults';
import { writeDocument } from '../support/storage';
import { test } from '../support/test';

const lease = buildLeasePdf(3);

test('a search that stops', async ({ page }) => {
  let isFailing = false;
  await killWorkerAtRequest(page, (request) => isFailing && request.includes('getSearchableText'));
  await openAppWithDocument(page, 'Lease agreement', lease);
  await tapButton(page, 'Search');
  await waitForPageImage(page);
  isFailing = true;
  await page.getByRole('searchbox').fill('deposit');
  await page.getByText('The pages could not be read').waitFor();
  await captureScreen(page, 'search-failed');
});

test('a page that cannot be rendered', async ({ page }) => {
  const isSecondPageRender = (request) => /renderPage.*"pageIndex":1\b/.test(request);
  await killWorkerAtRequest(page, isSecondPageRender);
  await openAppWithDocument(page, 'Lease agreement', lease);
  await tapButton(page, 'Pages');
  await page.getByRole('checkbox').getByLabel('This page could not be shown').waitFor();
  await captureScreen(page, 'organizer-page-failed');
});

test('a damaged PDF among those to merge', async ({ page }) => {
  const documents = { 'Lease.pdf': lease, 'Download.pdf': Buffer.from('%PDF-1.7 truncated') };
  await openApp(page, { documents });
  await openMerge(page, ['Lease', 'Download']);
  await page.getByText('Damaged · remove it to merge').waitFor();
  await captureScreen(page, 'merge-damaged');
});

test('a review whose file another app replaces', async ({ page }) => {
  const scan = await buildScanPdf([['The tenant agrees to pay a deposit']]);
  await openAppWithDocument(page, 'Lease agreement', scan, { ocr: 'fixed' });
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
  await page.getByRole('textbox', { name: 'Correction' }).waitFor();
  await setAppState(page, 'background');
  await writeDocument(page, 'Lease agreement.pdf', scan);
  await setAppState(page, 'active');
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'review-empty');
});

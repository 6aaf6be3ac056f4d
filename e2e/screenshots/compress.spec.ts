import { generatePagePhoto } from '../../test/images/photos';
import { buildPhotoPdf, toJpegImage } from '../../test/pages/photoPdf';
import { buildLeasePdf, buildSignedLeasePdf } from '../../test/viewer/fixtures';
import { openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { waitForPageImage } from '../support/pages';
import { setDiskState } from '../support/storage';
import { test } from '../support/test';

async function buildScannedPdf() {
  const { jpeg } = await generatePagePhoto('shadow', 1, { scale: 2, layout: 'letter' });
  const size = { width: 1440, height: 1920 };
  return buildPhotoPdf(Array(3).fill({ image: toJpegImage(jpeg, size), size }));
}

async function openDocument(page, bytes) {
  await openAppWithDocument(page, 'Lease agreement', bytes);
  await waitForPageImage(page);
}

const waitForEstimates = (page) => page.getByRole('radio', { name: /^Low.*about/ }).waitFor();
const startCompressing = (page) => tapButton(page.getByRole('dialog'), 'Compress');

test('compress @main', async ({ page }) => {
  await openDocument(page, await buildScannedPdf());
  await setDiskState(page, 'stalled');
  await tapButton(page, 'Compress');
  await captureScreen(page, 'compress-estimating', { isLoading: true });
  await setDiskState(page);
  await waitForEstimates(page);
  await captureScreen(page, 'compress');

  await setDiskState(page, 'stalled');
  await startCompressing(page);
  await page.getByRole('progressbar', { name: 'Compressing' }).waitFor();
  await captureScreen(page, 'compress-progress');
  await setDiskState(page);
  await page.getByRole('heading', { name: /% smaller/ }).waitFor();
  await captureScreen(page, 'compress-done');
});

test('compress on a full disk', async ({ page }) => {
  await openDocument(page, await buildScannedPdf());
  await setDiskState(page, 'full');
  await tapButton(page, 'Compress');
  await page.getByText('Sizes could not be estimated').waitFor();
  await captureScreen(page, 'compress-estimate-failed');
  await startCompressing(page);
  await page.getByText('Not enough space').waitFor();
  await captureScreen(page, 'compress-failed');
});

test('compress without a saving @main', async ({ page }) => {
  await openDocument(page, buildLeasePdf(1));
  await tapButton(page, 'Compress');
  await startCompressing(page);
  await page.getByText('Already optimised.').waitFor();
  await captureScreen(page, 'compress-already-optimized');
});

test('compress a digitally signed PDF', async ({ page }) => {
  await openDocument(page, buildSignedLeasePdf());
  await tapButton(page, 'Compress');
  await waitForEstimates(page);
  await captureScreen(page, 'compress-signed');
});

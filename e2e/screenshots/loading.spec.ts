import { buildLeasePdf } from '../../test/viewer/fixtures';
import {
  getButton,
  openApp,
  openAppWithDocument,
  openTab,
  setAppState,
  tapButton,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { waitForPageImage } from '../support/pages';
import { deleteDocument, setDiskState } from '../support/storage';
import { test } from '../support/test';

const lease = buildLeasePdf(6);
const TOOL_SCREENS = {
  Highlight: 'highlight',
  Sign: 'sign',
  Fill: 'form-fill',
  Watermark: 'watermark',
  Pages: 'organizer',
};

const captureLoading = (page, name) => captureScreen(page, `${name}-loading`, { isLoading: true });

test('storage that cannot be opened at launch @main', async ({ page }) => {
  await page.goto('/?database=full');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'launch-failed');
});

test('the first scan of the documents', async ({ page }) => {
  await openApp(page, { query: { disk: 'stalled-reads' } });
  await captureLoading(page, 'home');
  await openTab(page, 'Files');
  await captureLoading(page, 'files');
});

test('the editor opening', async ({ page }) => {
  await openApp(page);
  // The request is never answered.
  await page.context().route(/editor.*\.html/, () => {});
  await tapButton(page, 'Text');
  await captureLoading(page, 'text');
});

test('a document opening', async ({ page }) => {
  await openApp(page, { documents: { 'Lease agreement.pdf': lease } });
  await getButton(page, 'Lease agreement').locator('img').waitFor();
  await setDiskState(page, 'stalled-reads');
  await tapButton(page, 'Lease agreement');
  await captureLoading(page, 'viewer');
  for (const [label, name] of Object.entries(TOOL_SCREENS)) {
    await tapButton(page, label);
    await captureLoading(page, name);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'OCR');
  await captureLoading(page, 'ocr');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Share');
  await tapButton(page, 'Export pages as images');
  await captureLoading(page, 'share-images');
});

for (const [label, name] of Object.entries(TOOL_SCREENS)) {
  test(`a file deleted while ${label} is open`, async ({ page }) => {
    await openAppWithDocument(page, 'Lease agreement', lease);
    await waitForPageImage(page);
    await tapButton(page, label);
    await deleteDocument(page, 'Lease agreement.pdf');
    await setAppState(page, 'background');
    await setAppState(page, 'active');
    await page.getByRole('heading', { name: 'This file is no longer here' }).waitFor();
    await captureScreen(page, `${name}-missing`);
    await tapButton(page, 'Go back');
    await page.getByRole('tab', { name: 'Create' }).waitFor();
  });
}

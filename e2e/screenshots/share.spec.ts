import { buildLetterPdf } from '../../test/documents/fixtures';
import { openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

test('share and export @main', async ({ page }) => {
  await openAppWithDocument(page, 'Lease agreement', buildLetterPdf('Lease agreement', 12));
  await page.getByText('Opening PDF').waitFor({ state: 'detached' });
  await tapButton(page, 'Share');
  await captureScreen(page, 'share');
  await tapButton(page, 'Export pages as images');
  await captureScreen(page, 'share-images');
  await page.getByRole('radio', { name: 'Selected pages' }).tap();
  await page.getByRole('checkbox', { name: 'Page 3', exact: true }).tap();
  await captureScreen(page, 'share-images-selected');
});

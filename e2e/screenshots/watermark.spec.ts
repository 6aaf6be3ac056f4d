import { buildTextPdf } from '../../test/pdf/fixtures';
import { openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const CLAUSE = 'The tenant agrees to pay the rent on the first day of each month.';
const PAGE_TEXT = ['Lease agreement', '', ...Array(28).fill(CLAUSE)].join('\n');

async function openWatermark(page) {
  await openAppWithDocument(page, 'Lease agreement', buildTextPdf(Array(6).fill(PAGE_TEXT)));
  await tapButton(page, 'Watermark');
  await page.getByRole('img', { name: 'Watermark preview' }).locator('img').waitFor();
}

test('watermark @main', async ({ page }) => {
  await openWatermark(page);
  await captureScreen(page, 'watermark');
  await page.getByRole('radio', { name: 'Page range' }).tap();
  await page.getByRole('textbox', { name: 'To page' }).fill('9');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'watermark-invalid-range');
  await tapButton(page, 'Back');
  await captureScreen(page, 'watermark-discard');
});

test('invalid text and the result', async ({ page }) => {
  await openWatermark(page);
  const textField = page.getByRole('textbox', { name: 'Text', exact: true });
  await textField.fill('ሰላም');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'watermark-unsupported-characters');
  await textField.fill('DRAFT');
  await tapButton(page, 'Apply');
  await page.getByText('Watermark added').waitFor();
  await captureScreen(page, 'watermark-done');
});

import { buildScanPdf } from '../../test/ocr/scanPdf';
import {
  getButton,
  openApp,
  openAppWithDocument,
  openRecentDocument,
  tapButton,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { startRecognition, waitForRecognition } from '../support/ocr';
import { test } from '../support/test';

async function openLease(page, query = {}) {
  await openApp(page, { query: { samples: '', ...query } });
  await openRecentDocument(page, 'Lease agreement');
}

test('recognition and review @main', async ({ page }) => {
  await openLease(page);
  await getButton(page, 'Run OCR').waitFor();
  await captureScreen(page, 'ocr-banner');
  await tapButton(page, 'OCR');
  await getButton(page, 'Language').waitFor();
  await captureScreen(page, 'ocr-options');
  await tapButton(page, 'Recognise and save to this file');
  await waitForRecognition(page);
  await captureScreen(page, 'ocr-summary');
  await page.getByRole('button', { name: /^Check \d+ word/ }).tap();
  await page.getByRole('img', { name: 'Scan of page 1' }).locator('img').waitFor();
  await captureScreen(page, 'ocr-review');
  await page.getByRole('textbox', { name: 'Correction' }).fill('deposit');
  await tapButton(page, 'Next');
  await captureScreen(page, 'ocr-review-correction');
  await tapButton(page, 'Back');
  await captureScreen(page, 'ocr-review-discard');
});

test('Redo', async ({ page }) => {
  await openAppWithDocument(
    page,
    'Lease',
    await buildScanPdf([['The tenant pays a deposit of 1,200']]),
    { ocr: 'fixed' },
  );
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
  await page.getByRole('textbox', { name: 'Correction' }).fill('1,200');
  await tapButton(page, 'Save');
  await tapButton(page, 'OCR');
  await page.getByRole('switch', { name: /^Redo/ }).tap();
  await captureScreen(page, 'ocr-redo');
  await tapButton(page, 'Language');
  await captureScreen(page, 'ocr-languages');
  await page.getByRole('radio', { name: 'German' }).tap();
  await tapButton(page, 'Recognise and save to this file');
  await captureScreen(page, 'ocr-redo-confirmation');
});

for (const [scenario, title] of [
  ['hanging', 'Recognising text'],
  ['failing', 'Text recognition failed'],
  ['empty', 'No text found'],
]) {
  test(`${scenario} engine`, async ({ page }) => {
    await openLease(page, { ocr: scenario });
    await startRecognition(page);
    await page.getByRole('dialog', { name: title }).waitFor();
    await captureScreen(page, `ocr-${scenario}`);
  });
}

import { buildApplicationForm } from '../../test/forms/fixtures';
import { buildScanPdf } from '../../test/ocr/scanPdf';
import { buildLeasePdf, buildSignedLeasePdf } from '../../test/viewer/fixtures';
import {
  fillField,
  openApp,
  openAppWithDocument,
  openTab,
  pickFiles,
  tapButton,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { typeInEditor } from '../support/editor';
import { startRecognition } from '../support/ocr';
import { dragAcrossWords, waitForPageImage, waitForPageWords } from '../support/pages';
import { getCheckbox, openMerge, openOrganizer } from '../support/pageTools';
import { fillPasswords } from '../support/protect';
import { drawStroke } from '../support/signature';
import { setDiskState } from '../support/storage';
import { test } from '../support/test';

const lease = buildLeasePdf(6);

/** Holds the operation that `start` begins at its first write, then makes that write fail. */
async function captureProgressAndFailure(page, name, start) {
  await setDiskState(page, 'stalled');
  await start();
  await page.getByRole('dialog').getByRole('progressbar').waitFor();
  await captureScreen(page, `${name}-progress`);
  await setDiskState(page, 'full');
  await page.getByText('Not enough space').waitFor();
  await captureScreen(page, `${name}-failed`);
  await setDiskState(page);
}

async function openTool(page, label, bytes = lease) {
  await openAppWithDocument(page, 'Lease agreement', bytes);
  await waitForPageImage(page);
  await tapButton(page, label);
}

test('saving and splitting pages', async ({ page }) => {
  await openOrganizer(page, 'Lease agreement', lease);
  await getCheckbox(page, 'Page 2').tap();
  await tapButton(page, 'Rotate right');
  await captureProgressAndFailure(page, 'organizer', () => tapButton(page, 'Apply'));
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureScreen(page, 'organizer-discard');
  await tapButton(page, 'Keep editing');

  await tapButton(page, 'Split to single pages');
  await captureProgressAndFailure(page, 'split', () => tapButton(page, 'Make 6 PDFs'));
  await tapButton(page, 'Close');
  await tapButton(page, 'Split to single pages');
  await tapButton(page, 'Make 6 PDFs');
  await page.getByText('Split into 6 PDFs').waitFor();
  await captureScreen(page, 'split-done');
});

test('merging', async ({ page }) => {
  await openApp(page, { documents: { 'Lease.pdf': lease, 'Schedule.pdf': lease } });
  await openMerge(page, ['Lease', 'Schedule']);
  await fillField(page, 'Name of the new PDF', 'Lease and schedule');
  await captureProgressAndFailure(page, 'merge', () => tapButton(page, 'Merge'));
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureScreen(page, 'merge-discard');
});

test('adding a watermark', async ({ page }) => {
  await openTool(page, 'Watermark');
  await captureProgressAndFailure(page, 'watermark', () => tapButton(page, 'Apply'));
});

test('protecting', async ({ page }) => {
  await openTool(page, 'Protect');
  await fillPasswords(page, { Password: 'heron lake', 'Confirm password': 'heron lake' });
  await captureProgressAndFailure(page, 'protect', () => tapButton(page, 'Protect PDF'));
});

test('saving highlights', async ({ page }) => {
  await openTool(page, 'Highlight');
  await waitForPageWords(page);
  await dragAcrossWords(page, lease, 'pay', 'held');
  await captureProgressAndFailure(page, 'highlight', () => tapButton(page, 'Save'));
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await captureScreen(page, 'highlight-discard');
});

test('signing', async ({ page }) => {
  await openTool(page, 'Sign');
  await tapButton(page, 'Draw your signature');
  await drawStroke(page, [
    { x: 0.2, y: 0.6 },
    { x: 0.4, y: 0.45 },
    { x: 0.8, y: 0.6 },
  ]);
  await tapButton(page, 'Back');
  await captureScreen(page, 'signature-pad-discard');
  await tapButton(page, 'Keep editing');
  await captureProgressAndFailure(page, 'signature-pad', () => tapButton(page, 'Save signature'));
  await tapButton(page, 'Close');
  await tapButton(page, 'Save signature');
  await tapButton(page, 'Done');
  await captureProgressAndFailure(page, 'sign', () => tapButton(page, 'Save'));
});

test('saving a form', async ({ page }) => {
  await openTool(page, 'Fill', buildApplicationForm());
  await fillField(page, 'Full name', 'Ada Lovelace');
  await captureProgressAndFailure(page, 'form-save', () => tapButton(page, 'Save'));
});

test('exporting text', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Text');
  await typeInEditor(page, 'I am writing to tell you that my address changes on 1 February.');
  await captureProgressAndFailure(page, 'text-export', () => tapButton(page, 'Export PDF'));
});

test('exporting images', async ({ page }) => {
  await openTool(page, 'Share');
  await tapButton(page, 'Export pages as images');
  await captureProgressAndFailure(page, 'share-images', () => tapButton(page, 'Export 6 images'));
});

test('printing', async ({ page }) => {
  await openTool(page, 'Share');
  await captureProgressAndFailure(page, 'print', () => tapButton(page, 'Print'));
});

test('saving corrections', async ({ page }) => {
  const scan = await buildScanPdf([['The tenant agrees to pay a deposit']]);
  await openAppWithDocument(page, 'Lease agreement', scan, { ocr: 'fixed' });
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
  await fillField(page, 'Correction', '1,200');
  await captureProgressAndFailure(page, 'review-save', () => tapButton(page, 'Save'));
});

test('importing', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Files');
  const file = { name: 'Lease.pdf', mimeType: 'application/pdf', buffer: Buffer.from(lease) };
  await captureProgressAndFailure(page, 'import', () => pickFiles(page, 'Import', [file]));
});

test('a digitally signed PDF @main', async ({ page }) => {
  const documents = { 'Schedule.pdf': lease, 'Lease agreement.pdf': buildSignedLeasePdf() };
  await openApp(page, { documents });
  const warning = page.getByRole('dialog', { name: /digitally signed/ });
  await tapButton(page, 'Lease agreement');
  await tapButton(page, 'Watermark');
  await tapButton(page, 'Apply');
  await warning.waitFor();
  await captureScreen(page, 'signed-edit');

  await openApp(page);
  await openMerge(page, ['Lease agreement', 'Schedule']);
  await tapButton(page, 'Merge');
  await warning.waitFor();
  await captureScreen(page, 'signed-merge');
});

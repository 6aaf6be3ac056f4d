import { buildScanPdf } from '../../test/ocr/scanPdf';
import { encryptWithQpdf } from '../../test/pdf/readers';
import { openApp, openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { getEditorBody, pasteInEditor, selectInEditor, typeInEditor } from '../support/editor';
import { startRecognition } from '../support/ocr';
import { breakDatabase } from '../support/storage';
import { test } from '../support/test';

const LETTER_HTML =
  '<p>I am writing to tell you that my address changes on <b>1 February</b>.</p><h2>What I need</h2>' +
  '<ul><li>Statements sent to the new address</li><li>A <i>new</i> card for the joint account</li></ul>' +
  '<p>Thank you for your help.</p>';

const MIXED_HTML =
  '<h1>خطة الرحلة</h1><p>نصل إلى Tokyo يوم 12 مارس.</p><ol><li>حجز الفندق</li><li>شراء التذاكر</li></ol>' +
  '<ol><li>Packing<ol><li>Passports</li><li>Chargers</li></ol></li></ol>';

async function openTextCreator(page) {
  await openApp(page);
  await tapButton(page, 'Text');
  await getEditorBody(page).waitFor();
}

test('writing @main', async ({ page }) => {
  await openTextCreator(page);
  await captureScreen(page, 'text-empty');
  await page.getByRole('textbox', { name: 'Title' }).fill('Letter to the bank');
  await pasteInEditor(page, LETTER_HTML);
  await selectInEditor(page, 'February');
  await page.getByText('Draft saved').waitFor();
  await captureScreen(page, 'text-editing');
  await tapButton(page, 'Normal margin');
  await captureScreen(page, 'text-margin');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Page size');
  await captureScreen(page, 'text-page-size');
});

test('lists and right-to-left text', async ({ page }) => {
  await openTextCreator(page);
  await pasteInEditor(page, MIXED_HTML);
  await captureScreen(page, 'text-right-to-left');
  await tapButton(page, 'Discard draft');
  await captureScreen(page, 'text-discard');
});

test('a draft that cannot be stored @main', async ({ page }) => {
  await openTextCreator(page);
  await breakDatabase(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Letter to the bank');
  await pasteInEditor(page, LETTER_HTML);
  await page.getByText('The phone may be out of space.').waitFor();
  await captureScreen(page, 'text-draft-not-saved');
});

test('text from a protected PDF', async ({ page }) => {
  const scan = await buildScanPdf([['The tenant pays a deposit of 1,200']]);
  await openAppWithDocument(page, 'Lease', encryptWithQpdf(scan, 'abcd'), { ocr: 'fixed' });
  await page.getByLabel('Password', { exact: true }).fill('abcd');
  await tapButton(page, 'Open');
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
  await tapButton(page, 'Edit as text');
  await getEditorBody(page).getByText('The tenant').waitFor();
  await captureScreen(page, 'text-protected');
  await tapButton(page, 'Back');
  await captureScreen(page, 'text-protected-discard');
});

test('failures', async ({ page }) => {
  await openApp(page);
  await page.context().route(/editor.*\.html/, (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Text');
  await page.getByText('The editor could not open').waitFor();
  await captureScreen(page, 'text-editor-failed');
  await tapButton(page, 'Try again');
  await getEditorBody(page).waitFor();
  await tapButton(page, 'Export PDF');
  await captureScreen(page, 'text-empty-export');
  await typeInEditor(page, 'Hello ሰላም');
  await page.getByText('2 words').waitFor();
  await tapButton(page, 'Export PDF');
  await page.getByText('Sheaf has no font').waitFor();
  await captureScreen(page, 'text-unsupported-characters');
});

import { buildApplicationForm, buildFormPdf } from '../../test/forms/fixtures';
import { buildScanPdf } from '../../test/ocr/scanPdf';
import { encryptWithQpdf } from '../../test/pdf/readers';
import { buildLeasePdf } from '../../test/viewer/fixtures';
import {
  fillField,
  getButton,
  getField,
  openApp,
  openAppWithDocument,
  openTab,
  tapButton,
} from '../support/app';
import { captureScreen, captureWithKeyboard, shrinkViewportByKeyboard } from '../support/capture';
import { getEditorBody, typeInEditor } from '../support/editor';
import { startRecognition } from '../support/ocr';
import { getCheckbox, openMerge } from '../support/pageTools';
import { submitViewerPassword } from '../support/protect';
import { test } from '../support/test';

const lease = buildLeasePdf(6);
const protectedLease = encryptWithQpdf(lease, 'abcd');

test('keyboard on the tabs @main', async ({ page }) => {
  await openApp(page, { documents: { 'Lease.pdf': lease } });
  const searchField = page.getByRole('searchbox');
  await searchField.fill('deposit');
  await page.getByText('1 PDF found').waitFor();
  await captureWithKeyboard(page, 'home-search', searchField);

  await openTab(page, 'Files');
  await searchField.fill('giraffe');
  await captureWithKeyboard(page, 'files-no-matches', searchField);
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Options for Lease');
  await tapButton(page, 'Rename');
  await captureWithKeyboard(page, 'files-rename', getField(page, 'Name'), getButton(page, 'Save'));
});

test('keyboard in the Viewer and its tools @main', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', protectedLease);
  await submitViewerPassword(page, 'abce');
  await page.getByRole('alert').waitFor();
  await captureWithKeyboard(
    page,
    'viewer-password',
    getField(page, 'Password'),
    page.getByRole('alert'),
  );
  await submitViewerPassword(page, 'abcd');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('deposit');
  await captureWithKeyboard(page, 'viewer-search', page.getByRole('searchbox'));
  await tapButton(page, 'Done');

  await tapButton(page, 'Go to page');
  await captureWithKeyboard(
    page,
    'go-to-page',
    getField(page, 'Page number'),
    getButton(page, 'Go'),
  );
  await tapButton(page, 'Close sheet');

  await tapButton(page, 'Protect');
  await captureWithKeyboard(page, 'protect', getField(page, 'Confirm password'));
  await tapButton(page, 'Close sheet');

  await tapButton(page, 'Pages');
  await getCheckbox(page, 'Page 2').tap();
  await tapButton(page, 'Move');
  await captureWithKeyboard(page, 'organizer-move', page.getByRole('dialog').getByRole('textbox'));
});

test('keyboard in Watermark @main', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', lease);
  await tapButton(page, 'Watermark');
  // KeyboardAwareScrollView does nothing in a browser, so the tap scrolls to the field in its place.
  await shrinkViewportByKeyboard(page);
  await getField(page, 'Text').tap();
  await captureScreen(page, 'keyboard-watermark');
});

test('keyboard in Merge @main', async ({ page }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Invoice ${index + 1}.pdf`);
  const documents = Object.fromEntries(names.map((name) => [name, lease]));
  await openApp(page, {
    documents: { ...documents, 'Lease.pdf': lease, 'Tax.pdf': protectedLease },
  });
  await openMerge(page, ['Tax', 'Lease']);
  await captureWithKeyboard(page, 'merge', getField(page, 'Name of the new PDF'));
  await tapButton(page, 'Unlock Tax');
  await captureWithKeyboard(
    page,
    'merge-unlock',
    getField(page, 'Password'),
    getButton(page, 'Unlock'),
  );
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Add a PDF');
  await captureWithKeyboard(page, 'merge-add', page.getByRole('dialog').getByRole('searchbox'));
});

test('keyboard in a form @main', async ({ page }) => {
  await openAppWithDocument(page, 'Library membership', buildApplicationForm());
  await tapButton(page, 'Fill');
  await captureWithKeyboard(
    page,
    'form-fill',
    page.getByRole('textbox').nth(1),
    getButton(page, 'Next field'),
  );
});

test("keyboard in a form's list of options @main", async ({ page }) => {
  const years = Array.from({ length: 100 }, (_, index) => `(${2026 - index})`).join(' ');
  const entries = `/T (Year) /FT /Ch /Ff ${1 << 17} /Opt [${years}] /Rect [160 620 400 642]`;
  await openAppWithDocument(page, 'Account', buildFormPdf([{ entries }]));
  await tapButton(page, 'Fill');
  await tapButton(page, 'Year');
  await captureWithKeyboard(page, 'form-fill-options', page.getByRole('searchbox'));
});

test('keyboard in the review @main', async ({ page }) => {
  const scan = await buildScanPdf([['The tenant pays a deposit of 1,200']]);
  await openAppWithDocument(page, 'Lease', scan, { ocr: 'fixed' });
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
  await captureWithKeyboard(
    page,
    'ocr-review',
    getField(page, 'Correction'),
    getButton(page, 'Next'),
  );
});

test('keyboard in the Text Creator @main', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Text');
  await fillField(page, 'Title', 'Letter to the bank');
  await typeInEditor(page, 'I am writing to tell you that my address changes on 1 February.');
  await captureWithKeyboard(page, 'text-title', getField(page, 'Title'));
  await captureWithKeyboard(page, 'text-body', getEditorBody(page).locator('p'));
});

import { buildApplicationForm, buildFormPdf, formatText } from '../../test/forms/fixtures';
import { buildTextPdf } from '../../test/pdf/fixtures';
import { openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

async function openForm(page, bytes) {
  await openAppWithDocument(page, 'Library membership', bytes);
  await tapButton(page, 'Fill');
}

test('form fill @main', async ({ page }) => {
  await openForm(page, buildApplicationForm());
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ada Lovelace');
  await tapButton(page, 'Next field');
  await tapButton(page, 'Next field');
  await page.keyboard.type('SW1Y4');
  await captureScreen(page, 'form-fill');

  await tapButton(page, 'Country');
  await captureScreen(page, 'form-fill-options');
  await page.getByRole('radio', { name: 'United Kingdom' }).tap();
  await tapButton(page, 'Next field');
  await page.getByRole('radio', { name: 'Student' }).tap();
  await tapButton(page, 'Next field');
  await captureScreen(page, 'form-fill-second-page');

  await tapButton(page, 'Back');
  await captureScreen(page, 'form-fill-discard');
});

test('form fill with scripts, a password, a long list and an error', async ({ page }) => {
  const years = Array.from({ length: 100 }, (_, index) => `(${2026 - index})`).join(' ');
  const fields = [
    '/T (Account holder) /FT /Tx /Rect [160 700 400 722]',
    `/T (Passcode) /FT /Tx /Ff ${1 << 13} /V (2741) /Rect [160 660 400 682]`,
    `/T (Year opened) /FT /Ch /Ff ${1 << 17} /Opt [${years}] /Rect [160 620 400 642]`,
  ].map((entries) => ({ entries: `${entries} /MK << /BC [0.6] >>` }));
  const contents = [formatText('Account details', 72, 770, '/F2 22')];
  await openForm(page, buildFormPdf(fields, { contents, formEntries: '/CO [7 0 R]' }));
  await tapButton(page, 'Year opened');
  await page.getByRole('searchbox').fill('199');
  await captureScreen(page, 'form-fill-option-search');
  await page.getByRole('radio', { name: '1998' }).tap();

  await page.getByRole('textbox', { name: 'Account holder' }).fill('Ada ሀ');
  await tapButton(page, 'Save');
  await page.getByText('Some characters cannot go in a PDF').waitFor();
  await captureScreen(page, 'form-fill-failed');
  await tapButton(page, 'Close');
  await captureScreen(page, 'form-fill-field-error');
});

test('form fill without fields', async ({ page }) => {
  await openForm(page, buildTextPdf(['Letter']));
  await page.getByText('This PDF has no fillable fields.').waitFor();
  await captureScreen(page, 'form-fill-empty');
});

test('form fill of an XFA-only form', async ({ page }) => {
  await openForm(page, buildFormPdf([], { formEntries: '/XFA 5 0 R' }));
  await page.getByText(/It uses XFA/).waitFor();
  await captureScreen(page, 'form-fill-xfa');
});

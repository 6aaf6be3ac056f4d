import { buildDrawingPdf, buildLetterPdf } from '../../test/documents/fixtures';
import { encryptWithQpdf } from '../../test/pdf/readers';
import { getButton, openApp, openTab, pickFiles, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';
import { dragTouch, getCenter } from '../support/touch';

const LONG_NAME =
  'Minutes of the annual general meeting of the Harbour Street residents association, '
    .repeat(2)
    .slice(0, 120);

async function openFiles(page) {
  const documents = {
    'Old download.pdf': Buffer.from('%PDF-1.7 cut short'),
    [`${LONG_NAME}.pdf`]: buildLetterPdf('Minutes', 14),
    'Warranty card.pdf': buildDrawingPdf(),
    'Tax return.pdf': encryptWithQpdf(buildLetterPdf('Tax return', 12), 'abcd'),
    'Letter to the bank.pdf': buildLetterPdf('Letter to the bank', 1),
    'Lease agreement.pdf': buildLetterPdf('Lease agreement', 6),
  };
  await openApp(page, { documents });
  await openTab(page, 'Files');
  await page.getByRole('button', { name: /^Minutes.*searchable text$/ }).waitFor();
}

test('no files @main', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Files');
  await page.getByRole('heading', { name: 'No PDFs yet' }).waitFor();
  await captureScreen(page, 'files-empty');
});

test('list, search and selection @main', async ({ page }) => {
  await openFiles(page);
  await captureScreen(page, 'files');

  await dragTouch(page, [await getCenter(getButton(page, 'Lease agreement'))], { holdMs: 700 });
  await page.getByRole('checkbox', { name: /^Letter to the bank/ }).tap();
  await captureScreen(page, 'files-selection');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'files-delete-several');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Done');

  await page.getByRole('searchbox').fill('deposit');
  await page.getByText('3 PDFs found').waitFor();
  await captureScreen(page, 'files-search');
  await page.getByRole('searchbox').fill('giraffe');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'files-no-matches');
});

test('row actions', async ({ page }) => {
  await openFiles(page);
  const center = await getCenter(getButton(page, 'Letter to the bank'));
  await dragTouch(page, [center, { ...center, x: center.x - 160 }]);
  await captureScreen(page, 'files-swipe');

  await tapButton(page, 'Rename');
  await captureScreen(page, 'files-rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await tapButton(page, 'Save');
  await captureScreen(page, 'files-rename-invalid');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Sort by');
  await captureScreen(page, 'files-sort');
  await page.getByRole('radio', { name: /^Date/ }).tap();

  await tapButton(page, `Options for ${LONG_NAME}`);
  await captureScreen(page, 'files-menu');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'files-delete');
});

test('import failures @main', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Files');
  const mimeType = 'application/pdf';
  await pickFiles(page, 'Import', [
    { name: 'Lease.pdf', mimeType, buffer: Buffer.from(buildLetterPdf('Lease', 2)) },
    { name: 'Invoice.pdf', mimeType, buffer: Buffer.from('<html>Please sign in</html>') },
    { name: 'Ticket.pdf', mimeType, buffer: Buffer.alloc(0) },
  ]);
  await page.getByText('2 files could not be imported').waitFor();
  await captureScreen(page, 'files-import-failures');
});

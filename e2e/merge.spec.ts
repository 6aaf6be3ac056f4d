import { buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPageTexts, transformWithQpdf } from '../test/pdf/readers';
import { buildSignedLeasePdf } from '../test/viewer/fixtures';
import { openApp, tapButton } from './support/app';
import { HOLD_MS, openMerge } from './support/pageTools';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

const letter = buildTextPdf(['Letter 1', 'Letter 2']);
const report = buildTextPdf(['Report 1', 'Report 2', 'Report 3']);

/** react-native-sortables ignores touches until it has measured its rows and made them absolute. */
const getSortableRow = (page, name) =>
  page
    .locator('[style*="position: absolute"][style*="z-index"]')
    .getByText(name, { exact: true })
    .filter({ visible: true });

test('acceptance 5: merges two PDFs in the dragged order', async ({ page }) => {
  await openApp(page, { documents: { 'Letter.pdf': letter, 'Report.pdf': report } });
  await openMerge(page, ['Letter', 'Report']);
  const getRowCenter = (name) => getCenter(getSortableRow(page, name));
  await dragTouch(page, [await getRowCenter('Report'), await getRowCenter('Letter')], {
    holdMs: HOLD_MS,
  });
  await page.getByRole('textbox', { name: 'Name of the new PDF' }).fill('Both');
  await tapButton(page, 'Merge');
  await expect(page.getByText('Merged 2 PDFs')).toBeVisible();

  const output = await readDocument(page, 'Both.pdf');
  checkPdf(output);
  expect(readPageTexts(output)).toEqual([
    'Report 1',
    'Report 2',
    'Report 3',
    'Letter 1',
    'Letter 2',
  ]);
  expect(await readDocument(page, 'Letter.pdf')).toEqual(Buffer.from(letter));
  expect(await readDocument(page, 'Report.pdf')).toEqual(Buffer.from(report));
});

test('unlocks a protected source for one merge and protects the result', async ({ page }) => {
  const lockedReport = transformWithQpdf(report, ['--encrypt', 'abcd', 'owner', '256', '--']);
  await openApp(page, { documents: { 'Letter.pdf': letter, 'Report.pdf': lockedReport } });
  await openMerge(page, ['Letter', 'Report']);
  await tapButton(page, 'Merge');
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill('abce');
  await tapButton(page, 'Unlock');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await passwordField.fill('abcd');
  await tapButton(page, 'Unlock');
  await tapButton(page, 'Merge');
  await expect(page.getByText('Page 1 of 5')).toBeVisible();

  const output = await readDocument(page, 'Merged PDF.pdf');
  expect(() => checkPdf(output)).toThrow('invalid password');
  expect(readPageTexts(output, { password: 'abcd' })).toHaveLength(5);

  await tapButton(page, 'Back');
  await tapButton(page, 'Report');
  await expect(page.getByText('This PDF is protected')).toBeVisible();
});

test('asks before merging a digitally signed PDF', async ({ page }) => {
  await openApp(page, { documents: { 'Letter.pdf': letter, 'Lease.pdf': buildSignedLeasePdf() } });
  await openMerge(page, ['Letter', 'Lease']);
  await tapButton(page, 'Merge');
  await expect(page.getByText('The signature of “Lease” will not be valid')).toBeVisible();
  await tapButton(page, 'Cancel');
  expect(await listFiles(page)).toEqual(['Lease.pdf', 'Letter.pdf']);

  await tapButton(page, 'Merge');
  await tapButton(page, 'Merge anyway');
  await expect.poll(() => listFiles(page)).toHaveLength(3);
});

import { buildSignedLeasePdf } from '../test/viewer/fixtures';
import { findWords, readStructure } from '../test/pages/structure';
import { buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPageTexts } from '../test/pdf/readers';
import { getButton, tapButton } from './support/app';
import { dragPage, getCheckbox, openOrganizer } from './support/pageTools';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';
import { getCenter } from './support/touch';

const threePages = buildTextPdf(['Alpha', 'Bravo', 'Charlie']);

test('acceptance 6: rotates, drags and deletes pages', async ({ page }) => {
  await openOrganizer(page, 'Report', threePages);
  await getCheckbox(page, 'Page 2').tap();
  await tapButton(page, 'Rotate right');
  await getCheckbox(page, 'Page 2').tap();

  await dragPage(page, 'Page 3', await getCenter(getCheckbox(page, 'Page 1')));
  await getCheckbox(page, 'Page 2, was page 1').tap();
  await tapButton(page, 'Delete');
  expect(await readDocument(page, 'Report.pdf')).toEqual(Buffer.from(threePages));

  await tapButton(page, 'Apply');
  await expect(page.getByText('Pages saved')).toBeVisible();
  const output = await readDocument(page, 'Report.pdf');
  checkPdf(output);
  expect(readPageTexts(output)).toEqual(['Charlie', 'Bravo']);
  expect(readStructure(output).rotations).toEqual([0, 90]);
  expect(findWords(output, ['Alpha'])).toEqual([]);
});

test('splits into one file for each page', async ({ page }) => {
  await openOrganizer(page, 'Report', threePages);
  await tapButton(page, 'Split to single pages');
  await tapButton(page, 'Make 3 PDFs');
  await expect(getButton(page, 'Options for Report page 3')).toBeVisible();
  expect(await listFiles(page)).toHaveLength(4);
  expect(readPageTexts(await readDocument(page, 'Report page 2.pdf'))).toEqual(['Bravo']);
});

test('can neither split nor delete the only page', async ({ page }) => {
  await openOrganizer(page, 'Note', buildTextPdf(['Alpha']));
  await expect(getButton(page, 'Split to single pages')).toBeDisabled();
  await tapButton(page, 'Select all');
  await tapButton(page, 'Delete');
  await expect(page.getByText('A PDF needs at least one page.')).toBeVisible();
  await expect(getCheckbox(page, 'Page 1')).toBeVisible();
});

test('reorders 1,000 pages by dragging past the edge and by button', async ({ page }) => {
  const texts = Array.from({ length: 1000 }, (_, pageIndex) => `Sheet ${pageIndex + 1}`);
  await openOrganizer(page, 'Book', buildTextPdf(texts));

  // The rows at the top unmount once the grid has scrolled away from them.
  await dragPage(page, 'Page 1', { x: 70, y: 740 }, () =>
    expect(getCheckbox(page, 'Page 1')).toHaveCount(0),
  );
  await page.getByRole('checkbox', { name: /was page 1$/ }).tap();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);

  await tapButton(page, 'Move');
  await page.getByRole('textbox', { name: 'New page number' }).fill('900');
  await tapButton(page, 'Move');
  await expect(getCheckbox(page, 'Page 900, was page 1')).toBeInViewport();

  await tapButton(page, 'Apply');
  await expect(page.getByText('Pages saved')).toBeVisible();
  expect(readPageTexts(await readDocument(page, 'Book.pdf')).indexOf('Sheet 1')).toBe(899);
});

test('asks before splitting a digitally signed PDF', async ({ page }) => {
  await openOrganizer(page, 'Lease', buildSignedLeasePdf());
  await tapButton(page, 'Split to single pages');
  await tapButton(page, 'Make 2 PDFs');
  await tapButton(
    page.getByRole('dialog', { name: 'This PDF is digitally signed' }),
    'Split anyway',
  );
  await expect(getButton(page, 'Options for Lease page 2')).toBeVisible();
});

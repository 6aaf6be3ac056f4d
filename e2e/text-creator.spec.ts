import { checkPdf, readPageTexts, readPdfInfo, readWordBoxes } from '../test/pdf/readers';
import { createNumberedWords } from '../test/text/numberedWords';
import { getButton, openApp, openTab, tapButton } from './support/app';
import { shrinkViewportByKeyboard } from './support/capture';
import { getEditorBody, pasteInEditor, selectInEditor, typeInEditor } from './support/editor';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';

const getTitle = (page) => page.getByRole('textbox', { name: 'Title' });
const getDraftRows = (page) => page.getByText('Continue draft');
const toggleFormat = (page, name) => page.getByRole('switch', { name, exact: true }).tap();

async function openTextCreator(page) {
  await openApp(page);
  await tapButton(page, 'Text');
}

async function exportPdf(page, fileName) {
  await tapButton(page, 'Export PDF');
  await expect(getButton(page, 'Share')).toBeVisible();
  return readDocument(page, fileName);
}

test('acceptance 1: 3,000 words become a multi-page PDF in the Viewer and in Files', async ({
  page,
}) => {
  const paragraphs = Array.from({ length: 30 }, (_, index) =>
    createNumberedWords(100, 100 * index),
  );
  await openApp(page);
  await openTab(page, 'Files');
  await expect(page.getByText('No PDFs yet')).toBeVisible();
  await openTab(page, 'Create');
  await tapButton(page, 'Text');
  await getTitle(page).fill('Report');
  await typeInEditor(page, paragraphs.join('\n'));
  await expect(page.getByText('3,000 words')).toBeVisible();

  const bytes = await exportPdf(page, 'Report.pdf');

  checkPdf(bytes);
  const pageTexts = readPageTexts(bytes);
  expect(pageTexts.length).toBeGreaterThan(1);
  expect(pageTexts.join(' ').replace(/\s+/g, ' ')).toBe(`Report ${paragraphs.join(' ')}`);
  expect(readPdfInfo(bytes)['Page size']).toContain('A4');
  await expect(page.getByText(`Page 1 of ${pageTexts.length}`)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Text')).toBeVisible();
  await expect(getDraftRows(page)).toHaveCount(0);
  await openTab(page, 'Files');
  await expect(getButton(page, 'Report')).toContainText(`${pageTexts.length} pages`);
});

test('an empty body blocks the export and leaves no draft', async ({ page }) => {
  await openTextCreator(page);
  await typeInEditor(page, ' ');
  await tapButton(page, 'Export PDF');
  await expect(page.getByText('Add some text first')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Text')).toBeVisible();
  await expect(getDraftRows(page)).toHaveCount(0);
  expect(await listFiles(page)).toEqual([]);
});

test('a draft survives leaving at once and a restart, with its page options', async ({ page }) => {
  await openTextCreator(page);
  await getTitle(page).fill('Letter');
  await tapButton(page, 'Page size');
  await page.getByRole('radio', { name: 'Letter' }).tap();
  await tapButton(page, 'Normal margin');
  await page.getByRole('radio', { name: 'Wide' }).tap();
  await typeInEditor(page, 'Dear <Sam> & co,');
  await tapButton(page, 'Back');
  await getDraftRows(page).tap();
  await expect(getEditorBody(page)).toHaveText('Dear <Sam> & co,');

  await openApp(page);
  await getDraftRows(page).tap();
  await expect(getEditorBody(page)).toHaveText('Dear <Sam> & co,');
  const bytes = await exportPdf(page, 'Letter.pdf');

  expect(readPageTexts(bytes)[0]).toContain('Dear <Sam> & co,');
  expect(readPdfInfo(bytes)['Page size']).toContain('letter');
  expect(readWordBoxes(bytes)[0][0].x).toBeCloseTo((30 * 72) / 25.4, 1);
});

test('the toolbar formats text, nests lists, undoes and redoes', async ({ page }) => {
  await openTextCreator(page);
  const body = getEditorBody(page);
  await typeInEditor(page, 'Plan\nfirst step');
  await toggleFormat(page, 'Numbered list');
  await expect(body.locator('ol')).toBeVisible();
  await typeInEditor(page, '\ndetail');
  await tapButton(page, 'Increase indent');
  await expect(body.locator('ol ol')).toHaveText('detail');
  await selectInEditor(page, 'step');
  await toggleFormat(page, 'Bold');
  await toggleFormat(page, 'Italic');
  await expect(body.locator('strong em')).toHaveText('step');
  await expect(page.getByRole('switch', { name: 'Bold' })).toBeChecked();
  await selectInEditor(page, 'Plan');
  await toggleFormat(page, 'Heading');
  await expect(body.locator('h1')).toHaveText('Plan');
  await tapButton(page, 'Undo');
  await expect(body.locator('h1')).toHaveCount(0);
  await tapButton(page, 'Redo');
  await expect(body.locator('h1')).toHaveText('Plan');

  const [text] = readPageTexts(await exportPdf(page, 'Untitled.pdf'));

  expect(text.replace(/\s+/g, ' ')).toBe('Plan 1. first step a. detail');
});

test('pasted rich text is reduced to the supported formats', async ({ page }) => {
  await openTextCreator(page);
  await pasteInEditor(
    page,
    '<h3 style="color:red">Terms</h3><p><a href="#terms"><u>See</u></a> <b>this</b> *now*<img alt=""></p>' +
      '<script>ignored()</script><table><tr><td>a</td><td>b</td></tr><tr><td>c</td></tr></table>',
  );
  await expect
    .poll(() => getEditorBody(page).innerHTML())
    .toBe('<h2>Terms</h2><p>See <strong>this</strong> *now*</p><p>a b</p><p>c</p>');
});

test('a character that no font covers is named, and other scripts export', async ({ page }) => {
  await openTextCreator(page);
  await typeInEditor(page, 'Hello ሰ');
  await expect(page.getByText('2 words')).toBeVisible();
  await tapButton(page, 'Export PDF');
  await expect(page.getByText('Sheaf has no font for ሰ.')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getEditorBody(page)).toHaveText('Hello ሰ');
  expect(await listFiles(page)).toEqual([]);

  await selectInEditor(page, 'ሰ');
  await page.keyboard.insertText('สวัสดี हिन्दी 👍🏽');
  await expect(page.getByText('4 words')).toBeVisible();

  expect(readPageTexts(await exportPdf(page, 'Untitled.pdf'))).toEqual(['Hello สวัสดี हिन्दी 👍🏽']);
});

test('a draft can be discarded', async ({ page }) => {
  await openTextCreator(page);
  await typeInEditor(page, 'Never mind');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await tapButton(page, 'Discard draft');
  await tapButton(page, 'Discard');
  await expect(getButton(page, 'Text')).toBeVisible();
  await expect(getDraftRows(page)).toHaveCount(0);
});

test('the title and the page options stay available in a split screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await openTextCreator(page);

  await expect(getTitle(page)).toBeVisible();
  await expect(getButton(page, 'Page size')).toBeVisible();
});

test("the title and the page options give way to a small phone's keyboard", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTextCreator(page);
  await typeInEditor(page, 'Dear Sam');

  await shrinkViewportByKeyboard(page);

  await expect(getTitle(page)).toBeHidden();
  await expect(getButton(page, 'Page size')).toBeHidden();
});

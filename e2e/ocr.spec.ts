import { readPageTexts, readPdfInfo, renderPage } from '../test/pdf/readers';
import { buildScanPdf } from '../test/ocr/scanPdf';
import { getButton, openAppWithDocument, setAppState, tapButton } from './support/app';
import { getEditorBody } from './support/editor';
import { startRecognition, waitForRecognition } from './support/ocr';
import { getWordCenter, waitForPageWords } from './support/pages';
import { killWorkerAtRequest } from './support/rendererFaults';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch } from './support/touch';

const LINES = [
  'The tenant agrees to pay a deposit',
  'before moving into the building.',
  'Rent is due every month.',
];

async function openScan(page, query = {}, options = {}) {
  const bytes = await buildScanPdf([LINES], options);
  await openAppWithDocument(page, 'Lease', bytes, query);
  return Buffer.from(bytes);
}

async function openReview(page) {
  await openScan(page, { ocr: 'fixed' });
  await startRecognition(page);
  await tapButton(page, 'Check 2 words');
}

const readLeaseText = async (page) =>
  readPageTexts(await readDocument(page, 'Lease.pdf'))[0].replace(/\s+/g, ' ');
const getCorrectionField = (page) => page.getByRole('textbox', { name: 'Correction' });

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 9: a photographed page can be searched and selected after OCR', async ({
  page,
}) => {
  const transformImage = (image) =>
    image.rotate(2, { background: '#ffffff' }).blur(0.7).linear(0.8, 20);
  await openScan(page, {}, { transformImage });
  await tapButton(page, 'Run OCR');
  await tapButton(page, 'Recognise and save to this file');
  await waitForRecognition(page);
  await tapButton(page, 'Done');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('DEPOSIT');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
  await tapButton(page, 'Done');

  await tapButton(page, 'Select text');
  await waitForPageWords(page);
  await dragTouch(page, [await getWordCenter(page, await readDocument(page, 'Lease.pdf'), 'ten')]);
  await tapButton(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('tenant');
});

test('a sideways scan is turned upright, also while the app is in the background', async ({
  page,
}) => {
  // The system may end the renderer's process while the app is in the background.
  let hasRendererDied = false;
  await killWorkerAtRequest(page, async (request) => {
    if (hasRendererDied || !request.includes('renderMosaic')) return false;
    await setAppState(page, 'background');
    return (hasRendererDied = true);
  });
  await openScan(page, {}, { rotation: 90 });
  await startRecognition(page);
  await expect.poll(() => hasRendererDied).toBe(true);
  await setAppState(page, 'active');
  await waitForRecognition(page);

  expect(readPdfInfo(await readDocument(page, 'Lease.pdf'))['Page rot']).toBe('270');
  expect(await readLeaseText(page)).toContain(LINES[0]);
});

test('a correction is saved into the text layer and leaves the picture unchanged', async ({
  page,
}) => {
  await openReview(page);
  const pixels = renderPage(await readDocument(page, 'Lease.pdf'), 0).data;
  await getCorrectionField(page).fill('1,200');
  await tapButton(page, 'Next');
  await expect(getCorrectionField(page)).toHaveValue('flrst');
  await tapButton(page, 'Save');
  await page.getByText('Corrections saved').waitFor();

  expect(await readLeaseText(page)).toContain('a deposit of 1,200 on the flrst day');
  expect(Buffer.compare(renderPage(await readDocument(page, 'Lease.pdf'), 0).data, pixels)).toBe(0);

  await tapButton(page, 'OCR');
  await tapButton(page, 'Review recognised text');
  await expect(page.getByText('1 to check')).toBeVisible();
});

test('Redo asks before it replaces corrections', async ({ page }) => {
  await openReview(page);
  await getCorrectionField(page).fill('1,200');
  await tapButton(page, 'Save');
  await tapButton(page, 'OCR');
  await page.getByRole('switch', { name: /^Redo/ }).tap();
  await tapButton(page, 'Recognise and save to this file');
  await tapButton(page, 'Redo anyway');
  await waitForRecognition(page);

  expect((await readLeaseText(page)).match(/1,2../g)).toEqual(['1,2OO']);
});

test('leaving the review with a correction asks first', async ({ page }) => {
  await openReview(page);
  await getCorrectionField(page).fill('1,200');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await getButton(page, 'Share').waitFor();

  expect(await readLeaseText(page)).toContain('1,2OO');
});

test('"Edit as text" opens the corrected lines as one paragraph', async ({ page }) => {
  await openReview(page);
  await getCorrectionField(page).fill('<1,200>');
  await tapButton(page, 'Edit as text');

  await expect(getEditorBody(page).locator('p')).toHaveText([
    'The tenant pays a deposit of <1,200> on the flrst day of the month.',
  ]);
});

test('the scan banner stops offering OCR while it runs', async ({ page }) => {
  await openScan(page, { ocr: 'hanging' });
  await startRecognition(page);
  await expect(page.getByText('Making its text searchable…')).toBeVisible();
  await expect(page.getByText('Run OCR')).toBeHidden();
});

for (const [scenario, title, buttonLabel] of [
  ['hanging', 'Recognising text', 'Cancel'],
  ['failing', 'Text recognition failed', 'Close'],
  ['empty', 'No text found', 'Close'],
]) {
  test(`the ${scenario} engine leaves the file unchanged`, async ({ page }) => {
    const bytes = await openScan(page, { ocr: scenario });
    await startRecognition(page);
    await tapButton(page.getByRole('dialog', { name: title }), buttonLabel);
    await getButton(page, 'Run OCR').waitFor();

    expect((await readDocument(page, 'Lease.pdf')).equals(bytes)).toBe(true);
    expect(await listFiles(page, 'temporary')).toEqual([]);
  });
}

import { formatFileSize } from '../src/core/format';
import { buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPdfInfo } from '../test/pdf/readers';
import { openAppWithDocument, tapButton } from './support/app';
import { buildLargePhotoPdf } from './support/pageTools';
import { listFiles, readDocument, setDiskState } from './support/storage';
import { expect, test } from './support/test';

test('acceptance 10: compresses a 10 MB photo PDF on High', async ({ page }) => {
  const input = await buildLargePhotoPdf(6);
  expect(input.length).toBeGreaterThan(10_000_000);
  await openAppWithDocument(page, 'Photos', input);
  await tapButton(page, 'Compress');
  const highOption = page.getByRole('radio', { name: /^High.*about/ });
  await highOption.tap();
  const [, amount, unit] = (await highOption.innerText()).match(/about ([\d.]+) (KB|MB)/);
  const estimatedSize = Number(amount) * (unit === 'MB' ? 1e6 : 1e3);
  await tapButton(page, 'Compress');
  await expect(page.getByRole('heading', { name: /% smaller/ })).toBeVisible({ timeout: 90_000 });

  const output = await readDocument(page, 'Photos compressed.pdf');
  checkPdf(output);
  expect(readPdfInfo(output).Pages).toBe('6');
  expect(output.length).toBeLessThan(input.length / 4);
  expect(Math.abs(estimatedSize / output.length - 1)).toBeLessThan(0.25);
  await expect(page.getByText(formatFileSize(output.length), { exact: true })).toBeVisible();
  expect((await readDocument(page, 'Photos.pdf')).equals(input)).toBe(true);
});

test('saves no copy of a PDF that would not shrink', async ({ page }) => {
  const input = buildTextPdf(['Short note']);
  await openAppWithDocument(page, 'Note', input);
  await tapButton(page, 'Compress');
  await tapButton(page.getByRole('dialog'), 'Compress');
  await expect(page.getByText('Already optimised.')).toBeVisible();
  expect(await listFiles(page)).toEqual(['Note.pdf']);
});

test('the levels do not reopen between the progress and the result', async ({ page }) => {
  await openAppWithDocument(page, 'Photos', await buildLargePhotoPdf(1));
  await tapButton(page, 'Compress');
  await page.getByRole('radio', { name: /^High.*about/ }).waitFor();
  await setDiskState(page, 'stalled');
  await tapButton(page.getByRole('dialog'), 'Compress');
  await page.getByRole('dialog', { name: 'Compressing' }).waitFor();
  await expect(page.getByRole('radio', { includeHidden: true })).toHaveCount(0);
  const levels = await page.evaluateHandle(() => {
    const state = { hasReopened: false };
    new MutationObserver(() => {
      if (document.querySelector('[role=radio]')) state.hasReopened = true;
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  });

  await setDiskState(page);

  await expect(page.getByRole('heading', { name: /% smaller/ })).toBeVisible();
  expect(await levels.jsonValue()).toEqual({ hasReopened: false });
});

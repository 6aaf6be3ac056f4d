import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { buildNumberedPdf } from '../test/documents/fixtures';
import { encryptWithQpdf, readPageTexts, readPdfInfo } from '../test/pdf/readers';
import { fillField, openAppWithDocument, tapButton } from './support/app';
import { openProtectedDocument } from './support/protect';
import { listFiles } from './support/storage';
import { expect, test } from './support/test';

const PDF = buildNumberedPdf(3);

async function downloadFile(page, buttonLabel) {
  const [file] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonLabel)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('a protected PDF is shared protected and printed decrypted', async ({ page }) => {
  const protectedPdf = encryptWithQpdf(PDF, 'abcd');
  await openAppWithDocument(page, 'Lease', protectedPdf);
  await page.getByLabel('Password', { exact: true }).fill('abcd');
  await page.keyboard.press('Enter');

  await tapButton(page, 'Share');
  expect(await downloadFile(page, 'Share PDF')).toEqual({
    name: 'Lease.pdf',
    bytes: Buffer.from(protectedPdf),
  });

  await tapButton(page, 'Share');
  await tapButton(page, 'Print');
  const printedBytes = await page
    .getByTitle('Printed document')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  expect(readPdfInfo(Uint8Array.from(printedBytes)).Encrypted).toBe('no');
  expect(readPageTexts(Uint8Array.from(printedBytes))).toEqual(['Page 1', 'Page 2', 'Page 3']);
  await expect.poll(() => listFiles(page, 'temporary')).toEqual([]);
});

test('exports the selected pages as images in one file', async ({ page }) => {
  await openAppWithDocument(page, 'Lease', PDF);
  await tapButton(page, 'Share');
  await tapButton(page, 'Export pages as images');
  await page.getByRole('radio', { name: 'JPEG' }).tap();
  await page.getByRole('radio', { name: 'Selected pages' }).tap();
  await page.getByRole('checkbox', { name: 'Page 3' }).tap();

  const { name, bytes } = await downloadFile(page, 'Export 2 images');

  const images = unzipSync(bytes);
  expect(name).toBe('Lease.zip');
  expect(Object.keys(images)).toEqual(['Lease - page 1.jpg', 'Lease - page 3.jpg']);
  expect(await sharp(images['Lease - page 3.jpg']).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1653,
  });
  await expect.poll(() => listFiles(page, 'temporary')).toEqual([]);
});

test('a protected PDF can be renamed on the way to sharing it, and stays open', async ({
  page,
}) => {
  await openProtectedDocument(page, 'Scan', PDF, 'abcd');
  await tapButton(page, 'Share');
  await tapButton(page, 'Rename');
  await fillField(page, 'Name', 'Signed lease');
  await tapButton(page, 'Save');

  expect((await downloadFile(page, 'Share PDF')).name).toBe('Signed lease.pdf');
  await expect(page.getByRole('img', { name: 'Protected', exact: true })).toBeVisible();
});

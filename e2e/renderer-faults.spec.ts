// A renderer that cannot start throws in its own frame, which the app's `test` would report.
import { expect, test } from '@playwright/test';

import { buildInputs } from '../test/documents/operationInputs';
import { getButton, openAppWithDocument, tapButton } from './support/app';
import { startRecognition } from './support/ocr';
import { killWorkerAtRequest, prefixWorker, refuseWorker } from './support/rendererFaults';
import { listFiles, readDocument } from './support/storage';

const MESSAGE = 'The pages could not be read';
const getFailureSheet = (page) => page.getByRole('dialog', { name: MESSAGE });

let inputs;
test.beforeAll(async () => (inputs = await buildInputs()));

test('OCR reports a renderer that keeps dying, and changes nothing', async ({ page }) => {
  await killWorkerAtRequest(page, (request) => request.includes('renderMosaic'));
  await openAppWithDocument(page, 'Scan', inputs.scanPdf, { ocr: 'fixed' });

  await startRecognition(page);

  await expect(getFailureSheet(page)).toBeVisible();
  expect(await readDocument(page, 'Scan.pdf')).toEqual(Buffer.from(inputs.scanPdf));
  expect(await listFiles(page, 'temporary')).toEqual([]);
});

test('a search that the renderer dies in stops, and can be tried again', async ({ page }) => {
  let isDying = false;
  await killWorkerAtRequest(page, (request) => isDying && request.includes('getSearchableText'));
  await openAppWithDocument(page, 'Letter', inputs.plainPdf);
  await tapButton(page, 'Search');
  isDying = true;
  await page.getByRole('searchbox').fill('two');

  await expect(page.getByText(MESSAGE)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeHidden();

  isDying = false;
  await tapButton(page, 'Try again');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
});

const STARTUP_FAULTS = {
  'its worker cannot be created': refuseWorker,
  'WebAssembly is missing': (page) => prefixWorker(page, 'delete self.WebAssembly'),
};

for (const [name, inject] of Object.entries(STARTUP_FAULTS)) {
  test(`the Viewer reports the renderer if ${name}`, async ({ page }) => {
    await inject(page);
    await openAppWithDocument(page, 'Letter', inputs.plainPdf);

    await expect(page.getByText(MESSAGE)).toBeVisible();
    await expect(getButton(page, 'Try again')).toBeVisible();
  });
}

test('OCR reports the renderer if only OpenCV does not start', async ({ page }) => {
  // PDFium's module is the first that a worker instantiates.
  await prefixWorker(
    page,
    `const instantiateOnce = WebAssembly.instantiate;
     WebAssembly.instantiate = (...parameters) => {
       WebAssembly.instantiate = () => Promise.reject(new RangeError('memory'));
       return instantiateOnce(...parameters);
     }`,
  );
  await openAppWithDocument(page, 'Scan', inputs.scanPdf, { ocr: 'fixed' });

  await startRecognition(page);

  await expect(getFailureSheet(page)).toBeVisible();
});

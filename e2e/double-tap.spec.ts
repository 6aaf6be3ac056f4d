import { buildInputs, NEW_PASSWORD, PASSWORD } from '../test/documents/operationInputs';
import { convertToPickedFile } from '../test/images/fixtures';
import { checkPdf, readPageTexts, readPdfInfo } from '../test/pdf/readers';
import { buildSignedLeasePdf } from '../test/viewer/fixtures';
import { fillField, getButton, getField, openApp, openTab, tapButton } from './support/app';
import { doubleTapButton } from './support/doubleTap';
import { waitForRecognition } from './support/ocr';
import { fillPasswords } from './support/protect';
import { listFiles, readDocument } from './support/storage';
import { expect, test } from './support/test';

/* The main buttons that every-tool.spec.ts does not press. Each row starts where the last ended. */

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const expectViewer = (page) => expect(getButton(page, 'Share')).toBeVisible();

let inputs;
test.beforeAll(async () => (inputs = await buildInputs()));

const BUTTONS = [
  {
    label: 'Take photo',
    async open(page) {
      await tapButton(page, 'Images');
      await tapButton(page, 'Camera');
      await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    },
    async expectOneEffect(page) {
      await expect(page.getByText('1 photo')).toBeVisible();
      await tapButton(page, 'Done');
    },
  },
  {
    label: 'Photos',
    async open(page) {
      page.on('filechooser', (chooser) => chooser.setFiles(convertToPickedFile(inputs.jpeg)));
    },
    async expectOneEffect(page) {
      await tapButton(page, 'Remove image 2');
      await expect(page.getByText('1 of 200')).toBeVisible();
    },
  },
  {
    label: 'Done',
    async open(page) {
      await tapButton(page, 'Image 1');
      await tapButton(page, 'Rotate');
    },
    async expectOneEffect(page) {
      await tapButton(page, 'Remove image 1');
      await tapButton(page, 'Remove');
      await tapButton(page, 'Back');
    },
  },
  {
    label: 'Scan',
    open: (page) => openTab(page, 'Files'),
    expectOneEffect: expectViewer,
  },
  {
    label: 'Recognise and save to this file',
    open: (page) => tapButton(page, 'OCR'),
    async expectOneEffect(page) {
      await waitForRecognition(page);
      const [text] = readPageTexts(await readDocument(page, 'Scan.pdf'));
      expect(text.match(/deposit/g)).toHaveLength(1);
    },
  },
  {
    label: 'Check 2 words',
    expectOneEffect: (page) => expect(getField(page, 'Correction')).toHaveCount(1),
  },
  {
    label: 'Save',
    open: (page) => fillField(page, 'Correction', '1,200'),
    async expectOneEffect(page) {
      await expectViewer(page);
      expect(readPageTexts(await readDocument(page, 'Scan.pdf'))[0]).toContain('1,200');
    },
  },
  { label: 'Back', open: (page) => tapButton(page, 'Highlight'), expectOneEffect: expectViewer },
  {
    label: 'Discard',
    async open(page) {
      await tapButton(page, 'Watermark');
      await fillField(page, 'Text', 'Z');
      await tapButton(page, 'Back');
    },
    expectOneEffect: expectViewer,
  },
  {
    label: 'Save a copy',
    async open(page) {
      await tapButton(page, 'Back');
      await tapButton(page, 'Signed');
      await tapButton(page, 'Watermark');
      await tapButton(page, 'Apply');
    },
    async expectOneEffect(page) {
      await expect(getHeading(page, 'Signed (2)')).toBeVisible();
      expect(await listFiles(page)).toHaveLength(4);
    },
  },
  {
    label: 'Open',
    async open(page) {
      await tapButton(page, 'Back');
      await tapButton(page, 'Locked');
      await fillPasswords(page, { Password: PASSWORD });
    },
    expectOneEffect: expectViewer,
  },
  {
    label: 'Change password',
    async open(page) {
      await tapButton(page, 'Protect');
      await fillPasswords(page, {
        'Current password': PASSWORD,
        'New password': NEW_PASSWORD,
        'Confirm password': NEW_PASSWORD,
      });
    },
    async expectOneEffect(page) {
      await expect(page.getByText('Password changed')).toBeVisible();
      checkPdf(await readDocument(page, 'Locked.pdf'), { password: NEW_PASSWORD });
    },
  },
  {
    label: 'Remove password',
    async open(page) {
      await tapButton(page, 'Protect');
      await page.getByRole('radio', { name: 'Remove' }).tap();
      await fillPasswords(page, { 'Current password': NEW_PASSWORD });
    },
    async expectOneEffect(page) {
      await expect(page.getByText('Password removed')).toBeVisible();
      expect(readPdfInfo(await readDocument(page, 'Locked.pdf')).Encrypted).toBe('no');
    },
  },
  {
    label: 'Save',
    async open(page) {
      await tapButton(page, 'Back');
      await tapButton(page, 'Options for Locked');
      await tapButton(page, 'Rename');
      await fillField(page, 'Name', 'Scan');
    },
    expectOneEffect: (page) => expect(getButton(page, 'Options for Scan (2)')).toBeVisible(),
  },
  {
    label: 'Delete',
    getScope: (page) => page.getByRole('dialog', { name: 'Delete this PDF?' }),
    async open(page) {
      await tapButton(page, 'Options for Scan');
      await tapButton(page, 'Delete');
    },
    expectOneEffect: (page) =>
      expect.poll(() => listFiles(page)).toEqual(['Scan (2).pdf', 'Signed (2).pdf', 'Signed.pdf']),
  },
];

test.use({ permissions: ['camera'] });

test('a double tap on each of the other main buttons acts once', async ({ page }) => {
  test.slow();
  const documents = {
    'Scan.pdf': inputs.scanPdf,
    'Locked.pdf': inputs.lockedPdf,
    'Signed.pdf': buildSignedLeasePdf(),
  };
  await openApp(page, { documents, query: { ocr: 'fixed' } });

  for (const { label, open, getScope, expectOneEffect } of BUTTONS) {
    await test.step(label, async () => {
      await open?.(page);
      await doubleTapButton(getScope?.(page) ?? page, label);
      await expectOneEffect(page);
    });
  }
});

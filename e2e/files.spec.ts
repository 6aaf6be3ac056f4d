import { buildLetterPdf, buildNumberedPdf } from '../test/documents/fixtures';
import { buildTextPdf } from '../test/pdf/fixtures';
import { encryptWithQpdf } from '../test/pdf/readers';
import { getButton, openApp, openTab, pickFiles, setAppState, tapButton } from './support/app';
import { deleteDocument, listFiles, readDocument, writeDocument } from './support/storage';
import { expect, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

const PDF = buildNumberedPdf(2);

async function openFiles(page, documents?, query?) {
  await openApp(page, { documents, query });
  await openTab(page, 'Files');
}

/** The list recycles its rows, so their order on screen is not their order in the page. */
function listRowNames(page) {
  return page
    .getByRole('button', { name: /^Options for / })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((button) => button.ariaLabel.replace('Options for ', '')),
    );
}

function createPickedFile(name, content) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

test('imports several files and names each one that failed', async ({ page }) => {
  await openFiles(page);
  await expect(page.getByRole('heading', { name: 'No PDFs yet' })).toBeVisible();
  await pickFiles(page, 'Import', [
    createPickedFile('Plan [1] | 5% #2 🎉.PDF', PDF),
    createPickedFile('Invoice.pdf', '<html>Please sign in</html>'),
    createPickedFile('plan [1] | 5% #2 🎉.pdf', PDF),
  ]);
  await expect(page.getByRole('dialog')).toContainText('Invoice.pdfThis file is not a PDF.');
  await tapButton(page, 'Close');
  expect(await listFiles(page)).toEqual(['Plan [1] | 5% #2 🎉.pdf', 'plan [1] | 5% #2 🎉 (2).pdf']);
  expect(await readDocument(page, 'Plan [1] | 5% #2 🎉.pdf')).toEqual(Buffer.from(PDF));

  await tapButton(page, 'Plan [1] | 5% #2 🎉');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('a new user can import from Home', async ({ page }) => {
  await openApp(page);
  await pickFiles(page, 'Import a PDF', [createPickedFile('Lease.pdf', PDF)]);
  await expect(getButton(page, 'Lease')).toContainText('2 pages');
});

test('an import on a full disk says so and leaves nothing', async ({ page }) => {
  await openFiles(page, undefined, { disk: 'full' });
  await pickFiles(page, 'Import', [createPickedFile('Lease.pdf', PDF)]);
  await expect(page.getByRole('dialog')).toContainText('Not enough space');
  expect([...(await listFiles(page)), ...(await listFiles(page, 'temporary'))]).toEqual([]);
});

test('sorts, and remembers the order after a restart', async ({ page }) => {
  await openFiles(page, {
    'Scan 2.pdf': PDF,
    'Tax.pdf': buildLetterPdf('Tax', 9),
    'Scan 10.pdf': buildNumberedPdf(1),
  });
  await expect.poll(() => listRowNames(page)).toEqual(['Scan 10', 'Tax', 'Scan 2']);
  await tapButton(page, 'Sort by');
  await page.getByRole('radio', { name: /^Name/ }).tap();
  await expect.poll(() => listRowNames(page)).toEqual(['Scan 2', 'Scan 10', 'Tax']);
  await openFiles(page);
  await expect.poll(() => listRowNames(page)).toEqual(['Scan 2', 'Scan 10', 'Tax']);
});

test('renames by swiping, and deletes from the menu after a confirmation', async ({ page }) => {
  await openFiles(page, { 'Lease.pdf': PDF, 'Tax.pdf': PDF });
  const center = await getCenter(getButton(page, 'Lease'));
  await dragTouch(page, [center, { ...center, x: center.x - 160 }]);
  await tapButton(page, 'Rename');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('a'.repeat(121));
  await tapButton(page, 'Save');
  await expect(page.getByText('Use 120 characters or fewer')).toBeVisible();
  await nameField.fill('tax');
  await tapButton(page, 'Save');

  await tapButton(page, 'Options for Tax');
  await tapButton(page, 'Delete');
  const confirmation = page.getByRole('dialog', { name: 'Delete this PDF?' });
  await expect(confirmation).toContainText('“Tax” will be removed');
  expect(await listFiles(page)).toEqual(['Tax.pdf', 'tax (2).pdf']);
  await tapButton(confirmation, 'Delete');
  await expect.poll(() => listRowNames(page)).toEqual(['tax (2)']);
  expect(await listFiles(page)).toEqual(['tax (2).pdf']);
});

test('selects by long press, then deletes the selection', async ({ page }) => {
  await openFiles(page, { 'A.pdf': PDF, 'B.pdf': PDF, 'C.pdf': PDF });
  await dragTouch(page, [await getCenter(getButton(page, 'A'))], {
    beforeRelease: () => page.getByText('1 selected').waitFor(),
  });
  await expect(getButton(page, 'Merge')).toBeDisabled();
  await page.getByRole('checkbox', { name: /^C,/ }).tap();
  await expect(getButton(page, 'Merge')).toBeEnabled();
  await tapButton(page, 'Delete');
  await tapButton(page.getByRole('dialog', { name: 'Delete 2 PDFs?' }), 'Delete');
  await expect.poll(() => listRowNames(page)).toEqual(['B']);
  expect(await listFiles(page)).toEqual(['B.pdf']);
});

test('finds text in unprotected documents and opens at the match', async ({ page }) => {
  const lease = buildTextPdf(['Cover', 'Terms', 'The tenant pays a deposit']);
  await openFiles(page, {
    'Lease.pdf': lease,
    'Locked.pdf': encryptWithQpdf(lease, 'abcd'),
    'Other.pdf': PDF,
  });
  await page.getByRole('searchbox').fill('DEPOSIT');
  await expect(getButton(page, 'Lease')).toContainText('The tenant pays a deposit');
  expect(await listRowNames(page)).toEqual(['Lease']);
  await tapButton(page, 'Lease, match on page 3');
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('picks up changes from outside on returning to the foreground', async ({ page }) => {
  await openFiles(page, { 'Changed.pdf': PDF, 'Removed.pdf': PDF });
  await expect(getButton(page, 'Changed, 2 pages')).toBeVisible();
  await setAppState(page, 'background');
  await deleteDocument(page, 'Removed.pdf');
  await writeDocument(page, 'Added.pdf', PDF);
  await writeDocument(page, 'Changed.pdf', buildNumberedPdf(5));
  await setAppState(page, 'active');
  await expect(getButton(page, 'Changed, 5 pages')).toBeVisible();
  expect(await listRowNames(page)).toEqual(['Changed', 'Added']);
});

test('imports and opens a PDF that another app hands over', async ({ page }) => {
  await openApp(page);
  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'Ticket.pdf'));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...PDF],
  );
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  expect(await listFiles(page)).toEqual(['Ticket.pdf']);
});

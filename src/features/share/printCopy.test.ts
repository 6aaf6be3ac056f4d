import { buildNumberedPdf } from '../../../test/documents/fixtures';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { checkPdf, encryptWithQpdf, readPageTexts, readPdfInfo } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { createPrintCopy } from './printCopy';

const PDF = buildNumberedPdf(2);

async function readPrintCopy(bytes, password) {
  const { library, fileSystem, addPdf } = await createTestLibrary();
  const document = await addPdf('Lease', bytes);
  if (password) await library.unlockDocument(document.id, password);
  return fileSystem.readBytes(await createPrintCopy(library, fileSystem, document, createTask()));
}

test('prints an unencrypted file byte for byte', async () => {
  expect(await readPrintCopy(PDF)).toEqual(PDF);
});

test.each([
  ['a protected file', 'abcd'],
  ['a file with only an owner password', ''],
])('decrypts %s for the print service', async (_, password) => {
  const bytes = await readPrintCopy(encryptWithQpdf(PDF, password), password);
  checkPdf(bytes);
  expect(readPdfInfo(bytes).Encrypted).toBe('no');
  expect(readPageTexts(bytes)).toEqual(['Page 1', 'Page 2']);
});

test('makes no copy of a file that is still locked', async () => {
  await expect(readPrintCopy(encryptWithQpdf(PDF, 'abcd'))).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});

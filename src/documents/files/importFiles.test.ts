import { buildNumberedPdf } from '../../../test/documents/fixtures';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { encryptWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';

const PDF = buildNumberedPdf(2);

async function importBytes(filesByName, task = createTask()) {
  const testLibrary = await createTestLibrary();
  const { library, fileSystem } = testLibrary;
  const files = [];
  for (const [name, bytes] of Object.entries(filesByName)) {
    const uri = fileSystem.getUri('temporary', `picked-${files.length}`);
    await fileSystem.writeBytes(uri, bytes);
    files.push({ name, uri });
  }
  return { ...testLibrary, pendingResult: library.importFiles(files, task) };
}

test('imports a PDF byte for byte and deletes the picked copy', async () => {
  const { pendingResult, readPdf, listFileNames } = await importBytes({ 'Lease.PDF': PDF });
  const { documents } = await pendingResult;
  expect(documents).toMatchObject([{ name: 'Lease', source: 'import', pageCount: 2 }]);
  expect(readPdf(documents[0].id)).toEqual(PDF);
  expect(listFileNames('temporary')).toEqual([]);
});

test.each([
  ['bytes before %PDF', Buffer.concat([Buffer.from('HTTP/1.1 200 OK\r\n\r\n'), PDF])],
  ['no cross-reference table', PDF.subarray(0, Buffer.from(PDF).indexOf('xref'))],
  ['a password', encryptWithQpdf(PDF, 'abcd')],
])('imports a PDF with %s', async (_, bytes) => {
  const { pendingResult } = await importBytes({ 'a.pdf': bytes });
  expect(await pendingResult).toMatchObject({ documents: [{ pageCount: 2 }], failures: [] });
});

test('names the cause of each failure and imports the rest', async () => {
  const { pendingResult, listFileNames } = await importBytes({
    'empty.pdf': new Uint8Array(0),
    'page.pdf': Buffer.from('<!doctype html><title>Sign in</title>'),
    'good.pdf': PDF,
    'truncated.pdf': PDF.subarray(0, 40),
  });
  expect((await pendingResult).failures).toMatchObject([
    { name: 'empty.pdf', error: { code: 'emptyFile' } },
    { name: 'page.pdf', error: { code: 'notPdf' } },
    { name: 'truncated.pdf', error: { code: 'damagedPdf' } },
  ]);
  expect(listFileNames('documents')).toEqual(['good.pdf']);
});

test('reports a file that another app did not let it read', async () => {
  const { library } = await createTestLibrary();
  const { failures } = await library.importFiles([{ name: 'a.pdf', uri: null }], createTask());
  expect(failures).toMatchObject([{ name: 'a.pdf', error: { code: 'fileUnreadable' } }]);
});

test('imports nothing if it is cancelled at the second file', async () => {
  const controller = new AbortController();
  const onProgress = ({ fraction }) => fraction > 0 && controller.abort();
  const task = createTask({ signal: controller.signal, onProgress });
  const { pendingResult, listFileNames } = await importBytes({ 'a.pdf': PDF, 'b.pdf': PDF }, task);
  await expect(pendingResult).rejects.toMatchObject({ code: 'cancelled' });
  expect([...listFileNames('documents'), ...listFileNames('temporary')]).toEqual([]);
});

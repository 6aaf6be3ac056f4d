import * as fs from 'node:fs';

import { createFakeRenderer } from '../../../test/documents/fakeRenderer';
import { buildNumberedPdf } from '../../../test/documents/fixtures';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { openBytes } from '../../../test/pdf/memoryFiles';
import { encryptWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { getRevision, isDamaged } from '../model';

const ONE_PAGE = buildNumberedPdf(1);
const TWO_PAGES = buildNumberedPdf(2);

const listNames = (library) =>
  library
    .getDocuments()
    .map(({ name }) => name)
    .sort();

test('lists a file added from outside as an import', async () => {
  const { addPdf } = await createTestLibrary();
  expect(await addPdf('Lease', TWO_PAGES)).toMatchObject({
    filePath: 'Lease.pdf',
    pageCount: 2,
    sizeBytes: TWO_PAGES.length,
    isProtected: false,
    source: 'import',
  });
});

test('lists PDFs of any name, and no other files', async () => {
  const fileNames = ['a [1] | 5% #2 🎉.pdf', '.dot.pdf', 'LOUD.PDF', 'notes.txt', '._a.pdf'];
  const files = Object.fromEntries(fileNames.map((fileName) => [fileName, ONE_PAGE]));
  const { library } = await createTestLibrary({ files });
  expect(listNames(library)).toEqual(['.dot', 'LOUD', 'a [1] | 5% #2 🎉']);
  expect(library.getDocuments().map(({ pageCount }) => pageCount)).toEqual([1, 1, 1]);
});

test('drops a file removed from outside', async () => {
  const { library, getPath } = await createTestLibrary({ files: { 'a.pdf': ONE_PAGE } });
  fs.rmSync(getPath('documents', 'a.pdf'));
  await library.refresh();
  expect(library.getDocuments()).toEqual([]);
});

test('keeps the id and revision of a file renamed from outside', async () => {
  const { library, getPath, getDocument } = await createTestLibrary({
    files: { 'a.pdf': ONE_PAGE },
  });
  const original = getDocument('a');
  fs.renameSync(getPath('documents', 'a.pdf'), getPath('documents', 'b.pdf'));
  await library.refresh();
  expect(library.getDocuments()).toEqual([{ ...original, name: 'b', filePath: 'b.pdf' }]);
});

test('gives a file changed from outside a new revision under the same id', async () => {
  const { addPdf } = await createTestLibrary();
  const original = await addPdf('a', ONE_PAGE);
  const changed = await addPdf('a', TWO_PAGES);
  expect(changed).toMatchObject({ id: original.id, createdAt: original.createdAt, pageCount: 2 });
  expect(getRevision(changed)).not.toBe(getRevision(original));
});

test('keeps id, source and dates across a restart', async () => {
  const { library, restart } = await createTestLibrary();
  const newDocument = { name: 'Note', source: 'voice', pdf: await openBytes(ONE_PAGE) };
  const document = await library.createDocument(newDocument, createTask());
  expect((await restart()).getDocuments()).toEqual([{ ...document, hasTextLayer: true }]);
});

test('lists damaged files beside the others', async () => {
  const files = {
    'empty.pdf': new Uint8Array(0),
    'html.pdf': Buffer.from('<html>'),
    'good.pdf': ONE_PAGE,
  };
  const { getDocument } = await createTestLibrary({ files });
  expect(['empty', 'html', 'good'].map(getDocument).map(isDamaged)).toEqual([true, true, false]);
});

test('marks a file as protected only if it needs a password to open', async () => {
  const files = {
    'user.pdf': encryptWithQpdf(ONE_PAGE, 'abcd'),
    'owner.pdf': encryptWithQpdf(ONE_PAGE, ''),
  };
  const { getDocument } = await createTestLibrary({ files });
  expect([getDocument('user').isProtected, getDocument('owner').isProtected]).toEqual([
    true,
    false,
  ]);
});

test('opens only the new and changed files among many', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 120 }, (_, index) => [`${index}.pdf`, ONE_PAGE]),
  );
  const { library, fileSystem, getPath } = await createTestLibrary({
    files,
    renderer: createFakeRenderer(),
  });
  fs.writeFileSync(getPath('documents', '7.pdf'), TWO_PAGES);
  fs.writeFileSync(getPath('documents', 'new.pdf'), TWO_PAGES);
  const openSource = jest.spyOn(fileSystem, 'openSource');

  await library.refresh();
  await library.waitUntilIdle();

  const openedNames = new Set(openSource.mock.calls.map(([uri]) => uri.split('/').at(-1)));
  expect(openedNames).toEqual(new Set(['7.pdf', 'new.pdf']));
  expect(library.getDocuments()).toHaveLength(121);
});

test('a scan during a save does not list the new file twice', async () => {
  const { library, faults } = await createTestLibrary();
  faults.onWriteStep = (kind) => kind === 'unlink' && void library.refresh();
  const newDocument = { name: 'Note', source: 'text', pdf: await openBytes(ONE_PAGE) };
  await library.createDocument(newDocument, createTask());
  await library.waitUntilIdle();
  expect(library.getDocuments()).toMatchObject([{ name: 'Note', source: 'text' }]);
});

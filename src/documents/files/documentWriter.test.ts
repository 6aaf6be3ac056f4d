import * as fs from 'node:fs';

import { buildNumberedPdf } from '../../../test/documents/fixtures';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { openBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, encryptWithQpdf, readPageTexts, readPdfInfo } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { getRevision } from '../model';

const THREE_PAGES = buildNumberedPdf(3);
const task = createTask();

const removeFirstPage = (pdf) => pdf.setPages(pdf.getPages().slice(1));
const reversePages = (pdf) => pdf.setPages([...pdf.getPages()].reverse());

async function createLibraryWith(bytes) {
  const testLibrary = await createTestLibrary({ files: { 'Lease.pdf': bytes } });
  return { ...testLibrary, id: testLibrary.getDocument('Lease').id };
}

test.each(['a [1] | 5% #2', '🎉', '.dot', 'x/y', 'Scan.PDF'])(
  'saves and opens a document named %j',
  async (name) => {
    const { library, readPdf } = await createTestLibrary();
    const { id } = await library.createDocument(
      { name, source: 'text', pdf: await openBytes(THREE_PAGES) },
      task,
    );
    checkPdf(readPdf(id));
    expect(await library.readDocument(id, (pdf) => pdf.getPages().length, task)).toBe(3);
  },
);

test('never overwrites a file that the list does not know yet', async () => {
  const { library, getPath, listFileNames } = await createTestLibrary();
  fs.writeFileSync(getPath('documents', 'NOTE.pdf'), THREE_PAGES);
  await library.createDocument(
    { name: 'Note', source: 'text', pdf: await openBytes(THREE_PAGES) },
    task,
  );
  expect(listFileNames('documents')).toEqual(['NOTE.pdf', 'Note (2).pdf']);
});

test('gives simultaneous saves different names', async () => {
  const { library, listFileNames } = await createTestLibrary();
  const saveDocument = async () =>
    library.createDocument({ name: 'a', source: 'text', pdf: await openBytes(THREE_PAGES) }, task);
  await Promise.all([saveDocument(), saveDocument()]);
  expect(listFileNames('documents')).toEqual(['a (2).pdf', 'a.pdf']);
});

test('applies simultaneous edits one after the other', async () => {
  const { library, id, readPdf } = await createLibraryWith(THREE_PAGES);
  await Promise.all([
    library.editDocument(id, { apply: removeFirstPage }, task),
    library.editDocument(id, { apply: reversePages }, task),
  ]);
  expect(readPageTexts(readPdf(id))).toEqual(['Page 3', 'Page 2']);
  expect(library.getDocument(id).pageCount).toBe(2);
});

test('changes the revision even if the size and the file timestamp stay the same', async () => {
  const { library, fileSystem, id } = await createLibraryWith(THREE_PAGES);
  const { getInfo } = fileSystem;
  const { modifiedAt } = library.getDocument(id);
  fileSystem.getInfo = async (uri) => ({ ...(await getInfo(uri)), modifiedAt });
  const first = await library.editDocument(id, { apply: reversePages }, task);
  const second = await library.editDocument(id, { apply: reversePages }, task);
  expect(second.sizeBytes).toBe(first.sizeBytes);
  expect(getRevision(second)).not.toBe(getRevision(first));
});

test('saves a copy and leaves the original unchanged', async () => {
  const { library, id, readPdf } = await createLibraryWith(THREE_PAGES);
  const edit = { apply: removeFirstPage, copy: { name: 'Lease', source: 'compress' } };
  const copy = await library.editDocument(id, edit, task);
  expect(copy).toMatchObject({ name: 'Lease (2)', source: 'compress', pageCount: 2 });
  expect(readPdf(id)).toEqual(THREE_PAGES);
});

test('refuses to overwrite a file that another app changed during the edit', async () => {
  const { library, id, getPath, readPdf } = await createLibraryWith(THREE_PAGES);
  const outsideVersion = buildNumberedPdf(5);
  const apply = () => fs.writeFileSync(getPath('documents', 'Lease.pdf'), outsideVersion);
  await expect(library.editDocument(id, { apply }, task)).rejects.toMatchObject({
    code: 'fileChanged',
  });
  expect(readPdf(id)).toEqual(outsideVersion);
  expect(library.getDocument(id).pageCount).toBe(5);
});

test('does not bring back a file that was deleted during the edit', async () => {
  const { library, id, getPath, listFileNames } = await createLibraryWith(THREE_PAGES);
  const apply = () => fs.rmSync(getPath('documents', 'Lease.pdf'));
  await expect(library.editDocument(id, { apply }, task)).rejects.toMatchObject({
    code: 'fileMissing',
  });
  expect(listFileNames('documents')).toEqual([]);
  expect(library.getDocuments()).toEqual([]);
});

test('saves under the new name of a document that was renamed during the edit', async () => {
  const { library, id, listFileNames } = await createLibraryWith(THREE_PAGES);
  const apply = async () => void (await library.renameDocument(id, 'Tenancy'));
  await library.editDocument(id, { apply }, task);
  expect(listFileNames('documents')).toEqual(['Tenancy.pdf']);
});

test('keeps the original if the written file does not read back', async () => {
  const { library, fileSystem, id, readPdf } = await createLibraryWith(THREE_PAGES);
  const { createSink } = fileSystem;
  fileSystem.createSink = async (uri) => {
    const sink = await createSink(uri);
    return { ...sink, write: (bytes) => sink.write(bytes.subarray(0, bytes.length / 2)) };
  };
  await expect(library.editDocument(id, { apply: reversePages }, task)).rejects.toThrow();
  expect(readPdf(id)).toEqual(THREE_PAGES);
});

test('refuses to save a document without pages', async () => {
  const { library, id } = await createLibraryWith(THREE_PAGES);
  const edit = library.editDocument(id, { apply: (pdf) => pdf.setPages([]) }, task);
  await expect(edit).rejects.toMatchObject({ code: 'noPagesLeft' });
});

test('saves nothing if verifySize throws', async () => {
  const { library, id, listFileNames } = await createLibraryWith(THREE_PAGES);
  const verifySize = (sizeBytes) => {
    throw new Error(`sizeBytes ${sizeBytes}`);
  };
  const edit = { apply() {}, verifySize, copy: { name: 'Small', source: 'compress' } };
  await expect(library.editDocument(id, edit, task)).rejects.toThrow(/sizeBytes [1-9]/);
  expect(listFileNames('documents')).toEqual(['Lease.pdf']);
});

test('edits a protected file only once it is unlocked, and keeps its encryption', async () => {
  const { library, id, readPdf } = await createLibraryWith(encryptWithQpdf(THREE_PAGES, 'abcd'));
  const editDocument = () => library.editDocument(id, { apply: removeFirstPage }, task);
  await expect(editDocument()).rejects.toMatchObject({ code: 'passwordRequired' });
  await library.unlockDocument(id, 'abcd');
  expect(await editDocument()).toMatchObject({ isProtected: true, pageCount: 2 });
  expect(readPdfInfo(readPdf(id), { password: 'abcd' }).Encrypted).toMatch(/^yes/);
});

test('renames to a different letter case without a number', async () => {
  const { library, id, listFileNames } = await createLibraryWith(THREE_PAGES);
  await library.renameDocument(id, 'LEASE');
  expect(listFileNames('documents')).toEqual(['LEASE.pdf']);
});

test('numbers a new name that another document has', async () => {
  const { library, addPdf } = await createLibraryWith(THREE_PAGES);
  const { id } = await addPdf('Other', THREE_PAGES);
  expect(await library.renameDocument(id, 'lease')).toMatchObject({ id, name: 'lease (2)' });
});

test.each(['', 'a'.repeat(121)])('refuses the new name %j', async (name) => {
  const { library, id } = await createLibraryWith(THREE_PAGES);
  await expect(library.renameDocument(id, name)).rejects.toMatchObject({ code: 'invalidName' });
});

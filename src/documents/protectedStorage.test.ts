import * as fs from 'node:fs';
import * as path from 'node:path';

import { createTestLibrary } from '../../test/documents/testLibrary';
import { buildTextPdf } from '../../test/pdf/fixtures';
import { encryptWithQpdf } from '../../test/pdf/readers';
import { createTask } from '../core/task';
import { createSecurity } from '../pdf/security/security';

const PASSWORD = 'tangerine-42';
const PAGE_WORD = 'salamander';
const HIGHLIGHT_WORD = 'marmalade';
const SECRET_PDF = buildTextPdf(
  [`The ${PAGE_WORD} account\n`.repeat(30), `${PAGE_WORD} again`],
  `/Annots [<< /Subtype /Highlight /Rect [72 760 120 785] /Contents (${HIGHLIGHT_WORD}) >>]`,
);
const { signal } = new AbortController();

/** Returns the files anywhere in the app's storage whose bytes hold a secret or a JPEG image. */
function findLeaks({ rootDirectory }) {
  const patterns = [PASSWORD, PAGE_WORD, HIGHLIGHT_WORD, 'JFIF'].flatMap((text) => [
    Buffer.from(text),
    Buffer.from(text, 'utf16le'),
  ]);
  return fs
    .readdirSync(rootDirectory, { recursive: true })
    .filter((name) => fs.statSync(path.join(rootDirectory, name)).isFile())
    .filter((name) => {
      const bytes = fs.readFileSync(path.join(rootDirectory, name));
      return name.endsWith('.jpg') || patterns.some((pattern) => bytes.includes(pattern));
    })
    .map((name) => name.replace(/thumbnail.*/, 'thumbnail'))
    .sort();
}

async function createIndexedLibrary() {
  const testLibrary = await createTestLibrary();
  const document = await testLibrary.addPdf('Account', SECRET_PDF);
  await testLibrary.library.thumbnails.load(document, signal);
  return { ...testLibrary, document };
}

function protectDocument(library, { id }) {
  const apply = async (pdf, task) => void (pdf.security = await createSecurity(PASSWORD, task));
  return library.editDocument(id, { newPassword: PASSWORD, apply }, createTask());
}

test('the search finds the content of an unprotected document', async () => {
  expect(findLeaks(await createIndexedLibrary())).toEqual([
    'cache/thumbnail',
    'documents/Account.pdf',
    'private/index.db',
  ]);
});

test('protecting a document erases its text, highlights and thumbnail before it completes', async () => {
  const testLibrary = await createIndexedLibrary();
  await protectDocument(testLibrary.library, testLibrary.document);
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('a document that another app protected is erased at the next scan', async () => {
  const testLibrary = await createIndexedLibrary();
  await testLibrary.addPdf('Account', encryptWithQpdf(SECRET_PDF, PASSWORD));
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('deleting a document erases its text, highlights and thumbnail', async () => {
  const testLibrary = await createIndexedLibrary();
  await testLibrary.library.deleteDocuments([testLibrary.document.id]);
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('a deleted draft leaves no text', async () => {
  const testLibrary = await createTestLibrary();
  const { drafts } = testLibrary.library;
  const bodyHtml = `<p>${PAGE_WORD}</p>`.repeat(1000);
  await drafts.save({
    id: 'a',
    title: '',
    bodyHtml,
    pageSize: 'A4',
    margin: 'wide',
    origin: 'typed',
  });
  await drafts.delete('a');
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('unlocking, editing and copying a protected document store nothing of it', async () => {
  const testLibrary = await createTestLibrary();
  const { library, addPdf } = testLibrary;
  const { id } = await addPdf('Account', encryptWithQpdf(SECRET_PDF, PASSWORD));
  await library.unlockDocument(id, PASSWORD);
  await library.editDocument(id, { apply() {} }, createTask());
  await library.editDocument(
    id,
    { apply() {}, copy: { name: 'Copy', source: 'compress' } },
    createTask(),
  );
  await library.waitUntilIdle();
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('text and a thumbnail that were being read while the document was protected are dropped', async () => {
  const testLibrary = await createTestLibrary();
  const { library, renderer, getPath, getDocument } = testLibrary;
  const { openDocument } = renderer;
  let finishClosing;
  const canClose = new Promise((resolve) => (finishClosing = resolve));
  const hasRead = jest.fn();
  renderer.openDocument = async (...parameters) => {
    const renderedDocument = await openDocument(...parameters);
    return { ...renderedDocument, close: () => (hasRead(), canClose.then(renderedDocument.close)) };
  };
  fs.writeFileSync(getPath('documents', 'Account.pdf'), SECRET_PDF);
  await library.refresh();
  const thumbnail = library.thumbnails.load(getDocument('Account'), signal);
  while (hasRead.mock.calls.length < 2) await new Promise((resolve) => setTimeout(resolve, 1));

  await protectDocument(library, getDocument('Account'));
  finishClosing();

  await expect(thumbnail).rejects.toMatchObject({ code: 'fileChanged' });
  await library.waitUntilIdle();
  expect(findLeaks(testLibrary)).toEqual([]);
});

test('a wrong password is refused and not kept', async () => {
  const { library, addPdf } = await createTestLibrary();
  const { id } = await addPdf('Account', encryptWithQpdf(SECRET_PDF, 'abcd'));
  await expect(library.unlockDocument(id, 'abce')).rejects.toMatchObject({
    code: 'incorrectPassword',
  });
  expect(library.getPassword(id)).toBeUndefined();
});

test('a restart forgets the password and deletes a decrypted copy', async () => {
  const testLibrary = await createIndexedLibrary();
  await protectDocument(testLibrary.library, testLibrary.document);
  fs.writeFileSync(testLibrary.getPath('temporary', 'Account.pdf'), SECRET_PDF);
  const library = await testLibrary.restart();
  expect(library.getPassword(testLibrary.document.id)).toBeUndefined();
  expect(findLeaks(testLibrary)).toEqual([]);
});

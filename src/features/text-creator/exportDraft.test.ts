import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { readPageTexts, transformWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { exportDraft } from './exportDraft';

const DRAFT = {
  id: 'draft',
  title: '',
  bodyHtml: '<p>Text</p>',
  pageSize: 'A4',
  margin: 'normal',
  origin: 'typed',
};

function runExport(library, draft, protectedDocumentId?) {
  const options = { library, assetLoader: createNodeAssetLoader(), protectedDocumentId };
  return exportDraft(draft, options, createTask());
}

async function createLibraryWithProtectedPdf() {
  const testLibrary = await createTestLibrary();
  const bytes = transformWithQpdf(buildTextPdf(['a']), ['--encrypt', 'abcd', 'abcd', '256', '--']);
  return { ...testLibrary, documentId: (await testLibrary.addPdf('Scan', bytes)).id };
}

test.each([
  [{ title: ' Notes ' }, { name: 'Notes', source: 'text' }],
  [{ origin: 'dictated' }, { name: 'Untitled', source: 'voice' }],
])('a draft with %j is saved as %j', async (fields, expectedDocument) => {
  const { library } = await createTestLibrary();
  expect(await runExport(library, { ...DRAFT, ...fields })).toMatchObject(expectedDocument);
});

test('text from a protected document keeps its password', async () => {
  const { library, documentId, readPdf } = await createLibraryWithProtectedPdf();
  await library.unlockDocument(documentId, 'abcd');
  const document = await runExport(library, DRAFT, documentId);
  const bytes = await readPdf(document.id);
  expect(() => readPageTexts(bytes)).toThrow();
  expect(readPageTexts(bytes, { password: 'abcd' })).toEqual(['Text']);
});

test('text from a document that was locked again is not exported unprotected', async () => {
  const { library, documentId } = await createLibraryWithProtectedPdf();
  await expect(runExport(library, DRAFT, documentId)).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});

import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { readPageTexts, transformWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { mergeDocuments } from './mergeDocuments';

const buildProtectedPdf = (text, password) =>
  transformWithQpdf(buildTextPdf([text]), [
    '--encrypt',
    password,
    'owner',
    '128',
    '--use-aes=y',
    '--',
  ]);

/** Merges an open file and two files with different passwords. */
async function mergeFixtures({ keepsProtection, isUnlocked = true, forgetsPassword = false }) {
  const files = {
    'A.pdf': buildTextPdf(['Alpha']),
    'B.pdf': buildProtectedPdf('Bravo', 'first'),
    'C.pdf': buildProtectedPdf('Charlie', 'second'),
  };
  const { library, getDocument, readPdf } = await createTestLibrary({ files });
  const documents = ['A', 'B', 'C'].map(getDocument);
  await library.unlockDocument(documents[1].id, 'first');
  if (isUnlocked) await library.unlockDocument(documents[2].id, 'second');
  const request = { documents, name: 'All', keepsProtection };
  const onProgress = ({ label }) => {
    if (forgetsPassword && label === 'Reading C') library.forgetPassword(documents[1].id);
  };
  const merged = await mergeDocuments(library, request, createTask({ onProgress }));
  return { merged, output: readPdf(merged.id) };
}

test('protects the result with the password of the first protected source', async () => {
  const { merged, output } = await mergeFixtures({ keepsProtection: true });
  expect(merged).toMatchObject({ name: 'All', source: 'merge', isProtected: true });
  expect(readPageTexts(output, { password: 'first' })).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('protects the result when the password is forgotten during the merge', async () => {
  const { merged } = await mergeFixtures({ keepsProtection: true, forgetsPassword: true });
  expect(merged.isProtected).toBe(true);
});

test('leaves the result open when protection is turned off', async () => {
  const { output } = await mergeFixtures({ keepsProtection: false });
  expect(readPageTexts(output)).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('refuses a source that is still locked', async () => {
  await expect(mergeFixtures({ keepsProtection: true, isUnlocked: false })).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});

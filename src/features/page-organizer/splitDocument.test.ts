import { createTestLibrary } from '../../../test/documents/testLibrary';
import { readStructure } from '../../../test/pages/structure';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { readPageTexts, transformWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { createOrganizerState } from './organizerState';
import { splitDocument } from './splitDocument';

const report = buildTextPdf(['Alpha', 'Bravo', 'Charlie']);
const allPages = createOrganizerState(3).pages;

test('saves the pages as they are arranged', async () => {
  const { library, addPdf, readPdf } = await createTestLibrary();
  const pages = [
    { sourceIndex: 2, rotation: 90 },
    { sourceIndex: 0, rotation: 0 },
  ];
  const created = await splitDocument(library, await addPdf('Report', report), pages, createTask());
  const outputs = created.map(({ id }) => readPdf(id));
  expect(outputs.flatMap((output) => readPageTexts(output))).toEqual(['Charlie', 'Alpha']);
  expect(outputs.flatMap((output) => readStructure(output).rotations)).toEqual([90, 0]);
});

test('shortens a long name rather than the page number', async () => {
  const { library, addPdf } = await createTestLibrary();
  const document = await addPdf('x'.repeat(120), report);
  const created = await splitDocument(library, document, allPages, createTask());
  expect(created[2].name).toBe(`${'x'.repeat(113)} page 3`);
});

test.each([['40'], ['128', '--use-aes=y'], ['256']])(
  'keeps the password of a file with a %s-bit key',
  async (...cipherArguments) => {
    const { library, addPdf, readPdf } = await createTestLibrary();
    const encryption = [
      '--allow-weak-crypto',
      '--encrypt',
      'abcd',
      'owner',
      ...cipherArguments,
      '--',
    ];
    const document = await addPdf('Report', transformWithQpdf(report, encryption));
    await library.unlockDocument(document.id, 'abcd');
    const [, second] = await splitDocument(library, document, allPages, createTask());
    expect(second.isProtected).toBe(true);
    expect(readPageTexts(readPdf(second.id), { password: 'abcd' })).toEqual(['Bravo']);
  },
);

test('leaves no file when it is cancelled after some pages', async () => {
  const { library, addPdf, listFileNames } = await createTestLibrary();
  const controller = new AbortController();
  const task = createTask({
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Page 2 of 3' && controller.abort(),
  });
  const splitting = splitDocument(library, await addPdf('Report', report), allPages, task);
  await expect(splitting).rejects.toMatchObject({ code: 'cancelled' });
  expect([...listFileNames('documents'), ...listFileNames('temporary')]).toEqual(['Report.pdf']);
});

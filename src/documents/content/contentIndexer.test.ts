import { writeFileSync } from 'node:fs';

import { createNodeRenderer } from '../../../dev/node/renderer';
import { createFakeRenderer } from '../../../test/documents/fakeRenderer';
import { buildDrawingPdf } from '../../../test/documents/fixtures';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { encryptWithQpdf } from '../../../test/pdf/readers';
import { AppError } from '../../core/errors';
import { createTask } from '../../core/task';

const LEASE = buildTextPdf(['Cover', 'The CAF\xc9 pays a de-\nposit of 100%', 'Deposit again']);

test.each(['cafe pays', 'DEPOSIT', 'a deposit of', '100%'])(
  'finds %j on its first page',
  async (query) => {
    const { library, addPdf } = await createTestLibrary();
    const { id } = await addPdf('Lease', LEASE);
    expect(await library.content.findText(query)).toMatchObject([{ documentId: id, pageIndex: 1 }]);
  },
);

test.each(['_', 'c%e', "' OR 1=1 --", ' '])('treats %j as text that is absent', async (query) => {
  const { library } = await createTestLibrary({ files: { 'Lease.pdf': LEASE } });
  expect(await library.content.findText(query)).toEqual([]);
});

test('sets hasTextLayer only for a file with text', async () => {
  const { getDocument } = await createTestLibrary({
    files: { 'Lease.pdf': LEASE, 'Scan.pdf': buildDrawingPdf() },
  });
  expect([getDocument('Lease').hasTextLayer, getDocument('Scan').hasTextLayer]).toEqual([
    true,
    false,
  ]);
});

test('text and highlights follow their page', async () => {
  const highlight =
    '/Annots [<< /Subtype /Highlight /Rect [72 760 120 785] /C [1 0 0] /Contents (first) >>]';
  const { library, addPdf } = await createTestLibrary();
  const { id } = await addPdf('a', buildTextPdf(['first'], highlight));
  const insertFirstPage = (pdf) => {
    pdf.addPage({ width: 100, height: 100 });
    pdf.setPages([...pdf.getPages()].reverse());
  };
  await library.editDocument(id, { apply: insertFirstPage }, createTask());
  await library.waitUntilIdle();
  expect(await library.content.findText('first')).toMatchObject([{ pageIndex: 1 }]);
  expect(await library.content.listHighlights(id)).toMatchObject([
    {
      documentId: id,
      pageIndex: 1,
      text: 'first',
      colour: '#FF0000',
      quads: [[72, 57, 120, 57, 120, 82, 72, 82]],
    },
  ]);
});

test('saves the documents of a batch together', async () => {
  const { library, getPath } = await createTestLibrary({ renderer: createFakeRenderer() });
  const onSave = jest.fn();
  library.content.subscribe(onSave);
  for (const name of ['a', 'b', 'c']) writeFileSync(getPath('documents', `${name}.pdf`), LEASE);
  // A batch ends after a time, so the clock is stopped.
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await library.refresh();
  await library.waitUntilIdle();
  getTime.mockRestore();

  expect(onSave).toHaveBeenCalledTimes(1);
  expect(await library.content.findText('text')).toHaveLength(3);
});

test('does not read an indexed file again after a restart', async () => {
  const renderer = createNodeRenderer();
  const { restart } = await createTestLibrary({ files: { 'Lease.pdf': LEASE }, renderer });
  const openDocument = jest.spyOn(renderer, 'openDocument');
  await restart();
  expect(openDocument).not.toHaveBeenCalled();
});

test('continues past a renderer failure, and retries that file at the next refresh', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const renderer = createNodeRenderer();
  jest
    .spyOn(renderer, 'openDocument')
    .mockRejectedValueOnce(new AppError('rendererUnavailable', 'process died'));
  const { library } = await createTestLibrary({
    files: { 'a.pdf': LEASE, 'b.pdf': LEASE },
    renderer,
  });
  expect(await library.content.findText('cover')).toHaveLength(1);
  await library.refresh();
  await library.waitUntilIdle();
  expect(await library.content.findText('cover')).toHaveLength(2);
  warn.mockRestore();
});

test('learns the hidden page count of a protected file once it is unlocked', async () => {
  const { library, addPdf } = await createTestLibrary();
  const otherArguments = ['--object-streams=generate'];
  const document = await addPdf('Locked', encryptWithQpdf(LEASE, 'abcd', { otherArguments }));
  expect(document).toMatchObject({ pageCount: 0, hasTextLayer: false });
  await library.unlockDocument(document.id, 'abcd');
  await library.waitUntilIdle();
  expect(library.getDocument(document.id)).toMatchObject({ pageCount: 3, hasTextLayer: true });
});

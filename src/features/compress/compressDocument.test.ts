import { createNodeImageCodec } from '../../../dev/node/imageCodec';
import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildPhotoPdf, createJpegPhoto } from '../../../test/pages/photoPdf';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { checkPdf, transformWithQpdf } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { compressDocument } from './compressDocument';

let photoPdf;
beforeAll(async () => {
  const image = await createJpegPhoto(1, { width: 800, height: 600 });
  photoPdf = buildPhotoPdf([{ image }, { image }]);
});

async function setUp(bytes) {
  const { library, fileSystem, renderer, addPdf, readPdf, listFileNames } =
    await createTestLibrary();
  const services = { fileSystem, renderer, imageCodec: createNodeImageCodec(fileSystem) };
  const document = await addPdf('Photos', bytes);
  return {
    readPdf,
    unlock: (password) => library.unlockDocument(document.id, password),
    compress: (task = createTask()) => compressDocument(library, services, document, 'high', task),
    listFiles: () => [...listFileNames('documents'), ...listFileNames('temporary')],
  };
}

test('saves a smaller copy with the same password', async () => {
  const { unlock, compress, readPdf } = await setUp(
    transformWithQpdf(photoPdf, ['--encrypt', 'abcd', 'owner', '256', '--']),
  );
  await unlock('abcd');
  const copy = await compress();
  expect(copy).toMatchObject({ name: 'Photos compressed', source: 'compress', isProtected: true });
  expect(copy.sizeBytes).toBeLessThan(photoPdf.length / 4);
  checkPdf(readPdf(copy.id), { password: 'abcd' });
});

test('saves nothing if the copy is not smaller', async () => {
  const { compress, listFiles } = await setUp(buildTextPdf(['Short note']));
  expect(await compress()).toBeNull();
  expect(listFiles()).toEqual(['Photos.pdf']);
});

test('leaves no image behind when it is cancelled', async () => {
  const { compress, listFiles } = await setUp(photoPdf);
  const controller = new AbortController();
  const task = createTask({
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Image 2 of 2' && controller.abort(),
  });
  await expect(compress(task)).rejects.toMatchObject({ code: 'cancelled' });
  expect(listFiles()).toEqual(['Photos.pdf']);
});

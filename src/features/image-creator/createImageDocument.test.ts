import { createQuadrantImage, getQuadrantColors } from '../../../test/images/fixtures';
import { createImageTestContext } from '../../../test/images/imageServices';
import { generatePagePhoto } from '../../../test/images/photos';
import { checkPdf, expandPdf, renderPage } from '../../../test/pdf/readers';
import { AppError } from '../../core/errors';
import { createTask } from '../../core/task';
import { createImageDocument } from './createImageDocument';
import { createPhoto } from './photo';

async function prepareRequest(files, { isCleanupEnabled = false, edits = {} } = {}) {
  const context = await createImageTestContext();
  const { services, library, writePickedFile, readPdf } = context;
  const uris = await Promise.all(files.map(writePickedFile));
  const images = uris.map((uri) => ({ id: uri, photo: createPhoto(uri, services), edits }));
  const request = { images, isCleanupEnabled, name: 'Scan', pageSize: 'fit' };
  async function createPdf(task = createTask()) {
    const result = await createImageDocument(request, services, library, task);
    return { ...result, pdf: Buffer.from(readPdf(result.document.id)) };
  }
  return { ...context, uris, createPdf };
}

const createJpeg = () => createQuadrantImage().jpeg().toBuffer();
const containsJpegData = (pdf, jpeg) => pdf.includes(jpeg.subarray(-200));

test('an unreadable image is left out and reported', async () => {
  const { createPdf } = await prepareRequest([
    await createJpeg(),
    Buffer.from('x'),
    await createJpeg(),
  ]);

  expect(await createPdf()).toMatchObject({
    document: { name: 'Scan', source: 'images', pageCount: 2 },
    skippedIndexes: [1],
    isReduced: false,
  });
});

test('a batch without a readable image saves nothing', async () => {
  const { createPdf, listFileNames } = await prepareRequest([Buffer.from('x')]);

  await expect(createPdf()).rejects.toMatchObject({ code: 'unreadableImage' });
  expect(listFileNames('documents')).toEqual([]);
});

test('with cleanup off, a photo of a page is embedded as it is', async () => {
  const { jpeg } = await generatePagePhoto('dark', 1);
  const { createPdf } = await prepareRequest([jpeg]);

  expect(containsJpegData((await createPdf()).pdf, jpeg)).toBe(true);
});

test.each([
  ['running', undefined],
  ['unable to read files', async () => null],
  ['unavailable', () => Promise.reject(new AppError('rendererUnavailable', 'worker died'))],
])('with the renderer %s, an image appended to a photo is left out', async (_state, call) => {
  const [{ jpeg }, appendedJpeg] = [await generatePagePhoto('dark', 1), await createJpeg()];
  const { createPdf, renderer } = await prepareRequest([Buffer.concat([jpeg, appendedJpeg])]);
  if (call) jest.spyOn(renderer, 'call').mockImplementation(call);

  const { pdf } = await createPdf();

  expect(containsJpegData(pdf, jpeg)).toBe(true);
  expect(containsJpegData(pdf, appendedJpeg)).toBe(false);
});

test('with cleanup on, a page is cropped, and a photo without one is embedded as it is', async () => {
  const [{ jpeg, page }, otherJpeg] = [await generatePagePhoto('dark', 1), await createJpeg()];
  const { createPdf, fileSystem, uris } = await prepareRequest([jpeg, otherJpeg], {
    isCleanupEnabled: true,
  });

  const { pdf } = await createPdf();

  const { width, height, getPixel } = renderPage(pdf, 0, { dpi: 72 });
  expect(width / height).toBeCloseTo(page.width / page.height, 1);
  expect(getPixel(5, 5)).toEqual([255, 255, 255]);
  expect(containsJpegData(pdf, otherJpeg)).toBe(true);
  expect(jpeg.equals(await fileSystem.readBytes(uris[0]))).toBe(true);
});

test('a rotation alone does not re-encode the photo', async () => {
  const jpeg = await createJpeg();
  const { createPdf } = await prepareRequest([jpeg], { edits: { rotation: 180 } });

  const { pdf } = await createPdf();

  expect(getQuadrantColors(renderPage(pdf, 0, { dpi: 72 }))).toEqual([
    'yellow',
    'blue',
    'green',
    'red',
  ]);
  expect(containsJpegData(pdf, jpeg)).toBe(true);
});

test('a black and white page is stored with one bit per pixel', async () => {
  const { jpeg } = await generatePagePhoto('dark', 1, { layout: 'letter' });
  const options = { isCleanupEnabled: true, edits: { filter: 'blackAndWhite' } };

  const { pdf } = await (await prepareRequest([jpeg], options)).createPdf();

  checkPdf(pdf);
  expect(expandPdf(pdf)).toMatch(/BitsPerComponent 1\b/);
  const { data } = renderPage(pdf, 0, { dpi: 72 });
  const inkShare = data.filter((level) => level < 128).length / data.length;
  expect(inkShare).toBeGreaterThan(0.02);
  expect(inkShare).toBeLessThan(0.2);
});

test('Cancel leaves only the picked files, and a second attempt succeeds', async () => {
  const files = [await createJpeg(), await createJpeg(), await createJpeg()];
  const { createPdf, listFileNames } = await prepareRequest(files, {
    edits: { filter: 'grayscale' },
  });
  const pickedFileNames = listFileNames('temporary');
  const controller = new AbortController();
  const onProgress = ({ label }) => label === 'Image 3 of 3' && controller.abort();

  const attempt = createPdf(createTask({ signal: controller.signal, onProgress }));

  await expect(attempt).rejects.toMatchObject({ code: 'cancelled' });
  expect(listFileNames('temporary')).toEqual(pickedFileNames);
  expect(listFileNames('documents')).toEqual([]);
  expect((await createPdf()).document.pageCount).toBe(3);
});

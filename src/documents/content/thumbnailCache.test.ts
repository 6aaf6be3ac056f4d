import sharp from 'sharp';

import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildContentPdf } from '../../../test/pdf/fixtures';

const buildFilledPdf = (rgb, pageEntries) =>
  buildContentPdf([`${rgb} rg 0 0 9999 9999 re f`], pageEntries);
const { signal } = new AbortController();

async function readThumbnail({ library, fileSystem }, document) {
  const image = sharp(await fileSystem.readBytes(await library.thumbnails.load(document, signal)));
  const { channels } = await image.stats();
  const { width, height } = await image.metadata();
  return { width, height, rgb: channels.map(({ mean }) => Math.round(mean / 255)) };
}

test('replaces the thumbnail when the file changes', async () => {
  const testLibrary = await createTestLibrary();
  const red = await testLibrary.addPdf('a', buildFilledPdf('1 0 0'));
  expect((await readThumbnail(testLibrary, red)).rgb).toEqual([1, 0, 0]);
  const blue = await testLibrary.addPdf('a', buildFilledPdf('0 0 1.0'));
  expect((await readThumbnail(testLibrary, blue)).rgb).toEqual([0, 0, 1]);
  expect(testLibrary.listFileNames('cache')).toHaveLength(1);
});

test('renders only the top of a very long page', async () => {
  const testLibrary = await createTestLibrary();
  const receipt = await testLibrary.addPdf(
    'a',
    buildFilledPdf('1 0 0', '/MediaBox [0 0 100 9000]'),
  );
  expect(await readThumbnail(testLibrary, receipt)).toMatchObject({ width: 360, height: 540 });
});

test('renders once for simultaneous requests', async () => {
  const { library, renderer, addPdf } = await createTestLibrary();
  const document = await addPdf('a', buildFilledPdf('1 0 0'));
  const openDocument = jest.spyOn(renderer, 'openDocument');
  await Promise.all([1, 2].map(() => library.thumbnails.load(document, signal)));
  expect(openDocument).toHaveBeenCalledTimes(1);
});

test('knows a cached thumbnail after a restart', async () => {
  const { library, addPdf, restart } = await createTestLibrary();
  const document = await addPdf('a', buildFilledPdf('1 0 0'));
  const uri = await library.thumbnails.load(document, signal);
  expect((await restart()).thumbnails.peek(document)).toBe(uri);
});

test('skips a request that is abandoned before its turn', async () => {
  const { library, addPdf, listFileNames } = await createTestLibrary();
  const document = await addPdf('a', buildFilledPdf('1 0 0'));
  await expect(library.thumbnails.load(document, AbortSignal.abort())).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(listFileNames('cache')).toEqual([]);
});

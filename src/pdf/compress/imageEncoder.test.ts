import { createNodeImageServices } from '../../../dev/node/imageServices';
import { buildPhotoPdf, createJpegPhoto } from '../../../test/pages/photoPdf';
import { openBytes, writeBytes } from '../../../test/pdf/memoryFiles';
import { createTask } from '../../core/task';
import { compressPdf } from './compressPdf';
import { createSizeEstimator } from './estimateSize';
import { groupImages, withImageEncoder } from './imageEncoder';
import { JpegCache } from './jpegCache';

const services = createNodeImageServices();
afterAll(services.close);

let input;
beforeAll(async () => {
  const size = { width: 800, height: 600 };
  const images = await Promise.all([1, 2].map((seed) => createJpegPhoto(seed, size)));
  input = buildPhotoPdf(images.map((image) => ({ image })));
});

/** Resolves to the compressed file's length, since each file gets a random identifier. */
function compressInput(level, cache, imageCodec = services.imageCodec) {
  const runEncoder = async (encoder) => {
    const pdf = await openBytes(input);
    await compressPdf(pdf, level, encoder, createTask());
    return (await writeBytes(pdf)).length;
  };
  return withImageEncoder({ ...services, imageCodec }, runEncoder, cache);
}

async function createCacheByEstimating(level) {
  const cache = new JpegCache();
  const runEncoder = async (encoder) => {
    const pdf = await openBytes(input);
    const estimateSize = await createSizeEstimator(pdf, input.length, encoder, createTask());
    await estimateSize(level);
  };
  await withImageEncoder(services, runEncoder, cache);
  return cache;
}

test('compressing does not encode again the images that the estimate encoded', async () => {
  const transcode = jest.fn();

  const length = await compressInput('high', await createCacheByEstimating('high'), { transcode });

  expect(transcode).not.toHaveBeenCalled();
  expect(length).toBe(await compressInput('high'));
});

test('the images of one level are not used for another', async () => {
  expect(await compressInput('low', await createCacheByEstimating('high'))).toBe(
    await compressInput('low'),
  );
});

test('images that do not fit in the cache are written from their files', async () => {
  expect(await compressInput('high', new JpegCache(0))).toBe(await compressInput('high'));
});

test.each([
  [3, [3, 1]],
  [12, [2, 2]],
  [48, [1, 1, 1, 1]],
])('four images of %i MP are decoded in groups of %j', (megapixels, expectedSizes) => {
  const images = Array(4).fill({ sizePx: { width: megapixels * 1000, height: 1000 } });

  expect(groupImages(images).map(({ length }) => length)).toEqual(expectedSizes);
});

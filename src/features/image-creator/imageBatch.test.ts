import { COLORS, createSolidImage } from '../../../test/images/fixtures';
import { createImageTestContext } from '../../../test/images/imageServices';
import { generatePagePhoto } from '../../../test/images/photos';
import { AppError } from '../../core/errors';
import { isPending } from './batchImage';
import { createImageBatch } from './imageBatch';

const createJpeg = () => createSolidImage(COLORS.red, 900, 1200).jpeg().toBuffer();

async function createBatch(overrides = {}) {
  const context = await createImageTestContext();
  const batch = createImageBatch({ ...context.services, ...overrides });
  const getImages = () => batch.store.getState().images;
  const waitUntil = (predicate) =>
    new Promise((resolve) => {
      const checkState = (state) => predicate(state) && resolve(state.images);
      batch.store.subscribe(checkState);
      checkState(batch.store.getState());
    });
  return {
    ...context,
    batch,
    getImages,
    waitUntil,
    async addFiles(files) {
      const uris = await Promise.all(files.map(context.writePickedFile));
      return batch.add(uris.map((uri) => ({ uri })));
    },
    waitUntilPrepared: () =>
      waitUntil(({ images, isCleanupEnabled }) =>
        images.every((image) => !isPending(image, isCleanupEnabled)),
      ),
  };
}

test('an unreadable image is marked and the others get thumbnails', async () => {
  const { batch, addFiles, waitUntilPrepared } = await createBatch();

  await addFiles([Buffer.from('<html>'), await createJpeg()]);
  const [first, second] = await waitUntilPrepared();

  expect(first.failure).toBe('unreadable');
  expect(second.thumbnail.uri).toMatch(/^data:image\/jpeg/);
  await batch.clear();
});

test('images past the limit of 200 are refused and their copies deleted', async () => {
  const { batch, addFiles, getImages, listFileNames } = await createBatch();
  batch.setPaused(true);

  await addFiles(Array(150).fill(Buffer.from('x')));
  const refusedCount = await addFiles(Array(53).fill(Buffer.from('x')));

  expect([getImages().length, refusedCount]).toEqual([200, 3]);
  await batch.clear();
  expect(listFileNames('temporary')).toEqual([]);
});

test('clearing the batch while an image is being prepared deletes every file', async () => {
  const { batch, addFiles, listFileNames } = await createBatch();
  await addFiles([await createSolidImage(COLORS.red).webp().toBuffer(), await createJpeg()]);

  await batch.clear();

  expect(listFileNames('temporary')).toEqual([]);
});

test('a detected page changes the thumbnail only while cleanup is on', async () => {
  const { batch, addFiles, waitUntil, waitUntilPrepared } = await createBatch();
  await addFiles([(await generatePagePhoto('dark', 1)).jpeg]);

  const [offered] = await waitUntil(({ images }) => images[0]?.detectedCorners);
  batch.setCleanupEnabled(true);
  const [cleaned] = await waitUntilPrepared();
  batch.setCleanupEnabled(false);
  const [restored] = await waitUntilPrepared();

  expect(cleaned.thumbnail.settings).toMatchObject({
    corners: offered.detectedCorners,
    filter: 'color',
  });
  expect(cleaned.thumbnail.uri).not.toBe(offered.thumbnail.uri);
  expect(restored.thumbnail.uri).toBe(offered.thumbnail.uri);
  await batch.clear();
});

test('a filter applied to all keeps the other edits of each image', async () => {
  const { batch, addFiles, getImages } = await createBatch();
  batch.setPaused(true);
  await addFiles([await createJpeg(), await createJpeg()]);
  batch.edit(getImages()[0].id, { rotation: 90, filter: 'color' });

  batch.setFilterOfAll('grayscale');

  expect(getImages().map(({ edits }) => edits)).toEqual([
    { rotation: 90, filter: 'grayscale' },
    { filter: 'grayscale' },
  ]);
});

test('the images in view get their thumbnails first', async () => {
  const { batch, addFiles, waitUntil } = await createBatch();
  batch.setFirstVisibleIndex(2);

  await addFiles(Array(3).fill(await createJpeg()));
  const images = await waitUntil((state) => state.images.some(({ thumbnail }) => thumbnail));

  expect(images.map(({ thumbnail }) => Boolean(thumbnail))).toEqual([false, false, true]);
  await batch.clear();
});

test('a failing renderer does not mark a photo as unreadable', async () => {
  const call = () => Promise.reject(new AppError('rendererUnavailable', 'worker died'));
  const { addFiles, waitUntilPrepared } = await createBatch({ renderer: { call } });

  await addFiles([await createJpeg()]);

  expect((await waitUntilPrepared())[0].failure).toBe('previewFailed');
});

import sharp from 'sharp';

import { detectCorners, scoreDetection } from '../../../test/images/detectionScore';
import { COLORS, createSolidImage } from '../../../test/images/fixtures';
import {
  generatePagePhoto,
  generateWholePhoto,
  PAGE_SCENES,
  WHOLE_SCENES,
} from '../../../test/images/photos';

test.each(PAGE_SCENES)(
  'the page is found, with all of its print, in the scene %s',
  async (scene) => {
    const { overlap, losesPrint } = await scoreDetection(await generatePagePhoto(scene, 1));

    expect(overlap).toBeGreaterThanOrEqual(0.95);
    expect(losesPrint).toBe(false);
  },
);

test.each(WHOLE_SCENES)('the scene %s stays whole', async (scene) => {
  expect(await detectCorners(await generateWholePhoto(scene, 1))).toBeNull();
});

test.each(['table', 'picture', 'form'])('a flat scan is not cropped to its %s', async (layout) => {
  expect(await detectCorners(await generateWholePhoto('flatScan', 2, layout))).toBeNull();
});

test('a photo of two pages stays whole', async () => {
  const { jpeg } = await generatePagePhoto('dark', 1, { layout: 'letter' });
  const pair = await sharp([jpeg, jpeg], { join: { across: 2 } })
    .jpeg()
    .toBuffer();

  expect(await detectCorners(pair)).toBeNull();
});

test.each([
  [1, 1],
  [4000, 2],
])('an image of %i by %i pixels has no page', async (width, height) => {
  const png = await createSolidImage(COLORS.white, width, height).png().toBuffer();

  expect(await detectCorners(png)).toBeNull();
});

import sharp from 'sharp';

import { createNodeRenderer } from '../../../dev/node/renderer';
import { getImageBytes } from '../../../src/core/encodedImage';
import { convertRectToQuad } from '../../../src/core/geometry';
import { UNCHANGED_SETTINGS } from '../../../src/services/scanImageCalls';
import {
  createQuadrantImage,
  decodeBitmap,
  getColorName,
  getQuadrantColors,
} from '../../../test/images/fixtures';

async function renderScan(bytes, settings, maxSidePx?) {
  const renderer = createNodeRenderer({ readBytes: async () => bytes });
  const params = { uri: 'photo', settings: { ...UNCHANGED_SETTINGS, ...settings }, maxSidePx };
  return decodeBitmap(
    getImageBytes(await renderer.call('renderScan', { ...params, format: 'png' })),
  );
}

/** A dim, yellowish page with a picture, a gray box, a stamp, a signature and a shadow. */
const createPage = () =>
  sharp(
    Buffer.from(`<svg width="600" height="800">
      <rect width="600" height="800" fill="#fff"/>
      <rect x="60" y="60" width="220" height="160" fill="rgb(30,180,60)"/>
      <rect x="340" y="60" width="200" height="160" fill="#999"/>
      <circle cx="150" cy="600" r="60" fill="none" stroke="rgb(220,30,30)" stroke-width="5"/>
      <path d="M350 600h200" stroke="rgb(30,60,220)" stroke-width="4"/>
      <linearGradient id="shadow" x2="0" y2="1">
        <stop offset=".5" stop-opacity="0"/><stop offset=".55" stop-opacity=".5"/>
      </linearGradient>
      <rect width="600" height="800" fill="url(#shadow)"/>
    </svg>`),
  )
    .removeAlpha()
    .linear([0.85, 0.82, 0.72], [0, 0, 0])
    .png()
    .toBuffer();

test.each(['color', 'grayscale', 'blackAndWhite'])(
  'the filter %s whitens lit and shaded paper',
  async (filter) => {
    const { getPixel } = await renderScan(await createPage(), { filter });

    const paperLevels = [300, 410, 420, 430, 750].flatMap((y) => getPixel(300, y));

    expect(Math.min(...paperLevels)).toBe(255);
  },
);

test('the color filter keeps a picture, a stamp and a signature in their colors', async () => {
  const { getPixel } = await renderScan(await createPage(), { filter: 'color' });

  const pixels = [getPixel(170, 140), getPixel(90, 600), getPixel(450, 600)];

  expect(pixels.map(getColorName)).toEqual(['green', 'red', 'blue']);
});

test('the grayscale filter keeps the level of a gray picture', async () => {
  const { getPixel } = await renderScan(await createPage(), { filter: 'grayscale' });

  expect(Math.abs(getPixel(440, 140)[0] - 0x99)).toBeLessThan(25);
});

test('the black and white filter keeps a shaded stamp and signature', async () => {
  const { getPixel } = await renderScan(await createPage(), { filter: 'blackAndWhite' });

  expect([getPixel(90, 600)[0], getPixel(450, 600)[0]]).toEqual([0, 0]);
});

test('the black and white filter shows a gray picture as a halftone', async () => {
  const { getPixel } = await renderScan(await createPage(), { filter: 'blackAndWhite' });

  const levels = [140, 141, 142, 143].flatMap((y) =>
    [440, 441, 442, 443].map((x) => getPixel(x, y)[0]),
  );

  expect(new Set(levels)).toEqual(new Set([0, 255]));
});

test.each([
  [90, ['blue', 'red', 'yellow', 'green']],
  [180, ['yellow', 'blue', 'green', 'red']],
  [270, ['green', 'yellow', 'red', 'blue']],
])('a rotation of %i degrees is clockwise', async (rotation, expectedColors) => {
  const page = await renderScan(await createQuadrantImage().png().toBuffer(), { rotation });

  expect(getQuadrantColors(page)).toEqual(expectedColors);
  expect(page.width).toBe(rotation === 180 ? 80 : 48);
});

test('the part of a page outside the photo is white', async () => {
  const corners = convertRectToQuad({ x: -0.5, y: 0, width: 1, height: 1 });

  const page = await renderScan(await createQuadrantImage().png().toBuffer(), { corners });

  expect(getQuadrantColors(page)).toEqual(['white', 'red', 'white', 'blue']);
});

test('maxSidePx limits the longer side', async () => {
  const { width, height } = await renderScan(await createPage(), { filter: 'color' }, 200);

  expect([width, height]).toEqual([150, 200]);
});

test('a single pixel can be filtered', async () => {
  const png = await createQuadrantImage(1, 1).png().toBuffer();

  expect((await renderScan(png, { filter: 'color' })).width).toBe(1);
});

import sharp from 'sharp';

import {
  COLORS,
  createQuadrantImage,
  createSolidImage,
  decodeBitmap,
  getColorName,
  getQuadrantColors,
  GPS_MARKER,
  LOCATION_EXIF,
} from '../../../test/images/fixtures';
import { createImageTestContext } from '../../../test/images/imageServices';
import { writeBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, expandPdf, readPdfInfo, renderPage } from '../../../test/pdf/readers';
import { rotateImage } from './embeddableImage';
import { createImageConverter } from './imageConverter';
import { createImagePdf } from './imagePdf';

const UPRIGHT_COLORS = ['red', 'green', 'blue', 'yellow'];
const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

async function convertFiles(files, { pageSize = 'fit', rotation = 0, title = 'Photos' } = {}) {
  const { services, fileSystem, writePickedFile } = await createImageTestContext();
  const converter = createImageConverter(services);
  const images = [];
  for (const file of files) {
    images.push(rotateImage(await converter.load(await writePickedFile(await file)), rotation));
  }
  const pdf = Buffer.from(
    await writeBytes(createImagePdf(images, { title, pageSize, fileSystem })),
  );
  checkPdf(pdf);
  return pdf;
}

const renderAt72Dpi = (pdf, pageIndex = 0) => renderPage(pdf, pageIndex, { dpi: 72 });

const createOrientedJpeg = (orientation) =>
  createQuadrantImage().withMetadata({ orientation }).withExif(LOCATION_EXIF).jpeg().toBuffer();

test.each(ORIENTATIONS)('EXIF orientation %i gives an upright page', async (orientation) => {
  const jpeg = await createOrientedJpeg(orientation);
  const expected = await decodeBitmap(jpeg);

  const page = renderAt72Dpi(await convertFiles([jpeg]));

  expect([page.width, page.height]).toEqual(orientation >= 5 ? [48, 80] : [80, 48]);
  expect(getQuadrantColors(page)).toEqual(getQuadrantColors(expected));
});

test('a quarter turn is clockwise whatever the EXIF orientation', async () => {
  const jpegs = await Promise.all(ORIENTATIONS.map(createOrientedJpeg));

  const pdf = await convertFiles(jpegs, { rotation: 90 });

  for (const [pageIndex, jpeg] of jpegs.entries()) {
    const [topLeft, topRight, bottomLeft, bottomRight] = getQuadrantColors(
      await decodeBitmap(jpeg),
    );
    expect(getQuadrantColors(renderAt72Dpi(pdf, pageIndex))).toEqual([
      bottomLeft,
      topLeft,
      bottomRight,
      topRight,
    ]);
  }
});

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'the location of a %s is not in the PDF',
  async (format) => {
    const file = await createQuadrantImage().withExif(LOCATION_EXIF).toFormat(format).toBuffer();
    expect(file.includes(GPS_MARKER)).toBe(true);

    const pdf = await convertFiles([file]);

    expect(expandPdf(pdf) + pdf.toString('latin1')).not.toMatch(new RegExp(`${GPS_MARKER}|Exif`));
  },
);

test('JPEG data is not re-encoded', async () => {
  const jpeg = await createOrientedJpeg(6);
  const scan = jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])));

  expect((await convertFiles([jpeg])).includes(scan)).toBe(true);
});

test.each([
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['CMYK JPEG with a profile', (image) => image.withIccProfile('cmyk').jpeg()],
  ['RGB PNG', (image) => image.png({ adaptiveFiltering: true })],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['2-bit palette PNG', (image) => image.png({ colours: 4 })],
  ['interlaced PNG', (image) => image.png({ progressive: true })],
  ['lossy WebP', (image) => image.webp()],
  ['lossless WebP', (image) => image.webp({ lossless: true })],
  ['GIF', (image) => image.gif()],
  // sharp has no HEVC codec, so this is the container of HEIC with another codec.
  ['HEIF named .jpeg', (image) => image.heif({ compression: 'av1' })],
])('a %s keeps its colors', async (_, encode) => {
  const pdf = await convertFiles([encode(createQuadrantImage()).toBuffer()]);

  expect(getQuadrantColors(renderAt72Dpi(pdf))).toEqual(UPRIGHT_COLORS);
});

test.each(['jpeg', 'png'])('a gray %s keeps its level', async (format) => {
  const file = createSolidImage([90, 90, 90]).toColourspace('b-w').toFormat(format).toBuffer();

  expect(renderAt72Dpi(await convertFiles([file])).getPixel(30, 40)).toEqual([90, 90, 90]);
});

test.each(['jpeg', 'png'])('a Display P3 %s is shown through its profile', async (format) => {
  const file = createSolidImage(COLORS.green).withIccProfile('p3').toFormat(format).toBuffer();

  const [red] = renderAt72Dpi(await convertFiles([file])).getPixel(30, 40);

  // Without the profile, the stored level of 88 would show.
  expect(Math.abs(red - COLORS.green[0])).toBeLessThan(12);
});

test('photos with the same profile share one copy of it', async () => {
  const jpeg = await createQuadrantImage().withIccProfile('p3').jpeg().toBuffer();

  expect(expandPdf(await convertFiles([jpeg, jpeg, jpeg])).match(/acsp/g)).toHaveLength(1);
});

test.each([
  ['PNG', (image) => image.png()],
  ['palette PNG', (image) => image.png({ palette: true })],
  ['WebP', (image) => image.webp()],
  ['GIF', (image) => image.gif()],
  ['TIFF', (image) => image.tiff({ compression: 'lzw' })],
  ['HEIF', (image) => image.heif({ compression: 'av1' })],
])('a transparent %s has white behind it', async (_, encode) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const image = createSolidImage(COLORS.blue, 40, 40).extend({ right: 40, background });

  const page = renderAt72Dpi(await convertFiles([encode(image).toBuffer()]));

  expect(getQuadrantColors(page)).toEqual(['blue', 'white', 'blue', 'white']);
});

test.each(['tiff', 'avif', 'webp'])('an opaque %s photo is stored as JPEG', async (format) => {
  const pdf = await convertFiles([createQuadrantImage().toFormat(format).toBuffer()]);

  expect(pdf.includes('DCTDecode')).toBe(true);
});

test('a half-transparent pixel is blended with white', async () => {
  const png = createSolidImage([0, 0, 0]).ensureAlpha(0.5).png().toBuffer();

  expect(renderAt72Dpi(await convertFiles([png])).getPixel(30, 40)).toEqual([128, 128, 128]);
});

test.each([
  ['a 48 MP photo', 8000, 6000, '8000 x 6000 pts'],
  ['a panorama wider than 14,400 px', 20_000, 1000, '14400 x 720 pts'],
  ['a single pixel', 1, 1, '3 x 3 pts'],
])('%s gets a valid page size', async (_, width, height, expectedSize) => {
  const jpeg = createSolidImage(COLORS.red, width, height).jpeg().toBuffer();

  expect(readPdfInfo(await convertFiles([jpeg]))['Page size']).toBe(expectedSize);
});

test.each([
  ['A4', 596, 842],
  ['Letter', 612, 792],
])('on %s the image is scaled to fit and centred', async (pageSize, width, height) => {
  const jpeg = createSolidImage(COLORS.blue, 100, 50).jpeg().toBuffer();

  const page = renderAt72Dpi(await convertFiles([jpeg], { pageSize }));

  expect([page.width, page.height]).toEqual([width, height]);
  const [top, bottom] = [-1, 1].map((side) => Math.round(height / 2 + (side * width) / 4));
  const colors = [top - 3, top + 3, bottom - 3, bottom + 3].map((y) =>
    getColorName(page.getPixel(2, y)),
  );
  expect(colors).toEqual(['white', 'blue', 'blue', 'white']);
});

test('the title stays text', async () => {
  const title = 'Счёт (2) \\ >> 東京';

  const pdf = await convertFiles([createQuadrantImage().jpeg().toBuffer()], { title });

  expect(readPdfInfo(pdf).Title).toBe(title);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['an HTML file', async () => Buffer.from('<html></html>')],
  [
    'a truncated PNG',
    async () =>
      (
        await sharp(await createOrientedJpeg(1))
          .png()
          .toBuffer()
      ).subarray(0, 90),
  ],
])('%s is unreadable', async (_, createFile) => {
  await expect(convertFiles([createFile()])).rejects.toMatchObject({ code: 'unreadableImage' });
});

test('a PNG with one changed byte in its rows is unreadable', async () => {
  const png = await createQuadrantImage().png({ compressionLevel: 0 }).toBuffer();
  png[png.length >> 1] ^= 0xff;

  await expect(convertFiles([png])).rejects.toMatchObject({ code: 'unreadableImage' });
});

import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';

import { createNodeImageServices } from '../../../dev/node/imageServices';
import {
  buildPhotoPdf,
  createJpegPhoto,
  createTexture,
  formatImage,
  formatImageEntries,
  toJpegImage,
} from '../../../test/pages/photoPdf';
import { buildRawPdf, buildTextPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { openBytes, writeBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, readQpdfJson, renderPage } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { compressPdf } from './compressPdf';
import { createSizeEstimator } from './estimateSize';
import { withImageEncoder } from './imageEncoder';
import { COMPRESSION_LEVELS } from './levels';

const SIZE = { width: 1200, height: 900 };
const COARSE_GRAIN_PX = 60;
const services = createNodeImageServices();
afterAll(services.close);

function compressBytes(bytes, level = 'high') {
  return withImageEncoder(services, async (encoder) => {
    const pdf = await openBytes(bytes);
    await compressPdf(pdf, level, encoder, createTask());
    return writeBytes(pdf);
  });
}

/** Returns the width and height of the first page's image. */
function readImageSize(bytes) {
  const { width, height } = readQpdfJson(bytes).pages[0].images[0];
  return { width, height };
}

/** Returns the mean difference of the rendered samples, from 0 to 255. */
function measureDifference(first, second, pageIndex = 0) {
  const [expected, actual] = [first, second].map((bytes) => renderPage(bytes, pageIndex).data);
  const total = expected.reduce((sum, value, index) => sum + Math.abs(value - actual[index]), 0);
  return total / expected.length;
}

const createCoarseTexture = (seed = 1) => createTexture(seed, SIZE, COARSE_GRAIN_PX);
let photo;
beforeAll(async () => {
  photo = await createJpegPhoto(1, SIZE, COARSE_GRAIN_PX);
});

describe('resolution', () => {
  test.each([
    ['low', 800],
    ['medium', 600],
    ['high', 400],
  ])('%s gives an image drawn 4 inches wide %i pixels', async (level, width) => {
    const output = await compressBytes(buildPhotoPdf([{ image: photo }]), level);
    expect(readImageSize(output)).toEqual({ width, height: width * 0.75 });
  });

  test('follows the drawn size through rotation and a nested form', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 10 }),
      fc.nat(359),
      async (inches, degrees) => {
        const [cos, sin] = [Math.cos, Math.sin].map((f) => f((degrees * Math.PI) / 180).toFixed(6));
        const rotation = `${cos} ${sin} ${-sin} ${cos} 0 0 cm`;
        const content = `q 9 0 0 9 0 0 cm Q ${rotation} ${inches * 144} 0 0 ${inches * 108} 0 0 cm /Fm0 Do`;
        const { width } = readImageSize(
          await compressBytes(buildPhotoPdf([{ image: photo, content }])),
        );
        expect([inches * 100 - 1, inches * 100]).toContain(width);
      },
    );
    await fc.assert(property, { numRuns: 10 });
  });

  test('serves the largest use of an image that is drawn twice', async () => {
    const content = 'q 288 0 0 216 0 0 cm /Im0 Do Q 72 0 0 54 0 0 cm /Im0 Do';
    const output = await compressBytes(buildPhotoPdf([{ image: photo, content }]));
    expect(readImageSize(output).width).toBe(400);
  });

  test('caps a "Fit to image" page at the pixel count of A4', async () => {
    const output = await compressBytes(buildPhotoPdf([{ image: photo, size: SIZE }]));
    const { width, height } = readImageSize(output);
    expect((width * height) / (827 * 1169)).toBeCloseTo(1, 2);
  });

  test('does not cap a large-format scan', async () => {
    const image = await createJpegPhoto(1, { width: 2400, height: 1800 });
    const output = await compressBytes(
      buildPhotoPdf([{ image, size: { width: 1440, height: 1080 } }]),
    );
    expect(readImageSize(output).width).toBe(2000);
  });

  test('does not cap the background of a poster with text', async () => {
    const content = 'q 1200 0 0 900 0 0 cm /Im0 Do Q BT /F1 90 Tf (Sale) Tj ET';
    const output = await compressBytes(buildPhotoPdf([{ image: photo, size: SIZE, content }]));
    expect(readImageSize(output)).toEqual(SIZE);
  });
});

describe('appearance', () => {
  const createFlateImage = async (texture, entries) => ({
    bytes: deflateSync(await texture.raw().toBuffer()),
    entries: `${entries} /Filter /FlateDecode`,
  });
  const createJpeg = async (texture, colorSpace?) =>
    toJpegImage(await texture.jpeg({ quality: 92 }).toBuffer(), SIZE, colorSpace);
  const addEntries = (image, entries) => ({ ...image, entries: `${image.entries} ${entries}` });

  const builders = {
    'a JPEG in a form': async () =>
      buildPhotoPdf([{ image: photo, content: '576 0 0 432 0 0 cm /Fm0 Do' }]),
    'a Flate photo': async () =>
      buildPhotoPdf([
        { image: await createFlateImage(createCoarseTexture(), formatImageEntries(SIZE)) },
      ]),
    'a gray JPEG': async () =>
      buildPhotoPdf([
        { image: await createJpeg(createCoarseTexture().toColourspace('b-w'), '/DeviceGray') },
      ]),
    'a JPEG with an inverting Decode array': async () =>
      buildPhotoPdf([{ image: addEntries(photo, '/Decode [1 0 1 0 1 0]') }]),
    'a JPEG with an EXIF orientation': async () =>
      buildPhotoPdf([
        { image: await createJpeg(createCoarseTexture().withMetadata({ orientation: 6 })) },
      ]),
    'a JPEG in an ICC color space': async () => {
      const texture = createCoarseTexture().withIccProfile('p3');
      const image = await createJpeg(texture, '[/ICCBased 3 0 R]');
      const { icc } = await sharp(image.bytes).metadata();
      return buildPhotoPdf([{ image }], formatImage({ bytes: icc, entries: '/N 3' }));
    },
    'a photo with a palette': async () => {
      const palette = Buffer.from(Array.from({ length: 256 }, (_, n) => [n, 255 - n, 99]).flat());
      const entries = formatImageEntries(
        SIZE,
        `[/Indexed /DeviceRGB 255 <${palette.toString('hex')}>]`,
      );
      return buildPhotoPdf([
        { image: await createFlateImage(createCoarseTexture().extractChannel(0), entries) },
      ]);
    },
    'a photo with a soft mask': async () => {
      const maskEntries = formatImageEntries({ width: 2, height: 1 }, '/DeviceGray');
      const mask = formatImage({ bytes: Uint8Array.of(0, 255), entries: maskEntries });
      const image = await createFlateImage(createCoarseTexture(), formatImageEntries(SIZE));
      const content = '1 0 0 rg 0 0 288 216 re f 288 0 0 216 0 0 cm /Im0 Do';
      return buildPhotoPdf([{ image: addEntries(image, '/SMask 3 0 R'), content }], mask);
    },
  };

  test.each(Object.keys(builders))('%s shrinks and looks the same', async (name) => {
    const input = await builders[name]();
    const output = await compressBytes(input);
    checkPdf(output);
    expect(output.length).toBeLessThan(input.length / 3);
    expect(measureDifference(input, output)).toBeLessThan(6);
  });

  test('a CMYK JPEG shrinks and keeps its colors', async () => {
    const image = await createJpeg(createCoarseTexture().toColourspace('cmyk'), '/DeviceCMYK');
    const input = buildPhotoPdf([{ image: addEntries(image, '/Decode [1 0 1 0 1 0 1 0]') }]);
    const output = await compressBytes(input);
    expect(output.length).toBeLessThan(input.length / 3);
    // Each reader has its own conversion of DeviceCMYK, and poppler's differs from PDFium's.
    expect(measureDifference(input, output)).toBeLessThan(12);
  });

  const exactImages = {
    'a spot-color photo': () =>
      createJpeg(
        createCoarseTexture().toColourspace('b-w'),
        '[/Separation /Gold /DeviceGray << /FunctionType 2 /Domain [0 1] /N 1 >>]',
      ),
    'a 1-bit image': async () => ({
      bytes: deflateSync(photo.bytes.subarray(0, 10_000)),
      entries: `${formatImageEntries({ width: 400, height: 200 }, '/DeviceGray', 1)} /Filter /FlateDecode`,
    }),
    'a photo with a color-key mask': async () => addEntries(photo, '/Mask [0 99 0 99 0 99]'),
    'a truncated JPEG': async () => ({ ...photo, bytes: photo.bytes.subarray(0, 20_000) }),
  };

  test.each(Object.keys(exactImages))('%s is left as it is', async (name) => {
    const image = await exactImages[name]();
    const output = await compressBytes(buildPhotoPdf([{ image }]));
    expect(Buffer.from(output).includes(Buffer.from(image.bytes))).toBe(true);
  });

  test('a photo under a transfer function is left as it is', async () => {
    const content = '/GS0 gs 288 0 0 216 0 0 cm /Im0 Do';
    const state = '<< /TR << /FunctionType 2 /Domain [0 1] /N 0.1 >> >>';
    const output = await compressBytes(buildPhotoPdf([{ image: photo, content }], state));
    expect(readImageSize(output)).toEqual(SIZE);
  });

  test('images with the same size and resource name stay distinct', async () => {
    const images = await Promise.all(
      [1, 2, 3].map((seed) => createJpegPhoto(seed, SIZE, COARSE_GRAIN_PX)),
    );
    const input = buildPhotoPdf(images.map((image) => ({ image })));
    const output = await compressBytes(input);
    const differences = images.map((_, pageIndex) => measureDifference(input, output, pageIndex));
    expect(Math.max(...differences)).toBeLessThan(6);
  });

  test('invisible text stays, and does not prevent the "Fit to image" cap', async () => {
    const content = 'q 1200 0 0 900 0 0 cm /Im0 Do Q BT 3 Tr /F1 20 Tf 90 90 Td (Receipt) Tj ET';
    const output = await compressBytes(buildPhotoPdf([{ image: photo, size: SIZE, content }]));
    expect(readPageTexts(output)).toEqual(['Receipt']);
    expect(readImageSize(output).width).toBeLessThan(SIZE.width);
  });
});

test('compresses uncompressed text without changing it', async () => {
  const text = Array(40).fill('The same line of text again and again').join('\n');
  const input = buildTextPdf([text, text]);
  const output = await compressBytes(input);
  expect(output.length).toBeLessThan(input.length / 2);
  expect(readPageTexts(output)).toEqual([text, text]);
});

test('leaves no temporary files', async () => {
  await compressBytes(buildPhotoPdf([{ image: photo }]));
  expect(await services.fileSystem.listFiles('temporary')).toEqual([]);
});

test('refuses forms that draw each other an exponential number of times', async () => {
  const getResources = (objectNumber) => `/Resources << /XObject << /X ${objectNumber} 0 R >> >>`;
  const forms = Array.from({ length: 12 }, (_, index) =>
    formatRawStream(
      '/X Do '.repeat(10),
      `/Subtype /Form /BBox [0 0 1 1] ${getResources(index + 5)}`,
    ),
  );
  const input = buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 9 9] /Contents 4 0 R ${getResources(5)} >>`,
    ...forms,
  ]);
  await expect(compressBytes(input)).rejects.toMatchObject({ code: 'tooComplex' });
});

describe('the estimate for 16 photos of mixed size and detail', () => {
  let input;
  beforeAll(async () => {
    const pages = Array.from({ length: 16 }, async (_, seed) => {
      const width = [800, 1200, 1600][seed % 3];
      const image = await createJpegPhoto(
        seed,
        { width, height: width * 0.75 },
        [3, 6, 12, 40][seed % 4],
      );
      return { image };
    });
    input = buildPhotoPdf(await Promise.all(pages));
  });

  test.each(COMPRESSION_LEVELS)('is within 25%% on %s, from 5 encodings', async (level) => {
    const actualSize = (await compressBytes(input, level)).length;
    const transcode = jest.fn(services.imageCodec.transcode);
    const estimate = await withImageEncoder(
      { ...services, imageCodec: { transcode } },
      async (encoder) => {
        const estimateSize = await createSizeEstimator(
          await openBytes(input),
          input.length,
          encoder,
          createTask(),
        );
        return estimateSize(level);
      },
    );
    expect(Math.abs(estimate / actualSize - 1)).toBeLessThan(0.25);
    expect(transcode.mock.calls.length).toBeLessThanOrEqual(5);
  });
});

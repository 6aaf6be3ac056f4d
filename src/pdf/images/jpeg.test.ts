import fc from 'fast-check';

import {
  createQuadrantImage,
  decodeBitmap,
  GPS_MARKER,
  insertSegment,
  LOCATION_EXIF,
} from '../../../test/images/fixtures';
import { createMemorySource } from '../../services/fileSystem';
import { parseJpeg } from './jpeg';

const APP1 = 0xe1;
const APP2 = 0xe2;
const COMMENT = 0xfe;

const parseJpegBytes = (bytes) => parseJpeg(createMemorySource(bytes));
const createJpeg = (options = {}) => createQuadrantImage().jpeg(options).toBuffer();
const createTaggedJpeg = () =>
  createQuadrantImage().withExif(LOCATION_EXIF).withIccProfile('p3').jpeg().toBuffer();

function stripMetadata(bytes) {
  const { ranges } = parseJpegBytes(bytes);
  return Buffer.concat(ranges.map(({ offset, length }) => bytes.subarray(offset, offset + length)));
}

/** Adds a Multi-Picture index that states the first image's length, off by `lengthError`. */
function addPictureIndex(jpeg, lengthError = 0) {
  const directory = 'MM\0*\0\0\0\x08\0\x01\xb0\x02\0\x07\0\0\0\x20\0\0\0\x1a\0\0\0\0';
  const payload = Buffer.concat([Buffer.from(`MPF\0${directory}`, 'latin1'), Buffer.alloc(32)]);
  payload.writeUInt32BE(jpeg.length + 4 + payload.length + lengthError, 4 + 0x1a + 4);
  return insertSegment(jpeg, APP2, payload);
}

const addXmp = (jpeg) =>
  insertSegment(jpeg, APP1, Buffer.from(`http://ns.adobe.com/xap/1.0/\0${GPS_MARKER}`));

test.each([
  ['an XMP packet', (jpeg) => addXmp(jpeg)],
  ['a comment', (jpeg) => insertSegment(jpeg, COMMENT, Buffer.from(GPS_MARKER))],
  ['a motion photo', (jpeg) => Buffer.concat([jpeg, Buffer.from(`ftypmp42${GPS_MARKER}`)])],
  ['an indexed gain map', (jpeg, second) => Buffer.concat([addPictureIndex(jpeg), second])],
  [
    'a wrongly indexed gain map',
    (jpeg, second) => Buffer.concat([addPictureIndex(jpeg, 9), second]),
  ],
  ['an undeclared image', (jpeg, second) => Buffer.concat([jpeg, second])],
  [
    'a video that ends like a JPEG',
    (jpeg) => Buffer.concat([jpeg, Buffer.from(`ftypmp42${GPS_MARKER}\xff\xd9`, 'latin1')]),
  ],
  [
    'an image that the index counts as part of the first',
    (jpeg, second) => Buffer.concat([addPictureIndex(jpeg, second.length), second]),
  ],
  ['a depth map declared in XMP', (jpeg, second) => Buffer.concat([addXmp(jpeg), second])],
])('removing %s leaves the bytes of the bare image', async (_, addMetadata) => {
  const jpeg = await createJpeg();

  expect(stripMetadata(addMetadata(jpeg, await createTaggedJpeg()))).toEqual(jpeg);
});

test('an undeclared image appended to a geotagged photo is removed', async () => {
  const jpeg = await createTaggedJpeg();

  expect(stripMetadata(Buffer.concat([jpeg, jpeg]))).toEqual(stripMetadata(jpeg));
});

test('metadata between the scans of a progressive JPEG is removed', async () => {
  const jpeg = await createJpeg({ progressive: true });
  const offset = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
  const comment = insertSegment(Buffer.alloc(0), COMMENT, Buffer.from(GPS_MARKER));

  const stripped = stripMetadata(
    Buffer.concat([jpeg.subarray(0, offset), comment, jpeg.subarray(offset)]),
  );

  expect(stripped).toEqual(jpeg);
});

test('the bytes of an end marker in a segment between scans do not end the image', async () => {
  const jpeg = await createJpeg({ progressive: true });
  const offset = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]));
  const comment = insertSegment(Buffer.alloc(0), COMMENT, Buffer.from([0xff, 0xd9]));

  const stripped = stripMetadata(
    Buffer.concat([jpeg.subarray(0, offset), comment, jpeg.subarray(offset)]),
  );

  expect(stripped).toEqual(jpeg);
});

test('an image without an end marker, followed by another, is not embedded', async () => {
  const bytes = Buffer.concat([(await createJpeg()).subarray(0, -2), await createTaggedJpeg()]);

  expect(() => parseJpegBytes(bytes)).toThrow(/second JPEG/);
});

test('fill bytes before a marker are accepted', async () => {
  const jpeg = await createJpeg();
  const padded = Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xff]), jpeg.subarray(2)]);

  expect((await decodeBitmap(stripMetadata(padded))).data).toEqual((await decodeBitmap(jpeg)).data);
});

test('a color profile for another number of components is dropped', async () => {
  const jpeg = await createTaggedJpeg();
  expect(parseJpegBytes(jpeg).iccProfile).not.toBeNull();

  jpeg.write('CMYK', jpeg.indexOf('RGB XYZ '));

  expect(parseJpegBytes(jpeg).iccProfile).toBeNull();
});

test('every truncation is unreadable', async () => {
  const jpeg = await createTaggedJpeg();

  for (let length = 0; length < jpeg.length; length++) {
    expect(() => parseJpegBytes(jpeg.subarray(0, length))).toThrow(
      expect.objectContaining({ code: 'unreadableImage' }),
    );
  }
});

test('a corrupted JPEG is either unreadable or parsed into ranges within the file', async () => {
  const original = addPictureIndex(await createTaggedJpeg());
  const mutation = fc.tuple(fc.nat(original.length - 1), fc.nat(255));

  fc.assert(
    fc.property(fc.array(mutation, { minLength: 1, maxLength: 30 }), (mutations) => {
      const bytes = Buffer.from(original);
      for (const [offset, value] of mutations) bytes[offset] = value;
      try {
        const { ranges, orientation, widthPx, heightPx } = parseJpegBytes(bytes);
        const isWithinFile = ranges.every(({ offset, length }) => offset + length <= bytes.length);
        return isWithinFile && orientation >= 1 && orientation <= 8 && widthPx * heightPx > 0;
      } catch (error) {
        return error.code === 'unreadableImage';
      }
    }),
    { numRuns: 3000 },
  );
});

import { deflateSync } from 'node:zlib';

import { PDFContext } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { decodeBinaryText } from '../binaryText';
import { decodeStream } from './decodeStream';

const context = PDFContext.create();
const deflateBytes = (input) => new Uint8Array(deflateSync(input));
const decodeData = (data, entries, maxBytes) =>
  decodeStream(context.stream(data, entries), maxBytes);

function readPngData(png) {
  const chunks = [];
  for (let offset = 8; offset < png.length; offset += png.readUInt32BE(offset) + 12) {
    const data = png.subarray(offset + 8, offset + 8 + png.readUInt32BE(offset));
    if (png.toString('latin1', offset + 4, offset + 8) === 'IDAT') chunks.push(data);
  }
  return new Uint8Array(Buffer.concat(chunks));
}

test.each([
  ['FlateDecode', deflateBytes('sheaf'), 'sheaf'],
  ['ASCIIHexDecode', '73 68 6>', 'sh`'],
  ['ASCII85Decode', '9jqo^~>', 'Man '],
  ['RunLengthDecode', '\x01ab\xfec\x80', 'abccc'],
  ['LZWDecode', '\x80\x0b\x60\x50\x22\x0c\x0c\x85\x01', '-----A---B'],
  [['ASCIIHexDecode', 'FlateDecode'], deflateSync('sheaf').toString('hex'), 'sheaf'],
])('decodes %s', (filter, data, expectedText) => {
  expect(decodeBinaryText(decodeData(data, { Filter: filter }))).toBe(expectedText);
});

test('reverses the predictors that a PNG encoder chose', async () => {
  const raw = { width: 40, height: 40, channels: 3 };
  const pixels = Uint8Array.from(
    { length: 4800 },
    (_, index) => 128 + 120 * Math.sin(index ** 2 / 9000),
  );
  const png = await sharp(pixels, { raw }).png({ adaptiveFiltering: true }).toBuffer();
  const entries = { Filter: 'FlateDecode', DecodeParms: { Predictor: 15, Colors: 3, Columns: 40 } };
  expect(decodeData(readPngData(png), entries)).toEqual(pixels);
});

test('reverses the TIFF predictor', () => {
  const entries = { Filter: 'FlateDecode', DecodeParms: { Predictor: 2, Columns: 3 } };
  expect([...decodeData(deflateBytes(Uint8Array.of(5, 1, 255, 9, 1, 1)), entries)]).toEqual([
    5, 6, 5, 9, 10, 11,
  ]);
});

test('accepts Flate data without its checksum', () => {
  expect(
    decodeBinaryText(decodeData(deflateBytes('sheaf').subarray(0, -4), { Filter: 'FlateDecode' })),
  ).toBe('sheaf');
});

test.each([
  ['FlateDecode', deflateBytes(new Uint8Array(2000))],
  ['RunLengthDecode', '\x81a'.repeat(20)],
])('stops %s at maxBytes', (filter, data) => {
  expect(() => decodeData(data, { Filter: filter }, 1000)).toThrow(
    expect.objectContaining({ code: 'tooComplex' }),
  );
});

test.each(['DCTDecode', 'FlateDecode'])('refuses %s data that it cannot decode', (filter) => {
  expect(() => decodeData('\xff\xd8\xff\xff', { Filter: filter })).toThrow(
    expect.objectContaining({ code: 'damagedPdf' }),
  );
});

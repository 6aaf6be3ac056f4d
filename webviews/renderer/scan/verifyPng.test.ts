import { deflateSync } from 'node:zlib';

import { buf as computeCrc32 } from 'crc-32';

import { createQuadrantImage } from '../../../test/images/fixtures';
import { verifyPng } from './verifyPng';

const UNREADABLE = expect.objectContaining({ code: 'unreadableImage' });

function createChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeInt32BE(computeCrc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A gray image of 2 by 2 pixels with correct checksums. Each byte of `data` is its own chunk. */
function createPng(data) {
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    createChunk('IHDR', Buffer.from([0, 0, 0, 2, 0, 0, 0, 2, 8, 0, 0, 0, 0])),
    ...[...data].map((byte) => createChunk('IDAT', Buffer.from([byte]))),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}

test('rows that are split into many chunks are accepted', () => {
  expect(() => verifyPng(createPng(deflateSync(Buffer.from([0, 9, 9, 4, 9, 9]))))).not.toThrow();
});

test.each([
  ['a missing row', deflateSync(Buffer.from([0, 9, 9]))],
  ['an unknown filter type', deflateSync(Buffer.from([0, 9, 9, 5, 9, 9]))],
  ['data that is not compressed', Buffer.alloc(20, 0xff)],
])('a PNG with correct checksums and %s is unreadable', (_, data) => {
  expect(() => verifyPng(createPng(data))).toThrow(UNREADABLE);
});

test('a transparent PNG with a changed byte is unreadable', async () => {
  const png = await createQuadrantImage().ensureAlpha().png({ compressionLevel: 0 }).toBuffer();
  png[png.length >> 1] ^= 0xff;

  expect(() => verifyPng(png)).toThrow(UNREADABLE);
});

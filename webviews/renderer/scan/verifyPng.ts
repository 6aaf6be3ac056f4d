import { createView } from '@noble/ciphers/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { Unzlib } from 'fflate';

import { createImageError, readRange } from '../../../src/pdf/images/binary';
import {
  parsePng,
  type PngChunk,
  type PngLayout,
  readPngChunks,
} from '../../../src/pdf/images/png';
import { type ByteSource, createMemorySource } from '../../../src/services/fileSystem';

const CHUNK_TYPE_LENGTH = 4;
const CHECKSUM_LENGTH = 4;
/** Decoders ignore damage to the other chunks, which hold no pixels. */
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT'];
/** Inflates to at most 17 MB. */
const INFLATE_STEP_LENGTH = 16_384;
const MAX_FILTER_TYPE = 4;

function verifyChecksum(source: ByteSource, { type, offset, length }: PngChunk): void {
  const content = readRange(source, {
    offset: offset - CHUNK_TYPE_LENGTH,
    length: CHUNK_TYPE_LENGTH + length,
  });
  const checksum = readRange(source, { offset: offset + length, length: CHECKSUM_LENGTH });
  if (computeCrc32(content) !== createView(checksum).getInt32(0)) {
    throw createImageError(`PNG chunk ${type} at offset ${offset} has a wrong checksum`);
  }
}

/** Passes the inflated data of `ranges` to `onData` in pieces, until `maxLength` is reached. */
function inflateRanges(
  source: ByteSource,
  { ranges }: PngLayout,
  maxLength: number,
  onData: (data: Uint8Array, dataOffset: number) => void,
): number {
  let inflatedLength = 0;
  const inflater = new Unzlib((data) => {
    onData(data.subarray(0, maxLength - inflatedLength), inflatedLength);
    inflatedLength += data.length;
  });
  for (const range of ranges) {
    const bytes = readRange(source, range);
    for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_LENGTH) {
      try {
        inflater.push(bytes.subarray(offset, offset + INFLATE_STEP_LENGTH));
      } catch (cause) {
        throw createImageError(`PNG rows at offset ${range.offset} are invalid: ${cause}`);
      }
      if (inflatedLength >= maxLength) return maxLength;
    }
  }
  return inflatedLength;
}

function verifyRows(source: ByteSource, layout: PngLayout): void {
  const { widthPx, heightPx, componentCount, bitDepth } = layout;
  // Each row starts with its filter type.
  const rowLength = 1 + Math.ceil((widthPx * componentCount * bitDepth) / 8);
  const expectedLength = rowLength * heightPx;
  let rowOffset = 0;
  const length = inflateRanges(source, layout, expectedLength, (data, dataOffset) => {
    for (; rowOffset < dataOffset + data.length; rowOffset += rowLength) {
      const filterType = data[rowOffset - dataOffset]!;
      if (filterType > MAX_FILTER_TYPE) throw new Error(`a row has filterType ${filterType}`);
    }
  });
  if (length < expectedLength) {
    throw createImageError(`PNG rows have length ${length}, not expectedLength ${expectedLength}`);
  }
}

/** Fails with `unreadableImage` if the pixels of the PNG in `bytes` are damaged. */
export function verifyPng(bytes: Uint8Array): void {
  const source = createMemorySource(bytes);
  for (const chunk of readPngChunks(source)) {
    if (PIXEL_CHUNK_TYPES.includes(chunk.type)) verifyChecksum(source, chunk);
  }
  // Without a layout the rows are not copied into the PDF, but go through a decoder.
  const layout = parsePng(source);
  if (layout) verifyRows(source, layout);
}

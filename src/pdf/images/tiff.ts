import { createView } from '@noble/ciphers/utils.js';

import type { ByteSource } from '../../services/fileSystem';
import { hasSignature, readRange } from './binary';

/** The EXIF orientation tag: 1 is upright, and 5 to 8 swap width and height. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const SAMPLES_PER_PIXEL_TAG = 0x0115;
const MAX_DIRECTORY_LENGTH = 4096;

/** Reads the 16-bit value of `tag`. Null if it is absent or `directory` is truncated. */
function findShortValue(directory: Uint8Array, tag: number, isLittleEndian: boolean) {
  if (directory.length < 2) return null;
  const view = createView(directory);
  const entryCount = view.getUint16(0, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = 2 + index * ENTRY_LENGTH;
    if (entryOffset + ENTRY_LENGTH > directory.length) return null;
    if (view.getUint16(entryOffset, isLittleEndian) === tag) {
      return view.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
    }
  }
  return null;
}

/** Damaged EXIF data does not make an image unreadable, so it reads as upright. */
export function readOrientation(tiff: Uint8Array): Orientation {
  if (tiff.length < HEADER_LENGTH) return 1;
  const isLittleEndian = hasSignature(tiff, 'II');
  const directory = tiff.subarray(createView(tiff).getUint32(4, isLittleEndian));
  const value = findShortValue(directory, ORIENTATION_TAG, isLittleEndian) ?? 1;
  return value >= 1 && value <= 8 ? (value as Orientation) : 1;
}

/** Reads the number of channels of a TIFF file's first image. Fails with `unreadableImage`. */
export function readSamplesPerPixel(source: ByteSource): number {
  const header = readRange(source, { offset: 0, length: HEADER_LENGTH });
  const isLittleEndian = hasSignature(header, 'II');
  const directoryOffset = createView(header).getUint32(4, isLittleEndian);
  const directory = source.read(Math.min(directoryOffset, source.size), MAX_DIRECTORY_LENGTH);
  return findShortValue(directory, SAMPLES_PER_PIXEL_TAG, isLittleEndian) ?? 1;
}

import { createView } from '@noble/ciphers/utils.js';

import { hasSignature } from './binary';

/** The EXIF orientation tag: 1 is upright, and 5 to 8 swap width and height. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const GPS_DIRECTORY_TAG = 0x8825;
const MULTI_PICTURE_ENTRIES_TAG = 0xb002;

/** Locates the value field of `tag` in the first directory. Null if it is absent or malformed. */
function findField(tiff: Uint8Array, tag: number) {
  if (tiff.length < HEADER_LENGTH) return null;
  const view = createView(tiff);
  const isLittleEndian = hasSignature(tiff, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.length) return null;
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_LENGTH;
    if (entryOffset + ENTRY_LENGTH > tiff.length) return null;
    if (view.getUint16(entryOffset, isLittleEndian) === tag) {
      return { view, isLittleEndian, offset: entryOffset + ENTRY_VALUE_OFFSET };
    }
  }
  return null;
}

/** Damaged EXIF data does not make an image unreadable, so it reads as upright. */
export function readOrientation(tiff: Uint8Array): Orientation {
  const field = findField(tiff, ORIENTATION_TAG);
  const value = field ? field.view.getUint16(field.offset, field.isLittleEndian) : 1;
  return value >= 1 && value <= 8 ? (value as Orientation) : 1;
}

export function hasLocation(tiff: Uint8Array): boolean {
  return findField(tiff, GPS_DIRECTORY_TAG) !== null;
}

/** Reads the byte length of the first image from a Multi-Picture Format (CIPA DC-007) index. */
export function readPrimaryImageLength(tiff: Uint8Array): number | null {
  const field = findField(tiff, MULTI_PICTURE_ENTRIES_TAG);
  if (!field) return null;
  const lengthOffset = field.view.getUint32(field.offset, field.isLittleEndian) + 4;
  if (lengthOffset + 4 > tiff.length) return null;
  return field.view.getUint32(lengthOffset, field.isLittleEndian);
}

import { createView } from '@noble/ciphers/utils.js';

import type { ByteSource } from '../../services/fileSystem';
import type { ImageFormat } from '../../services/imageCodec';
import { decodeBinaryText } from '../binaryText';
import { hasSignature } from './binary';
import { readSamplesPerPixel } from './tiff';

/** `heif` includes HEIC and AVIF. `other` is GIF, BMP, a rarer format, or no image at all. */
export type SourceFormat = 'jpeg' | 'png' | 'webp' | 'heif' | 'tiff' | 'other';

/** The number of leading bytes that `detectImageFormat` needs. */
export const FORMAT_HEADER_LENGTH = 32;

const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

const BOX_HEADER_LENGTH = 8;
const MAX_META_BOX_LENGTH = 1_000_000;
/** The types of auxiliary image that HEVC and AV1 use for an alpha channel. */
const HEIF_ALPHA_TYPES = [
  'urn:mpeg:hevc:2015:auxid:1\0',
  'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha\0',
];

/** File names are not consulted: Android's picker names a HEIC copy `.jpeg`. */
export function detectImageFormat(header: Uint8Array): SourceFormat {
  if (hasSignature(header, '\xff\xd8\xff')) return 'jpeg';
  if (hasSignature(header, '\x89PNG\r\n\x1a\n')) return 'png';
  if (hasSignature(header, 'RIFF') && hasSignature(header, 'WEBP', 8)) return 'webp';
  if (hasSignature(header, 'ftyp', 4)) return 'heif';
  if (hasSignature(header, 'II*\0') || hasSignature(header, 'MM\0*')) return 'tiff';
  return 'other';
}

function isOpaqueLossyWebp(header: Uint8Array): boolean {
  const flags = hasSignature(header, 'VP8X', 12) ? (header[WEBP_FLAGS_OFFSET] ?? 0) : 0;
  return !hasSignature(header, 'VP8L', 12) && (flags & WEBP_ALPHA_FLAG) === 0;
}

/** False if the file has no `meta` box, which lists its images, of a plausible length. */
function isOpaqueHeif(source: ByteSource): boolean {
  for (let offset = 0; offset + BOX_HEADER_LENGTH <= source.size;) {
    const header = source.read(offset, BOX_HEADER_LENGTH);
    const length = createView(header).getUint32(0);
    if (length < BOX_HEADER_LENGTH) return false;
    if (hasSignature(header, 'meta', 4) && length <= MAX_META_BOX_LENGTH) {
      const box = decodeBinaryText(source.read(offset, length));
      return !HEIF_ALPHA_TYPES.some((type) => box.includes(type));
    }
    offset += length;
  }
  return false;
}

function isOpaquePhoto(source: ByteSource): boolean {
  const header = source.read(0, FORMAT_HEADER_LENGTH);
  switch (detectImageFormat(header)) {
    case 'jpeg':
      return true;
    case 'webp':
      return isOpaqueLossyWebp(header);
    case 'heif':
      return isOpaqueHeif(source);
    case 'tiff':
      return [1, 3].includes(readSamplesPerPixel(source));
    default:
      return false;
  }
}

/**
 * Returns the format to which the codec converts `source`. JPEG is only for images known to be
 * opaque, because Android's encoder writes transparent pixels as black.
 */
export function chooseOutputFormat(source: ByteSource): ImageFormat {
  return isOpaquePhoto(source) ? 'jpeg' : 'png';
}

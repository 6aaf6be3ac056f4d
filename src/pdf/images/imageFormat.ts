import { hasSignature } from './binary';

/** `other` is left to the platform's decoder: HEIC, AVIF, or no image at all. */
export type SourceFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'other';

/** The number of leading bytes that the functions of this module need. */
export const FORMAT_HEADER_LENGTH = 32;

const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

/** File names are not consulted: Android's picker names a HEIC copy `.jpeg`. */
export function detectImageFormat(header: Uint8Array): SourceFormat {
  if (hasSignature(header, '\xff\xd8\xff')) return 'jpeg';
  if (hasSignature(header, '\x89PNG\r\n\x1a\n')) return 'png';
  if (hasSignature(header, 'RIFF') && hasSignature(header, 'WEBP', 8)) return 'webp';
  if (hasSignature(header, 'GIF8')) return 'gif';
  return 'other';
}

/** True if converting the image to JPEG could lose transparency or the sharp edges of a graphic. */
export function needsLosslessConversion(header: Uint8Array): boolean {
  const format = detectImageFormat(header);
  if (format !== 'webp') return format === 'gif';
  const flags = hasSignature(header, 'VP8X', 12) ? (header[WEBP_FLAGS_OFFSET] ?? 0) : 0;
  return hasSignature(header, 'VP8L', 12) || (flags & WEBP_ALPHA_FLAG) !== 0;
}

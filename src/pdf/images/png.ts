import { createView } from '@noble/ciphers/utils.js';

import type { ByteSource } from '../../services/fileSystem';
import { type FileRange, createImageError, readRange } from './binary';
import { type Orientation, readOrientation } from './tiff';

export interface PngLayout {
  widthPx: number;
  heightPx: number;
  bitDepth: number;
  componentCount: 1 | 3;
  orientation: Orientation;
  /** RGB triples, if the samples are indexes. */
  palette: Uint8Array | null;
  /** In zlib format. */
  compressedIccProfile: Uint8Array | null;
  /** Concatenated, these ranges are the zlib stream of the filtered rows. */
  ranges: FileRange[];
}

const SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHECKSUM_LENGTH = 4;
const IMAGE_HEADER_LENGTH = 13;
const MAX_CHUNK_COUNT = 100_000;
/** More than any camera produces. A small file can declare a bitmap that exhausts memory. */
const MAX_PIXEL_COUNT = 250_000_000;
const MAX_PALETTE_LENGTH = 256 * 3;

const ColorType = { gray: 0, rgb: 2, indexed: 3 };
const OPAQUE_BIT_DEPTHS = new Map([
  [ColorType.gray, [1, 2, 4, 8, 16]],
  [ColorType.rgb, [8, 16]],
  [ColorType.indexed, [1, 2, 4, 8]],
]);

/** `offset` and `length` cover the chunk's data. */
export interface PngChunk extends FileRange {
  type: string;
}

export function readPngChunks(source: ByteSource): PngChunk[] {
  const chunks: PngChunk[] = [];
  for (let offset = SIGNATURE_LENGTH; chunks.length < MAX_CHUNK_COUNT;) {
    const header = readRange(source, { offset, length: CHUNK_HEADER_LENGTH });
    const length = createView(header).getUint32(0);
    const type = String.fromCharCode(...header.subarray(4));
    if (type === 'IEND') return chunks;
    chunks.push({ type, offset: offset + CHUNK_HEADER_LENGTH, length });
    offset += CHUNK_HEADER_LENGTH + length + CHECKSUM_LENGTH;
  }
  throw createImageError(`PNG has more than ${MAX_CHUNK_COUNT} chunks`);
}

/**
 * Returns null for a PNG with transparency or interlacing, whose rows a PDF cannot hold as they
 * are. Fails with `unreadableImage` if its structure is damaged; the rows are not checked.
 */
export function parsePng(source: ByteSource): PngLayout | null {
  const chunks = readPngChunks(source);
  const readChunk = (type: string) => {
    const chunk = chunks.find((candidate) => candidate.type === type);
    return chunk ? readRange(source, chunk) : null;
  };

  const header = readChunk('IHDR');
  const ranges = chunks.filter(({ type }) => type === 'IDAT');
  if (header?.length !== IMAGE_HEADER_LENGTH || ranges.length === 0) {
    throw createImageError('PNG has no IHDR chunk or no IDAT chunk');
  }
  const view = createView(header);
  const widthPx = view.getUint32(0);
  const heightPx = view.getUint32(4);
  const bitDepth = view.getUint8(8);
  const colorType = view.getUint8(9);
  const isInterlaced = view.getUint8(12) !== 0;
  const pixelCount = widthPx * heightPx;
  if (pixelCount === 0 || pixelCount > MAX_PIXEL_COUNT) {
    throw createImageError(`PNG has widthPx ${widthPx} and heightPx ${heightPx}`);
  }
  const isOpaque = OPAQUE_BIT_DEPTHS.get(colorType)?.includes(bitDepth) && !readChunk('tRNS');
  if (!isOpaque || isInterlaced) return null;

  const palette = colorType === ColorType.indexed ? (readChunk('PLTE') ?? new Uint8Array()) : null;
  if (palette && (!palette.length || palette.length % 3 || palette.length > MAX_PALETTE_LENGTH)) {
    throw createImageError(`PNG palette has length ${palette.length}`);
  }
  const exif = readChunk('eXIf');
  const profile = readChunk('iCCP');
  return {
    widthPx,
    heightPx,
    bitDepth,
    componentCount: colorType === ColorType.rgb ? 3 : 1,
    orientation: exif ? readOrientation(exif) : 1,
    palette,
    // The profile follows its null-terminated name and a compression method byte.
    compressedIccProfile: profile?.subarray(profile.indexOf(0) + 2) ?? null,
    ranges,
  };
}

import { fromByteArray } from 'base64-js';
import { encode } from 'fast-png';

import type { EncodedImage } from '../../../src/core/encodedImage';
import type { Mat } from './imaging';

/** A canvas encodes only RGBA, which is larger to transfer and slower for the engine to read. */
export function encodeGrayPng({ data, cols: width, rows: height }: Mat): EncodedImage {
  const bytes = encode({ data, width, height, channels: 1 }, { zlib: { level: 1 } });
  return { base64: fromByteArray(bytes), format: 'png', widthPx: width, heightPx: height };
}

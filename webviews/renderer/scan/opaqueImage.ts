import { fromByteArray } from 'base64-js';
import { encode } from 'fast-png';

import type { EncodedImage } from '../../../src/core/encodedImage';
import type { RgbaImage } from '../handlerTypes';

/** Composites `image` on white, in place. */
export function fillTransparency({ data }: RgbaImage): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    const opacity = data[offset + 3]! / 255;
    if (opacity === 1) continue;
    for (let channel = offset; channel < offset + 3; channel++) {
      data[channel] = 255 - (255 - data[channel]!) * opacity;
    }
    data[offset + 3] = 255;
  }
}

function packRgb({ data, width, height }: RgbaImage) {
  const samples = new Uint8Array(width * height * 3);
  for (let source = 0, target = 0; source < data.length; source += 4) {
    samples[target++] = data[source]!;
    samples[target++] = data[source + 1]!;
    samples[target++] = data[source + 2]!;
  }
  return { data: samples, channels: 3, depth: 8 } as const;
}

function packBilevel({ data, width, height }: RgbaImage) {
  const rowLength = Math.ceil(width / 8);
  const samples = new Uint8Array(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 4]! >= 128) samples[y * rowLength + (x >> 3)]! |= 0x80 >> (x & 7);
    }
  }
  return { data: samples, channels: 1, depth: 1 } as const;
}

/** A canvas always writes an alpha channel, which keeps a PNG's rows from going into a PDF. */
export function encodeOpaquePng(image: RgbaImage, isBilevel: boolean): EncodedImage {
  const { width, height } = image;
  const bytes = encode({ width, height, ...(isBilevel ? packBilevel(image) : packRgb(image)) });
  return { base64: fromByteArray(bytes), format: 'png', widthPx: width, heightPx: height };
}

import { createCipheriv } from 'node:crypto';

import sharp from 'sharp';

import type { Size } from '../../src/core/geometry';
import { buildRawPdf, formatRawStream } from '../pdf/fixtures';

export interface TestImage {
  bytes: Uint8Array;
  /** The entries of the image dictionary. */
  entries: string;
}

interface PhotoPage {
  image: TestImage;
  /** In points. Defaults to 4 by 3 inches. */
  size?: Size;
  /** `/Im0 Do` draws the image and `/Fm0 Do` a form that draws it at half size. */
  content?: string;
}

/** Returns seeded, smooth noise. A smaller `grainPx` gives more detail. */
export function createTexture(seed: number, { width, height }: Size, grainPx = 12) {
  const raw = { width: Math.ceil(width / grainPx), height: Math.ceil(height / grainPx) };
  const key = Buffer.alloc(16, seed);
  const noise = createCipheriv('aes-128-ctr', key, key).update(
    Buffer.alloc(raw.width * raw.height * 3),
  );
  return sharp(noise, { raw: { ...raw, channels: 3 } }).resize(width, height, { fit: 'fill' });
}

export function formatImageEntries({ width, height }: Size, colorSpace = '/DeviceRGB', bits = 8) {
  return `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace ${colorSpace} /BitsPerComponent ${bits}`;
}

export function toJpegImage(bytes: Uint8Array, size: Size, colorSpace?: string): TestImage {
  return { bytes, entries: `${formatImageEntries(size, colorSpace)} /Filter /DCTDecode` };
}

export async function createJpegPhoto(seed: number, size: Size, grainPx?: number) {
  return toJpegImage(
    await createTexture(seed, size, grainPx).jpeg({ quality: 92 }).toBuffer(),
    size,
  );
}

export function formatImage({ bytes, entries }: TestImage): string {
  return formatRawStream(Buffer.from(bytes).toString('latin1'), entries);
}

/** Every page names its image /Im0. `sharedObject` is object 3, also named /GS0. */
export function buildPhotoPdf(pages: PhotoPage[], sharedObject = 'null'): Uint8Array {
  const getRef = (pageIndex: number, offset: number) => `${4 + pageIndex * 4 + offset} 0 R`;
  const kids = pages.map((_, pageIndex) => getRef(pageIndex, 0)).join(' ');
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} >>`,
    sharedObject,
    ...pages.flatMap(({ image, size = { width: 288, height: 216 }, content }, pageIndex) => {
      const imageEntry = `/Im0 ${getRef(pageIndex, 2)}`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.width} ${size.height}]
          /Contents ${getRef(pageIndex, 1)} /Resources << /XObject << ${imageEntry} /Fm0 ${getRef(pageIndex, 3)} >>
          /ExtGState << /GS0 3 0 R >> /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
        formatRawStream(content ?? `${size.width} 0 0 ${size.height} 0 0 cm /Im0 Do`),
        formatImage(image),
        formatRawStream(
          '/Im0 Do',
          `/Subtype /Form /BBox [0 0 1 1] /Matrix [0.5 0 0 0.5 0 0] /Resources << /XObject << ${imageEntry} >> >>`,
        ),
      ];
    }),
  ]);
}

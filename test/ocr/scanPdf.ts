import sharp, { type Sharp } from 'sharp';

import { type EncodedImage, getImageBytes } from '../../src/core/encodedImage';
import type { Rotation, Size } from '../../src/core/geometry';
import { buildRawPdf, buildTextPdf, formatRawStream } from '../pdf/fixtures';
import { openRenderedBytes } from '../viewer/renderedBytes';

const A4: Size = { width: 595, height: 842 };
const DEFAULT_DPI = 150;

export interface ScanOptions {
  /** Turns the pixels clockwise, like a sheet fed into the scanner sideways. */
  rotation?: Rotation;
  dpi?: number;
  /** Adds the gray paper and sensor noise of a real scan. */
  hasGrain?: boolean;
  /** Degrades the image of each page. */
  transformImage?: (image: Sharp) => Sharp;
  /** Replaces the default MediaBox. The image stays at `origin`. */
  pageEntries?: string;
  origin?: [x: number, y: number];
  /** Content drawn over each image, in which /F1 is Helvetica. */
  overlay?: string;
}

async function addGrain(png: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(png).metadata();
  const noise = { type: 'gaussian', mean: 240, sigma: 6 } as const;
  const input = { create: { width, height, channels: 3, background: 'white', noise } } as const;
  return sharp(png)
    .composite([{ input, blend: 'multiply' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function formatImage(
  print: EncodedImage,
  { rotation = 0, hasGrain, transformImage = (image) => image }: ScanOptions,
) {
  const degraded = await transformImage(sharp(getImageBytes(print)))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { data, info } = await sharp(hasGrain ? await addGrain(degraded) : degraded)
    .rotate(rotation)
    .toColourspace('b-w')
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return formatRawStream(
    data.toString('latin1'),
    `/Subtype /Image /Width ${info.width} /Height ${info.height} /ColorSpace /DeviceGray ` +
      '/BitsPerComponent 8 /Filter /DCTDecode',
  );
}

/** Returns the page, which is object `objectNumber`, and its content stream. The image follows. */
function formatPage(objectNumber: number, options: ScanOptions): string[] {
  const { rotation = 0, pageEntries = '', origin = [0, 0], overlay = '' } = options;
  const { width, height } = rotation % 180 ? { width: A4.height, height: A4.width } : A4;
  const mediaBox = pageEntries.includes('/MediaBox') ? '' : `/MediaBox [0 0 ${width} ${height}]`;
  return [
    `<< /Type /Page /Parent 2 0 R ${mediaBox} ${pageEntries} /Contents ${objectNumber + 1} 0 R ` +
      `/Resources << /Font << /F1 3 0 R >> /XObject << /Scan ${objectNumber + 2} 0 R >> >> >>`,
    formatRawStream(`q ${width} 0 0 ${height} ${origin.join(' ')} cm /Scan Do Q\n${overlay}`),
  ];
}

/**
 * Prints each page of an A4 `pdf` with PDFium, whose standard fonts are built in, and scans it.
 * The pages take the entries of `optionsList` in turn.
 */
export async function scanPdf(
  pdf: Uint8Array,
  ...optionsList: (ScanOptions | undefined)[]
): Promise<Uint8Array> {
  const document = await openRenderedBytes(pdf);
  const objects: string[] = [];
  const kids: string[] = [];
  for (const pageIndex of document.pageSizes.keys()) {
    const options = optionsList[pageIndex % optionsList.length] ?? {};
    const widthPx = (A4.width * (options.dpi ?? DEFAULT_DPI)) / 72;
    const print = await document.renderPage(pageIndex, { widthPx, format: 'png' });
    const objectNumber = 4 + objects.length;
    kids.push(`${objectNumber} 0 R`);
    objects.push(...formatPage(objectNumber, options), await formatImage(print, options));
  }
  await document.close();
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids.join(' ')}] /Count ${kids.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...objects,
  ]);
}

/** Returns image-only A4 pages that show the given lines of Latin-1 text. */
export function buildScanPdf(pages: string[][], options?: ScanOptions): Promise<Uint8Array> {
  return scanPdf(buildTextPdf(pages.map((lines) => lines.join('\n'))), options);
}

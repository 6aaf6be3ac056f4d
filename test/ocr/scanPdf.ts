import sharp, { type Sharp } from 'sharp';

import { createNodeRenderer } from '../../dev/node/renderer';
import { getImageBytes } from '../../src/core/encodedImage';
import type { Rotation, Size } from '../../src/core/geometry';
import { buildRawPdf, buildTextPdf, formatRawStream } from '../pdf/fixtures';

const A4: Size = { width: 595, height: 842 };

export interface ScanOptions {
  /** Turns the pixels clockwise, like a sheet fed into the scanner sideways. */
  rotation?: Rotation;
  dpi?: number;
  /** Degrades the image of each page. */
  transformImage?: (image: Sharp) => Sharp;
  /** Replaces the default MediaBox. The image stays at `origin`. */
  pageEntries?: string;
  origin?: [x: number, y: number];
  /** Content drawn over each image, in which /F1 is Helvetica. */
  overlay?: string;
}

/** Prints each page of an A4 `pdf` with PDFium, whose standard fonts are built in, and scans it. */
export async function scanPdf(pdf: Uint8Array, options: ScanOptions = {}): Promise<Uint8Array> {
  const { rotation = 0, dpi = 150, pageEntries = '', origin = [0, 0], overlay = '' } = options;
  const { transformImage = (image) => image } = options;
  const { width, height } = rotation % 180 ? { width: A4.height, height: A4.width } : A4;
  const mediaBox = pageEntries.includes('/MediaBox') ? '' : `/MediaBox [0 0 ${width} ${height}]`;
  const document = await createNodeRenderer({ readBytes: async () => pdf }).openDocument('page');
  const objects: string[] = [];
  const kids: string[] = [];
  for (const pageIndex of document.pageSizes.keys()) {
    const print = await document.renderPage(pageIndex, {
      widthPx: (A4.width * dpi) / 72,
      format: 'png',
    });
    const degraded = await transformImage(sharp(getImageBytes(print)))
      .png({ compressionLevel: 0 })
      .toBuffer();
    const { data, info } = await sharp(degraded)
      .rotate(rotation)
      .toColourspace('b-w')
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    const pageNumber = 4 + objects.length;
    kids.push(`${pageNumber} 0 R`);
    objects.push(
      `<< /Type /Page /Parent 2 0 R ${mediaBox} ${pageEntries} /Contents ${pageNumber + 1} 0 R ` +
        `/Resources << /Font << /F1 3 0 R >> /XObject << /Scan ${pageNumber + 2} 0 R >> >> >>`,
      formatRawStream(`q ${width} 0 0 ${height} ${origin.join(' ')} cm /Scan Do Q\n${overlay}`),
      formatRawStream(
        data.toString('latin1'),
        `/Subtype /Image /Width ${info.width} /Height ${info.height} /ColorSpace /DeviceGray ` +
          '/BitsPerComponent 8 /Filter /DCTDecode',
      ),
    );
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

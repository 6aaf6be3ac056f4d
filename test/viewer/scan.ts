import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { renderPage } from '../pdf/readers';

const SCAN_DPI = 150;

/** Returns a PDF whose only content is a picture of the first page of `bytes`. */
export async function buildScanPdf(bytes: Uint8Array): Promise<Uint8Array> {
  const { data, width, height } = renderPage(bytes, 0, { dpi: SCAN_DPI });
  const jpeg = await sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([(width * 72) / SCAN_DPI, (height * 72) / SCAN_DPI]);
  page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), page.getSize());
  return pdf.save();
}

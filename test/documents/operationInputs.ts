import { deflateSync } from 'node:zlib';

import { buildApplicationForm } from '../forms/fixtures';
import { createQuadrantImage } from '../images/fixtures';
import { buildScanPdf } from '../ocr/scanPdf';
import {
  buildPhotoPdf,
  createJpegPhoto,
  createTexture,
  formatImageEntries,
} from '../pages/photoPdf';
import { buildTextPdf } from '../pdf/fixtures';
import { encryptWithQpdf } from '../pdf/readers';
import { QPDF_ENCRYPTIONS } from '../pdf/sampleFiles';

export const PASSWORD = 'abcd';
export const NEW_PASSWORD = 'efgh';

export const DRAFT = {
  id: 'draft',
  title: 'Letter',
  bodyHtml: '<p>Dear tenant</p>',
  pageSize: 'A4',
  margin: 'normal',
  origin: 'typed',
} as const;

export const SIGNATURE = { strokes: [[{ x: 1, y: 2 }]], colour: '#000000', png: new Uint8Array(8) };

/** Compress gives the JPEG to the codec, and the Flate image to the renderer first. */
async function buildTwoPhotoPdf() {
  const sizePx = { width: 200, height: 150 };
  const flateImage = {
    bytes: deflateSync(await createTexture(2, sizePx).raw().toBuffer()),
    entries: `${formatImageEntries(sizePx)} /Filter /FlateDecode`,
  };
  const size = { width: 48, height: 36 };
  return buildPhotoPdf([
    { image: await createJpegPhoto(1, sizePx, 2), size },
    { image: flateImage, size },
  ]);
}

/** Every input is small, because each operation runs once for each of its steps. */
export async function buildInputs() {
  const plainPdf = buildTextPdf(['one', 'two'], '/MediaBox [0 700 144 800]');
  return {
    plainPdf,
    lockedPdf: encryptWithQpdf(plainPdf, PASSWORD, { encryption: QPDF_ENCRYPTIONS['AES-128'] }),
    formPdf: buildApplicationForm(),
    photoPdf: await buildTwoPhotoPdf(),
    scanPdf: await buildScanPdf([['The tenant pays a deposit']], {
      dpi: 72,
      pageEntries: '/CropBox [60 750 260 800]',
    }),
    jpeg: await createQuadrantImage().jpeg().toBuffer(),
    webp: await createQuadrantImage().webp().toBuffer(),
  };
}

export type Inputs = Awaited<ReturnType<typeof buildInputs>>;

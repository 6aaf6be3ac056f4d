import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { setEntries } from '../objects';
import type { PdfFile } from '../pdfFile';
import { DeferredStream } from '../streams';
import { type CompressibleImage, listCompressibleImages } from './compressibleImages';
import { deflateStreams } from './deflateStreams';
import type { ImageEncoder } from './imageEncoder';
import type { EncodedJpeg } from './jpegCache';
import type { CompressionLevel } from './levels';

/** Rewriting any file changes its size a little; a smaller saving is not worth a second file. */
const MIN_SAVING_RATIO = 0.01;
const MIN_SAVING_BYTES = 4096;

export function isSmaller(sizeBytes: number, originalSizeBytes: number): boolean {
  const minSaving = Math.max(MIN_SAVING_BYTES, originalSizeBytes * MIN_SAVING_RATIO);
  return originalSizeBytes - sizeBytes >= minSaving;
}

/** Fails with `alreadyOptimized` unless the compressed file is worth keeping. */
export function assertSmaller(sizeBytes: number, originalSizeBytes: number): void {
  if (!isSmaller(sizeBytes, originalSizeBytes)) {
    const message = `sizeBytes ${sizeBytes} is not below originalSizeBytes ${originalSizeBytes}`;
    throw new AppError('alreadyOptimized', message);
  }
}

/** The image keeps its soft mask, which PDF allows to have another size. */
function replaceImage(
  pdf: PdfFile,
  { ref, stream }: CompressibleImage,
  jpeg: EncodedJpeg,
  encoder: ImageEncoder,
): void {
  const dict = stream.dict.clone();
  setEntries(dict, {
    Width: jpeg.widthPx,
    Height: jpeg.heightPx,
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
    DecodeParms: undefined,
    Decode: undefined,
    DL: undefined,
    Alternates: undefined,
  });
  if (!jpeg.keepsColorSpace) {
    setEntries(dict, { ColorSpace: jpeg.componentCount === 1 ? 'DeviceGray' : 'DeviceRGB' });
  }
  pdf.context.assign(ref, new DeferredStream(dict, () => encoder.readJpeg(jpeg)));
}

/** Re-encodes the images of `pdf` and packs the rest losslessly. Text and forms are not changed. */
export async function compressPdf(
  pdf: PdfFile,
  level: CompressionLevel,
  encoder: ImageEncoder,
  task: Task,
): Promise<void> {
  const images = await listCompressibleImages(pdf, task);
  const jpegs = await encoder.encodeImages(images, level, task);
  for (const [index, jpeg] of jpegs.entries()) {
    if (jpeg) replaceImage(pdf, images[index]!, jpeg, encoder);
  }
  await deflateStreams(pdf, task);
  pdf.usesObjectStreams = true;
}

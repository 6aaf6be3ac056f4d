import { fromByteArray } from 'base64-js';

import { AppError } from '../../src/core/errors';
import { DEFAULT_JPEG_QUALITY } from '../../src/services/imageCodec';
import type { WorkerContext } from './handlerTypes';
import { MAX_PIXEL_COUNT } from './pdfium/render';

async function withCanvas<Result>(
  width: number,
  height: number,
  work: (context: OffscreenCanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a canvas of width ${width} and height ${height}`);
  try {
    return await work(context);
  } finally {
    // WebKit caps the total canvas memory, and frees a canvas early only when it is resized.
    canvas.width = 0;
  }
}

export const decodeImage: WorkerContext['decodeImage'] = async (bytes, maxSidePx = Infinity) => {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch((cause: unknown) => {
    throw new AppError('unreadableImage', 'createImageBitmap cannot decode bytes', { cause });
  });
  const scale = Math.min(
    1,
    maxSidePx / Math.max(bitmap.width, bitmap.height),
    Math.sqrt(MAX_PIXEL_COUNT / ((bitmap.width + 1) * (bitmap.height + 1))) * 0.999,
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  return withCanvas(width, height, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return { data: context.getImageData(0, 0, width, height).data, width, height };
  });
};

export const encodeImage: WorkerContext['encodeImage'] = (
  { data, width, height },
  format,
  quality = DEFAULT_JPEG_QUALITY,
) =>
  withCanvas(width, height, async (context) => {
    context.putImageData(new ImageData(data, width, height), 0, 0);
    const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality });
    const base64 = fromByteArray(new Uint8Array(await blob.arrayBuffer()));
    return { base64, format, widthPx: width, heightPx: height };
  });

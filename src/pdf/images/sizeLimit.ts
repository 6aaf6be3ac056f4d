import { AppError } from '../../core/errors';
import { MAX_EDITABLE_BYTES } from '../../core/limits';
import type { Task } from '../../core/task';
import { type EmbeddableImage, getEmbeddedLength, getUprightSize } from './embeddableImage';
import type { ImageConverter } from './imageConverter';

/** Leaves room for the PDF's own objects and color profiles. */
export const MAX_IMAGE_DATA_BYTES = MAX_EDITABLE_BYTES - 2_000_000;
/** A reduced batch also leaves room for recognized text and later edits. */
const REDUCED_SHARE = 0.96;
const REDUCED_QUALITY = 0.8;
/** Cameras write at a higher quality, so the first attempt gives up fewer pixels. */
const FIRST_WIDTH_FACTOR = 1.3;
const RETRY_WIDTH_FACTOR = 0.92;
const MAX_ATTEMPT_COUNT = 6;

/** Returns the largest length to which capping `lengths` keeps their sum within `totalLength`. */
export function findLengthCap(lengths: readonly number[], totalLength: number): number {
  let remainingLength = totalLength;
  const sorted = [...lengths].sort((first, second) => first - second);
  for (const [index, length] of sorted.entries()) {
    const share = remainingLength / (sorted.length - index);
    if (length > share) return share;
    remainingLength -= length;
  }
  return Infinity;
}

async function shrinkImage(source: EmbeddableImage, maxLength: number, converter: ImageConverter) {
  let image = source;
  for (let attempt = 0; getEmbeddedLength(image) > maxLength; attempt++) {
    if (attempt === MAX_ATTEMPT_COUNT) {
      throw new AppError('fileTooLarge', `uri ${source.uri} cannot fit in maxLength ${maxLength}`);
    }
    const factor = attempt === 0 ? FIRST_WIDTH_FACTOR : RETRY_WIDTH_FACTOR;
    const scale = Math.min(1, factor * Math.sqrt(maxLength / getEmbeddedLength(image)));
    const widthPx = Math.ceil(getUprightSize(image).width * scale);
    image = await converter.transcode(source.uri, {
      format: 'jpeg',
      quality: REDUCED_QUALITY,
      widthPx,
    });
  }
  return image;
}

export function exceedsSizeLimit(
  images: readonly EmbeddableImage[],
  maxBytes = MAX_IMAGE_DATA_BYTES,
): boolean {
  return images.reduce((sum, image) => sum + getEmbeddedLength(image), 0) > maxBytes;
}

/** Re-encodes the largest of `images` until all of them fit in `maxBytes`. Others are unchanged. */
export async function shrinkToLimit(
  images: readonly EmbeddableImage[],
  converter: ImageConverter,
  task: Task,
  maxBytes = MAX_IMAGE_DATA_BYTES,
): Promise<EmbeddableImage[]> {
  const maxLength = findLengthCap(images.map(getEmbeddedLength), maxBytes * REDUCED_SHARE);
  const results: EmbeddableImage[] = [];
  for (const [index, image] of images.entries()) {
    const label = `Reducing image ${index + 1} of ${images.length}`;
    task.reportProgress({ fraction: index / images.length, label });
    await task.checkpoint();
    results.push(await shrinkImage(image, maxLength, converter));
  }
  return results;
}

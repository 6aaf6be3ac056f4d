import { sum } from 'es-toolkit/math';

import type { Task } from '../../core/task';
import { getFilterNames } from '../filters/decodeStream';
import type { PdfFile } from '../pdfFile';
import {
  type CompressibleImage,
  getTargetWidth,
  listCompressibleImages,
} from './compressibleImages';
import { findUncompressedStreams } from './deflateStreams';
import type { ImageEncoder } from './imageEncoder';
import { type CompressionLevel, LEVEL_SETTINGS } from './levels';

const SAMPLE_COUNT = 5;
const DEFLATE_SAVING_RATIO = 0.6;
/** A photo stored without loss takes about this many times the bytes of a JPEG. */
const LOSSLESS_SIZE_FACTOR = 6;
/** A scaled-down JPEG has more detail in each pixel, so it shrinks less than its area does. */
const SCALE_EXPONENT = 1.7;

export type SizeEstimator = (level: CompressionLevel) => Promise<number>;

interface WeightedImage {
  image: CompressibleImage;
  sizeBytes: number;
  /** Roughly proportional to the image's size after compression. */
  weight: number;
  density: number;
}

/** An image's stored size shows how much detail it has; fewer pixels keep less of it. */
function weighImage(image: CompressibleImage, level: CompressionLevel): WeightedImage {
  const { stream, sizePx } = image;
  const isLossy = getFilterNames(stream).some((name) => ['DCTDecode', 'JPXDecode'].includes(name));
  const sizeBytes = stream.getContentsSize();
  const detailBytes = sizeBytes / (isLossy ? 1 : LOSSLESS_SIZE_FACTOR);
  const scale = getTargetWidth(image, LEVEL_SETTINGS[level].maxDpi) / sizePx.width;
  const density = detailBytes / (sizePx.width * sizePx.height);
  return { image, sizeBytes, weight: detailBytes * scale ** SCALE_EXPONENT, density };
}

/** Cuts the images, ordered from plain to detailed, into groups of about equal weight. */
function stratifyImages(images: WeightedImage[]): WeightedImage[][] {
  if (images.length <= SAMPLE_COUNT) return images.map((image) => [image]);
  const strata = Array.from({ length: SAMPLE_COUNT }, (): WeightedImage[] => []);
  const totalWeight = sum(images.map(({ weight }) => weight));
  let precedingWeight = 0;
  for (const image of [...images].sort((first, second) => first.density - second.density)) {
    const position = (precedingWeight + image.weight / 2) / totalWeight;
    strata[Math.floor(position * SAMPLE_COUNT)]?.push(image);
    precedingWeight += image.weight;
  }
  return strata.filter((stratum) => stratum.length > 0);
}

/** Returns the image at the middle of the stratum's weight. */
function pickSample(stratum: WeightedImage[]): WeightedImage {
  let remainingWeight = sum(stratum.map(({ weight }) => weight)) / 2;
  return stratum.find(({ weight }) => (remainingWeight -= weight) <= 0)!;
}

function estimateSaving(stratum: WeightedImage[], bytesPerWeight: number): number {
  return sum(stratum.map((item) => Math.max(0, item.sizeBytes - item.weight * bytesPerWeight)));
}

/**
 * Returns a function that predicts the size of the compressed file. It encodes at most
 * `SAMPLE_COUNT` images, however many the file has.
 */
export async function createSizeEstimator(
  pdf: PdfFile,
  sizeBytes: number,
  encoder: ImageEncoder,
  task: Task,
): Promise<SizeEstimator> {
  const images = await listCompressibleImages(pdf, task);
  const otherStreams = await findUncompressedStreams(pdf, task);
  for (const { ref } of images) otherStreams.delete(ref);
  const uncompressedBytes = sum([...otherStreams.values()].map((item) => item.storedData.length));

  return async (level) => {
    const strata = stratifyImages(images.map((image) => weighImage(image, level)));
    const samples = strata.map(pickSample);
    const jpegs = await encoder.encodeImages(
      samples.map(({ image }) => image),
      level,
      task,
    );
    const imageSavings = samples.map((sample, index) =>
      estimateSaving(strata[index]!, (jpegs[index] ?? sample).sizeBytes / sample.weight),
    );
    return Math.round(sizeBytes - uncompressedBytes * DEFLATE_SAVING_RATIO - sum(imageSavings));
  };
}

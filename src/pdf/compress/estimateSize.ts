import type { Task } from '../../core/task';
import { getFilterNames } from '../filters/decodeStream';
import type { PdfFile } from '../pdfFile';
import {
  type CompressibleImage,
  getTargetWidth,
  listCompressibleImages,
} from './compressibleImages';
import { listUncompressedContent } from './compressPdf';
import type { ImageEncoder } from './imageEncoder';
import { type CompressionLevel, LEVEL_SETTINGS } from './levels';

const SAMPLE_COUNT = 5;
const DEFLATE_SAVING_RATIO = 0.7;
/** A photo stored without loss takes about this many times the bytes of a JPEG. */
const LOSSLESS_SIZE_FACTOR = 6;

export type SizeEstimator = (level: CompressionLevel) => Promise<number>;

interface WeightedImage {
  image: CompressibleImage;
  /** Roughly proportional to the image's size after compression. */
  weight: number;
  density: number;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** An image's stored size shows how much detail it has; fewer pixels keep less of it. */
function weighImage(image: CompressibleImage, level: CompressionLevel): WeightedImage {
  const { stream, sizePx } = image;
  const isLossy = getFilterNames(stream).some((name) => ['DCTDecode', 'JPXDecode'].includes(name));
  const detailBytes = stream.getContentsSize() / (isLossy ? 1 : LOSSLESS_SIZE_FACTOR);
  const scale = getTargetWidth(image, LEVEL_SETTINGS[level].maxDpi) / sizePx.width;
  const density = detailBytes / (sizePx.width * sizePx.height);
  return { image, weight: detailBytes * scale ** 1.7, density };
}

/** Cuts the images, ordered from plain to detailed, into groups of about equal weight. */
function stratify(images: WeightedImage[]): WeightedImage[][] {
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
function pickSample(stratum: WeightedImage[], stratumWeight: number): WeightedImage | undefined {
  let cumulativeWeight = 0;
  return stratum.find(({ weight }) => (cumulativeWeight += weight) >= stratumWeight / 2);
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
  const sumSizes = (items: { stream: CompressibleImage['stream'] }[]) =>
    sum(items.map(({ stream }) => stream.getContentsSize()));
  const contentSaving = sumSizes(listUncompressedContent(pdf)) * DEFLATE_SAVING_RATIO;

  return async (level) => {
    let imageSaving = 0;
    for (const stratum of stratify(images.map((image) => weighImage(image, level)))) {
      const stratumWeight = sum(stratum.map(({ weight }) => weight));
      const sample = pickSample(stratum, stratumWeight);
      const jpeg = sample && (await encoder.encode(sample.image, level, task));
      if (!sample || !jpeg) continue;
      const encodedBytes = (jpeg.sizeBytes * stratumWeight) / sample.weight;
      imageSaving += Math.max(0, sumSizes(stratum.map(({ image }) => image)) - encodedBytes);
    }
    return Math.round(sizeBytes - imageSaving - contentSaving);
  };
}

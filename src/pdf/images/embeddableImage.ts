import { hasErrorCode } from '../../core/errors';
import type { Rotation, Size } from '../../core/geometry';
import { withSource } from '../../services/fileSystem';
import type { ImageServices } from '../../services/imageServices';
import { createImageError } from './binary';
import { detectImageFormat, FORMAT_HEADER_LENGTH } from './imageFormat';
import { type JpegLayout, parseJpeg } from './jpeg';
import { parsePng, type PngLayout } from './png';
import type { Orientation } from './tiff';

/** An image file whose compressed data goes into a PDF without being decoded. */
export type EmbeddableImage = { uri: string } & (
  ({ format: 'jpeg' } & JpegLayout) | ({ format: 'png' } & PngLayout)
);

/** The unmirrored and the mirrored orientations, each a quarter turn clockwise from the last. */
const ORIENTATION_CYCLES: Orientation[][] = [
  [1, 6, 3, 8],
  [2, 7, 4, 5],
];

/**
 * The renderer's worker has a JIT compiler and its own thread. Resolves to undefined if it cannot
 * do the search, so that photos still become a PDF, through the same search on Hermes.
 */
async function requestScanEnds(renderer: ImageServices['renderer'], uri: string) {
  try {
    return (await renderer.call('findJpegScanEnds', { uri })) ?? undefined;
  } catch (error) {
    if (hasErrorCode(error, 'rendererUnavailable')) return undefined;
    throw error;
  }
}

/** Decodes nothing. Fails with `unreadableImage` unless `uri` is a JPEG or an opaque PNG. */
export function readEmbeddableImage(
  { fileSystem, renderer }: Pick<ImageServices, 'fileSystem' | 'renderer'>,
  uri: string,
): Promise<EmbeddableImage> {
  return withSource(fileSystem, uri, async (source) => {
    const format = detectImageFormat(source.read(0, FORMAT_HEADER_LENGTH));
    if (format === 'jpeg') {
      return { uri, format, ...parseJpeg(source, await requestScanEnds(renderer, uri)) };
    }
    const layout = format === 'png' && parsePng(source);
    if (!layout) throw createImageError(`uri ${uri} with format ${format} needs conversion`);
    return { uri, format: 'png', ...layout };
  });
}

/** The size in pixels as the image is shown. */
export function getUprightSize({ widthPx, heightPx, orientation }: EmbeddableImage): Size {
  const isTransposed = orientation >= 5;
  return isTransposed ? { width: heightPx, height: widthPx } : { width: widthPx, height: heightPx };
}

/** The number of bytes that the image's data takes in a PDF. */
export function getEmbeddedLength({ ranges }: EmbeddableImage): number {
  return ranges.reduce((sum, { length }) => sum + length, 0);
}

/** Turns the image without touching its data. */
export function rotateImage(image: EmbeddableImage, rotation: Rotation): EmbeddableImage {
  const cycle = ORIENTATION_CYCLES.find((candidate) => candidate.includes(image.orientation))!;
  return { ...image, orientation: cycle[(cycle.indexOf(image.orientation) + rotation / 90) % 4]! };
}

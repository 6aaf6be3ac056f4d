import { AppError, hasErrorCode } from '../../core/errors';
import { createSubtask, type Task } from '../../core/task';
import type { Document } from '../../documents/model';
import type { DocumentWriter } from '../../documents/types';
import { type EmbeddableImage, rotateImage } from '../../pdf/images/embeddableImage';
import { createImageConverter, type ImageConverter } from '../../pdf/images/imageConverter';
import { createImagePdf } from '../../pdf/images/imagePdf';
import type { ImagePageSize } from '../../pdf/images/pageLayout';
import { exceedsSizeLimit, shrinkToLimit } from '../../pdf/images/sizeLimit';
import type { ImageServices } from '../../services/imageServices';
import { changesPixels } from '../../services/scanImageCalls';
import { type BatchImage, getScanSettings, isReadable } from './batchImage';

/** The share of the progress bar at which each stage ends. Writing takes the rest. */
const PREPARED_FRACTION = 0.6;
const REDUCED_FRACTION = 0.85;

export interface ImageDocumentRequest {
  images: readonly BatchImage[];
  name: string;
  pageSize: ImagePageSize;
  isCleanupEnabled: boolean;
}

export interface ImageDocumentResult {
  document: Document;
  /** The indexes of the images that are unreadable, and so left out. */
  skippedIndexes: number[];
  /** True if images were re-encoded to keep the PDF within the editing size limit. */
  isReduced: boolean;
}

async function preparePage(
  { photo, edits }: BatchImage,
  isCleanupEnabled: boolean,
  converter: ImageConverter,
  { signal }: Task,
) {
  const file = await photo.load();
  const detectedCorners = isCleanupEnabled ? await photo.detectPage() : null;
  const settings = getScanSettings({ detectedCorners, edits }, isCleanupEnabled);
  if (!changesPixels(settings)) return { file, rotation: settings.rotation };
  const format = settings.filter === 'blackAndWhite' ? 'png' : 'jpeg';
  const scan = await converter.renderScan({ uri: file.uri, settings, format }, { signal });
  return { file: scan, rotation: 0 as const };
}

async function preparePages(
  { images, isCleanupEnabled }: ImageDocumentRequest,
  converter: ImageConverter,
  task: Task,
) {
  const readableImages = images.filter(isReadable);
  const pages = [];
  for (const [index, image] of readableImages.entries()) {
    const label = `Image ${index + 1} of ${readableImages.length}`;
    task.reportProgress({ fraction: index / readableImages.length, label });
    await task.checkpoint();
    try {
      pages.push({ image, ...(await preparePage(image, isCleanupEnabled, converter, task)) });
    } catch (error) {
      if (!hasErrorCode(error, 'unreadableImage')) throw error;
    }
  }
  if (pages.length === 0) {
    throw new AppError('unreadableImage', `none of ${images.length} images is readable`);
  }
  return pages;
}

/** Saves one page per readable image. The images stay as they are, whatever the outcome. */
export async function createImageDocument(
  request: ImageDocumentRequest,
  services: ImageServices,
  writer: DocumentWriter,
  task: Task,
): Promise<ImageDocumentResult> {
  const { name, pageSize } = request;
  const converter = createImageConverter(services);
  try {
    const pages = await preparePages(request, converter, createSubtask(task, 0, PREPARED_FRACTION));
    let files: EmbeddableImage[] = pages.map(({ file }) => file);
    const isReduced = exceedsSizeLimit(files);
    if (isReduced) {
      const reduceTask = createSubtask(task, PREPARED_FRACTION, REDUCED_FRACTION);
      files = await shrinkToLimit(files, converter, reduceTask);
    }
    const pdf = createImagePdf(
      files.map((file, index) => rotateImage(file, pages[index]!.rotation)),
      { title: name, pageSize, fileSystem: services.fileSystem },
    );
    const writeTask = createSubtask(task, isReduced ? REDUCED_FRACTION : PREPARED_FRACTION, 1);
    const document = await writer.createDocument({ name, source: 'images', pdf }, writeTask);
    const skippedIndexes = request.images.flatMap((image, index) =>
      pages.some((page) => page.image === image) ? [] : [index],
    );
    return { document, isReduced, skippedIndexes };
  } finally {
    await converter.deleteFiles();
  }
}

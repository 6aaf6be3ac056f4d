import { Zip, ZipDeflate } from 'fflate';

import { AppError } from '../../core/errors';
import type { Size } from '../../core/geometry';
import type { Task } from '../../core/task';
import { createFileName } from '../../documents/fileNames';
import {
  type ByteSink,
  type FileSystem,
  withSink,
  writeOrDiscard,
} from '../../services/fileSystem';
import type { ImageFormat } from '../../services/imageCodec';
import type { RenderedDocument } from '../../services/renderer';
import type { SharedFile } from '../../services/sharing';

const PIXELS_PER_POINT = 200 / 72;
const MAX_SIDE_PX = 3300;
const JPEG_QUALITY = 0.9;
/** A ZIP file's offsets have 32 bits. */
const MAX_ARCHIVE_BYTES = 4_000_000_000;
const EXTENSIONS: Record<ImageFormat, string> = { png: '.png', jpeg: '.jpg' };

export interface ImageExportRequest {
  renderedDocument: RenderedDocument;
  documentName: string;
  pageIndexes: readonly number[];
  format: ImageFormat;
}

function getWidthPx({ width, height }: Size): number {
  const scale = Math.min(PIXELS_PER_POINT, MAX_SIDE_PX / Math.max(width, height));
  return Math.max(1, Math.round(width * scale));
}

/** Page numbers are padded, so that the images sort in order everywhere. */
function getImageName(request: ImageExportRequest, pageIndex: number): string {
  const digitCount = String(request.renderedDocument.pageSizes.length).length;
  const pageNumber = String(pageIndex + 1).padStart(digitCount, '0');
  return createFileName(request.documentName, ` - page ${pageNumber}`, EXTENSIONS[request.format]);
}

/** Writes one page's image to the temporary directory and returns its URI. */
async function writeImage(
  fileSystem: FileSystem,
  request: ImageExportRequest,
  pageIndex: number,
  task: Task,
): Promise<string> {
  const { renderedDocument, format } = request;
  const pageSize = renderedDocument.pageSizes[pageIndex];
  if (!pageSize) throw new RangeError(`pageIndex ${pageIndex} is out of range`);
  const options = { widthPx: getWidthPx(pageSize), format, quality: JPEG_QUALITY };
  const { base64 } = await renderedDocument.renderPage(pageIndex, options, { signal: task.signal });
  const uri = fileSystem.getUri('temporary', getImageName(request, pageIndex));
  await writeOrDiscard(fileSystem, uri, async () => {
    await fileSystem.writeBase64(uri, base64);
    await task.checkpoint();
  });
  return uri;
}

async function writeArchive(
  fileSystem: FileSystem,
  request: ImageExportRequest,
  sink: ByteSink,
  task: Task,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function flushChunks() {
    for (const chunk of chunks.splice(0)) {
      byteCount += chunk.length;
      if (byteCount > MAX_ARCHIVE_BYTES) {
        throw new AppError('exportTooLarge', `byteCount ${byteCount} exceeds ${MAX_ARCHIVE_BYTES}`);
      }
      sink.write(chunk);
    }
  }

  const { pageIndexes } = request;
  for (const [index, pageIndex] of pageIndexes.entries()) {
    const label = `Page ${index + 1} of ${pageIndexes.length}`;
    task.reportProgress({ fraction: index / pageIndexes.length, label });
    // Going through a file decodes the base64 natively.
    const imageUri = await writeImage(fileSystem, request, pageIndex, task);
    const bytes = await fileSystem.readBytes(imageUri).finally(() => fileSystem.delete(imageUri));
    // Java's ZipInputStream rejects streamed entries unless they are deflated; level 0 only copies.
    const entry = new ZipDeflate(getImageName(request, pageIndex), { level: 0 });
    zip.add(entry);
    entry.push(bytes, true);
    flushChunks();
  }
  zip.end();
  flushChunks();
}

/**
 * Writes a temporary file, which the caller deletes: the image of a single page, or a ZIP file of
 * several, because the system's share dialog takes one file.
 */
export async function exportPageImages(
  fileSystem: FileSystem,
  request: ImageExportRequest,
  task: Task,
): Promise<SharedFile> {
  const [firstPageIndex, ...otherPageIndexes] = request.pageIndexes;
  if (firstPageIndex === undefined) throw new RangeError('pageIndexes is empty');
  if (otherPageIndexes.length === 0) {
    return {
      uri: await writeImage(fileSystem, request, firstPageIndex, task),
      type: request.format,
    };
  }
  const uri = fileSystem.getUri('temporary', createFileName(request.documentName, '', '.zip'));
  await writeOrDiscard(fileSystem, uri, () =>
    withSink(fileSystem, uri, (sink) => writeArchive(fileSystem, request, sink, task)),
  );
  return { uri, type: 'zip' };
}

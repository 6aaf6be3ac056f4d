import type { PDFStream } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit/math';
import { v4 as createUuid } from 'uuid';

import { hasErrorCode } from '../../core/errors';
import type { Task } from '../../core/task';
import { createMemorySource, withSink } from '../../services/fileSystem';
import type { ImageServices } from '../../services/imageServices';
import { ObjectCopier } from '../assemble/objectCopier';
import { getFilterNames } from '../filters/decodeStream';
import { type JpegLayout, parseJpegHeader } from '../images/jpeg';
import { getValue } from '../objects';
import { addPageResource, appendPageContent } from '../pageContent';
import { createPdf } from '../pdfFile';
import { writePdf } from '../writer/writePdf';
import { type CompressibleImage, getComponentCount, getTargetWidth } from './compressibleImages';
import { type EncodedJpeg, JpegCache } from './jpegCache';
import { type CompressionLevel, LEVEL_SETTINGS } from './levels';

/** High enough that the later encoding at the level's quality decides the result. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;
/** Re-encoding loses quality, which a smaller saving does not justify. */
const MAX_SIZE_RATIO = 0.95;
const MAX_GROUP_SIZE = 3;
/** Two 12 MP photos, whose bitmaps take 100 MB. */
const MAX_GROUP_PIXEL_COUNT = 26_000_000;

/** Cuts `images`, in order, into groups that can be decoded at the same time. */
export function groupImages<Image extends Pick<CompressibleImage, 'sizePx'>>(
  images: readonly Image[],
): Image[][] {
  const groups: Image[][] = [];
  for (const image of images) {
    const group = groups[groups.length - 1];
    const pixelCount = sumBy(
      [...(group ?? []), image],
      ({ sizePx }) => sizePx.width * sizePx.height,
    );
    const fits = group && group.length < MAX_GROUP_SIZE && pixelCount <= MAX_GROUP_PIXEL_COUNT;
    if (fits) group.push(image);
    else groups.push([image]);
  }
  return groups;
}

function readRanges(bytes: Uint8Array, { ranges }: JpegLayout): Uint8Array[] {
  return ranges.map(({ offset, length }) => bytes.subarray(offset, offset + length));
}

function countComponents({ dict }: PDFStream): number | undefined {
  return getComponentCount(getValue(dict, 'ColorSpace'));
}

/** Codecs and PDF readers disagree on the colors of a CMYK JPEG, so it is not plain. */
function isPlainJpeg(stream: PDFStream): boolean {
  return (
    countComponents(stream) !== 4 &&
    getFilterNames(stream).join() === 'DCTDecode' &&
    !getValue(stream.dict, 'Decode') &&
    !getValue(stream.dict, 'DecodeParms')
  );
}

/** Builds a PDF whose only page is `image` without its transparency. */
async function createSingleImagePdf({ stream, sizePx }: CompressibleImage, task: Task) {
  const pdf = createPdf();
  const copier = new ObjectCopier(stream.dict.context, pdf.context, () => false);
  const ref = copier.include(stream);
  copier.overrideEntries(stream.dict, { SMask: undefined, Mask: undefined, OC: undefined });
  await copier.flush(task);
  const page = pdf.addPage(sizePx);
  const name = addPageResource(page, 'XObject', ref);
  appendPageContent(page, `${sizePx.width} 0 0 ${sizePx.height} 0 0 cm ${name} Do`);
  return pdf;
}

/**
 * Re-encodes images through temporary files, so that no pixel is handled in JavaScript: a JPEG goes
 * to the codec directly, and the renderer decodes any other image first.
 */
export class ImageEncoder {
  private readonly uris = new Set<string>();

  constructor(
    private readonly services: ImageServices,
    private readonly cache: JpegCache,
  ) {}

  /** Resolves to one result for each image: null if it cannot be decoded or would not shrink. */
  async encodeImages(
    images: readonly CompressibleImage[],
    level: CompressionLevel,
    task: Task,
  ): Promise<(EncodedJpeg | null)[]> {
    const jpegs: (EncodedJpeg | null)[] = [];
    for (const group of groupImages(images)) {
      const label = `Image ${jpegs.length + group.length} of ${images.length}`;
      task.reportProgress({ fraction: jpegs.length / images.length, label });
      const results = group.map(
        async (image) => this.cache.get(image, level) ?? this.encodeImage(image, level, task),
      );
      // A failure waits for the others, so that no file appears after `deleteFiles`.
      await Promise.all(results.map((result) => result.catch(() => null)));
      jpegs.push(...(await Promise.all(results)));
      await task.checkpoint();
    }
    return jpegs;
  }

  async readJpeg({ data }: EncodedJpeg): Promise<Uint8Array> {
    return typeof data === 'string' ? this.services.fileSystem.readBytes(data) : data;
  }

  async deleteFiles(): Promise<void> {
    for (const uri of this.uris) await this.deleteFile(uri);
  }

  private async encodeImage(image: CompressibleImage, level: CompressionLevel, task: Task) {
    const { fileSystem, imageCodec } = this.services;
    const { jpegQuality, maxDpi } = LEVEL_SETTINGS[level];
    const widthPx = getTargetWidth(image, maxDpi);
    const inputUri = this.createUri('jpeg');
    try {
      const isExtracted = isPlainJpeg(image.stream) && (await this.extractJpeg(image, inputUri));
      const inputWidth = isExtracted ? widthPx : await this.render(image, widthPx, inputUri, task);
      await task.checkpoint();
      const options = { format: 'jpeg', quality: jpegQuality, widthPx: inputWidth } as const;
      const { uri } = await imageCodec.transcode(inputUri, options);
      this.uris.add(uri);

      const bytes = await fileSystem.readBytes(uri);
      if (bytes.length > image.stream.getContentsSize() * MAX_SIZE_RATIO) {
        await this.deleteFile(uri);
        return null;
      }
      const layout = parseJpegHeader(createMemorySource(bytes));
      const jpeg: EncodedJpeg = {
        widthPx: layout.widthPx,
        heightPx: layout.heightPx,
        componentCount: layout.componentCount,
        keepsColorSpace: isExtracted && layout.componentCount === countComponents(image.stream),
        sizeBytes: bytes.length,
        data: bytes,
      };
      return this.cache.add(image, level, jpeg) ? jpeg : { ...jpeg, data: uri };
    } catch (error) {
      if (hasErrorCode(error, 'unreadableImage', 'damagedPdf')) return null;
      throw error;
    } finally {
      await this.deleteFile(inputUri);
    }
  }

  private createUri(extension: string): string {
    const uri = this.services.fileSystem.getUri('temporary', `${createUuid()}.${extension}`);
    this.uris.add(uri);
    return uri;
  }

  private async deleteFile(uri: string): Promise<void> {
    await this.services.fileSystem.delete(uri);
    this.uris.delete(uri);
  }

  /** PDF ignores a JPEG's orientation and profile and the codec would apply them, so both are cut. */
  private async extractJpeg({ stream, sizePx }: CompressibleImage, uri: string): Promise<boolean> {
    const bytes = stream.getContents();
    const layout = parseJpegHeader(createMemorySource(bytes));
    if (layout.widthPx !== sizePx.width || layout.heightPx !== sizePx.height) return false;
    if (layout.componentCount !== countComponents(stream)) return false;
    await withSink(this.services.fileSystem, uri, async (sink) => {
      for (const range of readRanges(bytes, layout)) sink.write(range);
    });
    return true;
  }

  /** Returns the width written, which the renderer's pixel limit can make less than `widthPx`. */
  private async render(image: CompressibleImage, widthPx: number, uri: string, task: Task) {
    const { fileSystem, renderer } = this.services;
    const pdf = await createSingleImagePdf(image, task);
    const pdfUri = this.createUri('pdf');
    const silentTask = { ...task, reportProgress: () => undefined };
    await withSink(fileSystem, pdfUri, (sink) => writePdf(pdf, sink, silentTask));
    const callOptions = { signal: task.signal };
    const renderedDocument = await renderer.openDocument(pdfUri, undefined, callOptions);
    try {
      const options = { widthPx, format: 'jpeg', quality: INTERMEDIATE_JPEG_QUALITY } as const;
      const rendered = await renderedDocument.renderPage(0, options, callOptions);
      await fileSystem.writeBase64(uri, rendered.base64);
      return rendered.widthPx;
    } finally {
      await renderedDocument.close();
      await this.deleteFile(pdfUri);
    }
  }
}

/** The encoder's files are deleted when `work` ends, so write the PDF within it. */
export async function withImageEncoder<Result>(
  services: ImageServices,
  work: (encoder: ImageEncoder) => Promise<Result>,
  cache = new JpegCache(),
): Promise<Result> {
  const encoder = new ImageEncoder(services, cache);
  try {
    return await work(encoder);
  } finally {
    await encoder.deleteFiles();
  }
}

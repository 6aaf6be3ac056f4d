import type { PDFStream } from '@cantoo/pdf-lib';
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
import { type CompressionLevel, LEVEL_SETTINGS } from './levels';

/** High enough that the later encoding at the level's quality decides the result. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;
/** Re-encoding loses quality, which a smaller saving does not justify. */
const MAX_SIZE_RATIO = 0.95;

export interface EncodedJpeg extends JpegLayout {
  uri: string;
  sizeBytes: number;
  /** False if the samples were converted to sRGB. */
  keepsColorSpace: boolean;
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

  constructor(private readonly services: ImageServices) {}

  /** Resolves to null if the image cannot be decoded or would not shrink. */
  async encode(
    image: CompressibleImage,
    level: CompressionLevel,
    task: Task,
  ): Promise<EncodedJpeg | null> {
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
      const keepsColorSpace =
        isExtracted && layout.componentCount === countComponents(image.stream);
      return { ...layout, uri, sizeBytes: bytes.length, keepsColorSpace };
    } catch (error) {
      if (hasErrorCode(error, 'unreadableImage', 'damagedPdf')) return null;
      throw error;
    } finally {
      await this.deleteFile(inputUri);
    }
  }

  readJpeg({ uri }: EncodedJpeg): Promise<Uint8Array> {
    return this.services.fileSystem.readBytes(uri);
  }

  async deleteFiles(): Promise<void> {
    for (const uri of this.uris) await this.deleteFile(uri);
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
): Promise<Result> {
  const encoder = new ImageEncoder(services);
  try {
    return await work(encoder);
  } finally {
    await encoder.deleteFiles();
  }
}

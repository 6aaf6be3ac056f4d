import { v4 as createUuid } from 'uuid';

import type { EncodedImage } from '../../core/encodedImage';
import { hasErrorCode } from '../../core/errors';
import { withSource } from '../../services/fileSystem';
import type { TranscodeOptions } from '../../services/imageCodec';
import type { ImageServices } from '../../services/imageServices';
import type { CallOptions } from '../../services/renderer';
import { type RenderScanParams, UNCHANGED_SETTINGS } from '../../services/scanImageCalls';
import { type EmbeddableImage, readEmbeddableImage } from './embeddableImage';
import { chooseOutputFormat, detectImageFormat, FORMAT_HEADER_LENGTH } from './imageFormat';
import { parsePng } from './png';

/** Makes embeddable images, and owns the temporary files that this takes. */
export interface ImageConverter {
  /** Converts the file only if a PDF cannot hold it as it is. Fails with `unreadableImage`. */
  load(uri: string): Promise<EmbeddableImage>;
  renderScan(params: RenderScanParams, options?: CallOptions): Promise<EmbeddableImage>;
  transcode(uri: string, options: TranscodeOptions): Promise<EmbeddableImage>;
  deleteFiles(): Promise<void>;
}

export function createImageConverter(services: ImageServices): ImageConverter {
  const { fileSystem, imageCodec, renderer } = services;
  const ownedUris: string[] = [];

  async function writeImage({ base64, format }: EncodedImage): Promise<EmbeddableImage> {
    const uri = fileSystem.getUri('temporary', `${createUuid()}.${format}`);
    ownedUris.push(uri);
    await fileSystem.writeBase64(uri, base64);
    return readEmbeddableImage(services, uri);
  }

  async function renderScan(params: RenderScanParams, options?: CallOptions) {
    return writeImage(await renderer.call('renderScan', params, options));
  }

  /** The renderer's worker removes transparency, because a loop over pixels is slow on Hermes. */
  async function loadPng(uri: string) {
    const layout = await withSource(fileSystem, uri, async (source) => parsePng(source));
    if (layout) return { uri, format: 'png' as const, ...layout };
    return renderScan({ uri, settings: UNCHANGED_SETTINGS, format: 'png' });
  }

  async function transcode(sourceUri: string, options: TranscodeOptions) {
    const { uri } = await imageCodec.transcode(sourceUri, options);
    ownedUris.push(uri);
    return options.format === 'png' ? loadPng(uri) : readEmbeddableImage(services, uri);
  }

  async function load(uri: string) {
    const header = await withSource(fileSystem, uri, async (source) =>
      source.read(0, FORMAT_HEADER_LENGTH),
    );
    if (detectImageFormat(header) === 'png') {
      await renderer.call('verifyPng', { uri });
      return loadPng(uri);
    }
    try {
      return await readEmbeddableImage(services, uri);
    } catch (error) {
      if (!hasErrorCode(error, 'unreadableImage')) throw error;
      // Besides other formats, the codec reads JPEGs that are slightly damaged or unusually coded.
      const format = await withSource(fileSystem, uri, async (source) =>
        chooseOutputFormat(source),
      );
      return transcode(uri, { format });
    }
  }

  async function deleteFiles() {
    await Promise.all(ownedUris.splice(0).map((uri) => fileSystem.delete(uri)));
  }

  return { load, renderScan, transcode, deleteFiles };
}

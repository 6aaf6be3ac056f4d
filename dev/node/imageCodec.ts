import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { AppError } from '../../src/core/errors';
import type { FileSystem } from '../../src/services/fileSystem';
import {
  DEFAULT_JPEG_QUALITY,
  type ImageCodec,
  type TranscodeOptions,
} from '../../src/services/imageCodec';

async function encodeImage(
  bytes: Uint8Array,
  { format, quality = DEFAULT_JPEG_QUALITY, widthPx }: TranscodeOptions,
) {
  try {
    const image = sharp(bytes, { autoOrient: true }).resize(widthPx && Math.round(widthPx));
    const encoder =
      format === 'png' ? image.png() : image.jpeg({ quality: Math.round(quality * 100) });
    return await encoder.toBuffer({ resolveWithObject: true });
  } catch (cause) {
    throw new AppError('unreadableImage', 'bytes cannot be decoded', { cause });
  }
}

/** Writes its output to the temporary directory of `fileSystem`. */
export function createNodeImageCodec(fileSystem: FileSystem): ImageCodec {
  return {
    async transcode(sourceUri, options) {
      const { data, info } = await encodeImage(await fileSystem.readBytes(sourceUri), options);
      const uri = fileSystem.getUri('temporary', `${randomUUID()}.${options.format}`);
      await fileSystem.writeBytes(uri, data);
      return { uri, widthPx: info.width, heightPx: info.height };
    },
  };
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../core/errors';
import { DEFAULT_JPEG_QUALITY, type ImageCodec } from '../services/imageCodec';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Decodes the image at `uri`. The caller releases the result, which holds the whole bitmap. */
async function decodeImage(uri: string, widthPx: number | undefined) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Android's resize options are integers.
    if (widthPx !== undefined) context.resize({ width: Math.round(widthPx) });
    return await context.renderAsync();
  } catch (cause) {
    throw new AppError('unreadableImage', `uri ${uri} cannot be decoded`, { cause });
  } finally {
    context.release();
  }
}

export function createDeviceImageCodec(): ImageCodec {
  return {
    async transcode(uri, { format, quality = DEFAULT_JPEG_QUALITY, widthPx }) {
      const image = await decodeImage(uri, widthPx);
      try {
        const file = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
        return { uri: file.uri, widthPx: file.width, heightPx: file.height };
      } finally {
        image.release();
      }
    },
  };
}

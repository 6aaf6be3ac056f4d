import { AppError } from '../../src/core/errors';
import { DEFAULT_JPEG_QUALITY, type ImageCodec } from '../../src/services/imageCodec';

async function decodeImage(uri: string, widthPx: number | undefined): Promise<ImageBitmap> {
  try {
    const blob = await (await fetch(uri)).blob();
    const resizeWidth = widthPx && Math.round(widthPx);
    return await createImageBitmap(blob, { resizeWidth, resizeQuality: 'medium' });
  } catch (cause) {
    throw new AppError('unreadableImage', `uri ${uri} cannot be decoded`, { cause });
  }
}

/**
 * Uses the browser's own codecs. expo-image-manipulator resizes in a JavaScript loop on the web,
 * which blocks the page for seconds where a phone takes a fraction of one.
 */
export function createPreviewImageCodec(): ImageCodec {
  return {
    async transcode(uri, { format, quality = DEFAULT_JPEG_QUALITY, widthPx }) {
      const bitmap = await decodeImage(uri, widthPx);
      const { width, height } = bitmap;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
      // `toBlob` encodes in idle time, of which an animated screen leaves little.
      const blob = await (await fetch(canvas.toDataURL(`image/${format}`, quality))).blob();
      return { uri: URL.createObjectURL(blob), widthPx: width, heightPx: height };
    },
  };
}

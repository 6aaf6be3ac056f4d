import { toByteArray } from 'base64-js';

/** An image file's content, in the form that crosses the WebView bridge. */
export interface EncodedImage {
  base64: string;
  format: 'jpeg' | 'png';
  widthPx: number;
  heightPx: number;
}

export function getImageBytes(image: EncodedImage): Uint8Array {
  return toByteArray(image.base64);
}

export function getImageDataUri(image: EncodedImage): string {
  return `data:image/${image.format};base64,${image.base64}`;
}

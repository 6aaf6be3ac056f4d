/* Binary text holds one byte in each character, so that native string functions can scan it. */

/** Stays below the engines' limits on the argument count. */
const CHUNK_LENGTH = 8192;

export function decodeBinaryText(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return text;
}

export { typedArrayFor as encodeBinaryText } from '@cantoo/pdf-lib';

import type { Steps } from './steps';

/* Binary text holds one byte in each character, so that native string functions can scan it. */

/** Stays below the engines' limits on the argument count. */
const CHUNK_LENGTH = 8192;
/** About 5 ms on Hermes. */
const BYTES_PER_STEP = 262_144;

export function decodeBinaryText(bytes: Uint8Array): string {
  if (bytes.length <= CHUNK_LENGTH) return Reflect.apply(String.fromCharCode, null, bytes);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    text += decodeBinaryText(bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return text;
}

export function* decodeBinaryTextInSteps(bytes: Uint8Array): Steps<string> {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
    text += decodeBinaryText(bytes.subarray(offset, offset + BYTES_PER_STEP));
    yield;
  }
  return text;
}

export { typedArrayFor as encodeBinaryText } from '@cantoo/pdf-lib';

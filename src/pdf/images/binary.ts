import { AppError } from '../../core/errors';
import type { ByteSource } from '../../services/fileSystem';

export interface FileRange {
  offset: number;
  length: number;
}

export function createImageError(message: string): AppError {
  return new AppError('unreadableImage', message);
}

/** Fails with `unreadableImage` if the file ends before the range does. */
export function readRange(source: ByteSource, { offset, length }: FileRange): Uint8Array {
  if (offset + length > source.size) {
    throw createImageError(`offset ${offset} with length ${length} passes size ${source.size}`);
  }
  return source.read(offset, length);
}

/** Compares `bytes` at `offset` with the character codes of `signature`. */
export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

import type { PDFStream } from '@cantoo/pdf-lib';

import { createByteRange, readChunks, type ByteRange } from '../byteRange';
import {
  CIPHER_CHUNK_LENGTH,
  decryptData,
  encryptData,
  getDecryptedLength,
  getEncryptedLength,
  isSameCipher,
  type Cipher,
} from '../security/cipher';
import { SourceStream } from '../streams';

const COPY_CHUNK_LENGTH = 1_048_576;

/** A stream's data as it is stored: encrypted with `cipher`, if there is one. */
export interface StoredData {
  storedData: ByteRange;
  cipher: Cipher | null;
}

export function createPlainData(bytes: Uint8Array): StoredData {
  return { storedData: createByteRange(bytes), cipher: null };
}

export function getStoredData(stream: PDFStream): StoredData {
  return stream instanceof SourceStream ? stream : createPlainData(stream.getContents());
}

/** Converts stored data to `outputCipher`, one chunk at a time. Matching data is only copied. */
export function convertStreamData(
  { storedData, cipher }: StoredData,
  outputCipher: Cipher | null,
): { length: number; chunks: Iterable<Uint8Array> } {
  if (isSameCipher(cipher, outputCipher)) {
    return { length: storedData.length, chunks: readChunks(storedData, COPY_CHUNK_LENGTH) };
  }
  const plaintext = cipher
    ? { length: getDecryptedLength(cipher, storedData), chunks: decryptData(cipher, storedData) }
    : { length: storedData.length, chunks: readChunks(storedData, CIPHER_CHUNK_LENGTH) };
  if (!outputCipher) return plaintext;
  return {
    length: getEncryptedLength(outputCipher, plaintext.length),
    chunks: encryptData(outputCipher, plaintext.chunks),
  };
}

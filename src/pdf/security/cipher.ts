import { cbc } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes, randomBytes } from '@noble/ciphers/utils.js';

import { createByteRange, readChunks, type ByteRange } from '../byteRange';
import { createRc4 } from './rc4';

const BLOCK_LENGTH = 16;

/** About 10 ms of AES on Hermes. A multiple of BLOCK_LENGTH. */
export const CIPHER_CHUNK_LENGTH = 32_768;

/** The algorithm and key of one object. AES data is an initialization vector and padded blocks. */
export interface Cipher {
  algorithm: 'rc4' | 'aes';
  key: Uint8Array;
}

export function isSameCipher(first: Cipher | null, second: Cipher | null): boolean {
  if (!first || !second) return first === second;
  return first.algorithm === second.algorithm && equalBytes(first.key, second.key);
}

export function createUnpaddedCbc(key: Uint8Array, iv: Uint8Array = new Uint8Array(BLOCK_LENGTH)) {
  return cbc(key, iv, { disablePadding: true });
}

function* applyRc4(key: Uint8Array, chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const transform = createRc4(key);
  for (const chunk of chunks) yield transform(chunk);
}

export function getEncryptedLength({ algorithm }: Cipher, length: number): number {
  return algorithm === 'rc4' ? length : length - (length % BLOCK_LENGTH) + 2 * BLOCK_LENGTH;
}

/** The length of every chunk but the last must be a multiple of 16. */
export function* encryptData(
  { algorithm, key }: Cipher,
  chunks: Iterable<Uint8Array>,
): Generator<Uint8Array> {
  if (algorithm === 'rc4') return yield* applyRc4(key, chunks);
  let iv: Uint8Array = randomBytes(BLOCK_LENGTH);
  yield iv;
  let pendingChunk: Uint8Array | undefined;
  for (const chunk of chunks) {
    if (pendingChunk) {
      const encrypted = createUnpaddedCbc(key, iv).encrypt(pendingChunk);
      iv = encrypted.slice(-BLOCK_LENGTH);
      yield encrypted;
    }
    pendingChunk = chunk;
  }
  yield cbc(key, iv).encrypt(pendingChunk ?? new Uint8Array(0));
}

/** Decrypts whole blocks, given the block before them. Aligned input takes noble's fast path. */
function decryptBlocks(key: Uint8Array, data: ByteRange, start: number, length: number) {
  const bytes = new Uint8Array(data.read(start - BLOCK_LENGTH, length + BLOCK_LENGTH));
  const iv = bytes.subarray(0, BLOCK_LENGTH);
  return createUnpaddedCbc(key, iv).decrypt(bytes.subarray(BLOCK_LENGTH));
}

/** Like other readers, ignores a partial last block and keeps one without valid padding. */
export function getDecryptedLength({ algorithm, key }: Cipher, data: ByteRange): number {
  if (algorithm === 'rc4') return data.length;
  const paddedLength = data.length - (data.length % BLOCK_LENGTH) - BLOCK_LENGTH;
  if (paddedLength <= 0) return 0;
  const paddingLength = decryptBlocks(key, data, paddedLength, BLOCK_LENGTH)[BLOCK_LENGTH - 1]!;
  return paddingLength <= BLOCK_LENGTH ? paddedLength - paddingLength : paddedLength;
}

export function* decryptData(cipher: Cipher, data: ByteRange): Generator<Uint8Array> {
  const { algorithm, key } = cipher;
  if (algorithm === 'rc4') return yield* applyRc4(key, readChunks(data, CIPHER_CHUNK_LENGTH));
  const length = getDecryptedLength(cipher, data);
  for (let offset = 0; offset < length; offset += CIPHER_CHUNK_LENGTH) {
    const chunkLength = Math.min(CIPHER_CHUNK_LENGTH, length - offset);
    const paddedLength = Math.ceil(chunkLength / BLOCK_LENGTH) * BLOCK_LENGTH;
    yield decryptBlocks(key, data, offset + BLOCK_LENGTH, paddedLength).subarray(0, chunkLength);
  }
}

export function encryptBytes(cipher: Cipher, bytes: Uint8Array): Uint8Array {
  return concatBytes(...encryptData(cipher, [bytes]));
}

export function decryptBytes(cipher: Cipher, bytes: Uint8Array): Uint8Array {
  return concatBytes(...decryptData(cipher, createByteRange(bytes)));
}

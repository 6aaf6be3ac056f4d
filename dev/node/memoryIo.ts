import { concatBytes } from '@noble/ciphers/utils.js';

import type { ByteSink, ByteSource } from '../../src/services/fileSystem';

export interface MemorySink extends ByteSink {
  getBytes(): Uint8Array;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
    close() {},
  };
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  return {
    write: (bytes) => void chunks.push(new Uint8Array(bytes)),
    close: async () => {},
    getBytes: () => concatBytes(...chunks),
  };
}

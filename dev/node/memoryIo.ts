import { concatBytes } from '@noble/ciphers/utils.js';

import type { ByteSink } from '../../src/services/fileSystem';

export interface MemorySink extends ByteSink {
  getBytes(): Uint8Array;
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  return {
    write: (bytes) => void chunks.push(new Uint8Array(bytes)),
    close: async () => {},
    getBytes: () => concatBytes(...chunks),
  };
}

/** Bytes in memory or in a file, which are read piece by piece. */
export interface ByteRange {
  readonly length: number;
  /** `offset + length` must be within the range. */
  read(offset: number, length: number): Uint8Array;
}

export function createByteRange(bytes: Uint8Array): ByteRange {
  return {
    length: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Reads the bytes from `start` to `end` in chunks of `chunkLength`. */
export function* readChunks(
  range: ByteRange,
  chunkLength: number,
  start = 0,
  end = range.length,
): Generator<Uint8Array> {
  for (let offset = start; offset < end; offset += chunkLength) {
    yield range.read(offset, Math.min(chunkLength, end - offset));
  }
}

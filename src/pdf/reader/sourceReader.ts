import { AppError } from '../../core/errors';
import type { ByteSource } from '../../services/fileSystem';
import { decodeBinaryText } from '../binaryText';
import type { ByteRange } from '../byteRange';

/** Readers accept other data before the header, up to this offset. */
const MAX_HEADER_OFFSET = 1024;
const HEADER = /%PDF-(\d\.\d)?/;

/** Each read of the file is a native call, so small reads are served from one block. */
const BLOCK_LENGTH = 32_768;
const MIN_SEARCH_LENGTH = 512;
const SEARCH_OVERLAP = 64;

/** Buffered access to a PDF file. Offsets count from the header, as those in the file do. */
export class SourceReader {
  readonly size: number;
  readonly version: string | undefined;

  private readonly source: ByteSource;
  private readonly headerOffset: number;
  private block: Uint8Array = new Uint8Array(0);
  private blockOffset = 0;

  constructor(source: ByteSource) {
    if (source.size === 0) throw new AppError('emptyFile', 'source has size 0');
    const header = HEADER.exec(decodeBinaryText(source.read(0, MAX_HEADER_OFFSET + 8)));
    if (!header) throw new AppError('notPdf', `no header in the first ${MAX_HEADER_OFFSET} bytes`);
    this.source = source;
    this.headerOffset = header.index;
    this.size = source.size - header.index;
    this.version = header[1];
  }

  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Uint8Array {
    const end = Math.min(offset + length, this.size);
    if (offset < 0 || end <= offset) return new Uint8Array(0);
    if (length >= BLOCK_LENGTH) return this.readSource(offset, end - offset);
    if (offset < this.blockOffset || end > this.blockOffset + this.block.length) {
      this.block = this.readSource(offset, Math.min(BLOCK_LENGTH, this.size - offset));
      this.blockOffset = offset;
    }
    return this.block.subarray(offset - this.blockOffset, end - this.blockOffset);
  }

  readText(offset: number, length: number): string {
    return decodeBinaryText(this.read(offset, length));
  }

  getRange(start: number, length: number): ByteRange {
    return { length, read: (offset, readLength) => this.read(start + offset, readLength) };
  }

  /** Returns the offset of the first match from `start` to `end`, or undefined. */
  search(pattern: RegExp, start: number, end = this.size): number | undefined {
    let length = MIN_SEARCH_LENGTH;
    for (let offset = start; offset < end;) {
      length = Math.min(length, end - offset);
      const index = this.readText(offset, length + SEARCH_OVERLAP).search(pattern);
      if (index >= 0 && index < length) return offset + index;
      offset += length;
      length = Math.min(length * 4, BLOCK_LENGTH);
    }
    return undefined;
  }

  private readSource(offset: number, length: number): Uint8Array {
    const bytes = this.source.read(this.headerOffset + offset, length);
    if (bytes.length === length) return bytes;
    throw new AppError('fileChanged', `source ends before offset ${offset + length}`);
  }
}

import { copyStringIntoBuffer } from '@cantoo/pdf-lib';

import type { ByteSink } from '../../services/fileSystem';
import { encodeBinaryText } from '../binaryText';

const CAPACITY = 262_144;

/** Collects small writes, because each write to the sink is a native call. */
export class OutputBuffer {
  /** The number of bytes written so far, including those not yet flushed. */
  offset = 0;

  private readonly sink: ByteSink;
  private readonly buffer = new Uint8Array(CAPACITY);
  private length = 0;

  constructor(sink: ByteSink) {
    this.sink = sink;
  }

  writeText(text: string): void {
    if (this.length + text.length > CAPACITY) return this.writeBytes(encodeBinaryText(text));
    copyStringIntoBuffer(text, this.buffer, this.length);
    this.length += text.length;
    this.offset += text.length;
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += bytes.length;
    if (this.length + bytes.length > CAPACITY) this.flush();
    if (bytes.length >= CAPACITY / 2) {
      this.flush();
      this.sink.write(bytes);
    } else {
      this.buffer.set(bytes, this.length);
      this.length += bytes.length;
    }
  }

  flush(): void {
    if (this.length > 0) this.sink.write(this.buffer.subarray(0, this.length));
    this.length = 0;
  }
}

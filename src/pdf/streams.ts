import { PDFRawStream, PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/ciphers/utils.js';

import { decryptData, getDecryptedLength, type Cipher } from './security/cipher';
import type { ByteRange } from './byteRange';

/** A stream whose data stays in its source file until it is needed. */
export class SourceStream extends PDFStream {
  /** The data as it is stored, encrypted with `cipher`. */
  readonly storedData: ByteRange;
  readonly cipher: Cipher | null;

  constructor(dict: PDFDict, storedData: ByteRange, cipher: Cipher | null) {
    super(dict);
    this.storedData = storedData;
    this.cipher = cipher;
  }

  /** Returns the decrypted data, still encoded by the stream's filters. */
  override getContents(): Uint8Array {
    const { storedData, cipher } = this;
    if (!cipher) return storedData.read(0, storedData.length);
    return concatBytes(...decryptData(cipher, storedData));
  }

  override getContentsSize(): number {
    return this.cipher ? getDecryptedLength(this.cipher, this.storedData) : this.storedData.length;
  }
}

/** A stream whose data is loaded while the file is written, so that only one is in memory. */
export class DeferredStream extends PDFStream {
  /** Runs before `dict` is written, and so can still change it. */
  readonly load: () => Uint8Array | Promise<Uint8Array>;

  constructor(dict: PDFDict, load: () => Uint8Array | Promise<Uint8Array>) {
    super(dict);
    this.load = load;
  }
}

/** Returns a stream with the same data and `dict`, which may belong to another file. */
export function copyStream(stream: PDFStream, dict: PDFDict): PDFStream {
  if (stream instanceof SourceStream) {
    return new SourceStream(dict, stream.storedData, stream.cipher);
  }
  if (stream instanceof DeferredStream) return new DeferredStream(dict, stream.load);
  return PDFRawStream.of(dict, stream.getContents());
}
